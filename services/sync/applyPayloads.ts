import { cleanUpComparisons } from '@/lib/ranking';
import { mergeTables } from '@/lib/sync/merge';
import { buildOwnPayload, getOwnTables } from '@/lib/sync/ownPayload';
import { findPayload, type Payload } from '@/lib/sync/payload';
import { purgeRecords } from '@/lib/sync/purge';
import { listRecords, mapTables, type SyncedTables } from '@/lib/sync/syncedTables';
import type { AppState, AppStore } from '@/stores/appStore';
import { selectOpenReviews } from '@/stores/selectors/scopes';
import { selectTasksById } from '@/stores/selectors/tasks';
import { getNextVersion } from '@/stores/selectors/timestamps';

/** Merges `payloads` into the store, purges and cleans up. Returns the payload for this device's key. */
export function applyPayloads(
  store: AppStore,
  payloads: Payload[],
  { hasUnreadableKey }: { hasUnreadableKey: boolean },
): Payload | undefined {
  const { deviceId } = store.getState();
  const now = store.getNow();

  store.setState((state) => {
    const tables = mergeTables({ tables: state, payloads, deviceId, hasUnreadableKey });
    // An unreadable key may hold the older versions that a purge would expose.
    return hasUnreadableKey ? tables : purgeState(state, tables, payloads, now);
  });
  store.setState((state) => ({
    comparisons: cleanUpComparisons(state.comparisons, getNextVersion(store), selectOpenReviews(state)),
  }));

  const state = store.getState();
  const ownTables = getOwnTables({
    tables: state,
    payloads,
    deviceId,
    openReviews: selectOpenReviews(state),
  });
  return buildOwnPayload(ownTables, findPayload(payloads, deviceId), { deviceId, now });
}

function selectUndoableIds({ undoStack, redoStack }: AppState): Set<string> {
  const items = [...undoStack, ...redoStack].flatMap(({ inversePayload: { records, operations } }) => [
    ...listRecords(records),
    ...records.reviews,
    ...operations.map(({ task }) => task),
  ]);
  return new Set(items.map(({ id }) => id));
}

function purgeState(
  state: AppState,
  mergedTables: SyncedTables,
  payloads: Payload[],
  now: number,
): Partial<AppState> {
  const input = { tables: mergedTables, payloads, openReviews: selectOpenReviews(state) };
  const { tables, reviews, finishedTasks } = purgeRecords({
    ...input,
    ownTables: getOwnTables({ ...input, deviceId: state.deviceId }),
    reviews: state.reviews,
    finishedTasks: state.finishedTasks,
    openTasksById: selectTasksById(state),
    discardedCopyRecordIds: new Set(Object.values(state.syncState.discardedCopyRecordIds).flat()),
    undoableIds: selectUndoableIds(state),
    now,
  });
  // While uploads fail, each merge restores the purged records and each purge removes them. That is no change.
  return { ...mapTables(state, (name) => tables[name]), reviews, finishedTasks };
}
