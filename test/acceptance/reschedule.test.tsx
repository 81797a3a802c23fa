import { fireEvent, screen } from '@testing-library/react-native';

import { buildList, buildTask } from '@/test/builders';
import { applyExternalChange, pressButton, pressElement, submitWithButton } from '@/test/interactions';
import { renderWithReminders, TODAY, TOMORROW } from '@/test/renderWithReminders';
import { buildDueDate, setTimeZone, TIME_ZONES } from '@/test/timeZone';
import type { Task } from '@/types/task';

function renderReschedule(tasks: Task[], lists = [buildList()]) {
  const taskIds = encodeURIComponent(JSON.stringify(tasks.map((task) => task.id)));
  return renderWithReminders(`/reschedule?taskIds=${taskIds}`, { tasks, lists });
}

function pressDate(name: string) {
  return pressElement(screen.getByRole('radio', { name }));
}

function selectWheelItem(label: string, index: number) {
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { newValue: index, newIndex: index } });
}

test("a preset keeps each task's time of day, or its lack of one", async () => {
  const { reminders } = await renderReschedule([
    buildTask('A', buildDueDate(`${TODAY}T17:30`)),
    buildTask('B'),
  ]);

  await submitWithButton(/^Tomorrow,/);

  expect(reminders.findTask('A')).toMatchObject(buildDueDate(`${TOMORROW}T17:30`));
  expect(reminders.findTask('B')).toMatchObject(buildDueDate(TOMORROW));
});

test.each(TIME_ZONES)('the calendar saves the pressed date in %s', async (timeZone) => {
  setTimeZone(timeZone);
  const { reminders } = await renderReschedule([buildTask('A', { dueAt: '2027-02-01' })]);

  await pressButton('Next month');
  expect(screen.getByText('March 2027')).toBeOnTheScreen();
  await pressDate('Monday, March 1');
  await submitWithButton('Save');

  expect(reminders.findTask('A')).toMatchObject(buildDueDate('2027-03-01'));
});

test('the wheels set the time', async () => {
  const { reminders } = await renderReschedule([buildTask('A', { dueAt: TOMORROW })]);

  await pressButton(/^Time/);
  selectWheelItem('Hour', 23);
  selectWheelItem('Minute', 50);
  await submitWithButton('Save');

  expect(reminders.findTask('A')).toMatchObject(buildDueDate(`${TOMORROW}T23:50`));
});

test('adding a time to an undated task makes it due later today', async () => {
  const { reminders } = await renderReschedule([buildTask('A')]);

  await pressButton(/^Time/);
  await submitWithButton('Save');

  expect(reminders.findTask('A')).toMatchObject(buildDueDate(`${TODAY}T11:00`));
});

test('Remove time keeps the date', async () => {
  const { reminders } = await renderReschedule([buildTask('A', buildDueDate(`${TOMORROW}T17:30`))]);

  await pressButton(/^Time/);
  await pressButton('Remove time');
  await submitWithButton('Save');

  expect(reminders.findTask('A')).toMatchObject(buildDueDate(TOMORROW));
});

test('Remove due date unschedules the task', async () => {
  const { reminders } = await renderReschedule([buildTask('A', { dueAt: TODAY })]);

  await submitWithButton('Remove due date');

  expect(reminders.findTask('A')?.dueAt).toBeNull();
});

test('the due date of a repeating task cannot be removed', async () => {
  await renderReschedule([buildTask('A', { dueAt: TODAY, recurrence: 'FREQ=DAILY' })]);

  expect(screen.queryByText('Remove due date')).toBeNull();
  expect(screen.getByText('A repeating reminder needs a due date.')).toBeOnTheScreen();
});

test('Cancel keeps the due date', async () => {
  const { reminders } = await renderReschedule([buildTask('A', { dueAt: TODAY })]);

  await pressDate('Tuesday, January 12');
  await submitWithButton('Cancel');

  expect(reminders.findTask('A')?.dueAt).toBe(TODAY);
});

test('reschedules the remaining task when another is deleted elsewhere', async () => {
  const { reminders } = await renderReschedule([buildTask('A'), buildTask('B')]);

  await applyExternalChange(() => reminders.database.deleteTask('A'));
  await submitWithButton(/^Tomorrow,/);

  expect(reminders.getOpenTasks()).toMatchObject([{ id: 'B', dueAt: TOMORROW }]);
});

test('says that the only task was deleted elsewhere', async () => {
  const { reminders } = await renderReschedule([buildTask('A')]);

  await applyExternalChange(() => reminders.database.deleteTask('A'));

  expect(screen.getByText('This reminder was deleted')).toBeOnTheScreen();
});

test('says that a read-only task cannot be rescheduled', async () => {
  await renderReschedule([buildTask('A')], [buildList({ isWritable: false })]);

  expect(screen.getByText('This list is read-only')).toBeOnTheScreen();
});

test.each(['', '[', '{"id":"A"}', '[1]', '["unknown"]'])(
  'taskIds=%s shows the not-found state',
  async (taskIds) => {
    await renderWithReminders(`/reschedule?taskIds=${encodeURIComponent(taskIds)}`);

    expect(screen.getByText('Reminder not found')).toBeOnTheScreen();
  },
);
