import { addCalendarDays, getCalendarDate } from './calendarDate';
import { type DueChange, getMinuteOfDay } from './dueChange';
import { HOUR_MS } from './duration';

export type DuePreset = 'laterToday' | 'tomorrow' | 'thisWeekend' | 'nextWeek';

const LAST_MINUTE_OF_DAY = 23 * 60 + 59;
const MORNING_MINUTE = 9 * 60;
const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

/** Returns the time `hourCount` hours after `now`, rounded up to the hour and at most 23:59 today. */
function getLaterMinute(now: number, hourCount: number): number {
  const laterInstant = now + hourCount * HOUR_MS;
  if (getCalendarDate(laterInstant) !== getCalendarDate(now)) return LAST_MINUTE_OF_DAY;
  return Math.min(Math.ceil(getMinuteOfDay(laterInstant) / 60) * 60, LAST_MINUTE_OF_DAY);
}

/** Returns the first date after today that falls on `weekday`. */
function findNextWeekday(weekday: number, now: number): string {
  const dayCount = (weekday - new Date(now).getDay() + 7) % 7 || 7;
  return addCalendarDays(getCalendarDate(now), dayCount);
}

/** Only `laterToday` sets a time. The other presets keep each task's time of day, or its lack of one. */
export function getPresetChange(preset: DuePreset, now: number): DueChange & { date: string } {
  switch (preset) {
    case 'laterToday':
      return { date: getCalendarDate(now), minuteOfDay: getLaterMinute(now, 3) };
    case 'tomorrow':
      return { date: addCalendarDays(getCalendarDate(now), 1) };
    case 'thisWeekend':
      return { date: findNextWeekday(new Date(now).getDay() === SATURDAY ? SUNDAY : SATURDAY, now) };
    case 'nextWeek':
      return { date: findNextWeekday(MONDAY, now) };
  }
}

/** Returns the change that gives `date` an initial time: 09:00, or a time that is still ahead when it is today. */
export function getDefaultTimeChange(date: DueChange['date'], now: number): DueChange {
  const currentDate = getCalendarDate(now);
  const isToday = date === null || date === currentDate;
  return isToday
    ? { date: currentDate, minuteOfDay: getLaterMinute(now, 1) }
    : { minuteOfDay: MORNING_MINUTE };
}
