import { screen } from '@testing-library/react-native';

import { buildList, buildTask } from '@/test/builders';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import {
  applyExternalChange,
  enterText,
  getLastAlert,
  submitWithButton,
  swipeSheetDown,
} from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { renderWithReminders } from '@/test/renderWithReminders';

function renderDetail(url = '/task?taskId=A') {
  return renderWithReminders(url, { tasks: [buildTask('A')] });
}

describe('typed text', () => {
  test('is not replaced by a refresh, while the other fields update', async () => {
    const { reminders } = await renderDetail();
    await enterText('Notes', 'Local notes');

    await applyExternalChange(() =>
      reminders.database.updateTask('A', { title: 'Remote title', notes: 'Remote notes' }),
    );

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Local notes');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Remote title');
  });

  test('is saved when the sheet is swiped down', async () => {
    const { reminders } = await renderDetail();
    await enterText('Notes', 'Local notes');

    await swipeSheetDown();

    expect(reminders.findTask('A')?.notes).toBe('Local notes');
  });

  test('is saved when the app leaves the foreground', async () => {
    const { reminders, gateways } = await renderDetail();
    await enterText('Notes', 'Local notes');

    await applyExternalChange(() => gateways.device.setForeground(false));

    expect(reminders.findTask('A')?.notes).toBe('Local notes');
  });

  test('can be saved as a new reminder after the task is deleted elsewhere', async () => {
    const { reminders } = await renderDetail();
    await enterText('Notes', 'Local notes');

    await applyExternalChange(() => reminders.database.deleteTask('A'));
    await submitWithButton('Save as new reminder');

    expect(reminders.getOpenTasks()).toMatchObject([{ title: 'A', notes: 'Local notes' }]);
  });

  test('can be saved to another list after the list is deleted elsewhere', async () => {
    const { reminders } = await renderDetail();
    await enterText('Notes', 'Local notes');

    await applyExternalChange(() => reminders.importState({ lists: [buildList({ id: 'home' })], tasks: [] }));
    await submitWithButton('Save as new reminder');

    expect(reminders.getOpenTasks()).toMatchObject([{ listId: 'home', notes: 'Local notes' }]);
  });

  test('of a task deleted elsewhere is discarded only after confirmation', async () => {
    const { reminders } = await renderDetail();
    await enterText('Notes', 'Local notes');
    await applyExternalChange(() => reminders.database.deleteTask('A'));

    await swipeSheetDown();

    expect(getLastAlert()?.title).toBe('Discard what you typed?');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Local notes');
  });
});

test('a swipe down with a cleared title keeps the stored title', async () => {
  const { reminders } = await renderDetail();
  await enterText('Title', '');
  await enterText('Notes', 'Local notes');

  await swipeSheetDown();

  expect(reminders.findTask('A')).toMatchObject({ title: 'A', notes: 'Local notes' });
});

test('says that the task was deleted elsewhere', async () => {
  const { reminders } = await renderDetail();

  await applyExternalChange(() => reminders.database.deleteTask('A'));

  expect(screen.getByText('This reminder was deleted')).toBeOnTheScreen();
});

test('says that the task was completed elsewhere', async () => {
  const { reminders } = await renderDetail();

  await applyExternalChange(() => reminders.database.completeTask('A'));

  expect(screen.getByText('This reminder is already done')).toBeOnTheScreen();
});

test.each(['/task?taskId=unknown', '/task', '/task?taskId=', '/task?taskId=B&taskId=C'])(
  'the link %s shows the not-found state',
  async (url) => {
    await renderDetail(url);

    expect(screen.getByText('Reminder not found')).toBeOnTheScreen();
  },
);

test('shows a loading state before the first fetch', async () => {
  const reminders = new FakeRemindersGateway({ tasks: [buildTask('A')] });
  reminders.faults.add({ kind: 'delay', delayMs: 2_000 });

  await renderApp({ url: '/task?taskId=A', gateways: { reminders } });

  expect(screen.getByRole('progressbar', { name: 'Loading your reminders' })).toBeOnTheScreen();
});

test('Retry shows the task after the first fetch failed', async () => {
  const reminders = new FakeRemindersGateway({ tasks: [buildTask('A')] });
  reminders.faults.add({ kind: 'error' });
  await renderApp({ url: '/task?taskId=A', gateways: { reminders } });
  reminders.faults.clear();

  await submitWithButton('Retry');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('A');
});
