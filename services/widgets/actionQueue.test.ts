import { DAY_MS, HOUR_MS } from '@/lib/dates/duration';
import { undoChange } from '@/stores/actions/history';
import { startReview } from '@/stores/actions/reviews';
import { COMPLETION_DELAY_MS } from '@/stores/actions/widgetActions';
import { selectOpenReviews } from '@/stores/selectors/scopes';
import { buildComparisons, buildTask } from '@/test/builders';
import {
  buildTodayTasks,
  chooseTask,
  closeApp,
  completeTopTask,
  getAppRanking,
  getChoiceButton,
  getTopTaskButton,
  publishAndClose,
  relaunchApp,
  setForeground,
  startWidgetDevice,
  TODAY,
  TOMORROW,
} from '@/test/widgets/widgetDevice';

const tasks = buildTodayTasks(['A', 'B']);
const comparisons = buildComparisons(['A>B']);

test('an answer becomes a comparison with the id, time and source of the tap', async () => {
  const device = await publishAndClose({ tasks });
  const { kind, payload } = getChoiceButton(device.extension.getScopeContent(), 'B');
  const header = { id: 'tap-1', source: 'liveActivity', createdAt: Date.now() } as const;
  device.gateways.widget.writeActionFile({ ...header, kind, payload });
  jest.advanceTimersByTime(HOUR_MS);

  const { store } = await relaunchApp(device);

  expect(store.getState().comparisons).toMatchObject([{ ...header, winnerId: 'B', loserId: 'A' }]);
});

test('applies actions when the app returns to the foreground', async () => {
  const device = await startWidgetDevice({ tasks });
  await setForeground(device, false);
  chooseTask(device.extension, 'B');

  await setForeground(device, true);

  expect(getAppRanking(device).rankedIds).toEqual(['B', 'A']);
});

test('applies an action when an intent in the app’s process reports it', async () => {
  const device = await startWidgetDevice({ tasks });
  await setForeground(device, false);
  chooseTask(device.extension, 'B');

  device.gateways.widget.emitAction();
  await jest.advanceTimersByTimeAsync(0);

  expect(getAppRanking(device).rankedIds).toEqual(['B', 'A']);
});

test('each action is one undo step', async () => {
  const device = await publishAndClose({ tasks });
  chooseTask(device.extension, 'B');
  completeTopTask(device.extension);

  const { store } = await relaunchApp(device);

  expect(store.getState().undoStack.map(({ actionName }) => actionName)).toEqual(['Compare', 'Complete']);
});

test('undo in the app reopens a task that a widget completed', async () => {
  const device = await publishAndClose({ tasks, comparisons });
  completeTopTask(device.extension);
  const { store, gateways } = await relaunchApp(device);

  undoChange(store);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(gateways.reminders.findTask('A')?.completed).toBe(false);
});

test('a daily task completed yesterday is a candidate again when it is applied today', async () => {
  const device = await publishAndClose({
    tasks: [buildTask('A', { dueAt: TODAY, recurrence: 'FREQ=DAILY' })],
  });
  completeTopTask(device.extension);
  jest.advanceTimersByTime(DAY_MS);

  expect(getAppRanking(await relaunchApp(device)).rankedIds).toEqual(['A']);
});

test('a review that ended in a widget stays ended after midnight added tasks', async () => {
  const device = await startWidgetDevice({
    tasks: [...tasks, buildTask('C', { dueAt: TOMORROW })],
    comparisons,
  });
  startReview(device.store, 'today');
  await closeApp(device);
  chooseTask(device.extension, 'B');
  jest.advanceTimersByTime(DAY_MS);

  const { store } = await relaunchApp(device);

  expect(selectOpenReviews(store.getState())).toEqual([]);
});

describe('when the app opens during the undo interval', () => {
  async function completeAndOpenApp() {
    const device = await publishAndClose({ tasks, comparisons });
    device.extension.tapButton(getTopTaskButton(device.extension.getScopeContent()));
    return relaunchApp(device);
  }

  test('the app hides the task at once', async () => {
    const device = await completeAndOpenApp();

    expect(getAppRanking(device).rankedIds).toEqual(['B']);
  });

  test('the reminder is completed after 6 s', async () => {
    const { gateways } = await completeAndOpenApp();

    await jest.advanceTimersByTimeAsync(COMPLETION_DELAY_MS - 1);
    expect(gateways.reminders.findTask('A')?.completed).toBe(false);
    await jest.advanceTimersByTimeAsync(100);
    expect(gateways.reminders.findTask('A')?.completed).toBe(true);
  });

  test('the widget still offers the undo', async () => {
    const device = await completeAndOpenApp();

    await setForeground(device, false);

    expect(device.extension.getScopeContent().topTask).toMatchObject({ id: 'A', isChecked: true });
  });
});
