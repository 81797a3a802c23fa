import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { MINUTE_MS } from '@/lib/dates/duration';
import { buildList, buildTask, buildTasks } from '@/test/builders';
import {
  advanceTime,
  applyExternalChange,
  pressAlertButton,
  pressButton,
  pressCheckbox,
  pressTab,
  submitWithButton,
} from '@/test/interactions';
import { getChoiceTitles, getRowTitles, getTopTaskTitle } from '@/test/rankingScreen';
import { renderWithReminders, TODAY } from '@/test/renderWithReminders';

const LISTS = [buildList({ name: 'Work' }), buildList({ id: 'home', name: 'Home' })];
const TASKS = [buildTask('Report', { dueAt: TODAY }), ...buildTasks(['Laundry', 'Tap'], { listId: 'home' })];

function renderPlan(day = 'today', tasks = TASKS, time?: string) {
  return renderWithReminders(`/plan?day=${day}`, { lists: LISTS, tasks }, time);
}

test('a row counts the open tasks and those of the day', async () => {
  await renderPlan();

  expect(screen.getByRole('button', { name: /^Work/ })).toHaveTextContent(/1 open, 1 today/);
});

test('unchecking a list removes its tasks from the day', async () => {
  await renderPlan();

  await pressCheckbox('Work');
  await submitWithButton('Save');

  expect(screen.queryByText('Report')).toBeNull();
});

test("Today's selection does not change Tomorrow's", async () => {
  await renderPlan();
  await pressCheckbox('Work');
  await submitWithButton('Save');

  await pressTab('Tomorrow');
  await pressButton('Plan');

  expect(screen.getByRole('checkbox', { name: 'Work' })).toBeChecked();
});

test('adding one task leaves its due date unchanged', async () => {
  const { reminders } = await renderPlan();

  await pressButton(/^Home/);
  await pressCheckbox(/^Tap/);
  await submitWithButton('Save');

  expect(getChoiceTitles()).toEqual(['Report', 'Tap']);
  expect(reminders.findTask('Tap')?.dueAt).toBeNull();
});

test('Add all updates the total', async () => {
  await renderPlan();

  await pressButton(/^Home/);
  await pressButton('Add all to Today');

  expect(screen.getByText('3 tasks, about 3 comparisons')).toBeOnTheScreen();
});

test('the switch leaves overdue tasks out of the ranking', async () => {
  await renderPlan('today', [...TASKS, buildTask('Invoice', { dueAt: '2027-01-04' })]);

  fireEvent(screen.getByLabelText('Include overdue tasks'), 'valueChange', false);
  await submitWithButton('Save');

  expect(getTopTaskTitle()).toBe('Report');
});

test("Plan Tomorrow offers today's unfinished tasks", async () => {
  await renderPlan('tomorrow');

  await pressButton(/^Unfinished today/);
  await pressButton('Add all to Tomorrow');
  await submitWithButton('Save');
  await pressTab('Tomorrow');

  expect(getTopTaskTitle()).toBe('Report');
});

test('a plan opened at 23:50 keeps its date at 00:10', async () => {
  await renderPlan('tomorrow', TASKS, '23:50');
  await pressButton(/^Home/);
  await pressCheckbox(/^Tap/);

  await advanceTime(20 * MINUTE_MS);
  expect(screen.getByText('Plan Saturday')).toBeOnTheScreen();
  await submitWithButton('Save');

  expect(getRowTitles()).toContain('Tap');
});

test('Discard leaves the day as it was', async () => {
  await renderPlan();
  await pressCheckbox('Work');

  await pressButton('Cancel');
  await pressAlertButton('Discard');

  expect(getTopTaskTitle()).toBe('Report');
});

test('a list created while the sheet is open is checked', async () => {
  const { reminders } = await renderPlan();

  await applyExternalChange(() =>
    reminders.importState({ lists: [...LISTS, buildList({ id: 'trip', name: 'Trip' })] }),
  );

  expect(screen.getByRole('checkbox', { name: 'Trip' })).toBeChecked();
});

test('saves when the list of an added task was deleted elsewhere', async () => {
  const { reminders } = await renderPlan();
  await pressButton(/^Home/);
  await pressCheckbox(/^Tap/);

  await applyExternalChange(() =>
    reminders.importState({ lists: LISTS.slice(0, 1), tasks: TASKS.slice(0, 1) }),
  );
  await submitWithButton('Save');

  expect(getTopTaskTitle()).toBe('Report');
});

test('renders only the visible rows of a list of 2,000 tasks', async () => {
  await renderPlan('today', buildTasks(range(2_000).map((index) => `Task ${index}`)));

  await pressButton(/^Work/);

  expect(screen.getAllByText(/^Task \d+/).length).toBeLessThan(50);
});

test('explains that there are no lists', async () => {
  await renderWithReminders('/plan?day=today', { lists: [] });

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('a link with an unknown day plans today', async () => {
  await renderPlan('someday');

  expect(screen.getByText('Plan Today')).toBeOnTheScreen();
});
