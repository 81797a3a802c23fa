import { selectOpenReviews } from '@/stores/selectors/scopes';
import { answerPairs, getStoredPairs } from '@/test/answerPairs';
import { startRankedDevice, waitForWrites } from '@/test/rankedDevice';

import { undoChange } from './history';
import { startReview } from './reviews';
import { rescheduleTasks } from './tasks';

test('reopens a review and restores its cleanup when its last answer is undone', async () => {
  const { store } = await startRankedDevice();
  startReview(store, 'today');
  answerPairs(store, ['B>A', 'C>B']);

  undoChange(store);

  expect(selectOpenReviews(store.getState())).toHaveLength(1);
  expect(getStoredPairs(store)).toEqual(['A>B', 'B>C', 'B>A']);
});

test('ends a review when a deletion in another app leaves one task undefeated', async () => {
  const { store, gateways } = await startRankedDevice();
  startReview(store, 'today');
  answerPairs(store, ['B>A']);

  gateways.reminders.database.deleteTask('C');
  await waitForWrites();

  expect(selectOpenReviews(store.getState())).toEqual([]);
});

test('ends a review whose last candidates leave the scope', async () => {
  const { store } = await startRankedDevice();
  startReview(store, 'today');
  answerPairs(store, ['B>A']);

  rescheduleTasks(store, ['A', 'B', 'C'], { date: '2027-01-16' });

  expect(selectOpenReviews(store.getState())).toEqual([]);
});

test('keeps a review open when a fetch returns nothing', async () => {
  const { store, gateways } = await startRankedDevice();
  startReview(store, 'today');

  gateways.reminders.importState({ lists: [], tasks: [] });
  await waitForWrites();

  expect(selectOpenReviews(store.getState())).toHaveLength(1);
});
