import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import pickBy from 'lodash/pickBy';

import { buildRestoredPayload } from '@/lib/sync/ownPayload';
import { isSyncPaused } from '@/lib/sync/syncStatus';
import type { AppStore } from '@/stores/appStore';
import type { SyncState } from '@/types/syncState';

import { type CopiesByDeviceId, decodeCopies, getCopyTexts } from './cloudCopies';
import { encodePayload } from './payloadCodec';

/** Leaves the store untouched when no value differs, so that an idle sync saves nothing. */
export function updateSyncState(store: AppStore, changes: Partial<SyncState>): void {
  const { syncState } = store.getState();
  const nextSyncState = { ...syncState, ...changes };
  if (!isEqual(nextSyncState, syncState)) store.setState({ syncState: nextSyncState });
}

export function storeCopies(store: AppStore, copies: CopiesByDeviceId): void {
  const { syncState, deviceId } = store.getState();
  const hasReceivedChange = [...copies].some(
    ([id, { text }]) => id !== deviceId && text !== syncState.copies[id],
  );
  updateSyncState(store, {
    copies: getCopyTexts(copies),
    discardedCopyRecordIds: omitBy(syncState.discardedCopyRecordIds, (_, id) => copies.has(id)),
    lastReceivedAt: hasReceivedChange ? store.getNow() : syncState.lastReceivedAt,
  });
}

/** Removes and returns copies that iCloud may not hold. Their records stay in the tables, to be relayed. */
function discardCopies(store: AppStore, isDiscarded: (deviceId: string) => boolean): CopiesByDeviceId {
  const { copies, discardedCopyRecordIds } = store.getState().syncState;
  const discardedCopies = decodeCopies(pickBy(copies, (_, id) => isDiscarded(id)));
  const recordIds = { ...discardedCopyRecordIds };
  for (const [deviceId, { payload }] of discardedCopies) {
    recordIds[deviceId] = [...payload.versionsById.keys()];
  }
  updateSyncState(store, {
    copies: omitBy(copies, (_, id) => isDiscarded(id)),
    discardedCopyRecordIds: recordIds,
  });
  return discardedCopies;
}

/** Takes over a state that another device saved, which is the case after a backup is restored. */
export function adoptSyncState(store: AppStore): void {
  const { deviceId, syncState } = store.getState();
  const formerDeviceId = syncState.deviceId ?? deviceId;
  updateSyncState(store, { deviceId });
  if (formerDeviceId === deviceId) return;

  // The former device's copy of its own key shows what it queued, not what iCloud received.
  const formerCopy = discardCopies(store, (id) => id === formerDeviceId).get(formerDeviceId);
  const state = store.getState();
  const payload = buildRestoredPayload(state, formerCopy?.payload, { deviceId, formerDeviceId });
  updateSyncState(store, { copies: { ...state.syncState.copies, [deviceId]: encodePayload(payload) } });
  // A relay cannot withhold a record, so a review that was open at the backup ends with the answers that it has.
  store.setState({ reviews: [] });
}

export function acceptAccount(store: AppStore): void {
  discardCopies(store, (id) => id !== store.getState().deviceId);
  updateSyncState(store, { accountChange: 'accepted' });
}

/**
 * Pauses sync after an account change that happened while the app was not running: the key that this device wrote has
 * been replaced by keys that it has never seen.
 */
export function detectAccountChange(store: AppStore, cloudDeviceIds: string[]): void {
  const { syncState, deviceId } = store.getState();
  if (isSyncPaused(syncState)) return;
  if (syncState.accountChange === 'accepted') return updateSyncState(store, { accountChange: null });

  const isKnown = (id: string) => id in syncState.copies || id in syncState.discardedCopyRecordIds;
  if (isKnown(deviceId) && cloudDeviceIds.length > 0 && !cloudDeviceIds.some(isKnown)) {
    updateSyncState(store, { accountChange: 'unanswered' });
  }
}
