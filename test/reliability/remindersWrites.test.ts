import { CALL_TIMEOUT_MS } from '@/services/reminders/remindersClient';
import { MAX_AUTOMATIC_ATTEMPT_COUNT } from '@/services/reminders/remindersService';
import { completeTasks, createTask, editTask, moveTasks } from '@/stores/actions/tasks';
import { buildTask, buildTasks } from '@/test/builders';
import { READ_METHODS, type RemindersMethod, WRITE_METHODS } from '@/test/fakes/RemindersFaultInjector';
import {
  DAILY_TASK,
  enterForeground,
  getVisibleTasks,
  OTHER_ACCOUNT_LIST_ID,
  relaunchDevice,
  type RemindersDevice,
  START_TIME,
  startDevice,
  waitForRefresh,
} from '@/test/reminders/remindersDevice';
import type { Task } from '@/types/task';

const TASK = buildTask('A');

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

async function retryAfterTimeout(device: RemindersDevice): Promise<void> {
  await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);
  await enterForeground(device);
}

describe.each(['error', 'errorAfterCommit', 'hang', 'hangAfterCommit'] as const)(
  'with the fault %s',
  (kind) => {
    async function startFaultyDevice(tasks: Task[]): Promise<RemindersDevice> {
      const device = await startDevice({ tasks });
      device.reminders.faults.add({ kind, methods: WRITE_METHODS, callCount: 1 });
      return device;
    }

    test('a create adds one reminder', async () => {
      const device = await startFaultyDevice([]);

      createTask(device.store, 'today', TASK);
      await retryAfterTimeout(device);

      expect(device.reminders.getAllTasks()).toHaveLength(1);
    });

    test('an unconfirmed create is shown once', async () => {
      const device = await startFaultyDevice([]);

      createTask(device.store, 'today', TASK);
      await waitForRefresh();

      expect(getVisibleTasks(device)).toHaveLength(1);
    });

    test('creates with the title of an existing task each add a reminder', async () => {
      const device = await startFaultyDevice([TASK]);

      createTask(device.store, 'today', { ...TASK, notes: 'Second' });
      createTask(device.store, 'today', { ...TASK, notes: 'Third' });
      await retryAfterTimeout(device);

      expect(device.reminders.getAllTasks().map((task) => task.notes)).toEqual([null, 'Second', 'Third']);
    });

    test('a repeating task advances by one occurrence', async () => {
      const device = await startFaultyDevice([DAILY_TASK]);

      completeTasks(device.store, [DAILY_TASK.id]);
      await retryAfterTimeout(device);

      expect(device.reminders.getOpenTasks()).toMatchObject([{ dueAt: '2027-01-16' }]);
    });

    test('an edit follows a task whose move changed its id', async () => {
      const device = await startFaultyDevice([TASK]);

      moveTasks(device.store, ['A'], OTHER_ACCOUNT_LIST_ID);
      editTask(device.store, getVisibleTasks(device)[0], { notes: 'New' });
      await retryAfterTimeout(device);

      expect(device.reminders.getAllTasks()).toMatchObject([{ listId: OTHER_ACCOUNT_LIST_ID, notes: 'New' }]);
    });

    test('one task does not block the others', async () => {
      const device = await startDevice({ tasks: buildTasks(['A', 'B']) });
      device.reminders.faults.add({ kind, taskId: 'A' });

      completeTasks(device.store, ['A', 'B']);
      await jest.advanceTimersByTimeAsync(CALL_TIMEOUT_MS);

      expect(device.reminders.findTask('B')?.completed).toBe(true);
    });
  },
);

test.each<[RemindersMethod[]]>([[['getTasks']], [['getTasks', 'getTasksByIds']], [READ_METHODS]])(
  'a create with a lost response is not repeated while %j return nothing',
  async (methods) => {
    const device = await startDevice({ tasks: [TASK] });
    device.reminders.faults.add({ kind: 'errorAfterCommit', methods: ['create'], callCount: 1 });
    device.reminders.faults.add({ kind: 'emptyResult', methods });

    createTask(device.store, 'today', buildTask('New'));
    await retryAfterTimeout(device);
    device.reminders.faults.clear();
    await enterForeground(device);

    expect(device.reminders.getAllTasks()).toMatchObject([{ title: 'A' }, { title: 'New' }]);
  },
);

test('a create waits until its attempt can be saved', async () => {
  const device = await startDevice();
  device.gateways.storage.shouldFailWrites = true;

  createTask(device.store, 'today', TASK);
  await waitForRefresh();
  expect(device.reminders.getAllTasks()).toEqual([]);

  device.gateways.storage.shouldFailWrites = false;
  await enterForeground(device);
  expect(device.reminders.getAllTasks()).toHaveLength(1);
});

test('an edit reaches Reminders while storage fails', async () => {
  const { store, gateways, reminders } = await startDevice({ tasks: [TASK] });
  gateways.storage.shouldFailWrites = true;

  editTask(store, TASK, { notes: 'New' });
  await waitForRefresh();

  expect(reminders.findTask('A')?.notes).toBe('New');
});

test('a failing write that posts change events does not loop', async () => {
  const { store, reminders } = await startDevice({ tasks: [TASK] });
  const complete = jest.spyOn(reminders, 'complete').mockImplementation(async () => {
    reminders.emitChange();
    throw new Error('Commit failed');
  });

  completeTasks(store, ['A']);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(complete).toHaveBeenCalledTimes(MAX_AUTOMATIC_ATTEMPT_COUNT);
});

test('an edit made as permission is revoked is sent once it is granted again', async () => {
  let device = await startDevice({ tasks: [TASK] });
  device.reminders.permissionStatus = 'denied';
  editTask(device.store, TASK, { notes: 'New' });
  await waitForRefresh();
  device = await relaunchDevice(device);

  device.reminders.permissionStatus = 'granted';
  await enterForeground(device);

  expect(device.reminders.findTask('A')?.notes).toBe('New');
});
