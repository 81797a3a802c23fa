import { act, screen } from '@testing-library/react-native';

import { completeTasks, createTask, editTask, moveTasks } from '@/stores/actions/tasks';
import { selectOpenTasks } from '@/stores/selectors/tasks';
import { buildList, buildTask, buildTasks } from '@/test/builders';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { advanceTime, pressAlertButton, pressButton } from '@/test/interactions';
import { renderInApp } from '@/test/renderApp';

import { RemindersBanners } from './RemindersBanners';

const TASKS = buildTasks(['A', 'B', 'C']);

let reminders: FakeRemindersGateway;

beforeEach(() => {
  reminders = new FakeRemindersGateway({
    tasks: TASKS,
    lists: [buildList(), buildList({ id: 'shared' })],
    sharedListIds: ['shared'],
  });
});

function renderBanners() {
  return renderInApp(<RemindersBanners />, { gateways: { reminders } });
}

async function performEdit(edit: () => void): Promise<void> {
  act(edit);
  await advanceTime();
}

test('renders no banner while reads and writes succeed', async () => {
  await renderBanners();

  expect(screen.queryByRole('button')).toBeNull();
});

test('shows a failed read until a retry succeeds', async () => {
  reminders.faults.add({ kind: 'error', callCount: 1 });
  await renderBanners();
  expect(screen.getByText('Can’t reach Reminders')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.queryByText('Can’t reach Reminders')).toBeNull();
});

test('shows that a read is being retried', async () => {
  reminders.faults.add({ kind: 'error', callCount: 1 });
  reminders.faults.add({ kind: 'hang' });
  await renderBanners();

  await pressButton('Retry');

  expect(screen.getByText('Retrying…')).toBeOnTheScreen();
});

test('names the tasks of a partial bulk failure', async () => {
  const { store } = await renderBanners();
  for (const taskId of ['A', 'C']) reminders.faults.add({ kind: 'error', taskId });

  await performEdit(() => completeTasks(store, ['A', 'B', 'C']));

  expect(screen.getByText('Couldn’t complete 2 tasks')).toBeOnTheScreen();
  expect(screen.getByText('• A\n• C')).toBeOnTheScreen();
});

test('sends a failed write again on Retry', async () => {
  const { store } = await renderBanners();
  reminders.faults.add({ kind: 'error', callCount: 1 });
  await performEdit(() => completeTasks(store, ['A']));

  await pressButton('Retry');

  expect(reminders.findTask('A')?.completed).toBe(true);
});

test('says why a move can never succeed', async () => {
  const { store } = await renderBanners();

  await performEdit(() => moveTasks(store, ['A'], 'shared'));

  expect(screen.getByText('Couldn’t move “A”')).toBeOnTheScreen();
  expect(screen.getByText(/shared list/)).toBeOnTheScreen();
});

test('reverts a failed move on Discard', async () => {
  const { store } = await renderBanners();
  await performEdit(() => moveTasks(store, ['A'], 'shared'));

  await pressButton('Discard');

  expect(selectOpenTasks(store.getState())).toEqual(TASKS);
});

describe('notes typed for a task that another app deleted', () => {
  beforeEach(async () => {
    const { store } = await renderBanners();
    reminders.database.deleteTask('A');
    await performEdit(() => editTask(store, TASKS[0], { notes: 'Ask for Maria' }));
  });

  test('stay selectable', () => {
    const details = screen.getByTestId('failure-details');

    expect(details).toHaveTextContent('Ask for Maria');
    expect(details).toHaveProp('selectable', true);
  });

  test('are discarded only after a confirmation', async () => {
    await pressButton('Discard');
    expect(screen.getByText('Ask for Maria')).toBeOnTheScreen();

    await pressAlertButton('Discard');

    expect(screen.queryByText('Ask for Maria')).toBeNull();
  });
});

test('discards a failed create together with its later writes', async () => {
  const { store } = await renderBanners();
  await performEdit(() => createTask(store, 'today', buildTask('New', { listId: 'removed' })));
  await performEdit(() => completeTasks(store, [store.getState().pendingWrites[0].operation.task.id]));

  await pressButton('Discard');
  await pressAlertButton('Discard');

  expect(store.getState().pendingWrites).toEqual([]);
});
