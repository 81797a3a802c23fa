import { formatCount } from '@/lib/text/plural';
import type { DueDate } from '@/types/task';

import { countCalendarDays, getCalendarDate } from './calendarDate';
import { type DateFormat, formatDate, formatTime } from './dateFormat';
import { getMinuteOfDay, splitDueDate } from './dueChange';
import { isOverdue } from './dueDate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './duration';

const NO_DATE_LABEL = 'No date';
const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function isInCurrentYear(date: string, now: number): boolean {
  return date.slice(0, 4) === getCalendarDate(now).slice(0, 4);
}

/** Returns a duration rounded down to one unit, such as "3 weeks". */
export function formatAge(milliseconds: number): string {
  const dayCount = Math.floor(milliseconds / DAY_MS);
  if (dayCount >= 365) return formatCount(Math.floor(dayCount / 365), 'year');
  if (dayCount >= 60) return formatCount(Math.floor(dayCount / 30), 'month');
  if (dayCount >= 14) return formatCount(Math.floor(dayCount / 7), 'week');
  if (dayCount >= 1) return formatCount(dayCount, 'day');
  if (milliseconds >= HOUR_MS) return formatCount(Math.floor(milliseconds / HOUR_MS), 'hour');
  return formatCount(Math.max(1, Math.floor(milliseconds / MINUTE_MS)), 'minute');
}

/** Returns the date and the time in full, such as "Yesterday, 5:00 PM" or "Mon, Jan 11". */
export function formatDueDateTime(due: DueDate, now: number, dateFormat: DateFormat): string {
  const { date, minuteOfDay } = splitDueDate(due);
  if (date === null) return NO_DATE_LABEL;
  const dayLabel =
    RELATIVE_DAY_NAMES[countCalendarDays(getCalendarDate(now), date)] ??
    formatDate(date, isInCurrentYear(date, now) ? 'short' : 'shortWithYear', dateFormat);
  return minuteOfDay === null ? dayLabel : `${dayLabel}, ${formatTime(minuteOfDay, dateFormat)}`;
}

/** Returns the label of a task's due chip, such as "1 day overdue", "Today" or "3:00 PM". */
export function formatDueLabel(due: DueDate, now: number, dateFormat: DateFormat): string {
  const { date, minuteOfDay } = splitDueDate(due);
  if (date === null) return NO_DATE_LABEL;
  const overdueDayCount = countCalendarDays(date, getCalendarDate(now));
  if (overdueDayCount > 0) return `${formatAge(overdueDayCount * DAY_MS)} overdue`;
  if (overdueDayCount < 0 || minuteOfDay === null) return formatDueDateTime(due, now, dateFormat);
  const time = formatTime(minuteOfDay, dateFormat);
  return isOverdue(due, now) ? `Was due ${time}` : time;
}

export function formatComparisonDate(instant: number, now: number, dateFormat: DateFormat): string {
  const date = getCalendarDate(instant);
  const dayCount = countCalendarDays(getCalendarDate(now), date);
  if (dayCount === 0) return `Today, ${formatTime(getMinuteOfDay(instant), dateFormat)}`;
  return (
    RELATIVE_DAY_NAMES[dayCount] ??
    formatDate(date, isInCurrentYear(date, now) ? 'long' : 'longWithYear', dateFormat)
  );
}

export function formatDayHeading(date: string, dateFormat: DateFormat): string {
  return formatDate(date, 'longWithWeekday', dateFormat);
}
