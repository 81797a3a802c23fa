import { getCloudKey } from '@/services/sync/cloudCopies';
import { compressText, decompressText, MAX_INFLATED_BYTES } from '@/services/sync/compression';
import { CLOUD_QUOTA_BYTES, countCloudBytes, type FakeCloud } from '@/test/fakes/FakeCloud';
import {
  answerPairs,
  deletePair,
  getActivePairs,
  START_TIME,
  startDevice,
  startPhoneAndTablet,
  waitForSync,
} from '@/test/sync/syncDevices';

const PHONE_KEY = getCloudKey('phone');

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** The phone has answered A>B and the tablet C>D, and both have both. */
async function startSyncedDevices() {
  const devices = await startPhoneAndTablet();
  answerPairs(devices.phone, 'A>B');
  answerPairs(devices.tablet, 'C>D');
  await waitForSync();
  return { ...devices, cloud: devices.account.cloud };
}

function editJson(text: string, edit: (json: string) => string): string {
  return `1:${compressText(edit(decompressText(text.slice('1:'.length))))}`;
}

describe.each<[string, string, (text: string) => string]>([
  ['truncated', 'unreadablePayload', (text) => text.slice(0, -20)],
  ['wrongly typed', 'unreadablePayload', (text) => editJson(text, (json) => json.replace('"app"', '7'))],
  [
    'oversized',
    'unreadablePayload',
    (text) => editJson(text, (json) => json + ' '.repeat(MAX_INFLATED_BYTES)),
  ],
  ['in a newer format', 'newerFormat', (text) => text.replace('1:', '2:')],
])('a payload that is %s', (_, syncProblem, damagePayload) => {
  test(`is reported as ${syncProblem} and deletes nothing`, async () => {
    const { cloud, phone, tablet } = await startSyncedDevices();
    phone.services.stop();

    cloud.setItem(PHONE_KEY, damagePayload(cloud.items[PHONE_KEY]));
    await waitForSync();

    expect(tablet.store.getState().syncProblem).toBe(syncProblem);
    expect(getActivePairs(tablet)).toEqual(['A>B', 'C>D']);
  });
});

test('a device rewrites its own key when it is unreadable', async () => {
  const { cloud } = await startSyncedDevices();
  const text = cloud.items[PHONE_KEY];

  cloud.setItem(PHONE_KEY, 'garbage');
  await waitForSync();

  expect(cloud.items[PHONE_KEY]).toBe(text);
});

test('a device reports no problem once it has rewritten its own key', async () => {
  const { cloud, phone } = await startSyncedDevices();

  cloud.setItem(PHONE_KEY, 'garbage');
  await waitForSync();

  expect(phone.store.getState().syncProblem).toBeNull();
});

test('a device does not overwrite its own key when it has a newer format', async () => {
  const { cloud, phone } = await startSyncedDevices();
  cloud.setItem(PHONE_KEY, '2:newer');

  answerPairs(phone, 'B>C');
  await waitForSync();

  expect(cloud.items[PHONE_KEY]).toBe('2:newer');
});

test('an empty read deletes nothing', async () => {
  const { account, tablet } = await startSyncedDevices();
  tablet.services.stop();

  const relaunched = await startDevice(account, 'tablet', {
    storage: tablet.gateways.storage,
    isOnline: false,
  });
  await waitForSync();

  expect(getActivePairs(relaunched)).toEqual(['A>B', 'C>D']);
});

test('a value that arrives late does not restore a deleted answer', async () => {
  const { cloud, phone, tablet } = await startSyncedDevices();
  const staleText = cloud.items[PHONE_KEY];
  deletePair(phone, 'A>B');
  await waitForSync();
  phone.services.stop();

  cloud.setItem(PHONE_KEY, staleText);
  await waitForSync();

  expect(getActivePairs(tablet)).toEqual(['C>D']);
});

test('a failing gateway is reported as unavailable and deletes nothing', async () => {
  const { phone } = await startSyncedDevices();
  phone.gateways.cloudSync.shouldFailCalls = true;

  answerPairs(phone, 'B>C');
  await waitForSync();

  expect(phone.store.getState().syncProblem).toBe('unavailable');
  expect(getActivePairs(phone)).toEqual(['A>B', 'B>C', 'C>D']);
});

describe('a full quota', () => {
  function fillQuota(cloud: FakeCloud): void {
    cloud.setItem('filler', 'x'.repeat(CLOUD_QUOTA_BYTES - countCloudBytes({ ...cloud.items, filler: '' })));
  }

  test('is reported and deletes nothing', async () => {
    const { cloud, phone } = await startSyncedDevices();
    fillQuota(cloud);

    answerPairs(phone, 'B>C');
    await waitForSync();

    expect(phone.store.getState().syncProblem).toBe('quotaExceeded');
    expect(getActivePairs(phone)).toEqual(['A>B', 'B>C', 'C>D']);
  });

  test('is reported when iCloud rejects a write that was queued offline', async () => {
    const { cloud, phone } = await startSyncedDevices();
    phone.gateways.cloudSync.setOnline(false);
    fillQuota(cloud);
    answerPairs(phone, 'B>C');
    await waitForSync();

    phone.gateways.cloudSync.setOnline(true);
    await waitForSync();

    expect(phone.store.getState().syncProblem).toBe('quotaExceeded');
  });

  test('delays an answer only until the payload fits the quota', async () => {
    const { cloud, phone, tablet } = await startSyncedDevices();
    fillQuota(cloud);
    answerPairs(phone, 'B>C');
    await waitForSync();

    cloud.setItem('filler', '');
    await waitForSync();

    expect(phone.store.getState().syncProblem).toBeNull();
    expect(getActivePairs(tablet)).toEqual(['A>B', 'B>C', 'C>D']);
  });
});
