import { screen } from '@testing-library/react-native';

import { getDayDate } from '@/lib/scopes/days';
import { getStoredPairs } from '@/test/answerPairs';
import { buildList } from '@/test/builders';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import {
  advanceTime,
  pressAlertButton,
  pressButton,
  pressCheckbox,
  pressElement,
  pressMenuItem,
  SETTLE_DURATION_MS,
} from '@/test/interactions';
import { buildTodayTasks, completeTask, pressOverflowItem, renderToday } from '@/test/rankingScreen';
import { renderApp } from '@/test/renderApp';

async function selectTasks(titles) {
  await pressOverflowItem('Select');
  for (const name of titles) await pressCheckbox(name);
}

async function getOpenTaskValues(gateways, field) {
  await advanceTime(SETTLE_DURATION_MS);
  return gateways.reminders.getOpenTasks().map((task) => task[field]);
}

function renderTodayWithLists(tasks) {
  const lists = [
    buildList(),
    buildList({ id: 'home', name: 'Home' }),
    buildList({ id: 'shared', name: 'Shared', isWritable: false }),
  ];
  return renderApp({ gateways: { reminders: new FakeRemindersGateway({ lists, tasks }) } });
}

test('check 10: one named undo step reopens three completed tasks', async () => {
  const { gateways } = await renderToday(['A', 'B', 'C', 'D']);
  await selectTasks(['A', 'B', 'C']);
  await pressButton('Complete');
  expect(await getOpenTaskValues(gateways, 'id')).toEqual(['D']);

  await pressElement(screen.getByText('Undo Complete'));

  expect((await getOpenTaskValues(gateways, 'id')).sort()).toEqual(['A', 'B', 'C', 'D']);
});

test('deletes the selection after confirmation', async () => {
  const { gateways } = await renderToday(['A', 'B', 'C']);
  await selectTasks(['A', 'B']);

  await pressButton('Delete');
  await pressAlertButton('Delete');
  await advanceTime(10_000);

  expect(await getOpenTaskValues(gateways, 'id')).toEqual(['C']);
});

test('reschedules the selection', async () => {
  const { gateways } = await renderToday(['A', 'B']);
  await selectTasks(['A', 'B']);

  await pressButton('Reschedule');
  await pressButton(/^Tomorrow/);

  expect(await getOpenTaskValues(gateways, 'dueAt')).toEqual(
    Array(2).fill(getDayDate('tomorrow', Date.now())),
  );
});

test('keeps the selection when Reschedule is cancelled', async () => {
  await renderToday(['A', 'B']);
  await selectTasks(['A', 'B']);

  await pressButton('Reschedule');
  await pressButton('Cancel');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('keeps the selection when an earlier change is undone from its toast', async () => {
  await renderToday(['A', 'B', 'C']);
  await completeTask('C');
  await selectTasks(['A', 'B']);

  await pressButton('Undo');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('moves the selection to another list', async () => {
  const { gateways } = await renderTodayWithLists(buildTodayTasks(['A', 'B']));
  await selectTasks(['A', 'B']);

  await pressButton('Move');
  await pressMenuItem('Home');

  expect(await getOpenTaskValues(gateways, 'listId')).toEqual(['home', 'home']);
});

test('reassesses the selection', async () => {
  const { store } = await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);
  await selectTasks(['C']);

  await pressButton('Reassess');

  expect(getStoredPairs(store)).toEqual(['A>B']);
});

test('names a task that the action could not change', async () => {
  await renderTodayWithLists([...buildTodayTasks(['A']), ...buildTodayTasks(['B'], { listId: 'shared' })]);
  await selectTasks(['A', 'B']);

  await pressButton('Complete');

  expect(screen.getByText('Couldn’t change “B”: the list is read-only.')).toBeOnTheScreen();
});
