import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
} from 'react-native-cloud-storage';

import type { CloudChangeReason, CloudSyncGateway } from '@/services/gateways/cloudSyncGateway';

const CHANGE_REASONS: Record<CloudKVChangeReason, CloudChangeReason> = {
  [CloudKVChangeReason.ServerChange]: 'remoteChange',
  [CloudKVChangeReason.InitialSync]: 'remoteChange',
  [CloudKVChangeReason.QuotaViolation]: 'quotaExceeded',
  [CloudKVChangeReason.AccountChange]: 'accountChange',
};

export const nativeCloudSyncGateway: CloudSyncGateway = {
  async requestSync() {
    const [hasEntitlement, isSignedIn] = await Promise.all([
      CloudKVStorage.sync(),
      CloudStorage.isCloudAvailable(),
    ]);
    return hasEntitlement && isSignedIn;
  },

  getItems: () => CloudKVStorage.getAllItems(),

  async setItem(key, value) {
    try {
      await CloudKVStorage.setItem(key, value);
      return 'accepted';
    } catch (error) {
      const isQuotaError =
        error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
      if (isQuotaError) return 'quotaExceeded';
      throw error;
    }
  },

  subscribe(onChange) {
    const handleEvent = ({ reason }: CloudKVExternalChangeEvent) => onChange(CHANGE_REASONS[reason]);
    CloudKVStorage.subscribeToExternalChanges(handleEvent);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(handleEvent);
  },
};
