import { isInOpenReview } from '@/lib/ranking';
import type { Comparison } from '@/types/comparison';
import type { Review } from '@/types/review';

/**
 * True for an answer given in one of the open `reviews`, as opposed to one that another device gave in the same
 * scope meanwhile. A review that came with a restored backup was started under the former device's id.
 */
export function isOpenReviewAnswer(comparison: Comparison, reviews: Review[], deviceId: string): boolean {
  if (comparison.deleted) return false;
  return reviews.some(
    ({ id, reviewStartedAt, deleted, updatedBy }) =>
      !deleted &&
      (comparison.deviceId === deviceId || comparison.deviceId === updatedBy) &&
      isInOpenReview(comparison, [{ scopeId: id, reviewStartedAt }]),
  );
}
