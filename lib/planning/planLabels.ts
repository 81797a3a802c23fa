import { addCalendarDays } from '@/lib/dates/calendarDate';
import { type DateFormat, formatDate } from '@/lib/dates/dateFormat';
import { DAY_NAMES, getDayDate } from '@/lib/scopes/days';
import type { DayKind } from '@/types/scope';

export interface PlanLabels {
  /** "Tomorrow" or "Saturday". */
  dayName: string;
  /** "tomorrow" or "on Saturday". */
  dayPhrase: string;
  unfinishedTitle: string;
}

/** Once midnight has passed, `date` is no longer `day`, so the labels use its weekday. */
export function getPlanLabels(day: DayKind, date: string, now: number, dateFormat: DateFormat): PlanLabels {
  if (date === getDayDate(day, now)) {
    return { dayName: DAY_NAMES[day], dayPhrase: day, unfinishedTitle: 'Unfinished today' };
  }
  const weekday = formatDate(date, 'weekday', dateFormat);
  const precedingWeekday = formatDate(addCalendarDays(date, -1), 'weekday', dateFormat);
  return {
    dayName: weekday,
    dayPhrase: `on ${weekday}`,
    unfinishedTitle: `Unfinished on ${precedingWeekday}`,
  };
}

export function formatPlannedCount(openCount: number, plannedCount: number, dayPhrase: string): string {
  return openCount === 0 ? 'No open tasks' : `${openCount} open, ${plannedCount || 'none'} ${dayPhrase}`;
}
