import type { DueDate } from '@/types/task';

declare const setProcessTimeZone: (timeZone: string) => void;

export const UTC_MINUS_11 = 'Pacific/Pago_Pago';
export const UTC_PLUS_13 = 'Pacific/Tongatapu';
export const TIME_ZONES = [UTC_MINUS_11, 'UTC', UTC_PLUS_13];

/** Sets the time zone until the test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

/** Returns the instant of `localTime` (`YYYY-MM-DDTHH:mm`) in the current time zone. */
export function parseLocalTime(localTime: string): number {
  return new Date(localTime).getTime();
}

/** `value` is a calendar date or a local time. */
export function buildDueDate(value: string): DueDate {
  const hasTime = value.includes('T');
  return { dueAt: hasTime ? new Date(value).toISOString() : value, hasTime };
}
