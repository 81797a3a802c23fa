import { computeRanking } from '@/lib/ranking';
import { DEFAULT_PRIORITY_COUNT } from '@/lib/scopes/defaultScopes';
import { buildSections } from '@/lib/scopes/sections';

import { createScopeSelector, createSelector } from './createSelector';
import { selectOpenReviews, selectScope, selectScopeTasks } from './scopes';

export const selectRankingInput = createScopeSelector((scopeId) =>
  createSelector(
    [
      (state) => selectScope(state, scopeId),
      (state) => selectScopeTasks(state, scopeId).candidates,
      (state) => state.comparisons,
      selectOpenReviews,
    ],
    (scope, candidates, comparisons, openReviews) => ({
      scopeId,
      candidates,
      comparisons,
      k: scope?.k ?? DEFAULT_PRIORITY_COUNT,
      choiceCount: scope?.choiceCount,
      openReviews,
    }),
  ),
);

export const selectRanking = createScopeSelector((scopeId) =>
  createSelector([(state) => selectRankingInput(state, scopeId)], (input) => computeRanking(input)),
);

export const selectSections = createScopeSelector((scopeId) =>
  createSelector(
    [(state) => selectRanking(state, scopeId), (state) => selectScopeTasks(state, scopeId)],
    buildSections,
  ),
);

/** Returns every task that the scope's screen lists, the ranked ones first. */
export const selectListedTasks = createScopeSelector((scopeId) =>
  createSelector([(state) => selectSections(state, scopeId)], (sections) => Object.values(sections).flat()),
);
