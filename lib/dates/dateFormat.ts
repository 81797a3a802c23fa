import memoize from 'lodash/memoize';

import { HOUR_MS, MINUTE_MS } from './duration';

/** The device's regional settings. */
export interface DateFormat {
  locale: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  narrowWeekday: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  month: { month: 'long', year: 'numeric' },
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  long: { month: 'long', day: 'numeric' },
  longWithYear: { month: 'long', day: 'numeric', year: 'numeric' },
  longWithWeekday: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/**
 * Constructing a formatter is slow, and it keeps the time zone it was constructed in. Cached formatters
 * therefore use UTC and receive local clock values, which stays correct when the device changes time zone.
 */
const getFormatter = memoize(
  (locale: string, options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
  (locale, options) => JSON.stringify([locale, options]),
);

export function formatDate(date: string, style: keyof typeof DATE_STYLES, { locale }: DateFormat): string {
  return getFormatter(locale, DATE_STYLES[style]).format(Date.parse(date));
}

function getClockFormatter({ locale, uses24HourClock }: DateFormat, options: Intl.DateTimeFormatOptions) {
  return getFormatter(locale, { ...options, hourCycle: uses24HourClock ? 'h23' : 'h12' });
}

export function formatTime(minuteOfDay: number, dateFormat: DateFormat): string {
  return getClockFormatter(dateFormat, { hour: 'numeric', minute: '2-digit' }).format(
    minuteOfDay * MINUTE_MS,
  );
}

export function formatHour(hour: number, dateFormat: DateFormat): string {
  return getClockFormatter(dateFormat, { hour: 'numeric' }).format(hour * HOUR_MS);
}
