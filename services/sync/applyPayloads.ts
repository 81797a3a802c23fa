import { cleanUpComparisons } from '@/lib/ranking';
import { mergeTables } from '@/lib/sync/merge';
import { buildOwnPayload, getOwnTables, renewReleasedComparisons } from '@/lib/sync/ownPayload';
import { findPayload, type Payload } from '@/lib/sync/payload';
import { purgeRecords } from '@/lib/sync/purge';
import { listRecords } from '@/lib/sync/syncedTables';
import type { AppState, AppStore } from '@/stores/appStore';
import { selectOpenReviews } from '@/stores/selectors/scopes';
import { selectTasksById } from '@/stores/selectors/tasks';
import { getNextVersion } from '@/stores/selectors/timestamps';

/** Merges `payloads` into the store, cleans up and purges. Returns the payload for this device's key. */
export function applyPayloads(
  store: AppStore,
  payloads: Payload[],
  hasUnreadableKey: boolean,
): Payload | undefined {
  const { deviceId } = store.getState();
  const ownPayload = findPayload(payloads, deviceId);

  store.setState((state) => mergeTables({ tables: state, payloads, deviceId, hasUnreadableKey }));
  store.setState((state) => ({
    comparisons: cleanUpComparisons(state.comparisons, getNextVersion(store), selectOpenReviews(state)),
  }));
  // An unreadable key may hold the older versions that a purge would expose.
  if (!hasUnreadableKey) store.setState((state) => purgeState(state, payloads, store.getNow()));
  store.setState((state) => ({
    comparisons: renewReleasedComparisons(
      state.comparisons,
      ownPayload,
      selectOpenReviews(state),
      getNextVersion(store),
    ),
  }));

  const ownTables = selectOwnTables(store.getState(), payloads);
  return buildOwnPayload(ownTables, ownPayload, { deviceId, now: store.getNow() });
}

function selectOwnTables(state: AppState, payloads: Payload[]) {
  const openReviews = selectOpenReviews(state);
  return getOwnTables({ tables: state, payloads, deviceId: state.deviceId, openReviews });
}

function selectUndoableIds({ undoStack, redoStack }: AppState): Set<string> {
  const items = [...undoStack, ...redoStack].flatMap(({ inversePayload: { records, operations } }) => [
    ...listRecords(records),
    ...records.reviews,
    ...operations.map(({ task }) => task),
  ]);
  return new Set(items.map(({ id }) => id));
}

function purgeState(state: AppState, payloads: Payload[], now: number): Partial<AppState> {
  const { tables, reviews, finishedTasks } = purgeRecords({
    tables: state,
    ownTables: selectOwnTables(state, payloads),
    reviews: state.reviews,
    finishedTasks: state.finishedTasks,
    openReviews: selectOpenReviews(state),
    openTasksById: selectTasksById(state),
    payloads,
    discardedCopyRecordIds: new Set(Object.values(state.syncState.discardedCopyRecordIds).flat()),
    undoableIds: selectUndoableIds(state),
    now,
  });
  return { ...tables, reviews, finishedTasks };
}
