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
  getTextsByDeviceId,
  updateCopies,
} from './cloudCopies';
import { encodePayload } from './payloadCodec';
import { isOtherAccount, storeCopies, updateSyncState } from './syncState';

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

  const isPaused = () => isSyncPaused(store.getState().syncState);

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

  async function runSync(): Promise<void> {
    if (isStopped()) return;
    const [isAvailable, items] = await Promise.all([
      cloudSync.requestSync().catch(() => false),
      cloudSync.getItems().catch(() => null),
    ]);
    if (isStopped()) return;

    const { deviceId } = store.getState();
    const cloudTexts = getTextsByDeviceId(items ?? {});
    if (!isPaused() && items) {
      const hasAccountChanged = isOtherAccount(store.getState(), Object.keys(cloudTexts));
      updateSyncState(store, { accountChange: hasAccountChanged ? 'unanswered' : null });
    }

    // Without a usable read, the stored copies still let the store clean up and purge.
    const { copies, problemsByDeviceId } = updateCopies(getCopies(), isPaused() ? {} : cloudTexts);
    // The upload below repairs this device's own key.
    if (problemsByDeviceId.get(deviceId) === 'unreadablePayload') problemsByDeviceId.delete(deviceId);
    setCopies(copies);
    const payloads = [...copies.values()].map(({ payload }) => payload);
    const ownPayload = applyPayloads(store, payloads, problemsByDeviceId.size > 0);

    const problems = new Set<SyncProblem>(problemsByDeviceId.values());
    const canUpload = items && !isPaused() && problemsByDeviceId.get(deviceId) !== 'newerFormat';
    const hasUploadFailed =
      ownPayload && canUpload && !(await uploadPayload(ownPayload, cloudTexts[deviceId]));
    if (isStopped()) return;

    if (!isAvailable || !items || hasUploadFailed) problems.add('unavailable');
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
