import type { DeviceGateway } from '@/services/gateways/deviceGateway';

export class FakeDeviceGateway implements DeviceGateway {
  /** Milliseconds added to the system clock. */
  clockOffset = 0;
  openSettingsCallCount = 0;
  private idCount = 0;
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  constructor(readonly deviceId = 'device-1') {}

  getNow(): number {
    return Date.now() + this.clockOffset;
  }

  createId(): string {
    this.idCount += 1;
    return `${this.deviceId}-${String(this.idCount).padStart(6, '0')}`;
  }

  async getDeviceId(): Promise<string> {
    return this.deviceId;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCallCount += 1;
  }

  subscribeToForeground(onChange: (isForeground: boolean) => void): () => void {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  setForeground(isForeground: boolean): void {
    for (const listener of this.listeners) listener(isForeground);
  }
}
