import type { DueDate } from '@/types/task';

import { countCalendarDays, getCalendarDate } from './calendarDate';
import { getDeadline, getDueCalendarDate } from './dueDate';
import { MINUTE_MS } from './duration';

function formatDayCount(dayCount: number): string {
  if (dayCount < 14) return `${dayCount}d`;
  return dayCount < 365 ? `${Math.floor(dayCount / 7)}w` : `${Math.floor(dayCount / 365)}y`;
}

function formatMinuteCount(minuteCount: number): string {
  return minuteCount < 60 ? `${minuteCount}m` : `${Math.floor(minuteCount / 60)}h`;
}

/** Returns a label such as `45m`, `3d`, `Today` or `3h ovd`, and an empty string when there is no due date. */
export function formatCompactDueLabel(due: DueDate, now: number): string {
  const deadline = getDeadline(due);
  const date = getDueCalendarDate(due);
  if (deadline === null || date === null) return '';

  const dayCount = Math.abs(countCalendarDays(getCalendarDate(now), date));
  const minuteCount = Math.abs(Math.ceil((deadline - now) / MINUTE_MS));
  if (!due.hasTime && dayCount === 0) return 'Today';
  if (due.hasTime && minuteCount === 0) return 'Now';

  const isWithinOneDay = due.hasTime && (minuteCount < 24 * 60 || dayCount === 0);
  const distance = isWithinOneDay ? formatMinuteCount(minuteCount) : formatDayCount(dayCount);
  return deadline <= now ? `${distance} ovd` : distance;
}
