import debounce from 'lodash/debounce';

import { haveTablesChanged } from '@/lib/sync/syncedTables';
import { createSerialRunner } from '@/services/createSerialRunner';
import type { Gateways } from '@/services/gateways';
import type { CloudChangeReason } from '@/services/gateways/cloudSyncGateway';
import type { PersistenceService } from '@/services/persistence/persistenceService';
import type { AppStore } from '@/stores/appStore';

import { createSyncRunner } from './syncRunner';
import { acceptAccount, adoptSyncState, updateSyncState } from './syncState';

/** Longer than the pause between two answers, so that compression never interrupts a run of answers. */
export const SYNC_DELAY_MS = 5_000;

export function createCloudSyncService(
  store: AppStore,
  gateways: Pick<Gateways, 'cloudSync' | 'push' | 'device'>,
  persistence: Pick<PersistenceService, 'flushState'>,
) {
  let isRunning = false;
  let unsubscribeFunctions: (() => void)[] = [];
  const runner = createSyncRunner(store, gateways.cloudSync, () => !isRunning);
  const runSerialSync = createSerialRunner(runner.runSync);
  const scheduleSync = debounce(syncNow, SYNC_DELAY_MS);

  /** Resolves after a sync that started after the call. */
  function syncNow(): Promise<void> {
    scheduleSync.cancel();
    return runSerialSync();
  }

  /** Resumes sync after an account change, and merges this device's data with the new account's. */
  function acceptAccountChange(): Promise<void> {
    acceptAccount(store);
    return syncNow();
  }

  /** Keeps sync paused until `acceptAccountChange` is called. */
  function declineAccountChange(): void {
    updateSyncState(store, { accountChange: 'declined' });
  }

  function handleCloudChange(reason: CloudChangeReason): void {
    if (reason === 'remoteChange') {
      void syncNow();
    } else if (reason === 'quotaExceeded') {
      runner.reportQuotaExceeded();
    } else {
      updateSyncState(store, { accountChange: 'unanswered' });
      // The system reports the change once, so the pause must reach storage before the app can stop.
      void persistence.flushState();
    }
  }

  function startService(): void {
    isRunning = true;
    adoptSyncState(store);
    unsubscribeFunctions = [
      store.subscribe((state, previousState) => {
        if (haveTablesChanged(state, previousState) || state.reviews !== previousState.reviews) {
          scheduleSync();
        }
      }),
      gateways.cloudSync.subscribe(handleCloudChange),
      // Leaving the foreground syncs too, because timers do not run while the app is suspended.
      gateways.device.subscribeToForeground(syncNow),
      gateways.push.onMessage(syncNow),
    ];
    // A push only triggers a sync, so a failed registration needs no handling.
    gateways.push.register().catch(() => {});
    void syncNow();
  }

  function stopService(): void {
    isRunning = false;
    scheduleSync.cancel();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { start: startService, stop: stopService, syncNow, acceptAccountChange, declineAccountChange };
}
