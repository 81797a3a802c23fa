import range from 'lodash/range';

import { redoChange, undoChange } from '@/stores/actions/history';
import { completeTasks, deleteTasks, editTask, moveTasks } from '@/stores/actions/tasks';
import { buildTask, buildTasks } from '@/test/builders';
import {
  DAILY_TASK,
  enterForeground,
  getVisibleTasks,
  SHARED_LIST_ID,
  START_TIME,
  startDevice,
  waitForRefresh,
} from '@/test/reminders/remindersDevice';

import { DELETE_DELAY_MS } from './deleteDelay';

const TASK = buildTask('A');

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test('sends only the changed fields', async () => {
  const { store, reminders } = await startDevice({ tasks: [TASK] });
  const update = jest.spyOn(reminders, 'update');

  editTask(store, TASK, { title: TASK.title, notes: 'New' });
  await waitForRefresh();

  expect(update.mock.calls).toEqual([['A', { notes: 'New' }]]);
});

describe('a failed write', () => {
  async function startWithFailedEdit() {
    const device = await startDevice({ tasks: [TASK] });
    device.reminders.faults.add({ kind: 'error', methods: ['update'], callCount: 1 });
    editTask(device.store, TASK, { notes: 'New' });
    await waitForRefresh();
    return device;
  }

  test('keeps the edit visible', async () => {
    expect(getVisibleTasks(await startWithFailedEdit())).toMatchObject([{ notes: 'New' }]);
  });

  test('replaces the success toast', async () => {
    const { store } = await startWithFailedEdit();

    expect(store.getState().notice).toMatchObject({ message: 'Not saved to Reminders', tone: 'error' });
  });

  test('is retried on the next change event', async () => {
    const { reminders } = await startWithFailedEdit();

    reminders.emitChange();
    await waitForRefresh();

    expect(reminders.findTask('A')?.notes).toBe('New');
  });

  test('blocks later writes of its task', async () => {
    const { store, reminders } = await startWithFailedEdit();

    completeTasks(store, ['A']);
    await waitForRefresh();

    expect(reminders.findTask('A')).toEqual(TASK);
  });

  test('is not retried automatically when the failure is permanent', async () => {
    const device = await startDevice({ tasks: [TASK] });
    moveTasks(device.store, ['A'], SHARED_LIST_ID);
    await waitForRefresh();

    device.reminders.emitChange();
    await enterForeground(device);

    expect(device.reminders.faults.getCallCount('update')).toBe(1);
  });
});

describe('a delete', () => {
  async function startWithDelete() {
    const device = await startDevice({ tasks: [TASK] });
    deleteTasks(device.store, ['A']);
    return device;
  }

  test('is canceled by an undo within 10 s', async () => {
    const { store, reminders } = await startWithDelete();
    await jest.advanceTimersByTimeAsync(9_999);

    undoChange(store);
    await jest.advanceTimersByTimeAsync(DELETE_DELAY_MS);

    expect(reminders.getAllTasks()).toEqual([TASK]);
  });

  test('is sent after 10 s, even when the clock is set back', async () => {
    const { gateways, reminders } = await startWithDelete();

    gateways.device.clockOffset = -3_600_000;
    await jest.advanceTimersByTimeAsync(10_000);

    expect(reminders.getAllTasks()).toEqual([]);
  });

  test('is sent when the app leaves the foreground', async () => {
    const { gateways, reminders } = await startWithDelete();

    gateways.device.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(reminders.getAllTasks()).toEqual([]);
  });

  test('is reversed by a copy after a later undo', async () => {
    const { store } = await startWithDelete();
    await jest.advanceTimersByTimeAsync(DELETE_DELAY_MS);

    undoChange(store);
    await waitForRefresh();

    expect(store.getState()).toMatchObject({
      fetchedTasks: [{ id: 'eventkit-1', title: 'A' }],
      finishedTasks: [],
    });
  });
});

describe('a repeating task', () => {
  test('is due on the 16th, 15th and 16th after complete, undo and redo', async () => {
    const device = await startDevice({ tasks: [DAILY_TASK] });
    const dueDates: (string | null)[] = [];

    for (const performAction of [
      () => completeTasks(device.store, [DAILY_TASK.id]),
      undoChange,
      redoChange,
    ]) {
      performAction(device.store);
      await waitForRefresh();
      dueDates.push(getVisibleTasks(device)[0].dueAt);
    }

    expect(dueDates).toEqual(['2027-01-16', '2027-01-15', '2027-01-16']);
  });

  test('is restored with its count and without a completed copy by an undo', async () => {
    const task = { ...DAILY_TASK, recurrence: 'FREQ=DAILY;COUNT=3' };
    const { store, reminders } = await startDevice({ tasks: [task] });
    completeTasks(store, [task.id]);
    await waitForRefresh();

    undoChange(store);
    await waitForRefresh();

    expect(reminders.getAllTasks()).toEqual([{ ...task, lastModified: expect.any(Number) }]);
  });

  test('is completed by its last occurrence', async () => {
    const device = await startDevice({ tasks: [{ ...DAILY_TASK, recurrence: 'FREQ=DAILY;COUNT=1' }] });

    completeTasks(device.store, [DAILY_TASK.id]);
    await waitForRefresh();

    expect(getVisibleTasks(device)).toEqual([]);
  });
});

test('a bulk action costs as many store updates and saves for 500 tasks as for 5', async () => {
  async function measureDeleteAndUndo(taskCount: number) {
    const taskIds = range(taskCount).map(String);
    const { store, gateways, reminders } = await startDevice({ tasks: buildTasks(taskIds) });
    const listener = jest.fn();
    store.subscribe(listener);
    deleteTasks(store, taskIds);
    await jest.advanceTimersByTimeAsync(DELETE_DELAY_MS);
    undoChange(store);
    await waitForRefresh();
    expect(reminders.faults.getCallCount('create')).toBe(taskCount);
    return { updateCount: listener.mock.calls.length, saveCount: gateways.storage.writtenKeys.length };
  }

  expect(await measureDeleteAndUndo(500)).toEqual(await measureDeleteAndUndo(5));
});
