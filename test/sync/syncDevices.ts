import { setImmediate } from 'node:timers/promises';

import { DAY_MS } from '@/lib/dates/duration';
import { SYNC_DELAY_MS } from '@/services/sync/cloudSyncService';
import { deleteComparisonsById } from '@/stores/actions/comparisons';
import { answerPairs as answerStorePairs, getStoredPairs } from '@/test/answerPairs';
import { buildTasks } from '@/test/builders';
import { createFakeGateways, type FakeGateways } from '@/test/fakes/createFakeGateways';
import { FakeCloud } from '@/test/fakes/FakeCloud';
import { FakeCloudSyncGateway } from '@/test/fakes/FakeCloudSyncGateway';
import { FakeDeviceGateway } from '@/test/fakes/FakeDeviceGateway';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { formatPair, getIds } from '@/test/ranking/records';
import { startTestDevice, type TestDevice } from '@/test/startTestDevice';

export const START_TIME = new Date('2027-01-08T12:00').getTime();

/** What the devices of one user share. */
interface TestAccount {
  cloud: FakeCloud;
  reminders: FakeRemindersGateway;
}

/** The tasks are overdue, so they are candidates of Today on every later date. */
export function createAccount(taskIds = ['A', 'B', 'C', 'D']): TestAccount {
  const tasks = buildTasks(taskIds, { dueAt: '2027-01-01' });
  return { cloud: new FakeCloud(), reminders: new FakeRemindersGateway({ tasks }) };
}

export function startDevice(
  { cloud, reminders }: TestAccount,
  deviceId: string,
  { isOnline = true, ...overrides }: Partial<FakeGateways> & { isOnline?: boolean } = {},
): Promise<TestDevice> {
  const cloudSync = new FakeCloudSyncGateway(cloud, { isOnline });
  const device = new FakeDeviceGateway(deviceId);
  return startTestDevice(createFakeGateways({ reminders, cloudSync, device, ...overrides }));
}

export async function startPhoneAndTablet(taskIds?: string[]) {
  const account = createAccount(taskIds);
  return {
    account,
    phone: await startDevice(account, 'phone'),
    tablet: await startDevice(account, 'tablet'),
  };
}

/** Saves, stops and starts the app, which also clears its undo stack. */
export async function saveAndRelaunchDevice({ services, gateways }: TestDevice): Promise<TestDevice> {
  await services.persistence.flushState();
  services.stop();
  return startTestDevice(gateways);
}

/** Unlike `jest.advanceTimersByTimeAsync`, this does not wait a real millisecond for each timer that fires. */
export async function advanceTime(duration: number): Promise<void> {
  await setImmediate();
  for (let elapsed = 0; elapsed < duration; elapsed += SYNC_DELAY_MS) {
    jest.advanceTimersByTime(Math.min(SYNC_DELAY_MS, duration - elapsed));
    await setImmediate();
  }
}

/** Advances far enough for a change to reach the other devices, and for their reaction to return. */
export function waitForSync(): Promise<void> {
  return advanceTime(4 * SYNC_DELAY_MS);
}

/** Lets `dayCount` days pass while the apps are suspended, then opens each of them. */
export async function skipDays(dayCount: number, devices: TestDevice[]): Promise<void> {
  devices.forEach(({ gateways }) => gateways.device.setForeground(false));
  await advanceTime(0);
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  devices.forEach(({ gateways }) => gateways.device.setForeground(true));
  await waitForSync();
}

/** Answers each `winnerId>loserId` of `pairs` in Today. */
export function answerPairs({ store }: TestDevice, ...pairs: string[]): void {
  answerStorePairs(store, pairs);
}

export function deletePair({ store }: TestDevice, pair: string): void {
  const matches = store.getState().comparisons.filter((comparison) => formatPair(comparison) === pair);
  deleteComparisonsById(store, getIds(matches));
}

/** Returns the sorted pairs of the stored comparisons that are not deleted. */
export function getActivePairs({ store }: TestDevice): string[] {
  return getStoredPairs(store).sort();
}
