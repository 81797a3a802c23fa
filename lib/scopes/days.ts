import { addCalendarDays, getCalendarDate } from '@/lib/dates/calendarDate';
import type { DayKind } from '@/types/scope';

export const DAY_KINDS: DayKind[] = ['today', 'tomorrow'];
export const DAY_NAMES: Record<DayKind, string> = { today: 'Today', tomorrow: 'Tomorrow' };

/** Returns the local calendar date that `day` stands for at `now`. */
export function getDayDate(day: DayKind, now: number): string {
  return addCalendarDays(getCalendarDate(now), day === 'today' ? 0 : 1);
}
