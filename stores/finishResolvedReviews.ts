import { finishReview } from '@/lib/ranking';
import type { Review } from '@/types/review';
import type { Version } from '@/types/versionedRecord';

import type { AppState } from './appStore';
import { selectRanking } from './selectors/ranking';
import { selectOpenReviews } from './selectors/scopes';

export function closeReview(reviews: Review[], scopeId: string): Review[] {
  return reviews.map((review) => (review.id === scopeId ? { ...review, deleted: true } : review));
}

/** A scope without candidates has nothing left to review, unless the cause is a fetch that returned nothing. */
function isReviewResolved(state: AppState, scopeId: string): boolean {
  const { rankedTasks, otherTasks } = selectRanking(state, scopeId);
  return rankedTasks.length > 0 || (otherTasks.length === 0 && state.fetchedTasks.length > 0);
}

/** Returns `state` with each resolved review closed, and its comparisons merged with the older ones. */
export function finishResolvedReviews(state: AppState, version: Version): AppState {
  let result = state;
  for (const review of selectOpenReviews(state)) {
    if (!isReviewResolved(result, review.scopeId)) continue;
    result = {
      ...result,
      comparisons: finishReview(result.comparisons, review, version, selectOpenReviews(result)),
      reviews: closeReview(result.reviews, review.scopeId),
    };
  }
  return result;
}
