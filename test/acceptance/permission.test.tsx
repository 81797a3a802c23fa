import { act, screen } from '@testing-library/react-native';

import { buildTask } from '@/test/builders';
import { FakeRemindersGateway, type FakeRemindersState } from '@/test/fakes/FakeRemindersGateway';
import { advanceTime, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import type { PermissionStatus } from '@/types/permissionStatus';

async function launchApp(state: Partial<FakeRemindersState>, url?: string) {
  const { gateways } = await renderApp({ gateways: { reminders: new FakeRemindersGateway(state) }, url });

  async function returnFromSettings(permissionStatus: PermissionStatus) {
    gateways.reminders.permissionStatus = permissionStatus;
    await act(async () => gateways.device.setForeground(true));
    await advanceTime();
  }

  return { gateways, returnFromSettings };
}

test('a fresh install explains the access before requesting it', async () => {
  const { gateways } = await launchApp({ permissionStatus: 'undetermined' });

  expect(screen.getByText('Next, iOS asks for access to your reminders.')).toBeOnTheScreen();
  expect(gateways.reminders.faults.getCallCount('requestPermission')).toBe(0);
});

test('check 1: a denied request shows the blocked screen with Open Settings', async () => {
  await launchApp({ permissionStatus: 'undetermined', permissionResponse: 'denied' });

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a granted request opens Today', async () => {
  await launchApp({ permissionStatus: 'undetermined' });

  await pressButton('Continue');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a failed request shows an error and can be repeated', async () => {
  const { gateways } = await launchApp({ permissionStatus: 'undetermined' });
  gateways.reminders.faults.add({ kind: 'error', methods: ['requestPermission'] });

  await pressButton('Continue');

  expect(screen.getByText(/Couldn’t ask for access/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('Open Settings opens the Settings app', async () => {
  const { gateways } = await launchApp({ permissionStatus: 'denied' });

  await pressButton('Open Settings');

  expect(gateways.device.openSettingsCallCount).toBe(1);
});

test('access granted in the Settings app opens Today', async () => {
  const { returnFromSettings } = await launchApp({ permissionStatus: 'denied' });

  await returnFromSettings('granted');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('revoked access replaces the tasks with the blocked screen', async () => {
  const { returnFromSettings } = await launchApp({ tasks: [buildTask('Pay rent', { dueAt: '2020-01-01' })] });

  await returnFromSettings('denied');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.queryByText('Pay rent')).toBeNull();
});

test('the launch URL opens once access is granted', async () => {
  await launchApp({ permissionStatus: 'undetermined' }, '/settings/health');

  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: 'Priority Health' })).toBeOnTheScreen();
});
