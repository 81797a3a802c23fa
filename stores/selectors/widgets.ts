import { getCalendarDate } from '@/lib/dates/calendarDate';
import { findRelevantComparisons } from '@/lib/widgets/snapshotComparisons';
import { findSnapshotTasks } from '@/lib/widgets/snapshotTasks';
import { applyPendingWrites } from '@/lib/writes';

import { createScopeSelector, createSelector } from './createSelector';
import { selectOpenReviews, selectScope } from './scopes';
import { selectFinishedTasks } from './tasks';

/** Unlike `selectOpenTasks`, this includes the tasks whose widget completion can still be undone. */
export const selectWidgetTasks = createSelector(
  [(state) => state.fetchedTasks, (state) => state.pendingWrites],
  applyPendingWrites,
);

export const selectWidgetComparisons = createSelector(
  [(state) => state.comparisons, selectOpenReviews, selectWidgetTasks],
  findRelevantComparisons,
);

/** Returns null for an unknown or deleted scope. An answer does not change the result. */
export const selectSnapshotTasks = createScopeSelector((scopeId) =>
  createSelector(
    [
      (state) => selectScope(state, scopeId),
      selectWidgetTasks,
      (state) => state.lists,
      (state) => state.dayMemberships,
      selectFinishedTasks,
      (state) => getCalendarDate(state.now),
    ],
    (scope, tasks, lists, dayMemberships, finishedTasks, currentDate) => {
      if (!scope) return null;
      const taskSource = { scope, tasks, lists, dayMemberships, finishedTasks };
      return { taskSource, snapshotTasks: findSnapshotTasks(taskSource, currentDate) };
    },
  ),
);
