import range from 'lodash/range';

import { CALL_TIMEOUT_MS } from '@/services/reminders/remindersClient';
import { CHANGE_MAX_WAIT_MS } from '@/services/reminders/remindersService';
import { answerComparison } from '@/stores/actions/comparisons';
import { completeTasks, createTask, editTask } from '@/stores/actions/tasks';
import { selectRanking } from '@/stores/selectors/ranking';
import { buildTask, buildTasks } from '@/test/builders';
import { READ_METHODS, type RemindersMethod } from '@/test/fakes/RemindersFaultInjector';
import {
  enterForeground,
  getVisibleTasks,
  type RemindersDevice,
  START_TIME,
  startDevice,
  TODAY,
  waitForRefresh,
} from '@/test/reminders/remindersDevice';
import type { Task } from '@/types/task';

const TASK = buildTask('A', { notes: 'Old' });
const RESPONSE_DELAY_MS = 3_000;

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

async function startDelayedFetch(device: RemindersDevice, delayMs: number): Promise<void> {
  device.reminders.faults.add({ kind: 'delay', delayMs, methods: ['getTasks'], callCount: 1 });
  await enterForeground(device);
}

/** Returns the visible tasks after each store update, from `performEdit` until an earlier fetch has responded. */
async function editDuringFetch(device: RemindersDevice, performEdit: () => void): Promise<Task[][]> {
  await startDelayedFetch(device, RESPONSE_DELAY_MS);
  const snapshots: Task[][] = [];
  device.store.subscribe(() => snapshots.push(getVisibleTasks(device)));
  performEdit();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  return snapshots;
}

/** Returns the number of fetches that `performChanges` causes. */
async function countFetches({ reminders }: RemindersDevice, performChanges: () => Promise<void>) {
  const initialCount = reminders.faults.getCallCount('getTasks');
  await performChanges();
  return reminders.faults.getCallCount('getTasks') - initialCount;
}

async function emitChanges({ reminders }: RemindersDevice, eventCount: number, durationMs: number) {
  for (let index = 0; index < eventCount; index += 1) {
    reminders.emitChange();
    await jest.advanceTimersByTimeAsync(durationMs / eventCount);
  }
}

describe.each(['error', 'hang'] as const)('a read with the fault %s', (kind) => {
  let device: RemindersDevice;

  beforeEach(async () => {
    device = await startDevice({ tasks: [TASK] });
    device.reminders.faults.add({ kind, callCount: 1 });
    await enterForeground(device);
    await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);
  });

  test('is reported beside the last known tasks', () => {
    expect(device.store.getState()).toMatchObject({ hasRefreshFailed: true, fetchedTasks: [TASK] });
  });

  test('recovers on the next change event', async () => {
    device.reminders.database.updateTask('A', { notes: 'New' });
    await waitForRefresh();

    expect(device.store.getState()).toMatchObject({
      hasRefreshFailed: false,
      fetchedTasks: [{ notes: 'New' }],
    });
  });
});

test.each<[RemindersMethod[]]>([
  [['getLists']],
  [['getTasks']],
  [['getTasks', 'getTasksByIds']],
  [READ_METHODS],
])('keeps the ranking of 20 tasks when %j return nothing and then recover', async (methods) => {
  const ids = range(20).map(String).reverse();
  const device = await startDevice({ tasks: buildTasks(ids, { dueAt: TODAY }) });
  for (const [index, loserId] of ids.slice(1).entries()) {
    answerComparison(device.store, { scopeId: 'today', winnerId: ids[index], loserIds: [loserId] });
  }

  device.reminders.faults.add({ kind: 'emptyResult', methods });
  await enterForeground(device);
  device.reminders.faults.clear();
  await enterForeground(device);

  expect(device.store.getState().finishedTasks).toEqual([]);
  expect(selectRanking(device.store.getState(), 'today')).toMatchObject({
    rankedTasks: [{ id: '19' }, { id: '18' }, { id: '17' }],
    nextChoices: [],
  });
});

describe('a stale refresh', () => {
  test('never overwrites notes', async () => {
    const device = await startDevice({ tasks: [TASK] });

    const snapshots = await editDuringFetch(device, () => editTask(device.store, TASK, { notes: 'New' }));

    expect(new Set(snapshots.map(([task]) => task.notes))).toEqual(new Set(['New']));
  });

  test('never shows a completed task again', async () => {
    const device = await startDevice({ tasks: [TASK] });

    const snapshots = await editDuringFetch(device, () => completeTasks(device.store, ['A']));

    expect(new Set(snapshots.map((tasks) => tasks.length))).toEqual(new Set([0]));
  });

  test('never hides a created task', async () => {
    const device = await startDevice();

    const snapshots = await editDuringFetch(device, () => createTask(device.store, 'today', TASK));

    expect(new Set(snapshots.map((tasks) => tasks.length))).toEqual(new Set([1]));
  });

  test('is ignored when it responds after a later refresh', async () => {
    const device = await startDevice({ tasks: [TASK] });
    await startDelayedFetch(device, 2 * CALL_TIMEOUT_MS);

    device.reminders.database.updateTask('A', { notes: 'New' });
    await jest.advanceTimersByTimeAsync(2 * CALL_TIMEOUT_MS);

    expect(getVisibleTasks(device)).toMatchObject([{ notes: 'New' }]);
  });
});

describe('change events', () => {
  test('100 in a second cause one refresh', async () => {
    const device = await startDevice();

    expect(await countFetches(device, () => emitChanges(device, 100, 1_000).then(waitForRefresh))).toBe(1);
  });

  test('a continuous stream does not postpone the refresh forever', async () => {
    const device = await startDevice();

    expect(await countFetches(device, () => emitChanges(device, 50, CHANGE_MAX_WAIT_MS))).toBe(1);
  });

  test('those of the app’s own write cause one refresh', async () => {
    const device = await startDevice({ tasks: [TASK] });

    completeTasks(device.store, ['A']);

    expect(await countFetches(device, () => jest.advanceTimersByTimeAsync(60_000))).toBe(1);
  });

  test('start no second fetch while one is in flight', async () => {
    const device = await startDevice();
    await startDelayedFetch(device, RESPONSE_DELAY_MS);

    expect(await countFetches(device, () => emitChanges(device, 2, 2_000))).toBe(0);
  });
});
