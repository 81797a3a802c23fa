import { deleteComparisons, isInOpenReview } from '@/lib/ranking';
import type { AppState, AppStore } from '@/stores/appStore';
import { commitChange } from '@/stores/commitChange';
import { closeReview, finishResolvedReviews } from '@/stores/finishResolvedReviews';
import { type RecordTables, upsertRecords } from '@/stores/recordTables';
import { selectOpenReview, selectOpenReviews } from '@/stores/selectors/scopes';
import { getNextVersion } from '@/stores/selectors/timestamps';

export function startReview(store: AppStore, scopeId: string): void {
  const state = store.getState();
  if (selectOpenReview(state, scopeId)) return;

  const version = getNextVersion(store);
  const review = { id: scopeId, reviewStartedAt: version.updatedAt, deleted: false, ...version };
  commitChange(store, {
    actionName: 'Review',
    message: 'Review started',
    tables: { reviews: upsertRecords(state.reviews, [review]) },
  });
}

/** Returns the tables that change when the scope's open review and this device's answers in it are deleted. */
export function discardReview(state: AppState, scopeId: string): Partial<RecordTables> {
  const review = selectOpenReview(state, scopeId);
  if (!review) return {};
  return {
    comparisons: deleteComparisons(
      state.comparisons,
      (comparison) => comparison.deviceId === state.deviceId && isInOpenReview(comparison, [review]),
    ),
    reviews: closeReview(state.reviews, scopeId),
  };
}

export function cancelReview(store: AppStore, scopeId: string): void {
  commitChange(store, {
    actionName: 'Cancel',
    message: 'Your earlier ranking is back',
    tables: discardReview(store.getState(), scopeId),
  });
}

/** Ends the reviews that became resolved without a user action, for example through a refresh. */
export function endResolvedReviews(store: AppStore): void {
  const state = store.getState();
  if (selectOpenReviews(state).length === 0) return;
  store.setState(finishResolvedReviews(state, getNextVersion(store)));
}
