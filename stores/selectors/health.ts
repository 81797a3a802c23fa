import uniqBy from 'lodash/uniqBy';

import { findBuriedTasks, findCycles, findWeakTopTask, isInOpenReview } from '@/lib/ranking';

import { selectMarkedComparisons } from './comparisons';
import { createScopeSelector, createSelector } from './createSelector';
import { selectRanking, selectRankingInput } from './ranking';
import { selectOpenReview, selectOpenReviews, selectScopes } from './scopes';
import { selectTasksById } from './tasks';

export type HealthReport = ReturnType<typeof selectHealthReport>;

/** `tasks` omits the members of a cycle that are no longer open. */
const selectCycles = createSelector(
  [(state) => state.comparisons, selectOpenReviews, selectTasksById],
  (comparisons, openReviews, tasksById) =>
    findCycles(comparisons, openReviews).map(({ taskIds, oldestComparison }) => ({
      oldestComparison,
      tasks: taskIds.flatMap((taskId) => tasksById.get(taskId) ?? []),
    })),
);

const selectComparisonCount = createSelector(
  [selectMarkedComparisons, selectOpenReviews],
  (comparisons, openReviews) =>
    comparisons.filter((comparison) => !comparison.deleted && !isInOpenReview(comparison, openReviews))
      .length,
);

const selectScopeFindings = createScopeSelector((scopeId) =>
  createSelector(
    [
      (state) => selectRanking(state, scopeId),
      (state) => selectRankingInput(state, scopeId),
      (state) => state.now,
    ],
    (ranking, { comparisons, openReviews, k }, now) => {
      const input = { ranking, comparisons, openReviews, k, now };
      return { buriedTasks: findBuriedTasks(input), weakTopTask: findWeakTopTask(input) };
    },
  ),
);

/** Combines the memoized findings of every scope that has no open review. */
export const selectHealthReport = createSelector([(state) => state], (state) => {
  const scopeFindings = selectScopes(state)
    .filter((scope) => !selectOpenReview(state, scope.id))
    .map((scope) => ({ scope, ...selectScopeFindings(state, scope.id) }));
  const cycles = selectCycles(state);
  const buriedTasks = uniqBy(
    scopeFindings.flatMap((findings) => findings.buriedTasks),
    ({ task }) => task.id,
  );
  const weakTopTasks = scopeFindings.flatMap(({ scope, weakTopTask }) =>
    weakTopTask ? { scope, ...weakTopTask } : [],
  );

  return {
    cycles,
    buriedTasks,
    weakTopTasks,
    findingCount: cycles.length + buriedTasks.length + weakTopTasks.length,
    comparisonCount: selectComparisonCount(state),
  };
});
