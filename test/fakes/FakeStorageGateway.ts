import type { StorageGateway } from '@/services/gateways/storageGateway';

export class FakeStorageGateway implements StorageGateway {
  readonly items: Map<string, string>;
  /** The key of every successful write, oldest first. */
  readonly writtenKeys: string[] = [];
  shouldFailReads = false;
  shouldFailWrites = false;
  private remainingWriteCount = Infinity;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  /** True once a write was cut off by `stopAfterWrites`. */
  get hasStopped(): boolean {
    return this.remainingWriteCount < 0;
  }

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailReads) throw new Error(`getItem failed for key ${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrites) throw new Error(`setItem failed for key ${key}`);
    this.remainingWriteCount -= 1;
    if (this.hasStopped) return new Promise(() => {});
    this.items.set(key, value);
    this.writtenKeys.push(key);
  }

  /** Simulates process termination: `writeCount` more writes succeed, and later ones never settle. */
  stopAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  /** Returns a working storage with the same items, for a relaunch or a restored backup. */
  clone(): FakeStorageGateway {
    return new FakeStorageGateway(Object.fromEntries(this.items));
  }
}
