import { act, screen } from '@testing-library/react-native';

import type { AppState } from '@/stores/appStore';
import { initialRecordsSlice } from '@/stores/slices/recordsSlice';
import { buildComparison, buildWorkspace } from '@/test/builders';
import type { FakeGateways } from '@/test/fakes/createFakeGateways';
import { FakeCloudSyncGateway } from '@/test/fakes/FakeCloudSyncGateway';
import { FakeRemindersGateway } from '@/test/fakes/FakeRemindersGateway';
import { getLastAlert, pressAlertButton, pressButton, pressMenuItem } from '@/test/interactions';
import { buildTodayTasks } from '@/test/rankingScreen';
import { renderApp } from '@/test/renderApp';

function createReminders(): FakeRemindersGateway {
  return new FakeRemindersGateway({ tasks: buildTodayTasks(['A', 'B']) });
}

async function openTroubleshooter(state: Partial<AppState> = {}, gateways: Partial<FakeGateways> = {}) {
  const app = await renderApp({
    url: '/settings/troubleshooter',
    gateways: { reminders: createReminders(), ...gateways },
  });
  await act(async () => app.store.setState(state));
  return app;
}

function openWithTopTask() {
  return openTroubleshooter({ comparisons: [buildComparison('A>B')] });
}

async function selectScope(name: string): Promise<void> {
  await pressButton(/Where are you stuck/);
  await pressMenuItem(name);
}

describe('checks', () => {
  test('pass with access, tasks and iCloud', async () => {
    await openWithTopTask();

    expect(screen.getByText('Reminders access is on')).toBeOnTheScreen();
    expect(screen.getByText('2 tasks to rank')).toBeOnTheScreen();
    expect(screen.getByText('iCloud sync is on')).toBeOnTheScreen();
  });

  test('a failed read passes after Retry', async () => {
    const reminders = createReminders();
    reminders.faults.add({ kind: 'error' });
    await openTroubleshooter({}, { reminders });
    reminders.faults.clear();

    await pressButton('Retry');

    expect(screen.getByText('Foremost sees 2 open reminders.')).toBeOnTheScreen();
  });

  test('a store without lists is reported', async () => {
    await openTroubleshooter({}, { reminders: new FakeRemindersGateway({ lists: [] }) });

    expect(screen.getByText('Reminders has no lists')).toBeOnTheScreen();
  });

  test('a workspace without lists links to its form', async () => {
    const scopes = [...initialRecordsSlice.scopes, buildWorkspace({ listIds: [] })];
    const { getPathname } = await openTroubleshooter({ scopes });
    await selectScope('Work');

    await pressButton('Choose lists');

    expect(getPathname()).toBe('/workspace-form');
  });

  test('a day without tasks links to Plan', async () => {
    const { getPathname } = await openTroubleshooter();
    await selectScope('Tomorrow');

    await pressButton('Choose lists');

    expect(getPathname()).toBe('/plan');
  });

  test('unavailable iCloud is reported', async () => {
    const cloudSync = new FakeCloudSyncGateway();
    cloudSync.isAvailable = false;

    await openTroubleshooter({}, { cloudSync });

    expect(screen.getByText('iCloud is unavailable')).toBeOnTheScreen();
  });

  test('an unconfirmed top task links to the comparisons', async () => {
    await openTroubleshooter();

    await pressButton('Compare');

    expect(screen.getByText('Which matters more?')).toBeOnTheScreen();
  });
});

describe('help with the top task', () => {
  test('is absent until a top task is confirmed', async () => {
    await openTroubleshooter();

    expect(screen.queryByText('Is it the task itself?')).toBeNull();
  });

  test('starts a focus session', async () => {
    const { store } = await openWithTopTask();

    await pressButton(/Start a focus session/);

    expect(store.getState().focusSession).toMatchObject({ scopeId: 'today', active: true });
  });

  test.each([
    [/Move it to later/, '/reschedule'],
    [/Reassess it/, '/reassess'],
  ])('%s opens %s', async (label, expectedPathname) => {
    const { getPathname } = await openWithTopTask();

    await pressButton(label);

    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('reset', () => {
  test('warns that other scopes may ask again', async () => {
    await openWithTopTask();

    await pressButton('Reset comparisons');

    expect(getLastAlert()?.message).toContain('may ask again');
  });

  test('unconfirms the top task', async () => {
    await openWithTopTask();
    await pressButton('Reset comparisons');

    await pressAlertButton('Reset');

    expect(screen.getByText('No #1 yet')).toBeOnTheScreen();
  });
});
