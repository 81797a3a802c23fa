import { undoChange } from '@/stores/actions/history';
import { completeTasks } from '@/stores/actions/tasks';
import type { TestDevice } from '@/test/startTestDevice';
import {
  answerPairs,
  deletePair,
  getActivePairs,
  saveAndRelaunchDevice,
  skipDays,
  START_TIME,
  startPhoneAndTablet,
  waitForSync,
} from '@/test/sync/syncDevices';

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

/** The phone answered A>B and C>D in an earlier launch. */
async function startRankedDevices() {
  const { account, phone, tablet } = await startPhoneAndTablet();
  answerPairs(phone, 'A>B', 'C>D');
  await waitForSync();
  return { account, phone: await saveAndRelaunchDevice(phone), tablet };
}

test('both devices purge a comparison 30 days after its task was completed', async () => {
  const { account, phone, tablet } = await startRankedDevices();
  account.reminders.database.completeTask('A');
  await waitForSync();

  await skipDays(29, [phone, tablet]);
  expect(getActivePairs(tablet)).toEqual(['A>B', 'C>D']);

  await skipDays(1, [phone, tablet]);
  expect(getActivePairs(phone)).toEqual(['C>D']);
  expect(getActivePairs(tablet)).toEqual(['C>D']);
});

describe.each<[string, (device: TestDevice) => void]>([
  ['iCloud is unavailable', ({ gateways }) => (gateways.cloudSync.isAvailable = false)],
  ['the gateway fails', ({ gateways }) => (gateways.cloudSync.shouldFailCalls = true)],
  ['sync is paused', ({ gateways }) => gateways.cloudSync.changeAccount()],
])('while %s', (_, interruptSync) => {
  async function startPhoneWithExpiredTask(): Promise<TestDevice> {
    const { account, phone } = await startRankedDevices();
    interruptSync(phone);
    account.reminders.database.completeTask('A');
    await waitForSync();
    await skipDays(30, [phone]);
    return phone;
  }

  test('the purge still runs', async () => {
    const phone = await startPhoneWithExpiredTask();

    expect(getActivePairs(phone)).toEqual(['C>D']);
  });

  test('the purge causes no loop of saves', async () => {
    const { writtenKeys } = (await startPhoneWithExpiredTask()).gateways.storage;
    const writeCount = writtenKeys.length;

    await waitForSync();

    expect(writtenKeys).toHaveLength(writeCount);
  });
});

test('undoing a completion after 30 days restores the task with its comparisons', async () => {
  const { phone } = await startRankedDevices();
  completeTasks(phone.store, ['A']);
  await waitForSync();
  await skipDays(31, [phone]);

  undoChange(phone.store);
  await waitForSync();

  expect(phone.gateways.reminders.findTask('A')?.completed).toBe(false);
  expect(getActivePairs(phone)).toEqual(['A>B', 'C>D']);
});

test('an answer that an abandoned key holds stays deleted', async () => {
  const { phone, tablet } = await startRankedDevices();
  phone.services.stop();
  deletePair(tablet, 'A>B');
  const relaunched = await saveAndRelaunchDevice(tablet);

  await skipDays(365, [relaunched]);

  expect(getActivePairs(relaunched)).toEqual(['C>D']);
});

test('a device that never received a tombstone still removes the deleted answer', async () => {
  const { phone, tablet } = await startRankedDevices();
  tablet.gateways.cloudSync.setOnline(false);
  deletePair(phone, 'A>B');
  await skipDays(91, [await saveAndRelaunchDevice(phone), tablet]);

  tablet.gateways.cloudSync.setOnline(true);
  await waitForSync();

  expect(tablet.store.getState().comparisons).toMatchObject([{ winnerId: 'C', loserId: 'D' }]);
});
