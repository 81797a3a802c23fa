// A calendar date is a `YYYY-MM-DD` string without a time zone, so `<` and `===` compare two of them.
// These functions run per task and are part of the widget bundle, so they do not use date-fns.

import { DAY_MS } from './duration';

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns the date of `instant` (epoch milliseconds) in the device's time zone. */
export function getCalendarDate(instant: number): string {
  const localTime = new Date(instant);
  const year = padNumber(localTime.getFullYear(), 4);
  return `${year}-${padNumber(localTime.getMonth() + 1, 2)}-${padNumber(localTime.getDate(), 2)}`;
}

/** Returns the first instant of `date` in the device's time zone. */
export function getStartOfDate(date: string): number {
  return new Date(
    Number(date.slice(0, -6)),
    Number(date.slice(-5, -3)) - 1,
    Number(date.slice(-2)),
  ).getTime();
}

export function addCalendarDays(date: string, dayCount: number): string {
  // Date.parse reads a calendar date as UTC, where every day has 24 hours.
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().split('T')[0];
}

/** Returns the first instant of the local day that contains `instant`. */
export function getStartOfDay(instant: number): number {
  return getStartOfDate(getCalendarDate(instant));
}

export function getStartOfNextDay(instant: number): number {
  return getStartOfDate(addCalendarDays(getCalendarDate(instant), 1));
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
