import { SAVE_DELAY_MS, STORAGE_RETRY_DELAY_MS } from '@/services/persistence/persistenceService';
import { getStorageKey } from '@/services/persistence/storedField';
import { encodeStoredValue } from '@/services/persistence/storedValue';
import { selectScopes } from '@/stores/selectors/scopes';
import { buildComparison, buildComparisons, buildWorkspace } from '@/test/builders';
import { FakeStorageGateway } from '@/test/fakes/FakeStorageGateway';
import {
  advanceTime,
  answerPairs,
  createAccount,
  getActivePairs,
  saveAndRelaunchDevice,
  START_TIME,
  startDevice,
  waitForSync,
} from '@/test/sync/syncDevices';

const KEY = getStorageKey('comparisons');
const VALID_TEXT = encodeStoredValue(buildComparisons(['A>B', 'B>C']));

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

function startPhone(storage: FakeStorageGateway) {
  return startDevice(createAccount(), 'phone', { storage });
}

describe.each([
  ['truncated', VALID_TEXT.slice(0, -30), ['A>B']],
  ['partly of the wrong type', encodeStoredValue([buildComparison('A>B'), { id: 7 }, null]), ['A>B']],
  ['wholly of the wrong type', encodeStoredValue('comparisons'), []],
  ['empty', '', []],
])('a stored value that is %s', (_, text, validPairs) => {
  test('is reported, and its valid records are kept', async () => {
    const phone = await startPhone(new FakeStorageGateway({ [KEY]: text }));

    expect(phone.store.getState().hasUnreadableData).toBe(true);
    expect(getActivePairs(phone)).toEqual(validPairs);
  });

  test('is copied to a backup key before it is overwritten', async () => {
    const storage = new FakeStorageGateway({ [KEY]: text });

    await startPhone(storage);
    await advanceTime(SAVE_DELAY_MS);

    expect(storage.items.get(`${KEY}.backup.1`)).toBe(text);
    expect(storage.writtenKeys.filter((key) => key.startsWith(KEY))).toEqual([`${KEY}.backup.1`, KEY]);
  });
});

test('an unreadable value is reported in one launch only', async () => {
  const phone = await startPhone(new FakeStorageGateway({ [KEY]: '{' }));

  const relaunched = await saveAndRelaunchDevice(phone);

  expect(relaunched.store.getState().hasUnreadableData).toBe(false);
});

test('a second unreadable value does not replace the first backup', async () => {
  const storage = new FakeStorageGateway({ [KEY]: 'second', [`${KEY}.backup.1`]: 'first' });

  await startPhone(storage);
  await advanceTime(SAVE_DELAY_MS);

  expect([1, 2].map((index) => storage.items.get(`${KEY}.backup.${index}`))).toEqual(['first', 'second']);
});

test('an invalid Today is replaced by the default', async () => {
  const text = encodeStoredValue([{ id: 'today', k: 'three' }, buildWorkspace()]);

  const { store } = await startPhone(new FakeStorageGateway({ [getStorageKey('scopes')]: text }));

  expect(selectScopes(store.getState()).map(({ name }) => name)).toEqual(['Today', 'Tomorrow', 'Work']);
});

test('unreadable comparisons are recovered from the copy of the device’s cloud key', async () => {
  const storage = new FakeStorageGateway();
  const phone = await startPhone(storage);
  answerPairs(phone, 'A>B');
  await waitForSync();
  storage.items.set(KEY, '{');

  const relaunched = await saveAndRelaunchDevice(phone);

  expect(getActivePairs(relaunched)).toEqual(['A>B']);
});

describe('a stored value with a newer format', () => {
  const newerText = JSON.stringify({ version: 2, rows: [] });

  test('is reported', async () => {
    const { store } = await startPhone(new FakeStorageGateway({ [KEY]: newerText }));

    expect(store.getState()).toMatchObject({ hasNewerFormatData: true, hasUnreadableData: false });
  });

  test('stays unchanged while new answers are saved beside it', async () => {
    const storage = new FakeStorageGateway({ [KEY]: newerText });
    const phone = await startPhone(storage);

    answerPairs(phone, 'A>B');
    const relaunched = await saveAndRelaunchDevice(phone);

    expect(storage.items.get(KEY)).toBe(newerText);
    expect(getActivePairs(relaunched)).toEqual(['A>B']);
  });
});

describe('a failed read', () => {
  async function startWithFailingReads() {
    const storage = new FakeStorageGateway({ [KEY]: VALID_TEXT });
    storage.shouldFailReads = true;
    return { storage, phone: await startPhone(storage) };
  }

  test('is not mistaken for empty storage', async () => {
    const { storage, phone } = await startWithFailingReads();

    await phone.services.persistence.flushState();
    await waitForSync();

    expect(phone.store.getState()).toMatchObject({ isLoaded: false, hasLoadFailed: true });
    expect(storage.writtenKeys).toEqual([]);
  });

  test('is retried', async () => {
    const { storage, phone } = await startWithFailingReads();

    storage.shouldFailReads = false;
    await advanceTime(STORAGE_RETRY_DELAY_MS);

    expect(phone.store.getState()).toMatchObject({ isLoaded: true, hasLoadFailed: false });
    expect(getActivePairs(phone)).toEqual(['A>B', 'B>C']);
  });
});

test('a failed save is shown until a retry stores the answer', async () => {
  const storage = new FakeStorageGateway();
  const phone = await startPhone(storage);
  storage.shouldFailWrites = true;
  answerPairs(phone, 'A>B');
  await waitForSync();
  expect(phone.store.getState().hasSaveFailed).toBe(true);

  storage.shouldFailWrites = false;
  await advanceTime(STORAGE_RETRY_DELAY_MS);

  expect(phone.store.getState().hasSaveFailed).toBe(false);
  expect(getActivePairs(await startPhone(storage.clone()))).toEqual(['A>B']);
});
