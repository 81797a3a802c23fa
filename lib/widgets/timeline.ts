import { getStartOfNextDay } from '@/lib/dates/calendarDate';
import { formatCompactDueLabel } from '@/lib/dates/compactLabel';
import { getDeadline } from '@/lib/dates/dueDate';
import { HOUR_MS, MINUTE_MS } from '@/lib/dates/duration';
import type { DueDate } from '@/types/task';
import type { PendingWidgetAction } from '@/types/widgetAction';
import type { WidgetEntry, WidgetTimeline } from '@/types/widgetContent';

/** WidgetKit renders every entry in advance, and a long timeline fails. */
export const MAX_ENTRY_COUNT = 40;
const TIMELINE_DURATION_MS = 12 * HOUR_MS;
/** The least interval between entries that WidgetKit recommends. */
const LABEL_INTERVAL_MS = 5 * MINUTE_MS;

export interface TimelineInput<Snapshot> {
  /** Null when the file is missing or unreadable. */
  snapshot: Snapshot | null;
  pendingActions: PendingWidgetAction[];
  now: number;
}

/** An interval in which a widget shows the same tasks. It ends at `endDate` or at midnight, whichever is first. */
export interface Period<Content> {
  endDate: number;
  visibleTasks: DueDate[];
  buildContent(date: number): Content;
}

/** Returns `startDate` and the later dates before `endDate` at which a due label has changed. */
function findLabelChangeDates(tasks: DueDate[], startDate: number, endDate: number): number[] {
  // The label of a date-only task changes at midnight only.
  const timedTasks = tasks.filter((task) => task.hasTime);
  const sampleDates = timedTasks.flatMap((task) => getDeadline(task) ?? []);
  for (let date = startDate - (startDate % LABEL_INTERVAL_MS); date < endDate; date += LABEL_INTERVAL_MS) {
    sampleDates.push(date);
  }

  const formatLabels = (date: number) => timedTasks.map((task) => formatCompactDueLabel(task, date)).join();
  const changeDates = [startDate];
  let previousLabels = formatLabels(startDate);
  for (const date of sampleDates.sort((left, right) => left - right)) {
    if (date >= endDate || changeDates.length === MAX_ENTRY_COUNT) break;
    if (date <= startDate) continue;
    const labels = formatLabels(date);
    if (labels !== previousLabels) changeDates.push(date);
    previousLabels = labels;
  }
  return changeDates;
}

export function buildStaticTimeline<Content>(now: number, content: Content): WidgetTimeline<Content> {
  return { entries: [{ date: now, content }], reloadAt: now + TIMELINE_DURATION_MS };
}

/** Returns an entry for each visible change. When they do not all fit, `reloadAt` is the first one left out. */
export function buildTimeline<Content>(
  now: number,
  getPeriod: (startDate: number) => Period<Content>,
  maxPeriodCount = MAX_ENTRY_COUNT,
): WidgetTimeline<Content> {
  const timelineEndDate = now + TIMELINE_DURATION_MS;
  const entries: WidgetEntry<Content>[] = [];
  let nextDate = now;
  for (let periodCount = 0; periodCount < maxPeriodCount; periodCount += 1) {
    const freeEntryCount = MAX_ENTRY_COUNT - 1 - entries.length;
    if (nextDate >= timelineEndDate || freeEntryCount === 0) break;
    const period = getPeriod(nextDate);
    const endDate = Math.min(period.endDate, getStartOfNextDay(nextDate), timelineEndDate);
    const dates = findLabelChangeDates(period.visibleTasks, nextDate, endDate);
    entries.push(
      ...dates.slice(0, freeEntryCount).map((date) => ({ date, content: period.buildContent(date) })),
    );
    nextDate = dates[freeEntryCount] ?? endDate;
  }

  // WidgetKit can postpone a reload, and the day must roll over regardless.
  const midnight = getStartOfNextDay(now);
  if (midnight >= nextDate) {
    entries.push({ date: midnight, content: getPeriod(midnight).buildContent(midnight) });
  }
  return { entries, reloadAt: nextDate };
}
