import type { DueDate } from '@/types/task';

import { addCalendarDays, countCalendarDays, getCalendarDate, getStartOfDate } from './calendarDate';
import { HOUR_MS } from './duration';

export type UrgencyLevel = 0 | 1 | 2 | 3 | 4;

/** Returns the local date on which `due` falls. A date-only value is the same in every time zone. */
export function getDueCalendarDate({ dueAt, hasTime }: DueDate): string | null {
  return dueAt !== null && hasTime ? getCalendarDate(Date.parse(dueAt)) : dueAt;
}

/** Returns the first instant at which `due` is overdue: its time, or the midnight that ends its date. */
export function getDeadline({ dueAt, hasTime }: DueDate): number | null {
  if (dueAt === null) return null;
  return hasTime ? Date.parse(dueAt) : getStartOfDate(addCalendarDays(dueAt, 1));
}

export function isOverdue({ dueAt, hasTime }: DueDate, now: number): boolean {
  if (dueAt === null) return false;
  return hasTime ? Date.parse(dueAt) <= now : dueAt < getCalendarDate(now);
}

export function getUrgencyLevel(due: DueDate, now: number): UrgencyLevel {
  const deadline = getDeadline(due);
  const date = getDueCalendarDate(due);
  if (deadline === null || date === null) return 0;
  if (deadline - now <= 2 * HOUR_MS) return 4;
  const dayCount = countCalendarDays(getCalendarDate(now), date);
  if (dayCount === 0) return 3;
  return dayCount <= 7 ? 2 : 1;
}
