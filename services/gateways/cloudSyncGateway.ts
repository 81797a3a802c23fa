export type CloudChangeReason = 'remoteChange' | 'quotaExceeded' | 'accountChange';

/** `accepted` means that the system queued the value. iCloud never confirms an upload. */
export type CloudWriteResult = 'accepted' | 'quotaExceeded';

/** iCloud key-value storage. Reads and writes use the device's cache, so they also work offline. */
export interface CloudSyncGateway {
  /** Asks the system to exchange changes soon. Resolves to false when the app has no access to iCloud. */
  requestSync(): Promise<boolean>;
  getItems(): Promise<Record<string, string>>;
  setItem(key: string, value: string): Promise<CloudWriteResult>;
  /** Calls `onChange` for changes that this device did not make. Returns the unsubscribe function. */
  subscribe(onChange: (reason: CloudChangeReason) => void): () => void;
}
