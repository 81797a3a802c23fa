import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressButton, pressTab } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

test.each(['Tomorrow', 'Workspaces', 'Settings'])('the %s tab opens its screen', async (name) => {
  await renderApp();

  await pressTab(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('pressing the selected tab returns to its first screen', async () => {
  const { getPathname } = await renderApp({ url: '/settings' });
  await pressButton(/Add widgets/);

  await pressTab('Settings');
  await advanceTime(100);

  expect(getPathname()).toBe('/settings');
});

test('a sheet opened by the launch URL closes to Today', async () => {
  await renderApp({ url: '/new-reminder?scopeId=today' });

  await pressButton('Cancel');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('an unknown URL offers a link to Today', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Go to Today');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

describe('a screen that throws during render', () => {
  const routeOverrides = {
    failing: () => {
      throw new Error('Render failed');
    },
  };
  let consoleErrorSpy: jest.SpyInstance;

  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('shows the error screen', async () => {
    await renderApp({ url: '/failing', routeOverrides });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('can be left when the launch URL opened it', async () => {
    await renderApp({ url: '/failing', routeOverrides });

    await pressButton('Back to Today');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  test('can be left when the user navigated to it', async () => {
    await renderApp({ url: '/settings', routeOverrides });
    await act(async () => router.push('/failing'));

    await pressButton('Back to Today');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
