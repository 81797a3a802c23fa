import type { AppStore } from '@/stores/appStore';
import type { Version } from '@/types/versionedRecord';

import { createSelector } from './createSelector';

export const selectNewestTimestamp = createSelector(
  [
    (state) => state.comparisons,
    (state) => state.scopes,
    (state) => state.dayMemberships,
    (state) => state.reviews,
  ],
  (comparisons, ...otherTables) => {
    let newestTimestamp = 0;
    // Only a comparison's `createdAt` can exceed its `updatedAt`: a widget assigns it.
    for (const { createdAt, updatedAt } of comparisons) {
      newestTimestamp = Math.max(newestTimestamp, createdAt, updatedAt);
    }
    for (const { updatedAt } of otherTables.flat()) newestTimestamp = Math.max(newestTimestamp, updatedAt);
    return newestTimestamp;
  },
);

/** Returns a version newer than every stored one, even when the clock has been set back. */
export function getNextVersion(store: AppStore): Version {
  const state = store.getState();
  return { updatedAt: Math.max(store.getNow(), selectNewestTimestamp(state) + 1), updatedBy: state.deviceId };
}
