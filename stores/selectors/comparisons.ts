import { compareNewestFirst, isInOpenReview, markFinishedComparisons } from '@/lib/ranking';
import type { Comparison } from '@/types/comparison';
import type { OpenReview } from '@/types/review';

import { createSelector } from './createSelector';
import { selectOpenReviews } from './scopes';
import { indexById, selectFinishedTasks, selectTasksById } from './tasks';

/** An open review's comparisons are visible only in the scope under review. */
export function isVisibleInScope(
  comparison: Comparison,
  scopeId: string | null,
  openReviews: OpenReview[],
): boolean {
  return comparison.scopeId === scopeId || !isInOpenReview(comparison, openReviews);
}

/** Returns the comparisons with those of completed and deleted tasks soft-deleted. A repeating task stays open. */
export const selectMarkedComparisons = createSelector(
  [(state) => state.comparisons, selectFinishedTasks, selectTasksById],
  (comparisons, finishedTasks, tasksById) =>
    markFinishedComparisons(comparisons, indexById(finishedTasks.filter(({ id }) => !tasksById.has(id)))),
);

/** Returns the comparisons that a list shows, newest first. */
export const selectListedComparisons = createSelector(
  [selectMarkedComparisons, selectOpenReviews, (_state, scopeId: string | null) => scopeId],
  (comparisons, openReviews, scopeId) =>
    comparisons
      .filter((comparison) => !comparison.deleted && isVisibleInScope(comparison, scopeId, openReviews))
      .sort(compareNewestFirst),
);
