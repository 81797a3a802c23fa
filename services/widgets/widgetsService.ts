import debounce from 'lodash/debounce';

import { createSerialRunner } from '@/services/createSerialRunner';
import type { Gateways } from '@/services/gateways';
import type { PersistenceService } from '@/services/persistence/persistenceService';
import { COMPLETION_DELAY_MS } from '@/stores/actions/widgetActions';
import type { AppState, AppStore } from '@/stores/appStore';

import { createActionQueue } from './actionQueue';
import { createSnapshotPublisher } from './snapshotPublisher';
import { haveSnapshotInputsChanged } from './snapshots';

/** Longer than the usual pause between two answers. Leaving the foreground publishes at once. */
export const PUBLISH_DELAY_MS = 3_000;
export const PUBLISH_RETRY_DELAY_MS = 15_000;
/** Prevents a busy loop while a completion is due and the action files cannot be read. */
const MIN_RUN_INTERVAL_MS = 500;

export function createWidgetsService(
  store: AppStore,
  gateways: Pick<Gateways, 'widget' | 'device'>,
  persistence: Pick<PersistenceService, 'flushState'>,
) {
  let isRunning = false;
  let isForeground = true;
  let nextRunTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFunctions: (() => void)[] = [];
  const isStopped = () => !isRunning;
  const actionQueue = createActionQueue(store, { gateway: gateways.widget, persistence, isStopped });
  const publishSnapshots = createSnapshotPublisher(gateways.widget, isStopped);
  const syncWidgets = createSerialRunner(runSync);
  const scheduleSync = debounce(syncWidgets, PUBLISH_DELAY_MS);

  /**
   * Applies, saves, publishes and only then deletes, so the app can stop between any two steps: until its file is
   * deleted an action is either replayed or listed as applied. Returns false when the save failed.
   */
  async function exchangeFiles(): Promise<boolean> {
    const applied = await actionQueue.applyActionFiles();
    const { appliedIds, includedIds, savedIds } = applied;
    await publishSnapshots(store.getState(), { includedIds, savedIds });
    await actionQueue.deleteActionFiles(applied);
    return appliedIds.every((id) => savedIds.includes(id));
  }

  async function runSync(): Promise<void> {
    if (!isRunning) return;
    scheduleSync.cancel();
    clearTimeout(nextRunTimer);
    const hasSucceeded = await exchangeFiles().catch(() => false);
    if (!isRunning) return;

    const delays = store
      .getState()
      .undoableWidgetCompletions.map(({ createdAt }) => createdAt + COMPLETION_DELAY_MS - store.getNow());
    if (!hasSucceeded) delays.push(PUBLISH_RETRY_DELAY_MS);
    if (delays.length > 0) {
      nextRunTimer = setTimeout(syncWidgets, Math.max(MIN_RUN_INTERVAL_MS, Math.min(...delays)));
    }
  }

  function handleStateChange(state: AppState, previousState: AppState): void {
    if (!haveSnapshotInputsChanged(state, previousState)) return;
    // A timer set in the background may never fire.
    if (isForeground) scheduleSync();
    else void syncWidgets();
  }

  function handleForegroundChange(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    void syncWidgets();
  }

  function startService(): void {
    isRunning = true;
    unsubscribeFunctions = [
      store.subscribe(handleStateChange),
      gateways.device.subscribeToForeground(handleForegroundChange),
      gateways.widget.subscribeToActions(syncWidgets),
    ];
    void syncWidgets();
  }

  function stopService(): void {
    isRunning = false;
    scheduleSync.cancel();
    clearTimeout(nextRunTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { start: startService, stop: stopService };
}
