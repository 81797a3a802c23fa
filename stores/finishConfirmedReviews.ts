import { finishReview } from '@/lib/ranking';
import type { Review } from '@/types/review';
import type { Version } from '@/types/versionedRecord';

import type { AppState } from './appStore';
import { selectRanking } from './selectors/ranking';
import { selectOpenReviews } from './selectors/scopes';

export function closeReview(reviews: Review[], scopeId: string): Review[] {
  return reviews.map((review) => (review.id === scopeId ? { ...review, deleted: true } : review));
}

/** Returns `state` with each review whose #1 is confirmed closed, and its comparisons merged with the older ones. */
export function finishConfirmedReviews(state: AppState, version: Version): AppState {
  let result = state;
  for (const review of selectOpenReviews(state)) {
    if (selectRanking(result, review.scopeId).rankedTasks.length === 0) continue;
    const otherReviews = selectOpenReviews(result).filter(({ scopeId }) => scopeId !== review.scopeId);
    result = {
      ...result,
      comparisons: finishReview(result.comparisons, review, version, otherReviews),
      reviews: closeReview(result.reviews, review.scopeId),
    };
  }
  return result;
}
