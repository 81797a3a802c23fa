import debounce from 'lodash/debounce';

import { createSerialRunner } from '@/services/createSerialRunner';
import type { Gateways } from '@/services/gateways';
import type { AppState, AppStore } from '@/stores/appStore';

import { createActivityUpdater } from './activityUpdater';
import { haveSnapshotInputsChanged } from './snapshots';

/** Keeps the update off the path of an answer. Leaving the foreground updates at once. */
export const ACTIVITY_UPDATE_DELAY_MS = 1_000;

function hasContentInputChanged(state: AppState, previousState: AppState): boolean {
  return (
    haveSnapshotInputsChanged(state, previousState) ||
    state.undoableWidgetCompletions !== previousState.undoableWidgetCompletions ||
    state.now !== previousState.now
  );
}

/** Keeps one live activity running and current while there is a focus session. */
export function createFocusService(store: AppStore, gateways: Pick<Gateways, 'liveActivity' | 'device'>) {
  let isRunning = false;
  let isForeground = true;
  let unsubscribeFunctions: (() => void)[] = [];
  const updater = createActivityUpdater(store, gateways.liveActivity, () => !isRunning);
  const updateNow = createSerialRunner(runUpdate);
  const scheduleUpdate = debounce(updateNow, ACTIVITY_UPDATE_DELAY_MS);

  async function runUpdate(): Promise<void> {
    scheduleUpdate.cancel();
    // A failed call is repeated on the next change, minute or foreground event.
    if (isRunning) await updater.updateActivities().catch(() => {});
  }

  function handleStateChange(state: AppState, previousState: AppState): void {
    if (state.focusSession !== previousState.focusSession) {
      void updateNow();
    } else if (state.focusSession?.active && hasContentInputChanged(state, previousState)) {
      // A timer set in the background may never fire.
      if (isForeground) scheduleUpdate();
      else void updateNow();
    }
  }

  function handleForegroundChange(isNowForeground: boolean): void {
    isForeground = isNowForeground;
    if (isForeground) updater.invalidateCache();
    void updateNow();
  }

  function startService(): void {
    isRunning = true;
    unsubscribeFunctions = [
      store.subscribe(handleStateChange),
      gateways.device.subscribeToForeground(handleForegroundChange),
    ];
    void updateNow();
  }

  function stopService(): void {
    isRunning = false;
    scheduleUpdate.cancel();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { start: startService, stop: stopService };
}
