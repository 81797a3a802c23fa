import { screen } from '@testing-library/react-native';

import { FakeStorageGateway } from '@/test/fakes/FakeStorageGateway';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

async function renderWithFailingReads(): Promise<FakeStorageGateway> {
  const storage = new FakeStorageGateway();
  storage.shouldFailReads = true;
  await renderApp({ gateways: { storage } });
  return storage;
}

test('shows an error instead of an empty app when storage cannot be read', async () => {
  await renderWithFailingReads();

  expect(screen.getByText('Couldn’t open your rankings')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('Try again opens the app once storage can be read', async () => {
  const storage = await renderWithFailingReads();
  storage.shouldFailReads = false;

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
