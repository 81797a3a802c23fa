import { screen, within } from '@testing-library/react-native';

import { DELETE_DELAY_MS } from '@/services/reminders/deleteDelay';
import { answerPairs } from '@/test/answerPairs';
import { buildList, buildTask, buildTasks } from '@/test/builders';
import {
  advanceTime,
  applyExternalChange,
  enterText,
  pressAlertButton,
  pressButton,
  pressMenuItem,
  submitWithButton,
} from '@/test/interactions';
import { getTopTaskTitle } from '@/test/rankingScreen';
import { renderWithReminders, TODAY } from '@/test/renderWithReminders';
import type { Task } from '@/types/task';

const LISTS = [
  buildList(),
  buildList({ id: 'office', name: 'Office', accountName: 'Exchange' }),
  buildList({ id: 'team', name: 'Team', isWritable: false }),
];

function renderDetail(overrides: Partial<Task> = {}) {
  return renderWithReminders('/task?taskId=A', { lists: LISTS, tasks: [buildTask('A', overrides)] });
}

test('Done saves the title and the notes', async () => {
  const { reminders } = await renderDetail();
  await enterText('Title', ' Pay rent ');
  await enterText('Notes', 'By transfer');

  await submitWithButton('Done');

  expect(reminders.findTask('A')).toMatchObject({ title: 'Pay rent', notes: 'By transfer' });
});

test('closing an unchanged task writes nothing', async () => {
  const { reminders } = await renderDetail({ title: ' Padded ', notes: 'First\r\nSecond' });

  await submitWithButton('Done');

  expect(reminders.faults.getCallCount('update')).toBe(0);
});

test('a cleared title is rejected', async () => {
  await renderDetail();

  await enterText('Title', '');

  expect(screen.getByText('Give your reminder a title.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a task whose title is empty in the store accepts notes', async () => {
  const { reminders } = await renderDetail({ title: '' });
  await enterText('Notes', 'From Siri');

  await submitWithButton('Done');

  expect(reminders.findTask('A')).toMatchObject({ title: '', notes: 'From Siri' });
});

test('text typed before a move to another account is saved under the new id', async () => {
  const { reminders } = await renderDetail();
  await enterText('Title', 'Pay rent');

  await pressButton(/^List/);
  await pressMenuItem('Office');
  await submitWithButton('Done');

  expect(reminders.getOpenTasks()).toMatchObject([{ title: 'Pay rent', listId: 'office' }]);
});

test('a read-only list is not a move target', async () => {
  await renderDetail();

  await pressButton(/^List/);

  expect(within(screen.getByTestId('menu')).queryByText('Team')).toBeNull();
});

test('a task in a read-only list has no editing controls', async () => {
  await renderDetail({ listId: 'team' });

  expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
  expect(screen.queryAllByRole('button', { name: /^(List|Due|Repeat|Complete|Delete)/ })).toHaveLength(0);
});

test('the Due row shows the date chosen in Reschedule', async () => {
  await renderDetail();

  await pressButton(/^Due/);
  await submitWithButton(/^Next week/);

  expect(screen.getByRole('button', { name: /^Due/ })).toHaveTextContent(/Mon, Jan 11/);
});

test('repeating an undated task makes it due today', async () => {
  const { reminders } = await renderDetail();

  await pressButton(/^Repeat/);
  await pressMenuItem('Daily');
  await submitWithButton('Done');

  expect(reminders.findTask('A')).toMatchObject({ recurrence: 'FREQ=DAILY', dueAt: TODAY });
});

test('a custom repeat rule is shown and preserved', async () => {
  const recurrence = 'FREQ=MONTHLY;BYDAY=-1FR';
  const { reminders } = await renderDetail({ dueAt: TODAY, recurrence });
  await enterText('Title', 'Payroll');

  await pressButton(/^Repeat/);
  await pressMenuItem('Every month on the last Friday');
  await submitWithButton('Done');

  expect(reminders.findTask('A')).toMatchObject({ title: 'Payroll', recurrence });
});

test('Add to Today puts the task in the day without a due date', async () => {
  const { reminders } = await renderDetail();

  await pressButton('Add to Today');
  await submitWithButton('Done');

  expect(getTopTaskTitle()).toBe('A');
  expect(reminders.findTask('A')?.dueAt).toBeNull();
});

test('pressing In Today removes the task from the day', async () => {
  await renderDetail({ dueAt: TODAY });

  await pressButton('In Today');
  await submitWithButton('Done');

  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});

test('the Reassess row counts the comparisons of the task', async () => {
  const { store } = await renderWithReminders('/task?taskId=A', { tasks: buildTasks(['A', 'B', 'C', 'D']) });

  await applyExternalChange(() => answerPairs(store, ['A>B', 'C>A', 'C>D']));

  expect(screen.getByRole('button', { name: /^Reassess/ })).toHaveTextContent(/2 comparisons/);
});

test('completing saves the typed text first', async () => {
  const { reminders, getPathname } = await renderDetail();
  await enterText('Notes', 'Paid by card');

  await submitWithButton('Complete reminder');

  expect(reminders.findTask('A')).toMatchObject({ notes: 'Paid by card', completed: true });
  expect(getPathname()).toBe('/');
});

test('a confirmed deletion removes the reminder and closes the sheet', async () => {
  const { reminders, getPathname } = await renderDetail();

  await pressButton('Delete reminder');
  await pressAlertButton('Delete');
  await advanceTime(DELETE_DELAY_MS);

  expect(reminders.getAllTasks()).toEqual([]);
  expect(getPathname()).toBe('/');
});
