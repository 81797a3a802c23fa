import type { SyncProblem, SyncState } from '@/types/syncState';

export interface SyncSlice {
  syncState: SyncState;
  /** The outcome of the last sync. It is not persisted, because every launch syncs. */
  syncProblem: SyncProblem | null;
}

export const initialSyncSlice: SyncSlice = {
  syncState: {
    deviceId: null,
    copies: {},
    discardedCopyRecordIds: {},
    lastReceivedAt: null,
    accountChange: null,
  },
  syncProblem: null,
};
