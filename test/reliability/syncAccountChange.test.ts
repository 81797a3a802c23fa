import { FakeCloud } from '@/test/fakes/FakeCloud';
import { startTestDevice } from '@/test/startTestDevice';
import {
  answerPairs,
  getActivePairs,
  saveAndRelaunchDevice,
  START_TIME,
  startDevice,
  startPhoneAndTablet,
  waitForSync,
} from '@/test/sync/syncDevices';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** The phone has its own A>B and the tablet's B>C. A device of another account has C>D. */
async function startTwoAccounts() {
  const { account, phone, tablet } = await startPhoneAndTablet();
  const otherCloud = new FakeCloud();
  const otherDevice = await startDevice({ ...account, cloud: otherCloud }, 'other');
  answerPairs(phone, 'A>B');
  answerPairs(tablet, 'B>C');
  answerPairs(otherDevice, 'C>D');
  await waitForSync();
  return { phone, otherCloud, otherDevice };
}

test('an account change stops both directions of sync', async () => {
  const { phone, otherCloud, otherDevice } = await startTwoAccounts();

  phone.gateways.cloudSync.changeAccount(otherCloud);
  await phone.services.cloudSync.syncNow();
  await waitForSync();

  expect(getActivePairs(phone)).toEqual(['A>B', 'B>C']);
  expect(getActivePairs(otherDevice)).toEqual(['C>D']);
});

test('sync stays paused after the user declines and relaunches', async () => {
  const { phone } = await startTwoAccounts();
  const emptyCloud = new FakeCloud();
  phone.gateways.cloudSync.changeAccount(emptyCloud);

  phone.services.cloudSync.declineAccountChange();
  await saveAndRelaunchDevice(phone);
  await waitForSync();

  expect(emptyCloud.items).toEqual({});
});

test('accepting merges both accounts, including the answers of the former account’s other device', async () => {
  const { phone, otherCloud, otherDevice } = await startTwoAccounts();
  phone.gateways.cloudSync.changeAccount(otherCloud);

  await phone.services.cloudSync.acceptAccountChange();
  await waitForSync();

  expect(getActivePairs(phone)).toEqual(['A>B', 'B>C', 'C>D']);
  expect(getActivePairs(otherDevice)).toEqual(['A>B', 'B>C', 'C>D']);
});

test('an account change while the app was closed is detected from the keys', async () => {
  const { phone, otherCloud } = await startTwoAccounts();
  phone.services.stop();
  phone.gateways.cloudSync.changeAccount(otherCloud);

  const relaunched = await startTestDevice(phone.gateways);
  await waitForSync();

  expect(relaunched.store.getState().syncState.accountChange).toBe('unanswered');
  expect(Object.keys(otherCloud.items)).toEqual(['device.other']);
});
