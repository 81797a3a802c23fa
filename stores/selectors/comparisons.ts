import { indexById } from '@/lib/collections';
import { compareNewestFirst, getVisibleComparisons, markFinishedComparisons } from '@/lib/ranking';

import { createSelector } from './createSelector';
import { selectOpenReviews } from './scopes';
import { selectFinishedTasks, selectTasksById } from './tasks';

/** Returns the comparisons with those of completed and deleted tasks soft-deleted. A repeating task stays open. */
export const selectMarkedComparisons = createSelector(
  [(state) => state.comparisons, selectFinishedTasks, selectTasksById],
  (comparisons, finishedTasks, tasksById) =>
    markFinishedComparisons(comparisons, indexById(finishedTasks.filter(({ id }) => !tasksById.has(id)))),
);

/** Returns the comparisons that a list shows, newest first. */
export const selectListedComparisons = createSelector(
  [selectMarkedComparisons, selectOpenReviews, (_state, scopeId: string | null) => scopeId ?? undefined],
  (comparisons, openReviews, scopeId) =>
    getVisibleComparisons({ comparisons, scopeId, openReviews })
      .filter((comparison) => !comparison.deleted)
      .sort(compareNewestFirst),
);
