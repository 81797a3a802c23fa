import { MINUTE_MS } from '@/lib/dates/duration';
import { undoChange } from '@/stores/actions/history';
import { completeTasks, moveTasks } from '@/stores/actions/tasks';
import { buildComparison, buildComparisons, buildList, buildTask } from '@/test/builders';
import { getActivePairs } from '@/test/ranking/records';
import {
  buildTodayTasks,
  chooseTask,
  completeTopTask,
  getAppRanking,
  getChoiceButton,
  getTopTaskButton,
  relaunchApp,
  setForeground,
  startWidgetDevice,
  TODAY,
  TOMORROW,
  type WidgetDevice,
} from '@/test/widgets/widgetDevice';

const tasks = buildTodayTasks(['A', 'B']);
const comparisons = buildComparisons(['A>B']);

async function startInBackground(data: Parameters<typeof startWidgetDevice>[0]): Promise<WidgetDevice> {
  const device = await startWidgetDevice(data);
  await setForeground(device, false);
  return device;
}

/** Opens the app and lets every delay and retry elapse. */
async function openApp(device: WidgetDevice): Promise<void> {
  await setForeground(device, true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

describe('a tap on a stale widget', () => {
  test('does not advance a repeating task a second time', async () => {
    const device = await startInBackground({
      tasks: [buildTask('A', { dueAt: TODAY, recurrence: 'FREQ=DAILY' })],
    });
    const staleButton = getTopTaskButton(device.extension.getScopeContent());
    completeTasks(device.store, ['A']);
    await openApp(device);

    device.extension.tapButton(staleButton);
    await openApp(device);

    expect(device.gateways.reminders.findTask('A')?.dueAt).toBe(TOMORROW);
  });

  test('is dropped when its task was deleted', async () => {
    const device = await startInBackground({ tasks, comparisons });
    const staleButton = getTopTaskButton(device.extension.getScopeContent());
    device.gateways.reminders.database.deleteTask('A');
    await openApp(device);

    device.extension.tapButton(staleButton);
    await openApp(device);

    expect(device.store.getState()).toMatchObject({ pendingWrites: [], undoStack: [] });
    expect(device.gateways.widget.actionFiles.size).toBe(0);
  });

  test('completes a task whose id has changed since', async () => {
    const lists = [buildList(), buildList({ id: 'exchange', accountName: 'Exchange' })];
    const device = await startInBackground({ tasks, comparisons, lists });
    const staleButton = getTopTaskButton(device.extension.getScopeContent());
    moveTasks(device.store, ['A'], 'exchange');
    await openApp(device);

    device.extension.tapButton(staleButton);
    await openApp(device);

    expect(device.gateways.reminders.getOpenTasks()).toMatchObject([{ id: 'B' }]);
  });

  test('leaves one comparison when it repeats an answer', async () => {
    const device = await startInBackground({ tasks });
    const button = getChoiceButton(device.extension.getScopeContent(), 'B');

    device.extension.tapButton(button);
    device.extension.tapButton(button);
    await openApp(device);

    expect(getActivePairs(device.store.getState().comparisons)).toEqual(['B>A']);
  });
});

test('an answer that is applied late loses to one given after the tap', async () => {
  const device = await startInBackground({ tasks });
  chooseTask(device.extension, 'B');

  device.store.setState({ comparisons: [buildComparison('A>B', { createdAt: Date.now() })] });
  await openApp(device);

  expect(getAppRanking(device).rankedIds).toEqual(['A', 'B']);
});

describe('an unreadable action file', () => {
  async function answerBesideUnreadableFile(): Promise<WidgetDevice> {
    const device = await startInBackground({ tasks });
    device.gateways.widget.actionFiles.set('unreadable.json', '{"id":"\uFFFD');
    chooseTask(device.extension, 'B');
    return device;
  }

  test('does not affect the widget', async () => {
    const { extension } = await answerBesideUnreadableFile();

    expect(extension.getScopeContent().topTask?.id).toBe('B');
  });

  test('is deleted while the other actions are applied', async () => {
    const device = await answerBesideUnreadableFile();

    await openApp(device);

    expect(getAppRanking(device).rankedIds).toEqual(['B', 'A']);
    expect(device.gateways.widget.actionFiles.size).toBe(0);
  });
});

test('an answer survives a relaunch after its save failed', async () => {
  const device = await startInBackground({ tasks });
  chooseTask(device.extension, 'B');
  device.gateways.storage.shouldFailWrites = true;
  await openApp(device);

  expect(getAppRanking(await relaunchApp(device)).rankedIds).toEqual(['B', 'A']);
});

test('an undone completion is not repeated when its file cannot be deleted', async () => {
  const device = await startInBackground({ tasks, comparisons });
  jest.spyOn(device.gateways.widget, 'deleteActionFile').mockRejectedValue(new Error('EPERM'));
  completeTopTask(device.extension);
  await openApp(device);
  undoChange(device.store);
  await openApp(device);

  await openApp(await relaunchApp(device));

  expect(device.gateways.reminders.findTask('A')?.completed).toBe(false);
});

test('a completion waits for a task whose list is temporarily absent', async () => {
  const device = await startInBackground({ tasks, comparisons });
  const { reminders } = device.gateways;
  const button = getTopTaskButton(device.extension.getScopeContent());
  const remindersState = reminders.exportState();
  reminders.importState({ lists: [], tasks: [] });
  await openApp(device);
  device.extension.tapButton(button);
  await openApp(device);

  reminders.importState(remindersState);
  await openApp(device);

  expect(reminders.findTask('A')?.completed).toBe(true);
});

test('publishing continues while the action files cannot be read', async () => {
  const device = await startInBackground({ tasks, comparisons });
  jest.spyOn(device.gateways.widget, 'readActionFiles').mockRejectedValue(new Error('EIO'));

  completeTasks(device.store, ['A']);
  await openApp(device);

  expect(device.extension.getScopeContent().topTask?.id).toBe('B');
});
