// Every function keeps the array order and the identity of unchanged records.
import { indexById } from '@/lib/collections';
import type { Comparison } from '@/types/comparison';
import type { OpenReview } from '@/types/review';
import type { FinishedTask } from '@/types/task';
import type { Version } from '@/types/versionedRecord';

import { findConflicts } from './conflicts';
import { carriesPath, getVisibleComparisons } from './visibility';

/**
 * Soft-deletes the comparisons that repeat a pair or close a cycle, except those of `openReviews`. Returns
 * `comparisons` itself when there are none.
 */
export function cleanUpComparisons(
  comparisons: Comparison[],
  version: Version,
  openReviews: readonly OpenReview[] = [],
): Comparison[] {
  const conflicts = findConflicts(getVisibleComparisons({ comparisons, openReviews }));
  if (conflicts.size === 0) return comparisons;
  return comparisons.map((comparison) => {
    const deletedReason = conflicts.get(comparison);
    if (deletedReason === undefined) return comparison;
    // A replayed widget answer can be older than the record, and the deletion must still win a sync merge.
    const updatedAt = Math.max(version.updatedAt, comparison.updatedAt + 1);
    return { ...comparison, deleted: true, deletedReason, updatedAt, updatedBy: version.updatedBy };
  });
}

/** Appends the `newComparisons` whose ids are not stored yet, and cleans up with the version of the last. */
export function recordComparisons(
  comparisons: Comparison[],
  newComparisons: Comparison[],
  openReviews: readonly OpenReview[] = [],
): Comparison[] {
  const additionsById = indexById(newComparisons);
  for (const { id } of comparisons) additionsById.delete(id);
  if (additionsById.size === 0) return comparisons;
  const additions = [...additionsById.values()];
  return cleanUpComparisons(comparisons.concat(additions), additions[additions.length - 1], openReviews);
}

export function recordComparison(
  comparisons: Comparison[],
  comparison: Comparison,
  openReviews: readonly OpenReview[] = [],
): Comparison[] {
  return recordComparisons(comparisons, [comparison], openReviews);
}

/** Cleans up with the comparisons of `review` included, so they replace the older ones that they contradict. */
export function finishReview(
  comparisons: Comparison[],
  review: OpenReview,
  version: Version,
  openReviews: readonly OpenReview[] = [],
): Comparison[] {
  const otherReviews = openReviews.filter(({ scopeId }) => scopeId !== review.scopeId);
  return cleanUpComparisons(comparisons, version, otherReviews);
}

/**
 * Soft-deletes the path-carrying comparisons that match `predicate`, with reason `user`. The caller stamps the
 * versions. Returns `comparisons` itself when none matches.
 */
export function deleteComparisons(
  comparisons: Comparison[],
  predicate: (comparison: Comparison) => boolean,
): Comparison[] {
  const matches = new Set(
    comparisons.filter((comparison) => carriesPath(comparison) && predicate(comparison)),
  );
  if (matches.size === 0) return comparisons;
  return comparisons.map((comparison) =>
    matches.has(comparison) ? { ...comparison, deleted: true, deletedReason: 'user' } : comparison,
  );
}

/** Marks the active comparisons of finished tasks as deleted. The result is for reading and is never stored. */
export function markFinishedComparisons(
  comparisons: Comparison[],
  finishedTasksById: ReadonlyMap<string, Pick<FinishedTask, 'reason'>>,
): Comparison[] {
  return comparisons.map((comparison) => {
    if (comparison.deleted) return comparison;
    const finishedTask =
      finishedTasksById.get(comparison.winnerId) ?? finishedTasksById.get(comparison.loserId);
    return finishedTask ? { ...comparison, deleted: true, deletedReason: finishedTask.reason } : comparison;
  });
}
