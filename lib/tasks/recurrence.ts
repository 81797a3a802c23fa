import upperFirst from 'lodash/upperFirst';
import { type Options, RRule } from 'rrule';

export const REPEAT_FREQUENCIES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;
export const MAX_REPEAT_INTERVAL = 999;

export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

/** A rule that the Repeat control can express. */
export interface RepeatOption {
  frequency: RepeatFrequency;
  interval: number;
}

const FREQUENCY_OPTIONS: Record<RepeatFrequency, Partial<Options>> = {
  daily: { freq: RRule.DAILY },
  weekdays: { freq: RRule.WEEKLY, byweekday: [RRule.MO, RRule.TU, RRule.WE, RRule.TH, RRule.FR] },
  weekly: { freq: RRule.WEEKLY },
  monthly: { freq: RRule.MONTHLY },
  yearly: { freq: RRule.YEARLY },
};

function serializeRule(options: Partial<Options>): string {
  return RRule.optionsToString(options).replace('RRULE:', '');
}

/** Returns null for a malformed `recurrence`, which another app can store. */
function parseRule(recurrence: string): RRule | null {
  try {
    const options = RRule.parseString(recurrence);
    return options.freq === undefined ? null : new RRule(options);
  } catch {
    return null;
  }
}

export function buildRecurrence({ frequency, interval }: RepeatOption): string {
  const { freq, byweekday } = FREQUENCY_OPTIONS[frequency];
  return serializeRule({ freq, interval: interval === 1 ? undefined : interval, byweekday });
}

/** Returns null when `recurrence` is null or has parts that a `RepeatOption` cannot hold, such as an end date. */
export function parseRepeatOption(recurrence: string | null): RepeatOption | null {
  const rule = recurrence === null ? null : parseRule(recurrence);
  if (!rule) return null;
  const baseRule = serializeRule({ ...rule.origOptions, interval: undefined, wkst: undefined });
  const frequency = REPEAT_FREQUENCIES.find((name) => serializeRule(FREQUENCY_OPTIONS[name]) === baseRule);
  return frequency ? { frequency, interval: rule.options.interval } : null;
}

/** Returns a phrase such as "Never", "Every 3 months" or "Every month on the last Friday". */
export function describeRecurrence(recurrence: string | null): string {
  if (recurrence === null) return 'Never';
  const rule = parseRule(recurrence);
  // rrule's text omits BYSETPOS, so "the last weekday of the month" would read as every weekday.
  if (!rule?.isFullyConvertibleToText() || rule.origOptions.bysetpos) return 'Custom';
  return upperFirst(rule.toText());
}
