import { undoChange } from '@/stores/actions/history';
import { cancelReview, startReview } from '@/stores/actions/reviews';
import {
  answerPairs,
  getActivePairs,
  START_TIME,
  startPhoneAndTablet,
  waitForSync,
} from '@/test/sync/syncDevices';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** Both devices have A>B>C, and the phone has answered C>B in an open review. */
async function startReviewOnPhone() {
  const { phone, tablet } = await startPhoneAndTablet(['A', 'B', 'C']);
  answerPairs(phone, 'A>B', 'B>C');
  startReview(phone.store, 'today');
  answerPairs(phone, 'C>B');
  await waitForSync();
  return { phone, tablet };
}

test('an open review and its answers stay on their device', async () => {
  const { tablet } = await startReviewOnPhone();

  expect(getActivePairs(tablet)).toEqual(['A>B', 'B>C']);
  expect(tablet.store.getState().reviews).toEqual([]);
});

test('the answers of a review sync when it ends', async () => {
  const { phone, tablet } = await startReviewOnPhone();

  answerPairs(phone, 'C>A');
  await waitForSync();

  expect(getActivePairs(tablet)).toEqual(['A>B', 'C>A', 'C>B']);
});

test('reopening a synced review by undo restores the earlier answers on the other device', async () => {
  const { phone, tablet } = await startReviewOnPhone();
  answerPairs(phone, 'C>A');
  await waitForSync();

  undoChange(phone.store);
  await waitForSync();

  expect(getActivePairs(tablet)).toEqual(['A>B', 'B>C']);
});

test('canceling a review keeps an answer that the other device gave meanwhile', async () => {
  const { phone, tablet } = await startReviewOnPhone();
  answerPairs(tablet, 'A>B');
  await waitForSync();

  cancelReview(phone.store, 'today');
  await waitForSync();

  expect(getActivePairs(tablet)).toEqual(['A>B', 'B>C']);
});
