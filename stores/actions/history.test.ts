import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { selectRanking } from '@/stores/selectors/ranking';
import { selectScopes } from '@/stores/selectors/scopes';
import { selectTask } from '@/stores/selectors/tasks';
import { answerPairs, getStoredPairs } from '@/test/answerPairs';
import { buildTask } from '@/test/builders';
import { NEW_TASK_FIELDS, startRankedDevice, TODAY, waitForWrites } from '@/test/rankedDevice';
import { startTestDevice } from '@/test/startTestDevice';

import { answerComparison, makeTopTask, reassessTasks, resetScope } from './comparisons';
import { addTasksToDay, removeTasksFromDay } from './days';
import { redoChange, undoChange } from './history';
import { startReview } from './reviews';
import { createWorkspace, setPriorityCount } from './scopes';
import { completeTasks, createTask, deleteTasks, editTask, moveTasks, rescheduleTasks } from './tasks';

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

describe.each([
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
])('%s', (actionName, runAction) => {
  async function performAction() {
    const device = await startRankedDevice();
    const stateBefore = await getObservableState(device);
    runAction(device.store);
    const stateAfter = await getObservableState(device);
    expect(stateAfter).not.toEqual(stateBefore);
    return { device, stateBefore, stateAfter };
  }

  test('names its undo step', async () => {
    const { device } = await performAction();

    expect(device.store.getState().undoStack.at(-1).actionName).toBe(actionName);
  });

  test('is reversed by undo', async () => {
    const { device, stateBefore } = await performAction();

    undoChange(device.store);

    expect(await getObservableState(device)).toEqual(stateBefore);
  });

  test('is repeated by redo', async () => {
    const { device, stateAfter } = await performAction();
    undoChange(device.store);
    await waitForWrites();

    redoChange(device.store);

    expect(await getObservableState(device)).toEqual(stateAfter);
  });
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

test('lets a new answer win after the clock was set back', async () => {
  const { store, gateways } = await startRankedDevice();
  gateways.device.clockOffset = -3_600_000;

  answerPairs(store, ['B>A']);

  expect(getStoredPairs(store)).toEqual(['B>C', 'B>A']);
});
