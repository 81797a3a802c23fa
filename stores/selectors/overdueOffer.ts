import { createComparisonEstimator } from '@/lib/ranking';
import { getScopeTasks } from '@/lib/scopes/scopeTasks';

import { createSelector } from './createSelector';
import { selectRankingInput } from './ranking';
import { selectScopeTasksInput } from './scopes';

const MAX_OVERDUE_COUNT_WITHOUT_OFFER = 10;

/** Returns Today's tasks as they would be without the overdue ones, or null when there is nothing to offer. */
const selectOfferedTasks = createSelector(
  [(state) => selectScopeTasksInput(state, 'today'), (state) => state.preferences.hasAnsweredOverdueOffer],
  (input, hasAnsweredOffer) => {
    if (hasAnsweredOffer || !input?.scope.includesOverdue) return null;
    const tasks = getScopeTasks({ ...input, scope: { ...input.scope, includesOverdue: false } });
    return tasks.overdueTasks.length > MAX_OVERDUE_COUNT_WITHOUT_OFFER ? tasks : null;
  },
);

export const selectOverdueOffer = createSelector(
  [selectOfferedTasks, (state) => selectRankingInput(state, 'today')],
  (offeredTasks, rankingInput) => {
    if (!offeredTasks) return null;
    const estimateCount = createComparisonEstimator(rankingInput);
    return {
      overdueCount: offeredTasks.overdueTasks.length,
      comparisonCountWithOverdue: estimateCount(rankingInput.candidates, rankingInput.k),
      comparisonCountWithoutOverdue: estimateCount(offeredTasks.candidates, rankingInput.k),
    };
  },
);
