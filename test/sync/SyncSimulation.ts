import { HOUR_MS } from '@/lib/dates/duration';
import { SYNC_DELAY_MS } from '@/services/sync/cloudSyncService';
import { FakeDeviceGateway } from '@/test/fakes/FakeDeviceGateway';
import { FakeStorageGateway } from '@/test/fakes/FakeStorageGateway';
import { createRandom, pickRandomItem } from '@/test/random';
import type { TestDevice } from '@/test/startTestDevice';

import { EditLog } from './EditLog';
import { cancelOpenReviews, performRandomAction, TASK_IDS } from './randomActions';
import { advanceTime, createAccount, saveAndRelaunchDevice, skipDays, startDevice } from './syncDevices';

const MAX_CLOCK_OFFSET_MS = 6 * HOUR_MS;
const MAX_DOWNLOAD_DELAY_MS = 4 * SYNC_DELAY_MS;
const SETTLE_DURATION_MS = 10 * MAX_DOWNLOAD_DELAY_MS;

/** The devices of one user, with skewed clocks and a cloud that delays and reorders downloads. */
export class SyncSimulation {
  readonly editLog = new EditLog();
  readonly getRandom: () => number;
  private readonly account = createAccount(TASK_IDS);
  private readonly devicesById = new Map<string, TestDevice>();

  constructor(seed: number) {
    this.getRandom = createRandom(seed);
  }

  get devices(): TestDevice[] {
    return [...this.devicesById.values()];
  }

  /** The device starts offline, so its first read of the cloud is empty. */
  async addDevice(deviceId: string, storage = new FakeStorageGateway()): Promise<void> {
    const deviceGateway = new FakeDeviceGateway(deviceId);
    deviceGateway.clockOffset = Math.round((2 * this.getRandom() - 1) * MAX_CLOCK_OFFSET_MS);
    const device = await startDevice(this.account, deviceId, {
      storage,
      device: deviceGateway,
      isOnline: false,
    });
    device.gateways.cloudSync.getDownloadDelay = () => Math.floor(this.getRandom() * MAX_DOWNLOAD_DELAY_MS);
    this.setDevice(deviceId, device);
  }

  removeDevice(deviceId: string): void {
    this.getDevice(deviceId).services.stop();
    this.devicesById.delete(deviceId);
  }

  setOnline(deviceId: string, isOnline: boolean): void {
    this.getDevice(deviceId).gateways.cloudSync.setOnline(isOnline);
  }

  async createBackup(deviceId: string): Promise<FakeStorageGateway> {
    const { services, gateways } = this.getDevice(deviceId);
    await services.persistence.flushState();
    return gateways.storage.clone();
  }

  async performActions(actionCount: number): Promise<void> {
    for (let index = 0; index < actionCount; index += 1) {
      const { store } = pickRandomItem(this.devices, this.getRandom);
      this.editLog.recordEdits(store, () => performRandomAction(store, this.getRandom));
      if (this.getRandom() < 0.3) await advanceTime(SYNC_DELAY_MS);
    }
  }

  /** Relaunches about half of the apps first, because an undo stack prevents the purge of its records. */
  async skipDays(dayCount: number): Promise<void> {
    for (const [deviceId, device] of this.devicesById) {
      if (this.getRandom() < 0.5) this.setDevice(deviceId, await saveAndRelaunchDevice(device));
    }
    await skipDays(dayCount, this.devices);
  }

  /** Makes every edit of the device available to the others. The answers of an open review would stay local. */
  async uploadEdits(deviceId: string): Promise<void> {
    const { store, services } = this.getDevice(deviceId);
    this.editLog.recordEdits(store, cancelOpenReviews);
    this.setOnline(deviceId, true);
    await services.cloudSync.syncNow();
  }

  async settleDevices(): Promise<void> {
    for (const deviceId of this.devicesById.keys()) await this.uploadEdits(deviceId);
    await advanceTime(SETTLE_DURATION_MS);
  }

  private getDevice(deviceId: string): TestDevice {
    const device = this.devicesById.get(deviceId);
    if (!device) throw new RangeError(`No device has id ${deviceId}`);
    return device;
  }

  private setDevice(deviceId: string, device: TestDevice): void {
    // Widget snapshots do not affect sync, and building them would take most of the run time.
    device.services.widgets.stop();
    this.editLog.observeCleanup(device.store);
    this.devicesById.set(deviceId, device);
  }
}
