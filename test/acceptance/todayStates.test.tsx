import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { DAY_MS } from '@/lib/dates/duration';
import { getDayDate } from '@/lib/scopes/days';
import { buildTasks } from '@/test/builders';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { advanceTime, pressButton, SETTLE_DURATION_MS } from '@/test/interactions';
import {
  buildTodayTasks,
  completeTask,
  getRowTitles,
  getTopTaskTitle,
  pressTaskMenuItem,
  renderToday,
} from '@/test/rankingScreen';
import { renderApp } from '@/test/renderApp';

function renderWithTasks(tasks, fault?) {
  const reminders = new FakeRemindersGateway({ tasks });
  if (fault) reminders.faults.add({ ...fault, methods: ['getTasks'] });
  return renderApp({ gateways: { reminders } });
}

function buildOverdueTasks(count) {
  return buildTasks(
    range(count).map((index) => `Overdue ${index}`),
    { dueAt: '2020-01-01' },
  );
}

test('shows a skeleton until the first fetch resolves', async () => {
  await renderWithTasks([], { kind: 'hang' });

  expect(screen.getByLabelText('Loading reminders')).toBeOnTheScreen();
});

test('loads the tasks on Retry after the first fetch failed', async () => {
  const { gateways } = await renderWithTasks(buildTodayTasks(['A']), { kind: 'error' });
  gateways.reminders.faults.clear();

  await pressButton('Retry');

  expect(getTopTaskTitle()).toBe('A');
});

test('counts the undated reminders on an empty day', async () => {
  await renderWithTasks(buildTasks(['A', 'B']));

  expect(screen.getByText(/2 reminders with no date/)).toBeOnTheScreen();
});

test('distinguishes a finished day from an empty one', async () => {
  await renderToday(['A']);

  await completeTask('A');

  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

test('counts a widget completion that can still be undone as finished', async () => {
  const { store } = await renderToday(['A']);

  await act(async () => store.setState({ widgetCompletedTaskIds: ['A'] }));

  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

test('shows the next task when #1 is deferred to later today', async () => {
  await renderToday(['A', 'B'], ['A>B']);

  await pressTaskMenuItem('A', 'Reschedule');
  await pressButton(/^Later today/);

  expect(getTopTaskTitle()).toBe('B');
  expect(screen.getByRole('heading', { name: 'Later today' })).toBeOnTheScreen();
});

test('rolls over to the next date with the app open', async () => {
  const { gateways } = await renderWithTasks(
    buildTasks(['A'], { dueAt: getDayDate('tomorrow', Date.now()) }),
  );

  gateways.device.clockOffset = DAY_MS;
  await advanceTime(60_000);

  expect(getTopTaskTitle()).toBe('A');
});

test('makes no offer for ten overdue tasks', async () => {
  await renderWithTasks(buildOverdueTasks(10));

  expect(screen.queryByText(/Leave out/)).toBeNull();
});

test('collapses eleven overdue tasks when the offer is accepted', async () => {
  await renderWithTasks([...buildOverdueTasks(11), ...buildTodayTasks(['A'])]);

  await pressButton('Leave them out');

  expect([getTopTaskTitle(), getRowTitles()]).toEqual(['A', []]);
  expect(screen.getByRole('button', { name: 'Overdue' })).toBeCollapsed();
});

test('offers New Reminder on a day that has only collapsed overdue tasks', async () => {
  await renderWithTasks(buildOverdueTasks(11));

  await pressButton('Leave them out');

  expect(screen.getByRole('button', { name: 'New Reminder' })).toBeOnTheScreen();
});

test('does not repeat a declined offer after a relaunch', async () => {
  const { gateways, unmount } = await renderWithTasks(buildOverdueTasks(11));
  await pressButton('Keep them');
  await advanceTime(SETTLE_DURATION_MS);
  unmount();

  await renderApp({ gateways });

  expect(screen.queryByText(/Leave out/)).toBeNull();
});
