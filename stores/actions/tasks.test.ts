import { selectIsTaskInDay } from '@/stores/selectors/scopes';
import { buildDayMembership, buildTask } from '@/test/builders';
import { startRankedDevice } from '@/test/rankedDevice';
import { startTestDevice } from '@/test/startTestDevice';

import { addTasksToDay, removeTasksFromDay } from './days';
import { createTask, rescheduleTasks } from './tasks';

test('keeps a task in Today when only the time of its later due date changes', async () => {
  const { store } = await startRankedDevice([buildTask('D', { dueAt: '2027-01-20' })]);
  addTasksToDay(store, 'today', ['D']);

  rescheduleTasks(store, ['D'], { minuteOfDay: 17 * 60 });

  expect(selectIsTaskInDay(store.getState(), 'today', 'D')).toBe(true);
});

test('keeps a removed task out of Today when its due date is removed', async () => {
  const { store } = await startRankedDevice([buildTask('D', { dueAt: '2027-01-20' })]);
  store.setState({ dayMemberships: [buildDayMembership('D', '2027-01-14')] });
  removeTasksFromDay(store, 'today', ['D']);

  rescheduleTasks(store, ['D'], { date: null });

  expect(selectIsTaskInDay(store.getState(), 'today', 'D')).toBe(false);
});

test('adding a reminder does not create a new version of its scope', async () => {
  const { store } = await startTestDevice();
  const { scopes } = store.getState();

  createTask(store, 'today', buildTask('A'));

  expect(store.getState().scopes).toBe(scopes);
});
