import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { showNotice } from '@/stores/actions/notices';
import { completeTasks } from '@/stores/actions/tasks';
import type { AppStore } from '@/stores/appStore';
import { selectOpenTasks } from '@/stores/selectors/tasks';
import { buildTask } from '@/test/builders';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { advanceTime, pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

function showMessage(store: AppStore, message: string): Promise<void> {
  return act(async () => showNotice(store, { message, tone: 'info' }));
}

test('shows a notice without Undo when it has no undo entry', async () => {
  const { store } = await renderApp({ url: '/settings' });

  await showMessage(store, 'Saved');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('reverses the change on Undo', async () => {
  const reminders = new FakeRemindersGateway({ tasks: [buildTask('A')] });
  const { store } = await renderApp({ url: '/settings', gateways: { reminders } });
  await act(async () => completeTasks(store, ['A']));

  await pressButton('Undo');

  expect(selectOpenTasks(store.getState())).toMatchObject([{ id: 'A' }]);
});

test('shows only the newest notice', async () => {
  const { store } = await renderApp({ url: '/settings' });
  await showMessage(store, 'First');

  await showMessage(store, 'Second');

  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('removes the toast after its duration', async () => {
  const { store } = await renderApp({ url: '/settings' });
  await showMessage(store, 'Saved');

  await advanceTime(6_000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('draws the toast only in the sheet that covers a screen', async () => {
  const { store } = await renderApp({ url: '/settings' });
  await act(async () => router.push('/new-reminder?scopeId=today'));

  await showMessage(store, 'Saved');

  expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toEqual([screen.getByText('Saved')]);
});

test('announces the message to VoiceOver', async () => {
  const { store } = await renderApp({ url: '/settings' });

  await showMessage(store, 'Announced');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Announced');
});
