import { fireEvent, screen } from '@testing-library/react-native';

import { buildList, buildTask } from '@/test/builders';
import {
  applyExternalChange,
  enterText,
  getLastAlert,
  pressAlertButton,
  pressButton,
  pressMenuItem,
  pressTab,
  submitWithButton,
  swipeSheetDown,
} from '@/test/interactions';
import { getChoiceTitles, getTopTaskTitle } from '@/test/rankingScreen';
import { renderWithReminders, TODAY, TOMORROW } from '@/test/renderWithReminders';

const FORM_URL = '/new-reminder?scopeId=today';
const LISTS = [buildList(), buildList({ id: 'home', name: 'Home' })];

async function addReminderToHome() {
  await enterText('Title', 'Fix the tap');
  await pressButton(/^List/);
  await pressMenuItem('Home');
  await submitWithButton('Add');
}

test('check 2: New Reminder on an empty Today creates a task in the reminders store', async () => {
  const { reminders } = await renderWithReminders('/');
  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();

  await pressButton('New Reminder');
  await enterText('Title', 'Call the plumber');
  await submitWithButton('Add');

  expect(reminders.getOpenTasks()).toMatchObject([{ title: 'Call the plumber', notes: null, dueAt: TODAY }]);
  expect(getTopTaskTitle()).toBe('Call the plumber');
});

describe.each([
  ['Cancel', () => pressButton('Cancel')],
  ['a swipe down', swipeSheetDown],
])('closing by %s', (_name, closeForm) => {
  test('check 11: an unchanged form closes without confirmation', async () => {
    const { getPathname } = await renderWithReminders(FORM_URL);

    await closeForm();

    expect(getLastAlert()).toBeUndefined();
    expect(getPathname()).toBe('/');
  });

  test('Keep editing keeps the typed text', async () => {
    await renderWithReminders(FORM_URL);
    await enterText('Notes', 'Gate code 4821');

    await closeForm();
    await pressAlertButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Gate code 4821');
  });

  test('Discard closes a changed form without creating a task', async () => {
    const { getPathname, reminders } = await renderWithReminders(FORM_URL);
    await enterText('Title', 'Call the plumber');

    await closeForm();
    await pressAlertButton('Discard');

    expect(getPathname()).toBe('/');
    expect(reminders.getAllTasks()).toEqual([]);
  });
});

test('a form whose change was reverted closes without asking', async () => {
  await renderWithReminders(FORM_URL);
  await enterText('Notes', 'a');
  await enterText('Notes', '');

  await pressButton('Cancel');

  expect(getLastAlert()).toBeUndefined();
});

test.each(['', '  \n '])('rejects the blank title %j', async (title) => {
  const { reminders } = await renderWithReminders(FORM_URL);
  await enterText('Title', title);

  await submitWithButton('Add');

  expect(screen.getByText('Give your reminder a title.')).toBeOnTheScreen();
  expect(reminders.getAllTasks()).toEqual([]);
});

test.each([
  ['surrounding spaces', '  Buy milk  ', 'Buy milk'],
  ['emoji', '👨‍👩‍👧‍👦 Picnic 🧺', '👨‍👩‍👧‍👦 Picnic 🧺'],
  ['right-to-left text', 'ادفع الفاتورة 42', 'ادفع الفاتورة 42'],
  ['pasted line breaks', 'Buy\r\nmilk', 'Buy milk'],
])('saves a title with %s', async (_name, title, expectedTitle) => {
  const { reminders } = await renderWithReminders(FORM_URL);
  await enterText('Title', title);

  await submitWithButton('Add');

  expect(reminders.getOpenTasks()).toMatchObject([{ title: expectedTitle }]);
});

test.each([
  ['CRLF line endings', 'First\r\n  Second\r\n'],
  ['10,000 characters', 'abcdefghi '.repeat(1_000)],
])('saves notes with %s unchanged', async (_name, notes) => {
  const { reminders } = await renderWithReminders(FORM_URL);
  await enterText('Title', 'Read');
  await enterText('Notes', notes);

  await submitWithButton('Add');

  expect(reminders.getOpenTasks()).toMatchObject([{ notes }]);
});

test('a duplicate title creates a second task', async () => {
  await renderWithReminders(FORM_URL, { tasks: [buildTask('Call Sam', { dueAt: TODAY })] });
  await enterText('Title', 'Call Sam');

  await submitWithButton('Add');

  expect(getChoiceTitles()).toEqual(['Call Sam', 'Call Sam']);
});

test('a double tap on Add creates one task', async () => {
  const { reminders } = await renderWithReminders(FORM_URL);
  await enterText('Title', 'Call Sam');

  fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  await submitWithButton('Add');

  expect(reminders.getOpenTasks()).toHaveLength(1);
});

test('a reminder added on Tomorrow is due tomorrow', async () => {
  const { reminders } = await renderWithReminders('/new-reminder?scopeId=tomorrow');
  await enterText('Title', 'Pack');

  await submitWithButton('Add');

  expect(reminders.getOpenTasks()).toMatchObject([{ dueAt: TOMORROW, hasTime: false }]);
});

test('choosing a due date keeps the typed title', async () => {
  const { reminders } = await renderWithReminders(FORM_URL);
  await enterText('Title', 'Pack');

  await pressButton(/^Due/);
  await pressButton(/^Next week/);
  await submitWithButton('Add');

  expect(reminders.getOpenTasks()).toMatchObject([{ title: 'Pack', dueAt: '2027-01-11' }]);
});

test('saves a repeat rule with its interval', async () => {
  const { reminders } = await renderWithReminders(FORM_URL);
  await enterText('Title', 'Water the plants');

  await pressButton(/^Repeat/);
  await pressMenuItem('Weekly');
  await pressButton('Increase interval');
  await submitWithButton('Add');

  expect(reminders.getOpenTasks()).toMatchObject([{ recurrence: 'FREQ=WEEKLY;INTERVAL=2' }]);
});

test('defaults to the list last used in the scope', async () => {
  await renderWithReminders(FORM_URL, { lists: LISTS });
  await addReminderToHome();

  await pressButton('Add reminder');

  expect(screen.getByRole('button', { name: /^List/ })).toHaveTextContent(/Home/);
});

test('another scope keeps its own default list', async () => {
  await renderWithReminders(FORM_URL, { lists: LISTS });
  await addReminderToHome();

  await pressTab('Tomorrow');
  await pressButton('Add reminder');

  expect(screen.getByRole('button', { name: /^List/ })).toHaveTextContent(/Reminders/);
});

test('a list deleted elsewhere is reported and the typed text stays', async () => {
  const { reminders } = await renderWithReminders(FORM_URL, { lists: LISTS });
  await enterText('Title', 'Fix the tap');

  await applyExternalChange(() => reminders.importState({ lists: LISTS.slice(1) }));
  await submitWithButton('Add');

  expect(screen.getByText(/no longer available/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fix the tap');
});

test('explains that there is no writable list', async () => {
  await renderWithReminders(FORM_URL, { lists: [buildList({ isWritable: false })] });

  expect(screen.getByText('No list to add to')).toBeOnTheScreen();
});

test('a link with an unknown scope adds to Today', async () => {
  await renderWithReminders('/new-reminder?scopeId=unknown');
  await enterText('Title', 'Call Sam');

  await submitWithButton('Add');

  expect(getTopTaskTitle()).toBe('Call Sam');
});
