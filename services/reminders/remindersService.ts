import debounce from 'lodash/debounce';

import { clearFailures, removeWrites } from '@/lib/writes/batches';
import type { Gateways } from '@/services/gateways';
import type { PersistenceService } from '@/services/persistence/persistenceService';
import { showNotice } from '@/stores/actions/notices';
import type { AppStore } from '@/stores/appStore';
import type { PermissionStatus } from '@/types/permissionStatus';

import { RemindersClient } from './remindersClient';
import { createTaskRefresher } from './taskRefresher';
import { createWriteQueue } from './writeQueue';

export const CHANGE_DEBOUNCE_MS = 500;
/** A long iCloud sync posts change events continuously, which must not postpone the refresh forever. */
export const CHANGE_MAX_WAIT_MS = 5_000;
/** A failed write can post a change event itself, so change events retry it only this often. */
export const MAX_AUTOMATIC_ATTEMPT_COUNT = 5;

export function createRemindersService(
  store: AppStore,
  gateways: Pick<Gateways, 'reminders' | 'device'>,
  persistence: Pick<PersistenceService, 'flushState'>,
) {
  const client = new RemindersClient(gateways.reminders);
  const { refreshTasks, invalidateFetch } = createTaskRefresher(store, client);
  const queue = createWriteQueue(store, { client, persistence, onBatchSettled: handleBatchSettled });
  const debounceChange = (callback: () => void) =>
    debounce(callback, CHANGE_DEBOUNCE_MS, { maxWait: CHANGE_MAX_WAIT_MS });
  const scheduleRefresh = debounceChange(refreshTasks);
  const scheduleRetry = debounceChange(() => queue.retryTransientFailures(MAX_AUTOMATIC_ATTEMPT_COUNT));
  let unsubscribeFunctions: (() => void)[] = [];

  function handleBatchSettled(): void {
    invalidateFetch();
    scheduleRefresh();
  }

  function handleChangeEvent(): void {
    scheduleRefresh();
    scheduleRetry();
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (!isForeground) return queue.sendDelayedDeletes();
    void refreshTasks();
    queue.retryTransientFailures();
  }

  /** Has no timeout, because the system prompt stays open until the user answers it. */
  async function requestPermission(): Promise<PermissionStatus> {
    const permissionStatus = await gateways.reminders.requestPermission().catch(() => null);
    if (client.isStopped) return store.getState().permissionStatus;
    if (permissionStatus === null) {
      showNotice(store, { message: 'Couldn’t ask for access to Reminders. Try again.', tone: 'error' });
      return store.getState().permissionStatus;
    }
    invalidateFetch();
    store.setState({ permissionStatus });
    void refreshTasks();
    return permissionStatus;
  }

  function retryWrites(writeIds: string[]): void {
    store.setState((state) => ({ pendingWrites: clearFailures(state.pendingWrites, writeIds) }));
  }

  function discardWrites(writeIds: string[]): void {
    store.setState((state) => ({ pendingWrites: removeWrites(state.pendingWrites, writeIds) }));
  }

  function startService(): void {
    unsubscribeFunctions = [
      gateways.reminders.subscribe(handleChangeEvent),
      gateways.device.subscribeToForeground(handleForegroundChange),
    ];
    queue.start();
    handleForegroundChange(true);
  }

  function stopService(): void {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    scheduleRefresh.cancel();
    scheduleRetry.cancel();
    queue.stop();
    client.stop();
  }

  return {
    start: startService,
    stop: stopService,
    requestPermission,
    refreshTasks,
    retryWrites,
    discardWrites,
  };
}
