export const CLOUD_QUOTA_BYTES = 1024 * 1024;
const MAX_KEY_COUNT = 1024;

/** The app writes ASCII only, so one character is one byte. */
export function countCloudBytes(items: Record<string, string>): number {
  return Object.entries(items).reduce((total, [key, value]) => total + key.length + value.length, 0);
}

export function exceedsCloudQuota(items: Record<string, string>): boolean {
  return Object.keys(items).length > MAX_KEY_COUNT || countCloudBytes(items) > CLOUD_QUOTA_BYTES;
}

/** The server side of one iCloud account. Each device reaches it through its own `FakeCloudSyncGateway`. */
export class FakeCloud {
  private readonly listeners = new Set<(key: string) => void>();

  constructor(readonly items: Record<string, string> = {}) {}

  /** Returns false, and stores nothing, when the write would exceed the quota. */
  setItem(key: string, value: string): boolean {
    if (exceedsCloudQuota({ ...this.items, [key]: value })) return false;
    this.items[key] = value;
    this.listeners.forEach((listener) => listener(key));
    return true;
  }

  subscribe(listener: (key: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
