import { answerComparison } from '@/stores/actions/comparisons';
import type { AppStore } from '@/stores/appStore';

/** Answers each `winnerId>loserId` pair as its own undo step. */
export function answerPairs(store: AppStore, pairs: string[], scopeId = 'today'): void {
  for (const pair of pairs) {
    const [winnerId, loserId] = pair.split('>');
    answerComparison(store, { scopeId, winnerId, loserIds: [loserId] });
  }
}

export function getStoredPairs(store: AppStore): string[] {
  return store
    .getState()
    .comparisons.filter((comparison) => !comparison.deleted)
    .map(({ winnerId, loserId }) => `${winnerId}>${loserId}`);
}
