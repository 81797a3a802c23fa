import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { selectRanking } from '@/stores/selectors/ranking';
import { selectOpenReviews, selectScopes } from '@/stores/selectors/scopes';
import { selectTask } from '@/stores/selectors/tasks';
import { answerPairs, getStoredPairs } from '@/test/answerPairs';
import { buildList, buildTask, buildTasks } from '@/test/builders';
import { createFakeGateways } from '@/test/fakes/createFakeGateways';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { startTestDevice } from '@/test/startTestDevice';

import { answerComparison, makeTopTask, reassessTasks, resetScope } from './comparisons';
import { addTasksToDay, removeTasksFromDay } from './days';
import { redoChange, undoChange } from './history';
import { startReview } from './reviews';
import { createWorkspace, setPriorityCount } from './scopes';
import { completeTasks, createTask, deleteTasks, editTask, moveTasks, rescheduleTasks } from './tasks';

const TODAY = '2027-01-15';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 9) }));

/** Starts a device whose Today is ranked A, B, C. */
async function startRankedDevice(extraTasks = []) {
  const reminders = new FakeRemindersGateway({
    lists: [buildList(), buildList({ id: 'other-account', accountName: 'Exchange' })],
    tasks: [...buildTasks(['A', 'B', 'C'], { dueAt: TODAY }), ...extraTasks],
  });
  const device = await startTestDevice(createFakeGateways({ reminders }));
  answerPairs(device.store, ['A>B', 'B>C']);
  return device;
}

function waitForWrites() {
  return jest.advanceTimersByTimeAsync(15_000);
}

/** Returns what the user can observe, by title, because an undo can give a reminder a new id. */
async function getObservableState({ store, gateways }) {
  await waitForWrites();
  const state = store.getState();
  return {
    reminders: sortBy(gateways.reminders.getOpenTasks(), 'title').map(({ title, notes, listId, dueAt }) => [
      title,
      notes,
      listId,
      dueAt,
    ]),
    scopes: selectScopes(state).map(({ id, name, k }) => {
      const { rankedTasks, otherTasks } = selectRanking(state, id);
      return [name, k, rankedTasks.map(({ title }) => title), otherTasks.map(({ title }) => title)];
    }),
  };
}

const NEW_TASK_FIELDS = {
  title: 'D',
  notes: null,
  listId: 'list-1',
  dueAt: TODAY,
  hasTime: false,
  recurrence: null,
};

test.each([
  ['Complete', (store) => completeTasks(store, ['A', 'B'])],
  ['Compare', (store) => answerComparison(store, { scopeId: 'today', winnerId: 'C', loserIds: ['A', 'B'] })],
  ['Priority Count', (store) => setPriorityCount(store, 'today', 1)],
  ['Reassess', (store) => reassessTasks(store, 'today', ['B'])],
  ['Move', (store) => moveTasks(store, ['A'], 'other-account')],
  ['Schedule', (store) => rescheduleTasks(store, ['A'], { date: '2027-01-16' })],
  ['Unschedule', (store) => rescheduleTasks(store, ['A'], { date: null })],
  ['Add to Day', (store) => addTasksToDay(store, 'tomorrow', ['A'])],
  ['Remove', (store) => removeTasksFromDay(store, 'today', ['A'])],
  ['Delete', (store) => deleteTasks(store, ['A', 'B'])],
  ['Add', (store) => createTask(store, 'today', NEW_TASK_FIELDS)],
  ['Edit', (store) => editTask(store, selectTask(store.getState(), 'A'), { notes: 'Edited' })],
  ['Make #1', (store) => makeTopTask(store, 'today', 'C')],
  ['Review', (store) => startReview(store, 'today')],
  ['Reset', (store) => resetScope(store, 'today')],
  [
    'Create',
    (store) => createWorkspace(store, { name: 'Work', description: null, k: 1, listIds: ['list-1'] }),
  ],
])('undo reverses %s and redo repeats it', async (actionName, runAction) => {
  const device = await startRankedDevice();
  const stateBefore = await getObservableState(device);
  runAction(device.store);
  const stateAfter = await getObservableState(device);
  expect(stateAfter).not.toEqual(stateBefore);
  expect(device.store.getState().undoStack.at(-1).actionName).toBe(actionName);

  undoChange(device.store);
  expect(await getObservableState(device)).toEqual(stateBefore);

  redoChange(device.store);
  expect(await getObservableState(device)).toEqual(stateAfter);
});

test('complete, undo and redo move a daily task by one occurrence each', async () => {
  const { store, gateways } = await startRankedDevice([
    buildTask('daily', { dueAt: TODAY, recurrence: 'FREQ=DAILY' }),
  ]);
  const dueDates = [];

  for (const runStep of [() => completeTasks(store, ['daily']), undoChange, redoChange]) {
    runStep(store);
    await waitForWrites();
    dueDates.push(gateways.reminders.findTask('daily').dueAt);
  }

  expect(dueDates).toEqual(['2027-01-16', '2027-01-15', '2027-01-16']);
});

test('keeps the newest 50 steps', async () => {
  const { store } = await startRankedDevice();

  answerPairs(
    store,
    range(60).map((index) => `A>task-${index}`),
  );

  expect(store.getState().undoStack).toHaveLength(50);
});

test('clears the redo stack on a new change', async () => {
  const { store } = await startRankedDevice();
  undoChange(store);

  answerPairs(store, ['C>B']);

  expect(store.getState().redoStack).toEqual([]);
});

test('clears the undo stack on relaunch', async () => {
  const { services, gateways } = await startRankedDevice();
  await waitForWrites();
  services.stop();

  const { store } = await startTestDevice(gateways);

  expect(store.getState().undoStack).toEqual([]);
});

test('records no step for a change that modifies nothing', async () => {
  const { store } = await startRankedDevice();

  setPriorityCount(store, 'today', 3);

  expect(store.getState().undoStack).toHaveLength(2);
});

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

test('does not rewind a repeating task that another app completed again', async () => {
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

test('reopens a review and restores its cleanup when its last answer is undone', async () => {
  const { store } = await startRankedDevice();
  startReview(store, 'today');
  answerPairs(store, ['B>A', 'C>B']);

  undoChange(store);

  expect(selectOpenReviews(store.getState())).toHaveLength(1);
  expect(getStoredPairs(store)).toEqual(['A>B', 'B>C', 'B>A']);
});

test('ends a review when a deletion in another app leaves one task undefeated', async () => {
  const { store, gateways } = await startRankedDevice();
  startReview(store, 'today');
  answerPairs(store, ['B>A']);

  gateways.reminders.database.deleteTask('C');
  await waitForWrites();

  expect(selectOpenReviews(store.getState())).toEqual([]);
});

test('lets a new answer win after the clock was set back', async () => {
  const { store, gateways } = await startRankedDevice();
  gateways.device.clockOffset = -3_600_000;

  answerPairs(store, ['B>A']);

  expect(getStoredPairs(store)).toEqual(['B>C', 'B>A']);
});
