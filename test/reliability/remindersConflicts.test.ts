import { editTask } from '@/stores/actions/tasks';
import { buildTask } from '@/test/builders';
import {
  enterForeground,
  getVisibleTasks,
  type RemindersDevice,
  START_TIME,
  startDevice,
} from '@/test/reminders/remindersDevice';
import type { Task, TaskFields } from '@/types/task';

let device: RemindersDevice;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  device = await startDevice({ tasks: [buildTask('A', { notes: 'Original' })] });
  device.reminders.faults.add({ kind: 'error' });
});
afterEach(() => jest.useRealTimers());

async function editInApp(changes: Partial<TaskFields>): Promise<void> {
  editTask(device.store, getVisibleTasks(device)[0], changes);
  await jest.advanceTimersByTimeAsync(1_000);
}

async function editInReminders(changes: Partial<TaskFields>): Promise<void> {
  device.reminders.database.updateTask('A', changes);
  await jest.advanceTimersByTimeAsync(1_000);
}

async function sendQueuedEdits(): Promise<Task | undefined> {
  device.reminders.faults.clear();
  await enterForeground(device);
  return device.reminders.findTask('A');
}

test('a newer edit in the app wins', async () => {
  await editInReminders({ notes: 'Remote' });
  await editInApp({ notes: 'Local' });

  expect(await sendQueuedEdits()).toMatchObject({ notes: 'Local' });
});

test('a newer edit in Reminders wins', async () => {
  await editInApp({ notes: 'Local' });
  await editInReminders({ notes: 'Remote' });

  expect(await sendQueuedEdits()).toMatchObject({ notes: 'Remote' });
});

test('an overridden edit shows a notice', async () => {
  await editInApp({ notes: 'Local' });
  await editInReminders({ notes: 'Remote' });

  await sendQueuedEdits();

  expect(device.store.getState().notice?.message).toBe('Kept a newer change to “A” from Reminders');
});

test('edits to different fields are both kept', async () => {
  await editInApp({ notes: 'Local' });
  await editInReminders({ title: 'Remote' });

  expect(await sendQueuedEdits()).toMatchObject({ title: 'Remote', notes: 'Local' });
});

test('an edit does not lose to the lastModified of the app’s own earlier write', async () => {
  await editInReminders({ notes: 'Remote' });
  await editInApp({ title: 'Local' });
  await editInApp({ notes: 'Local' });

  expect(await sendQueuedEdits()).toMatchObject({ title: 'Local', notes: 'Local' });
});

test('a slow write response does not replace a newer fetched version', async () => {
  device.reminders.faults.clear();
  device.reminders.faults.add({ kind: 'delay', delayMs: 2_000, methods: ['update'] });

  await editInApp({ notes: 'Local' });
  await editInReminders({ notes: 'Remote' });

  expect(device.store.getState()).toMatchObject({ pendingWrites: [], fetchedTasks: [{ notes: 'Remote' }] });
});
