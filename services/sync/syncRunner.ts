import type { Payload } from '@/lib/sync/payload';
import { isSyncPaused } from '@/lib/sync/syncStatus';
import type { CloudSyncGateway } from '@/services/gateways/cloudSyncGateway';
import type { AppStore } from '@/stores/appStore';
import type { SyncProblem } from '@/types/syncState';

import { applyPayloads } from './applyPayloads';
import {
  type CopiesByDeviceId,
  decodeCopies,
  getCloudKey,
  getPayloads,
  getTextsByDeviceId,
  updateCopies,
} from './cloudCopies';
import { encodePayload } from './payloadCodec';
import { detectAccountChange, storeCopies } from './syncState';

/** When a sync has several problems, the user sees the first of these. */
const PROBLEMS_BY_PRIORITY: SyncProblem[] = [
  'unavailable',
  'quotaExceeded',
  'newerFormat',
  'unreadablePayload',
];

/** One sync reads every key, updates the store and writes this device's key. Calls must not overlap. */
export function createSyncRunner(store: AppStore, cloudSync: CloudSyncGateway, isStopped: () => boolean) {
  /** `syncState.copies`, decoded. */
  let cachedCopies: CopiesByDeviceId | null = null;
  let isQuotaExceeded = false;

  function getCopies(): CopiesByDeviceId {
    const { copies } = store.getState().syncState;
    cachedCopies ??= decodeCopies(copies);
    return new Map([...cachedCopies].filter(([deviceId]) => deviceId in copies));
  }

  function setCopies(copies: CopiesByDeviceId): void {
    cachedCopies = copies;
    storeCopies(store, copies);
  }

  /** Resolves to false when the gateway fails. `cloudText` is the current value of this device's key. */
  async function uploadPayload(payload: Payload, cloudText: string | undefined): Promise<boolean> {
    const ownCopy = getCopies().get(payload.deviceId);
    const text = payload === ownCopy?.payload ? ownCopy.text : encodePayload(payload);
    if (text === cloudText && !isQuotaExceeded) return true;

    isQuotaExceeded = false;
    const result = await cloudSync.setItem(getCloudKey(payload.deviceId), text).catch(() => null);
    if (result === 'quotaExceeded') isQuotaExceeded = true;
    if (result === 'accepted' && !isStopped()) {
      setCopies(new Map(getCopies()).set(payload.deviceId, { text, payload }));
    }
    return result !== null;
  }

  /** Sends and receives nothing. The stored copies still let the store clean up and purge. */
  function syncLocally(): SyncProblem[] {
    applyPayloads(store, getPayloads(getCopies()), { hasUnreadableKey: false });
    return [];
  }

  async function syncWithCloud(cloudTexts: Record<string, string>): Promise<SyncProblem[]> {
    detectAccountChange(store, Object.keys(cloudTexts));
    const { deviceId, syncState } = store.getState();
    if (isSyncPaused(syncState)) return syncLocally();

    const { copies, problemsByDeviceId } = updateCopies(getCopies(), cloudTexts);
    const ownKeyProblem = problemsByDeviceId.get(deviceId);
    // The upload repairs this device's own key, unless a newer version of the app wrote it.
    if (ownKeyProblem === 'unreadablePayload') problemsByDeviceId.delete(deviceId);
    const problems = [...problemsByDeviceId.values()];

    setCopies(copies);
    const ownPayload = applyPayloads(store, getPayloads(copies), { hasUnreadableKey: problems.length > 0 });
    if (!ownPayload || ownKeyProblem === 'newerFormat') return problems;
    const isAvailable = await uploadPayload(ownPayload, cloudTexts[deviceId]);
    return isAvailable ? problems : ['unavailable'];
  }

  async function runSync(): Promise<void> {
    if (isStopped()) return;
    const [isAvailable, items] = await Promise.all([
      cloudSync.requestSync().catch(() => false),
      cloudSync.getItems().catch(() => null),
    ]);
    if (isStopped()) return;

    const problems = new Set(items ? await syncWithCloud(getTextsByDeviceId(items)) : syncLocally());
    if (isStopped()) return;

    if (!isAvailable || !items) problems.add('unavailable');
    if (isQuotaExceeded) problems.add('quotaExceeded');
    store.setState({ syncProblem: PROBLEMS_BY_PRIORITY.find((problem) => problems.has(problem)) ?? null });
  }

  /** Records that iCloud rejected a write after the system had accepted it. The next sync writes again. */
  function reportQuotaExceeded(): void {
    isQuotaExceeded = true;
    store.setState({ syncProblem: 'quotaExceeded' });
  }

  return { runSync, reportQuotaExceeded };
}
