import { screen } from '@testing-library/react-native';

import { getStoredPairs } from '@/test/answerPairs';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressMenuItem,
  pressTab,
  SETTLE_DURATION_MS,
  swipeRow,
} from '@/test/interactions';
import {
  answerUntilConfirmed,
  buildTodayTasks,
  chooseTask,
  completeTask,
  getChoiceTitles,
  getRowTitles,
  getTopTaskTitle,
  pressOverflowItem,
  pressTaskMenuItem,
  renderToday,
} from '@/test/rankingScreen';
import { renderApp } from '@/test/renderApp';

test('shows no #1 while two tasks are undefeated', async () => {
  await renderToday(['A', 'B', 'C'], ['A>B']);

  expect(screen.getByText('2 of 3 tasks could still come first.')).toBeOnTheScreen();
  expect(getTopTaskTitle()).toBeUndefined();
});

test('confirms the #1 of five tasks after four answers', async () => {
  await renderToday(['A', 'B', 'C', 'D', 'E']);

  const answerCount = await answerUntilConfirmed(['D', 'B', 'E', 'A', 'C']);

  expect([getTopTaskTitle(), answerCount]).toEqual(['D', 4]);
});

test('check 4: the newer of two opposite answers replaces the older', async () => {
  const { store } = await renderToday(['A', 'B'], ['A>B', 'B>A']);

  expect(getStoredPairs(store)).toEqual(['B>A']);
  expect(getTopTaskTitle()).toBe('B');
});

test('check 5: an answer that closes a cycle deletes the oldest edge', async () => {
  const { store } = await renderToday(['A', 'B', 'C'], ['A>B', 'B>C', 'C>A']);

  await pressTab('Settings');
  await pressButton(/Priority Health/);

  expect(getStoredPairs(store)).toEqual(['B>C', 'C>A']);
  expect(screen.getByText('No cycles')).toBeOnTheScreen();
});

test('names the slot being decided once #1 is confirmed', async () => {
  await renderToday(['A', 'B', 'C'], ['A>B', 'A>C']);

  expect(screen.getByText('1 comparison left to find #2')).toBeOnTheScreen();
});

test('ignores the second tap of a double tap', async () => {
  const { store } = await renderToday(['A', 'B', 'C', 'D']);

  await pressElement(screen.getAllByTestId('choice')[0]);
  await advanceTime(249);
  await pressElement(screen.getAllByTestId('choice')[0]);

  expect(getStoredPairs(store)).toHaveLength(1);
});

test('records Can’t decide as a tie in tie order', async () => {
  const { store } = await renderToday(['B', 'A']);

  await pressButton('Can’t decide');

  expect(store.getState().comparisons).toMatchObject([{ winnerId: 'A', loserId: 'B', isTie: true }]);
});

test('shows the next task after #1 is completed', async () => {
  const { gateways } = await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);

  await completeTask('A');

  expect(getTopTaskTitle()).toBe('B');
  expect(gateways.reminders.findTask('A').completed).toBe(true);
});

test('labels the pair when a task from another app unconfirms #1', async () => {
  const { gateways } = await renderToday(['A', 'B'], ['A>B']);

  gateways.reminders.putTask(buildTodayTasks(['C'])[0]);
  await advanceTime(SETTLE_DURATION_MS);

  expect(screen.getAllByTestId('choice')[0]).toHaveTextContent(/^LeadingA/);
  expect(screen.getAllByTestId('choice')[1]).toHaveTextContent(/^NewC/);
});

test('makes the last task #1 from its menu', async () => {
  await renderToday(['A', 'B', 'C'], ['A>B', 'B>C']);

  await pressTaskMenuItem('C', 'Make this #1');

  expect(getTopTaskTitle()).toBe('C');
});

test('completes a choice from its menu without answering', async () => {
  await renderToday(['A', 'B', 'C']);

  await pressTaskMenuItem('A', 'Complete');

  expect(getChoiceTitles()).toEqual(['B', 'C']);
});

test('removes a task from Today on a left swipe and keeps its due date', async () => {
  const { gateways } = await renderToday(['A', 'B'], ['A>B']);

  await swipeRow(screen.getByText('B'), 'left');

  expect(getRowTitles()).toEqual([]);
  expect(gateways.reminders.findTask('B')).toEqual(buildTodayTasks(['B'])[0]);
});

test('completes a task on a right swipe', async () => {
  const { gateways } = await renderToday(['A', 'B'], ['A>B']);

  await swipeRow(screen.getByText('B'), 'right');
  await advanceTime(SETTLE_DURATION_MS);

  expect(gateways.reminders.findTask('B').completed).toBe(true);
});

test('offers both swipes as accessibility actions', async () => {
  await renderToday(['A', 'B'], ['A>B']);

  const { accessibilityActions } = screen.getByRole('button', { name: 'B' }).props;

  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Complete', 'Remove']);
});

test('names the redo step after an undo', async () => {
  await renderToday(['A', 'B'], ['A>B']);

  await pressButton('Undo Compare');

  expect(screen.getByText('Redo Compare')).toBeOnTheScreen();
});

test('stops asking once the priority count is reached', async () => {
  await renderToday(['A', 'B', 'C'], ['A>B', 'A>C']);

  await pressOverflowItem('Priority count');
  await pressMenuItem('Only #1');

  expect(getChoiceTitles()).toEqual([]);
});

test('does not offer four at a time for nine undefeated tasks', async () => {
  await renderToday([...'ABCDEFGHI']);

  expect(screen.queryByText(/four at a time/)).toBeNull();
});

test('records three comparisons for one answer among four', async () => {
  const { store } = await renderToday([...'ABCDEFGHIJ']);

  await pressButton(/compare four at a time/);
  await chooseTask('C');

  expect(getStoredPairs(store)).toEqual(['C>A', 'C>B', 'C>D']);
});

test('shows the saved ranking at launch while the reminders store hangs', async () => {
  const { gateways, unmount } = await renderToday(['A', 'B'], ['B>A']);
  await advanceTime(SETTLE_DURATION_MS);
  unmount();

  gateways.reminders.faults.add({ kind: 'hang' });
  await renderApp({ gateways });

  expect(getTopTaskTitle()).toBe('B');
});
