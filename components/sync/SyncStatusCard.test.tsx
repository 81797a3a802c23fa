import { act, screen } from '@testing-library/react-native';

import { getCloudKey } from '@/services/sync/cloudCopies';
import { SYNC_DELAY_MS } from '@/services/sync/cloudSyncService';
import { encodePayload } from '@/services/sync/payloadCodec';
import { setPriorityCount } from '@/stores/actions/scopes';
import { buildComparison } from '@/test/builders';
import { FakeCloud } from '@/test/fakes/FakeCloud';
import { FakeCloudSyncGateway } from '@/test/fakes/FakeCloudSyncGateway';
import { advanceTime, pressButton } from '@/test/interactions';
import { renderInApp } from '@/test/renderApp';
import { buildPayload } from '@/test/sync/buildPayload';

import { SyncStatusCard } from './SyncStatusCard';

function renderCard({ tabletText, isAvailable = true }: { tabletText?: string; isAvailable?: boolean } = {}) {
  const cloudSync = new FakeCloudSyncGateway(
    new FakeCloud(tabletText ? { [getCloudKey('tablet')]: tabletText } : {}),
  );
  cloudSync.isAvailable = isAvailable;
  return renderInApp(<SyncStatusCard />, { gateways: { cloudSync } });
}

test('does not present a write of this device as a synced change', async () => {
  const { store, gateways } = await renderCard();

  act(() => setPriorityCount(store, 'today', 5));
  await advanceTime(SYNC_DELAY_MS);

  expect(gateways.cloudSync.writeCount).toBe(1);
  expect(screen.getByText('No changes received from other devices yet')).toBeOnTheScreen();
});

test('shows when the last change was received', async () => {
  const payload = buildPayload('tablet', [buildComparison('A>B', { updatedBy: 'tablet' })]);

  await renderCard({ tabletText: encodePayload(payload) });

  expect(screen.getByText(/^Last change received: Today, /)).toBeOnTheScreen();
});

test.each([
  ['2:x', 'Update Foremost to keep syncing'],
  ['1:x', 'Some changes couldn’t be read'],
])('describes the payload %s as "%s"', async (tabletText, title) => {
  await renderCard({ tabletText });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('says that the storage is full', async () => {
  const { gateways } = await renderCard();

  act(() => gateways.cloudSync.emitChange('quotaExceeded'));

  expect(screen.getByText('Sync storage is full')).toBeOnTheScreen();
});

test('Check again says that iCloud is still unavailable', async () => {
  const { store } = await renderCard({ isAvailable: false });

  await pressButton('Check again');

  expect(screen.getByText('iCloud is unavailable')).toBeOnTheScreen();
  expect(store.getState().notice?.message).toBe('Checked again. No change yet.');
});

test('Check again shows that sync is on once iCloud is available', async () => {
  const { gateways } = await renderCard({ isAvailable: false });
  gateways.cloudSync.isAvailable = true;

  await pressButton('Check again');

  expect(screen.getByText('iCloud sync is on')).toBeOnTheScreen();
});

test('resumes a sync that the user left paused', async () => {
  const { services } = await renderCard();
  act(() => services.cloudSync.declineAccountChange());
  expect(screen.getByText('Sync is paused')).toBeOnTheScreen();

  await pressButton('Sync with this account');

  expect(screen.getByText('iCloud sync is on')).toBeOnTheScreen();
});
