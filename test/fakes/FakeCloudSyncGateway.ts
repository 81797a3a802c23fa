import type {
  CloudChangeReason,
  CloudSyncGateway,
  CloudWriteResult,
} from '@/services/gateways/cloudSyncGateway';

import { exceedsCloudQuota, FakeCloud } from './FakeCloud';

const MAX_KEY_LENGTH = 64;

/** One device's cache of a `FakeCloud`. Pass the same cloud to the gateways of devices that share an account. */
export class FakeCloudSyncGateway implements CloudSyncGateway {
  isAvailable = true;
  shouldFailCalls = false;
  writeCount = 0;
  /** Returns the delay of one download in milliseconds. Varying delays reorder the downloads. */
  getDownloadDelay: () => number = () => 0;

  private cachedItems: Record<string, string> = {};
  private isOnline = true;
  private unsubscribeFromCloud = () => {};
  private readonly unsentKeys = new Set<string>();
  private readonly listeners = new Set<(reason: CloudChangeReason) => void>();

  /** A gateway that starts offline has an empty cache, like a device before its initial sync. */
  constructor(
    public cloud = new FakeCloud(),
    { isOnline = true } = {},
  ) {
    this.isOnline = isOnline;
    this.connectToCloud();
  }

  async requestSync(): Promise<boolean> {
    this.throwIfFailing('requestSync');
    return this.isAvailable;
  }

  async getItems(): Promise<Record<string, string>> {
    this.throwIfFailing('getItems');
    return { ...this.cachedItems };
  }

  async setItem(key: string, value: string): Promise<CloudWriteResult> {
    this.throwIfFailing('setItem');
    if (key.length > MAX_KEY_LENGTH) {
      throw new RangeError(`key must have at most ${MAX_KEY_LENGTH} bytes, received ${key.length}`);
    }
    if (exceedsCloudQuota({ ...this.cachedItems, [key]: value })) return 'quotaExceeded';
    this.writeCount += 1;
    this.cachedItems[key] = value;
    this.unsentKeys.add(key);
    this.uploadItems();
    return 'accepted';
  }

  subscribe(onChange: (reason: CloudChangeReason) => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.uploadItems();
    Object.keys(this.cloud.items).forEach((key) => this.scheduleDownload(key));
  }

  /** Replaces the cache with the items of `cloud` and discards the unsent writes. */
  changeAccount(cloud = new FakeCloud()): void {
    this.cloud = cloud;
    this.connectToCloud();
    this.emitChange('accountChange');
  }

  emitChange(reason: CloudChangeReason): void {
    this.listeners.forEach((listener) => listener(reason));
  }

  private get isConnected(): boolean {
    return this.isOnline && this.isAvailable;
  }

  private connectToCloud(): void {
    this.unsubscribeFromCloud();
    this.unsubscribeFromCloud = this.cloud.subscribe((key) => this.scheduleDownload(key));
    this.unsentKeys.clear();
    this.cachedItems = this.isConnected ? { ...this.cloud.items } : {};
  }

  private uploadItems(): void {
    if (!this.isConnected) return;
    for (const key of [...this.unsentKeys]) {
      if (this.cloud.setItem(key, this.cachedItems[key])) this.unsentKeys.delete(key);
      else this.emitChange('quotaExceeded');
    }
  }

  private scheduleDownload(key: string): void {
    const { cloud } = this;
    const value = cloud.items[key];
    if (!this.isConnected || value === this.cachedItems[key]) return;

    const finishDownload = () => {
      if (!this.isConnected || cloud !== this.cloud || this.unsentKeys.has(key)) return;
      this.cachedItems[key] = value;
      this.emitChange('remoteChange');
      // A reordered download leaves a stale value in the cache until the current one follows.
      this.scheduleDownload(key);
    };
    const delay = this.getDownloadDelay();
    if (delay === 0) finishDownload();
    else setTimeout(finishDownload, delay);
  }

  private throwIfFailing(methodName: string): void {
    if (this.shouldFailCalls) throw new Error(`${methodName} failed: shouldFailCalls is true`);
  }
}
