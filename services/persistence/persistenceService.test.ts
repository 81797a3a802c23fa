import { answerComparison } from '@/stores/actions/comparisons';
import { startReview } from '@/stores/actions/reviews';
import { type AppStore, createAppStore } from '@/stores/appStore';
import { FakeDeviceGateway } from '@/test/fakes/FakeDeviceGateway';
import { FakeStorageGateway } from '@/test/fakes/FakeStorageGateway';

import { createPersistenceService, SAVE_DELAY_MS } from './persistenceService';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPersistence(storage = new FakeStorageGateway()) {
  const device = new FakeDeviceGateway();
  const store = createAppStore(device);
  return { store, storage, device, persistence: createPersistenceService(store, { storage, device }) };
}

async function startPersistence(storage?: FakeStorageGateway) {
  const context = createPersistence(storage);
  await context.persistence.loadState();
  context.persistence.start();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  return context;
}

function recordWinOver(store: AppStore, loserId: string): void {
  answerComparison(store, { scopeId: 'today', winnerId: 'A', loserIds: [loserId] });
}

test('saves only the changed key, after the delay', async () => {
  const { store, storage } = await startPersistence();

  recordWinOver(store, 'B');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS - 1);
  expect(storage.writtenKeys).toEqual([]);

  await jest.advanceTimersByTimeAsync(1);
  expect(storage.writtenKeys).toEqual(['foremost.comparisons']);
});

test('does not postpone a save for later changes', async () => {
  const { store, storage } = await startPersistence();
  recordWinOver(store, 'B');
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS - 1);

  recordWinOver(store, 'C');
  await jest.advanceTimersByTimeAsync(1);

  expect(storage.writtenKeys).toEqual(['foremost.comparisons']);
});

test('saves without the delay when the app leaves the foreground', async () => {
  const { store, storage, device } = await startPersistence();
  recordWinOver(store, 'B');

  device.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(storage.writtenKeys).toEqual(['foremost.comparisons']);
});

test('flushState includes a change made while an earlier save is in progress', async () => {
  const { store, storage, persistence } = await startPersistence();
  recordWinOver(store, 'B');
  void persistence.flushState();
  await Promise.resolve();
  recordWinOver(store, 'C');

  await expect(persistence.flushState()).resolves.toBe(true);

  const relaunched = await startPersistence(storage.clone());
  expect(relaunched.store.getState().comparisons).toHaveLength(2);
});

test('does not write a later key after an earlier one failed', async () => {
  const { store, storage, persistence } = await startPersistence();
  recordWinOver(store, 'B');
  startReview(store, 'today');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('No space left on device'));

  await expect(persistence.flushState()).resolves.toBe(false);

  expect(storage.writtenKeys).toEqual([]);
});

test('does not persist the undo stack', async () => {
  const { store, storage, persistence } = await startPersistence();
  recordWinOver(store, 'B');
  await persistence.flushState();

  const relaunched = await startPersistence(storage);

  expect(relaunched.store.getState().undoStack).toEqual([]);
});

test('writes nothing after stop', async () => {
  const { store, storage, persistence } = await startPersistence();
  recordWinOver(store, 'B');

  const flush = persistence.flushState();
  persistence.stop();

  await expect(flush).resolves.toBe(false);
  expect(storage.writtenKeys).toEqual([]);
});

test('leaves the store untouched when it is stopped during the load', async () => {
  const { store, persistence } = createPersistence();

  void persistence.loadState();
  persistence.stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState()).toBe(store.getInitialState());
});
