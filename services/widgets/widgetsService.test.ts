import { DAY_MS, HOUR_MS } from '@/lib/dates/duration';
import { answerComparison } from '@/stores/actions/comparisons';
import { createWorkspace, deleteWorkspace } from '@/stores/actions/scopes';
import { DEFAULT_LIST_ID } from '@/test/builders';
import { buildTodayTasks, setForeground, startWidgetDevice } from '@/test/widgets/widgetDevice';

import { PUBLISH_DELAY_MS, PUBLISH_RETRY_DELAY_MS } from './widgetsService';

const ANSWER = { scopeId: 'today', winnerId: 'Taxes', loserIds: ['Dentist'] };
const WORKSPACE_FIELDS = { name: 'Work', description: null, k: 3, listIds: [DEFAULT_LIST_ID] };

function waitForPublishing(): Promise<void> {
  return jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS);
}

async function startPublishedDevice() {
  const device = await startWidgetDevice({ tasks: buildTodayTasks(['Dentist', 'Taxes']) });
  await waitForPublishing();
  const writeSpy = jest.spyOn(device.gateways.widget, 'writeSnapshotFile');
  const reloadSpy = jest.spyOn(device.gateways.widget, 'reloadTimelines');
  return { ...device, writeSpy, reloadSpy };
}

test('writes nothing while an answer is being shown', async () => {
  const { store, writeSpy } = await startPublishedDevice();

  answerComparison(store, ANSWER);
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS - 1);

  expect(writeSpy).not.toHaveBeenCalled();
});

test('publishes an answer after the delay', async () => {
  const { store, extension } = await startPublishedDevice();

  answerComparison(store, ANSWER);
  await waitForPublishing();

  expect(extension.getScopeContent().topTask?.id).toBe('Taxes');
});

test('reloads the widgets once for several changes', async () => {
  const { store, reloadSpy } = await startPublishedDevice();

  answerComparison(store, ANSWER);
  createWorkspace(store, WORKSPACE_FIELDS);
  await waitForPublishing();

  expect(reloadSpy).toHaveBeenCalledTimes(1);
});

test('publishes without the delay when the app leaves the foreground', async () => {
  const device = await startPublishedDevice();

  answerComparison(device.store, ANSWER);
  await setForeground(device, false);

  expect(device.extension.getScopeContent().topTask?.id).toBe('Taxes');
});

test('publishes without the delay in the background', async () => {
  const device = await startPublishedDevice();
  await setForeground(device, false);

  answerComparison(device.store, ANSWER);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.extension.getScopeContent().topTask?.id).toBe('Taxes');
});

test('does not reload the widgets when nothing has changed', async () => {
  const device = await startPublishedDevice();

  await jest.advanceTimersByTimeAsync(HOUR_MS);
  await setForeground(device, false);
  await setForeground(device, true);
  await waitForPublishing();

  expect(device.reloadSpy).not.toHaveBeenCalled();
});

test('publishes when the day rolls over', async () => {
  const { reloadSpy } = await startPublishedDevice();

  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(reloadSpy).toHaveBeenCalledTimes(1);
});

test('retries a failed write', async () => {
  const { store, extension, writeSpy } = await startPublishedDevice();
  writeSpy.mockRejectedValueOnce(new Error('ENOSPC'));

  answerComparison(store, ANSWER);
  await jest.advanceTimersByTimeAsync(PUBLISH_DELAY_MS + PUBLISH_RETRY_DELAY_MS);

  expect(extension.getScopeContent().topTask?.id).toBe('Taxes');
});

test('offers a new workspace in the widget configuration', async () => {
  const { store, extension } = await startPublishedDevice();

  createWorkspace(store, WORKSPACE_FIELDS);
  await waitForPublishing();

  expect(extension.getScopes().map(({ name }) => name)).toEqual(['Today', 'Tomorrow', 'Work']);
});

test('removes the snapshot of a deleted workspace', async () => {
  const { store, gateways } = await startPublishedDevice();
  const workspaceId = createWorkspace(store, WORKSPACE_FIELDS);
  await waitForPublishing();

  deleteWorkspace(store, workspaceId);
  await waitForPublishing();

  expect([...gateways.widget.snapshotFiles].join()).not.toContain(workspaceId);
});

describe('after the permission is revoked', () => {
  async function revokePermission() {
    const device = await startPublishedDevice();
    device.gateways.reminders.permissionStatus = 'denied';
    await setForeground(device, true);
    await waitForPublishing();
    return device;
  }

  test('no file contains a task', async () => {
    const { gateways } = await revokePermission();

    expect([...gateways.widget.snapshotFiles.values()].join()).not.toContain('Taxes');
  });

  test('both widgets show the no-permission message', async () => {
    const { extension } = await revokePermission();

    expect(extension.getScopeContent().message?.title).toBe('No access to Reminders');
    expect(extension.getDeadlinesContent().message?.title).toBe('No access to Reminders');
  });
});
