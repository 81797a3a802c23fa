import { DELETE_DELAY_MS } from '@/services/reminders/deleteDelay';
import { answerComparison } from '@/stores/actions/comparisons';
import { addTasksToDay } from '@/stores/actions/days';
import { undoChange } from '@/stores/actions/history';
import { completeTasks, createTask, deleteTasks, editTask, moveTasks } from '@/stores/actions/tasks';
import { selectRanking } from '@/stores/selectors/ranking';
import { buildTask, buildTasks } from '@/test/builders';
import {
  DAILY_TASK,
  getVisibleTasks,
  OTHER_ACCOUNT_LIST_ID,
  relaunchDevice,
  type RemindersDevice,
  START_TIME,
  startDevice,
  TODAY,
  waitForRefresh,
} from '@/test/reminders/remindersDevice';
import type { Task } from '@/types/task';

const TASKS = buildTasks(['A', 'B'], { dueAt: TODAY });

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** Returns one relaunched device for each storage write at which the app can stop once the edit is saved. */
async function terminateAtEachWrite(
  tasks: Task[],
  performEdit: (device: RemindersDevice) => void | Promise<void>,
): Promise<RemindersDevice[]> {
  const relaunchedDevices: RemindersDevice[] = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const device = await startDevice({ tasks });
    await performEdit(device);
    await device.services.persistence.flushState();
    device.gateways.storage.stopAfterWrites(writeCount);
    await waitForRefresh();
    relaunchedDevices.push(await relaunchDevice(device));
    await waitForRefresh();
    if (!device.gateways.storage.hasStopped) return relaunchedDevices;
  }
}

function getRankedTitles({ store }: RemindersDevice): string[] {
  return selectRanking(store.getState(), 'today').rankedTasks.map((task) => task.title);
}

test('creates a reminder once and keeps it in Today', async () => {
  const devices = await terminateAtEachWrite([], (device) => {
    createTask(device.store, 'today', buildTask('New'));
    addTasksToDay(device.store, 'today', [getVisibleTasks(device)[0].id]);
  });

  for (const device of devices) {
    expect(device.reminders.getAllTasks()).toMatchObject([{ title: 'New' }]);
    expect(getRankedTitles(device)).toEqual(['New']);
  }
});

test('creates a reminder once when a queued completion follows the create', async () => {
  const devices = await terminateAtEachWrite([], (device) => {
    createTask(device.store, 'today', buildTask('New'));
    completeTasks(device.store, [getVisibleTasks(device)[0].id]);
  });

  for (const { reminders } of devices) expect(reminders.getAllTasks()).toMatchObject([{ completed: true }]);
});

test('advances a repeating task by one occurrence', async () => {
  const devices = await terminateAtEachWrite([DAILY_TASK], ({ store }) =>
    completeTasks(store, [DAILY_TASK.id]),
  );

  for (const { reminders } of devices) {
    expect(reminders.getAllTasks()).toMatchObject([
      { dueAt: '2027-01-16' },
      { dueAt: TODAY, completed: true },
    ]);
  }
});

test('does not repeat a reschedule that precedes a repeating completion', async () => {
  const devices = await terminateAtEachWrite([DAILY_TASK], ({ store }) => {
    editTask(store, DAILY_TASK, { dueAt: '2027-01-14', hasTime: false });
    completeTasks(store, [DAILY_TASK.id]);
  });

  for (const { reminders } of devices) {
    expect(reminders.getAllTasks()).toMatchObject([
      { dueAt: TODAY },
      { dueAt: '2027-01-14', completed: true },
    ]);
  }
});

test('keeps the comparisons of a task that moves to another account', async () => {
  const devices = await terminateAtEachWrite(TASKS, ({ store }) => {
    answerComparison(store, { scopeId: 'today', winnerId: 'B', loserIds: ['A'] });
    moveTasks(store, ['B'], OTHER_ACCOUNT_LIST_ID);
  });

  for (const device of devices) expect(getRankedTitles(device)).toEqual(['B', 'A']);
});

test('recreates a deleted reminder once, with its comparisons', async () => {
  const devices = await terminateAtEachWrite(TASKS, async ({ store }) => {
    answerComparison(store, { scopeId: 'today', winnerId: 'B', loserIds: ['A'] });
    deleteTasks(store, ['B']);
    await jest.advanceTimersByTimeAsync(DELETE_DELAY_MS);
    undoChange(store);
  });

  for (const device of devices) {
    expect(device.reminders.getAllTasks()).toHaveLength(2);
    expect(getRankedTitles(device)).toEqual(['B', 'A']);
  }
});

test('sends a delayed delete after the relaunch', async () => {
  const devices = await terminateAtEachWrite(TASKS, ({ store }) => deleteTasks(store, ['B']));

  for (const { reminders } of devices) expect(reminders.getAllTasks()).toMatchObject([{ title: 'A' }]);
});
