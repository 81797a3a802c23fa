import memoize from 'lodash/memoize';
import { createSelectorCreator, lruMemoize } from 'reselect';

import type { AppState } from '@/stores/appStore';

/** Caches one result. The default cache would retain a result for every value of `now`. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
  devModeChecks: { inputStabilityCheck: 'never', identityFunctionCheck: 'never' },
}).withTypes<AppState>();

/** Returns a selector that takes a scope id and has a separate cache for each scope. */
export function createScopeSelector<Result>(
  createSelectorForScope: (scopeId: string) => (state: AppState) => Result,
) {
  const getSelector = memoize(createSelectorForScope);
  return (state: AppState, scopeId: string): Result => getSelector(scopeId)(state);
}
