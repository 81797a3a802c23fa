import { HOUR_MS } from '@/lib/dates/duration';
import { answerComparison } from '@/stores/actions/comparisons';
import { endFocusSession, startFocusSession } from '@/stores/actions/focusSession';
import { deleteWorkspace } from '@/stores/actions/scopes';
import { COMPLETION_DELAY_MS } from '@/stores/actions/widgetActions';
import { initialRecordsSlice } from '@/stores/slices/recordsSlice';
import { buildWorkspace } from '@/test/builders';
import {
  buildTodayTasks,
  closeApp,
  getTopTaskButton,
  relaunchApp,
  setForeground,
  startWidgetDevice,
  type WidgetDevice,
} from '@/test/widgets/widgetDevice';

import { ACTIVITY_UPDATE_DELAY_MS } from './focusService';

const ANSWER = { scopeId: 'today', winnerId: 'B', loserIds: ['A'] };

let device: WidgetDevice;

beforeEach(async () => {
  device = await startWidgetDevice({
    tasks: buildTodayTasks(['A', 'B']),
    scopes: [...initialRecordsSlice.scopes, buildWorkspace()],
  });
});

function waitForUpdate(): Promise<void> {
  return jest.advanceTimersByTimeAsync(ACTIVITY_UPDATE_DELAY_MS);
}

function startSession(scopeId = 'today'): Promise<void> {
  startFocusSession(device.store, scopeId);
  return jest.advanceTimersByTimeAsync(0);
}

function getActivities() {
  return [...device.gateways.liveActivity.activities.values()];
}

function isSessionActive(): boolean {
  return device.store.getState().focusSession?.active ?? false;
}

test('starting a session starts an activity with the current pair', async () => {
  await startSession();

  expect(getActivities()).toMatchObject([{ content: { pair: { choices: [{ id: 'A' }, { id: 'B' }] } } }]);
});

test('a new #1 updates the activity', async () => {
  await startSession();

  answerComparison(device.store, ANSWER);
  await waitForUpdate();

  expect(getActivities()).toMatchObject([{ content: { topTask: { id: 'B' } } }]);
});

test('sends no update while the content is unchanged', async () => {
  await startSession();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(device.gateways.liveActivity.calls).toEqual(['start']);
});

test('ending the session ends the activity', async () => {
  await startSession();

  endFocusSession(device.store);
  await waitForUpdate();

  expect(getActivities()).toEqual([]);
});

test('a session that ends while its activity is starting leaves no activity', async () => {
  jest.spyOn(device.gateways.liveActivity, 'areActivitiesEnabled').mockImplementation(async () => {
    endFocusSession(device.store);
    return true;
  });

  await startSession();

  expect(device.gateways.liveActivity.calls).toEqual(['start', 'end']);
});

test('a session in another scope replaces the activity', async () => {
  await startSession();

  await startSession('workspace-1');

  expect(getActivities()).toMatchObject([{ attributes: { scopeId: 'workspace-1' } }]);
});

test('deleting the workspace ends its session', async () => {
  await startSession('workspace-1');

  deleteWorkspace(device.store, 'workspace-1');
  await waitForUpdate();

  expect(isSessionActive()).toBe(false);
  expect(getActivities()).toEqual([]);
});

test('a dismissed activity ends the session on the next foreground', async () => {
  await startSession();
  device.gateways.liveActivity.activities.clear();

  await setForeground(device, true);

  expect(isSessionActive()).toBe(false);
});

test('a relaunch keeps the session and its activity', async () => {
  await startSession();
  await closeApp(device);

  device = await relaunchApp(device);

  expect(isSessionActive()).toBe(true);
  expect(device.gateways.liveActivity.calls).toEqual(['start', 'update']);
});

test('a relaunch ends an activity whose session was never saved', async () => {
  await startSession();

  device = await relaunchApp(device);

  expect(getActivities()).toEqual([]);
});

describe('a completion in the background', () => {
  beforeEach(async () => {
    answerComparison(device.store, ANSWER);
    await startSession();
    await setForeground(device, false);

    device.extension.tapButton(getTopTaskButton(getActivities()[0].content), 'liveActivity');
    device.gateways.widget.emitAction();
    await jest.advanceTimersByTimeAsync(0);
  });

  test('is shown as checked', () => {
    expect(getActivities()[0].content.topTask).toMatchObject({ id: 'B', isChecked: true });
  });

  test('is replaced by the next task after the completion delay', async () => {
    await jest.advanceTimersByTimeAsync(COMPLETION_DELAY_MS);

    expect(getActivities()[0].content.topTask).toMatchObject({ id: 'A', isChecked: false });
  });
});

describe('when the activity cannot start', () => {
  test.each([
    [{ isEnabled: false }, /turn on Live Activities/],
    [{ startError: new Error('globalMaximumExceeded') }, /couldn’t add it/],
  ])('the session continues and shows a notice (%#)', async (fault, expectedMessage) => {
    Object.assign(device.gateways.liveActivity, fault);

    await startSession();

    expect(isSessionActive()).toBe(true);
    expect(device.store.getState().notice?.message).toMatch(expectedMessage);
  });

  test('it starts once the user returns from turning Live Activities on', async () => {
    device.gateways.liveActivity.isEnabled = false;
    await startSession();

    device.gateways.liveActivity.isEnabled = true;
    await setForeground(device, true);

    expect(getActivities()).toHaveLength(1);
  });

  test('the session ends after 8 hours', async () => {
    device.gateways.liveActivity.isEnabled = false;
    await startSession();

    await jest.advanceTimersByTimeAsync(8 * HOUR_MS + ACTIVITY_UPDATE_DELAY_MS);

    expect(isSessionActive()).toBe(false);
  });
});
