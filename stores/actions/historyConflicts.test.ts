import { selectTask } from '@/stores/selectors/tasks';
import { buildTask } from '@/test/builders';
import { NEW_TASK_FIELDS, startRankedDevice, TODAY, waitForWrites } from '@/test/rankedDevice';

import { redoChange, undoChange } from './history';
import { setPriorityCount } from './scopes';
import { completeTasks, createTask, editTask, rescheduleTasks } from './tasks';

test('drops a step whose task was deleted in another app', async () => {
  const { store, gateways } = await startRankedDevice();
  rescheduleTasks(store, ['C'], { date: '2027-01-20' });
  await waitForWrites();
  gateways.reminders.database.deleteTask('C');
  await waitForWrites();

  undoChange(store);

  expect(store.getState().notice.message).toMatch(/Can’t undo Schedule/);
  expect(store.getState().undoStack.at(-1).actionName).toBe('Compare');
});

test('does not overwrite notes that another app changed after the step', async () => {
  const { store, gateways } = await startRankedDevice();
  editTask(store, selectTask(store.getState(), 'A'), { notes: 'Edited here' });
  await waitForWrites();
  gateways.reminders.database.updateTask('A', { notes: 'Edited in another app' });
  await waitForWrites();

  undoChange(store);
  await waitForWrites();

  expect(gateways.reminders.findTask('A').notes).toBe('Edited in another app');
});

test('does not reopen an earlier occurrence of a repeating task that another app completed again', async () => {
  const { store, gateways } = await startRankedDevice([
    buildTask('daily', { dueAt: TODAY, recurrence: 'FREQ=DAILY' }),
  ]);
  completeTasks(store, ['daily']);
  await waitForWrites();
  gateways.reminders.database.completeTask('daily');
  await waitForWrites();

  undoChange(store);
  await waitForWrites();

  expect(gateways.reminders.findTask('daily').dueAt).toBe('2027-01-17');
});

test('recreates a reminder with the notes that it had when undo deleted it', async () => {
  const { store, gateways } = await startRankedDevice();
  const findNewTask = () => gateways.reminders.getOpenTasks().find(({ title }) => title === 'D');
  createTask(store, 'today', NEW_TASK_FIELDS);
  await waitForWrites();
  gateways.reminders.database.updateTask(findNewTask().id, { notes: 'Edited in another app' });
  await waitForWrites();
  undoChange(store);
  await waitForWrites();

  redoChange(store);
  await waitForWrites();

  expect(findNewTask().notes).toBe('Edited in another app');
});

test('names the tasks that a partly obsolete step leaves unchanged', async () => {
  const { store, gateways } = await startRankedDevice();
  rescheduleTasks(store, ['B', 'C'], { date: '2027-01-20' });
  await waitForWrites();
  gateways.reminders.database.deleteTask('C');
  await waitForWrites();

  undoChange(store);

  expect(store.getState().notice.message).toBe('Can’t undo Schedule for “C”. It was changed somewhere else.');
});

test('does not overwrite a record that another device changed after the step', async () => {
  const { store } = await startRankedDevice();
  setPriorityCount(store, 'today', 1);
  store.setState(({ scopes }) => ({
    scopes: scopes.map((scope) => ({ ...scope, k: 5, updatedBy: 'ipad' })),
  }));

  undoChange(store);

  expect(store.getState().scopes[0].k).toBe(5);
});
