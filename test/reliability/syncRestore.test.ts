import { getCloudKey } from '@/services/sync/cloudCopies';
import { decodePayload } from '@/services/sync/payloadCodec';
import { startReview } from '@/stores/actions/reviews';
import { setPriorityCount } from '@/stores/actions/scopes';
import {
  answerPairs,
  createAccount,
  deletePair,
  getActivePairs,
  saveAndRelaunchDevice,
  skipDays,
  START_TIME,
  startDevice,
  startPhoneAndTablet,
  waitForSync,
} from '@/test/sync/syncDevices';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test('a restored backup uploads the answers that the lost device never sent', async () => {
  const { account, phone, tablet } = await startPhoneAndTablet();
  answerPairs(phone, 'A>B');
  await waitForSync();
  phone.gateways.cloudSync.setOnline(false);
  answerPairs(phone, 'B>C');
  await waitForSync();
  phone.services.stop();

  await startDevice(account, 'restored', { storage: phone.gateways.storage.clone() });
  await waitForSync();

  expect(getActivePairs(tablet)).toEqual(['A>B', 'B>C']);
});

test('a restored backup does not upload the answers that the cloud already has', async () => {
  const { account, phone } = await startPhoneAndTablet();
  answerPairs(phone, 'A>B');
  await waitForSync();

  await startDevice(account, 'restored', { storage: phone.gateways.storage.clone() });
  await waitForSync();

  const payload = decodePayload('restored', account.cloud.items[getCloudKey('restored')]);
  expect(payload).toMatchObject({ tables: { comparisons: [] } });
});

test('an old backup does not restore an answer whose tombstone was purged', async () => {
  const account = createAccount();
  let phone = await startDevice(account, 'phone');
  answerPairs(phone, 'A>B');
  await waitForSync();
  const storage = phone.gateways.storage.clone();
  deletePair(phone, 'A>B');
  phone = await saveAndRelaunchDevice(phone);
  await skipDays(91, [phone]);

  const restored = await startDevice(account, 'restored', { storage, isOnline: false });
  restored.gateways.cloudSync.setOnline(true);
  await waitForSync();

  expect(phone.store.getState().comparisons).toEqual([]);
  expect(restored.store.getState().comparisons).toEqual([]);
});

test('a restored deletion that was never uploaded is not reverted by the key of the lost device', async () => {
  const { account, phone, tablet } = await startPhoneAndTablet();
  answerPairs(phone, 'A>B');
  await waitForSync();
  phone.gateways.cloudSync.setOnline(false);
  deletePair(phone, 'A>B');
  await waitForSync();
  phone.services.stop();
  const storage = phone.gateways.storage.clone();

  const restored = await startDevice(account, 'restored', { storage, isOnline: false });
  await skipDays(91, [restored, tablet]);
  restored.gateways.cloudSync.setOnline(true);
  await waitForSync();

  expect(getActivePairs(tablet)).toEqual([]);
});

describe('a review answer that is older than the last upload', () => {
  async function startReviewBeforeUpload() {
    const devices = await startPhoneAndTablet(['A', 'B', 'C']);
    startReview(devices.phone.store, 'today');
    answerPairs(devices.phone, 'A>B');
    setPriorityCount(devices.phone.store, 'tomorrow', 5);
    await waitForSync();
    return devices;
  }

  test('is restored when the review was open, which ends the review', async () => {
    const { account, phone, tablet } = await startReviewBeforeUpload();
    phone.services.stop();

    const restored = await startDevice(account, 'restored', { storage: phone.gateways.storage.clone() });
    await waitForSync();

    expect(restored.store.getState().reviews).toEqual([]);
    expect(getActivePairs(tablet)).toEqual(['A>B']);
  });

  test('is restored when the review ended offline', async () => {
    const { account, phone, tablet } = await startReviewBeforeUpload();
    phone.gateways.cloudSync.setOnline(false);
    answerPairs(phone, 'A>C');
    await waitForSync();
    phone.services.stop();

    await startDevice(account, 'restored', { storage: phone.gateways.storage.clone() });
    await waitForSync();

    expect(getActivePairs(tablet)).toEqual(['A>B', 'A>C']);
  });
});
