import type { Gateways } from '@/services/gateways';
import type { StorageGateway } from '@/services/gateways/storageGateway';
import type { AppStore } from '@/stores/appStore';

import { PERSISTED_FIELDS } from './persistedFields';
import { openStateStorage, type StateStorage } from './stateStorage';

/** Serialization waits until an answer's transition has finished. Later changes do not postpone it. */
export const SAVE_DELAY_MS = 250;
export const STORAGE_RETRY_DELAY_MS = 5_000;

export interface PersistenceService {
  /** Copies the stored state into the store, unless stopped. A failed read sets `hasLoadFailed` and is retried. */
  loadState(): Promise<void>;
  /** Retries a failed load without waiting for the retry delay. */
  retryLoad(): void;
  /** Resolves to true once the state as of the call is stored, and to false when the save failed. */
  flushState(): Promise<boolean>;
  start(): void;
  stop(): void;
}

export function createPersistenceService(
  store: AppStore,
  gateways: Pick<Gateways, 'storage' | 'device'>,
): PersistenceService {
  let isStopped = false;
  let stateStorage: StateStorage | null = null;
  let lastSave = Promise.resolve(true);
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let loadTimer: ReturnType<typeof setTimeout> | undefined;
  let resumeLoad = () => {};
  let unsubscribeFunctions: (() => void)[] = [];
  const storage = guardStorage(gateways.storage, () => isStopped);

  async function loadState(): Promise<void> {
    const result = await Promise.all([
      openStateStorage(storage, store.getState()),
      gateways.device.getDeviceId(),
    ]).catch(() => null);
    if (isStopped) return;

    if (!result) {
      store.setState({ hasLoadFailed: true });
      await waitForLoadRetry();
      return loadState();
    }
    const [openedStorage, deviceId] = result;
    stateStorage = openedStorage;
    store.setState({ ...stateStorage.loadedState, deviceId, isLoaded: true, hasLoadFailed: false });
  }

  async function waitForLoadRetry(): Promise<void> {
    await new Promise<void>((resolve) => {
      resumeLoad = resolve;
      loadTimer = setTimeout(resolve, STORAGE_RETRY_DELAY_MS);
    });
    clearTimeout(loadTimer);
  }

  async function saveState(): Promise<boolean> {
    if (!stateStorage) return false;
    const isSaved = await stateStorage.writeState(store.getState()).then(
      () => true,
      () => false,
    );
    if (isStopped) return false;

    const hasSaveFailed = !isSaved;
    if (hasSaveFailed !== store.getState().hasSaveFailed) store.setState({ hasSaveFailed });
    if (hasSaveFailed) scheduleSave(STORAGE_RETRY_DELAY_MS);
    return isSaved;
  }

  function flushState(): Promise<boolean> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    lastSave = lastSave.then(saveState);
    return lastSave;
  }

  function scheduleSave(delay: number): void {
    saveTimer ??= setTimeout(flushState, delay);
  }

  function startService(): void {
    unsubscribeFunctions = [
      store.subscribe((state, previousState) => {
        const hasChanged = PERSISTED_FIELDS.some((field) => state[field] !== previousState[field]);
        if (hasChanged) scheduleSave(SAVE_DELAY_MS);
      }),
      gateways.device.subscribeToForeground((isForeground) => {
        if (!isForeground) void flushState();
      }),
    ];
    // Stores the backups of unreadable values, and any change made between the load and this call.
    scheduleSave(SAVE_DELAY_MS);
  }

  function stopService(): void {
    isStopped = true;
    clearTimeout(saveTimer);
    clearTimeout(loadTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { loadState, retryLoad: () => resumeLoad(), flushState, start: startService, stop: stopService };
}

/** Returns a gateway that rejects once `isStopped` returns true, which ends a load or save in progress. */
function guardStorage(storage: StorageGateway, isStopped: () => boolean): StorageGateway {
  const rejectCall = (key: string) =>
    Promise.reject(new Error(`Cannot access key ${key}: the persistence service is stopped`));
  return {
    getItem: (key) => (isStopped() ? rejectCall(key) : storage.getItem(key)),
    setItem: (key, value) => (isStopped() ? rejectCall(key) : storage.setItem(key, value)),
  };
}
