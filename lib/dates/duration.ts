export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** An elapsed time of 24 hours. A local calendar day can be shorter or longer: step dates with `addCalendarDays`. */
export const DAY_MS = 24 * HOUR_MS;
