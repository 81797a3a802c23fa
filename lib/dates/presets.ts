import { addCalendarDays, getCalendarDate } from './calendarDate';
import { type DueChange, getMinuteOfDay } from './dueChange';
import { HOUR_MS } from './duration';

export type DuePreset = 'laterToday' | 'tomorrow' | 'thisWeekend' | 'nextWeek';

const LAST_MINUTE_OF_DAY = 23 * 60 + 59;
const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function getLaterTodayMinute(now: number): number {
  const laterInstant = now + 3 * HOUR_MS;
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
      return { date: getCalendarDate(now), minuteOfDay: getLaterTodayMinute(now) };
    case 'tomorrow':
      return { date: addCalendarDays(getCalendarDate(now), 1) };
    case 'thisWeekend':
      return { date: findNextWeekday(new Date(now).getDay() === SATURDAY ? SUNDAY : SATURDAY, now) };
    case 'nextWeek':
      return { date: findNextWeekday(MONDAY, now) };
  }
}
