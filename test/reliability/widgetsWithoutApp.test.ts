import times from 'lodash/times';

import { HOUR_MS } from '@/lib/dates/duration';
import { initialRecordsSlice } from '@/stores/slices/recordsSlice';
import { buildTasks, buildWorkspace } from '@/test/builders';
import { createRandom, pickRandomItem, shuffleItems } from '@/test/random';
import {
  answerEveryPair,
  buildTodayTasks,
  completeTopTask,
  getAppRanking,
  getWidgetRanking,
  publishAndClose,
  relaunchApp,
  TOMORROW,
} from '@/test/widgets/widgetDevice';
import type { WidgetButton } from '@/types/widgetContent';

describe('after ranking 20 tasks, completing three and crossing midnight without the app', () => {
  const todayIds = times(20, (index) => `today-${index}`);
  const preferredIds = shuffleItems(todayIds, createRandom(1));

  async function simulateDay() {
    const device = await publishAndClose({
      tasks: [...buildTodayTasks(todayIds), ...buildTasks(['new'], { dueAt: TOMORROW })],
    });
    const { extension } = device;
    times(3, () => {
      answerEveryPair(extension, preferredIds);
      completeTopTask(extension);
    });
    jest.advanceTimersByTime(20 * HOUR_MS);
    answerEveryPair(extension, ['new', ...preferredIds]);
    return device;
  }

  test('the widget shows the user’s order, including the new day’s task', async () => {
    const { extension } = await simulateDay();

    expect(getWidgetRanking(extension.getScopeContent()).rankedIds).toEqual([
      'new',
      ...preferredIds.slice(3, 5),
    ]);
  });

  test('the app starts with the widget’s ranking', async () => {
    const device = await simulateDay();
    const widgetRanking = getWidgetRanking(device.extension.getScopeContent());

    expect(getAppRanking(await relaunchApp(device))).toEqual(widgetRanking);
  });

  test('the app completes the three reminders', async () => {
    const { gateways } = await relaunchApp(await simulateDay());

    const completedIds = gateways.reminders.getAllTasks().flatMap((task) => (task.completed ? task.id : []));

    expect(completedIds.sort()).toEqual(preferredIds.slice(0, 3).sort());
  });
});

test.each(times(40))(
  'random taps on current and stale widgets give the app the same rankings (seed %i)',
  async (seed) => {
    const getRandom = createRandom(seed);
    const scopes = [...initialRecordsSlice.scopes, buildWorkspace({ k: 5 })];
    const tasks = [
      ...buildTodayTasks([...'ABCDEF']),
      ...buildTasks([...'GHIJ'], { dueAt: TOMORROW }),
      ...buildTasks([...'KL']),
    ];
    const device = await publishAndClose({ tasks, scopes });
    const { extension } = device;

    const seenButtons: WidgetButton[] = [];
    times(50, () => {
      const { topTask, pair } = extension.getScopeContent(pickRandomItem(scopes, getRandom).id);
      const targets = [...(pair?.choices ?? []), ...(topTask && getRandom() < 0.2 ? [topTask] : [])];
      const currentButtons = targets.map(({ button }) => button);
      seenButtons.push(...currentButtons);
      const isStale = currentButtons.length === 0 || getRandom() < 0.3;
      extension.tapButton(pickRandomItem(isStale ? seenButtons : currentButtons, getRandom));
      jest.advanceTimersByTime(pickRandomItem([1_000, 4_000, HOUR_MS], getRandom));
    });
    jest.advanceTimersByTime(HOUR_MS);
    const widgetRankings = scopes.map(({ id }) => getWidgetRanking(extension.getScopeContent(id)));

    const relaunchedDevice = await relaunchApp(device);

    expect(scopes.map(({ id }) => getAppRanking(relaunchedDevice, id))).toEqual(widgetRankings);
  },
);
