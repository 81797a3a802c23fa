import type { DueDate } from '@/types/task';

import { getStartOfDate } from './calendarDate';
import { getDueCalendarDate } from './dueDate';

export const NO_DUE_DATE: DueDate = { dueAt: null, hasTime: false };

/** An edit to the due date of one or more tasks. An omitted field keeps each task's value; null removes it. */
export interface DueChange {
  date?: string | null;
  minuteOfDay?: number | null;
}

/** Returns the local clock time of `instant` as `hour * 60 + minute`. */
export function getMinuteOfDay(instant: number): number {
  const localTime = new Date(instant);
  return localTime.getHours() * 60 + localTime.getMinutes();
}

export function splitDueDate(due: DueDate): Required<DueChange> {
  return {
    date: getDueCalendarDate(due),
    minuteOfDay: due.dueAt !== null && due.hasTime ? getMinuteOfDay(Date.parse(due.dueAt)) : null,
  };
}

/** A clock time that a daylight-saving change skips moves forward by the length of the gap. */
export function applyDueChange(due: DueDate, change: DueChange): DueDate {
  const current = splitDueDate(due);
  const { date = current.date, minuteOfDay = current.minuteOfDay } = change;
  if (date === null) return NO_DUE_DATE;
  if (minuteOfDay === null) return { dueAt: date, hasTime: false };
  // Rebuilding an unchanged value would move one in the repeated hour of a daylight-saving change.
  if (date === current.date && minuteOfDay === current.minuteOfDay) {
    return { dueAt: due.dueAt, hasTime: true };
  }

  const localTime = new Date(getStartOfDate(date));
  localTime.setHours(0, minuteOfDay);
  return { dueAt: localTime.toISOString(), hasTime: true };
}

/** Returns the date and the time that all `dues` have in common, and omits a field in which they differ. */
export function getSharedDueFields(dues: DueDate[]): DueChange {
  const [first, ...others] = dues.map(splitDueDate);
  if (!first) return {};
  return {
    ...(others.every(({ date }) => date === first.date) && { date: first.date }),
    ...(others.every(({ minuteOfDay }) => minuteOfDay === first.minuteOfDay) && {
      minuteOfDay: first.minuteOfDay,
    }),
  };
}
