import { createPayload, type Payload } from '@/lib/sync/payload';
import type { SyncedTables } from '@/lib/sync/syncedTables';
import type { Comparison } from '@/types/comparison';

export function buildSyncedTables(tables: Partial<SyncedTables> = {}): SyncedTables {
  return { comparisons: [], scopes: [], dayMemberships: [], ...tables };
}

/** By default, the payload covers every version by `deviceId` up to the newest of `comparisons`. */
export function buildPayload(
  deviceId: string,
  comparisons: Comparison[],
  watermarks = { [deviceId]: Math.max(0, ...comparisons.map(({ updatedAt }) => updatedAt)) },
): Payload {
  return createPayload({
    deviceId,
    writtenAt: 1,
    watermarks,
    restoredFrom: {},
    tables: buildSyncedTables({ comparisons }),
  });
}
