import { act, screen } from '@testing-library/react-native';

import { SAVE_DELAY_MS } from '@/services/persistence/persistenceService';
import { getStorageKey } from '@/services/persistence/storedField';
import { setPriorityCount } from '@/stores/actions/scopes';
import { FakeStorageGateway } from '@/test/fakes/FakeStorageGateway';
import { advanceTime, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

test.each([
  ['{', 'Some saved data couldn’t be read'],
  ['{"version":2}', 'Update Foremost to see everything'],
])('the stored value %s shows "%s" until the user dismisses it', async (text, title) => {
  await renderApp({
    gateways: { storage: new FakeStorageGateway({ [getStorageKey('comparisons')]: text }) },
  });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressButton('OK');

  expect(screen.queryByText(title)).toBeNull();
});

test('a failed save is shown until Retry succeeds', async () => {
  const storage = new FakeStorageGateway();
  storage.shouldFailWrites = true;
  await renderApp({ gateways: { storage } });
  await advanceTime(SAVE_DELAY_MS);
  expect(screen.getByText('Couldn’t save your latest changes')).toBeOnTheScreen();

  storage.shouldFailWrites = false;
  await pressButton('Retry');

  expect(screen.queryByText('Couldn’t save your latest changes')).toBeNull();
});

test.each([
  ['Add and sync', 1],
  ['Not now', 0],
])('after an account change, "%s" closes the banner and uploads %i keys', async (label, keyCount) => {
  const { store, gateways, services } = await renderApp();
  act(() => setPriorityCount(store, 'today', 5));
  act(() => gateways.cloudSync.changeAccount());

  await pressButton(label);
  await act(services.cloudSync.syncNow);

  expect(screen.queryByText('Your iCloud account changed')).toBeNull();
  expect(Object.keys(gateways.cloudSync.cloud.items)).toHaveLength(keyCount);
});
