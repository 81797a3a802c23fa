import { DAY_MS } from '@/lib/dates/duration';
import { buildComparisons, buildDayMembership, buildTask, buildTasks } from '@/test/builders';
import { buildDueDate, parseLocalTime, setTimeZone, TIME_ZONES } from '@/test/timeZone';
import {
  buildTodayTasks,
  getTopTaskButton,
  publishAndClose,
  TODAY,
  TOMORROW,
} from '@/test/widgets/widgetDevice';
import type { ScopeContent, WidgetTimeline } from '@/types/widgetContent';

import { MAX_DAY_COUNT } from './snapshotTasks';
import { MAX_ENTRY_COUNT } from './timeline';

/** Returns the #1 that WidgetKit shows at `localTime` without a reload. */
function getTopTaskAt({ entries }: WidgetTimeline<ScopeContent>, localTime: string) {
  return entries.findLast(({ date }) => date <= parseLocalTime(localTime))?.content.topTask;
}

test('shows a completed #1 as checked for 5 s, then the next task', async () => {
  const { extension } = await publishAndClose({
    tasks: buildTodayTasks(['A', 'B']),
    comparisons: buildComparisons(['A>B']),
  });

  extension.tapButton(getTopTaskButton(extension.getScopeContent()));

  expect(extension.getScopeTimeline().entries.slice(0, 2)).toMatchObject([
    { date: Date.now(), content: { topTask: { id: 'A', isChecked: true } } },
    { date: Date.now() + 5_000, content: { topTask: { id: 'B', isChecked: false } } },
  ]);
});

test.each(TIME_ZONES)('rolls over at local midnight in %s', async (timeZone) => {
  setTimeZone(timeZone);
  const { extension } = await publishAndClose({ tasks: buildTasks(['A'], { dueAt: TOMORROW }) });

  const timeline = extension.getScopeTimeline();

  expect(getTopTaskAt(timeline, `${TODAY}T23:59`)).toBeNull();
  expect(getTopTaskAt(timeline, `${TOMORROW}T00:00`)?.id).toBe('A');
});

test('an undated task planned for tomorrow enters Today at midnight', async () => {
  const { extension } = await publishAndClose({
    tasks: [buildTask('A')],
    dayMemberships: [buildDayMembership('A', TOMORROW, { scopeKind: 'tomorrow' })],
  });

  expect(getTopTaskAt(extension.getScopeTimeline(), `${TOMORROW}T00:00`)?.id).toBe('A');
});

test.each(TIME_ZONES)('Tomorrow still gains tasks on the last day of a snapshot in %s', async (timeZone) => {
  setTimeZone(timeZone);
  const { extension } = await publishAndClose({ tasks: [buildTask('A', buildDueDate('2027-01-22T23:00'))] });

  jest.advanceTimersByTime((MAX_DAY_COUNT - 1) * DAY_MS);

  expect(extension.getScopeContent('tomorrow').topTask?.id).toBe('A');
});

test('asks to open the app once the snapshot has expired', async () => {
  const { extension } = await publishAndClose({ tasks: buildTodayTasks(['A']) });

  jest.advanceTimersByTime(MAX_DAY_COUNT * DAY_MS);

  expect(extension.getScopeContent().message?.title).toBe('Open to refresh');
});

test('a deferred task returns at its time', async () => {
  const due = buildDueDate(`${TODAY}T13:02`);
  const { extension } = await publishAndClose({
    tasks: [buildTask('A', due), ...buildTodayTasks(['B'])],
    comparisons: buildComparisons(['A>B']),
    dayMemberships: [buildDayMembership('A', TODAY, { dueAt: due.dueAt, isDeferred: true })],
  });

  const timeline = extension.getScopeTimeline();

  expect(getTopTaskAt(timeline, `${TODAY}T13:01`)?.id).toBe('B');
  expect(getTopTaskAt(timeline, `${TODAY}T13:02`)?.id).toBe('A');
});

test.each([
  ['09:41', '2h', false],
  ['10:05', '1h', false],
  ['11:15', '47m', false],
  ['12:02', 'Now', true],
  ['15:05', '3h ovd', true],
])('at %s a task due at 12:02 is labelled %s', async (time, text, isOverdue) => {
  const { extension } = await publishAndClose({ tasks: [buildTask('A', buildDueDate(`${TODAY}T12:02`))] });

  expect(getTopTaskAt(extension.getScopeTimeline(), `${TODAY}T${time}`)?.due).toMatchObject({
    text,
    isOverdue,
  });
});

test('a day without due times has entries for now and for midnight only', async () => {
  const { extension } = await publishAndClose({ tasks: buildTodayTasks(['A']) });

  const dates = extension.getScopeTimeline().entries.map(({ date }) => date);

  expect(dates).toEqual([Date.now(), parseLocalTime(`${TOMORROW}T00:00`)]);
});

describe('with more label changes than entries', () => {
  async function getFullTimeline() {
    const tasks = ['11:00', '14:00'].map((time) => buildTask(time, buildDueDate(`${TODAY}T${time}`)));
    return (await publishAndClose({ tasks })).extension.getScopeTimeline();
  }

  test('keeps the midnight entry within the limit', async () => {
    const { entries } = await getFullTimeline();

    expect(entries).toHaveLength(MAX_ENTRY_COUNT);
    expect(entries.at(-1)?.date).toBe(parseLocalTime(`${TOMORROW}T00:00`));
  });

  test('reloads at the first change that was left out', async () => {
    const { entries, reloadAt } = await getFullTimeline();

    expect(reloadAt - entries[MAX_ENTRY_COUNT - 2].date).toBe(5 * 60_000);
  });
});
