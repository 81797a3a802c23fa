export interface SyncSlice {
  lastReceivedAt: number | null;
}

export const initialSyncSlice: SyncSlice = { lastReceivedAt: null };
