import { buildDueDate, parseLocalTime, setTimeZone, TIME_ZONES, UTC_MINUS_11 } from '@/test/timeZone';

import type { DateFormat } from './dateFormat';
import { DAY_MS, HOUR_MS } from './duration';
import {
  formatAge,
  formatComparisonDate,
  formatDayHeading,
  formatDueDateTime,
  formatDueLabel,
} from './labels';

const US_FORMAT: DateFormat = { locale: 'en-US', uses24HourClock: false, firstWeekday: 0 };

/** Some ICU versions put a narrow no-break space before AM and PM. */
function normalizeSpaces(label: string): string {
  return label.replace(/\s/g, ' ');
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-01-08T09:41', '2027-01-08T15:00', '3:00 PM'],
    ['2027-01-08T09:41', '2027-01-08T08:00', 'Was due 8:00 AM'],
    ['2027-01-08T09:41', '2027-01-07T17:00', '1 day overdue'],
    ['2027-01-08T09:41', '2026-12-18', '3 weeks overdue'],
    ['2027-01-08T09:41', '2027-01-11', 'Mon, Jan 11'],
    ['2027-01-08T09:41', '2028-01-11', 'Jan 11, 2028'],
    ['2027-01-08T23:50', '2027-01-08', 'Today'],
    ['2027-01-08T23:50', '2027-01-09T00:10', 'Tomorrow, 12:10 AM'],
    ['2027-01-09T00:10', '2027-01-08', '1 day overdue'],
  ])('at %s, a task due %s is labelled "%s"', (now, due, expectedLabel) => {
    const label = formatDueLabel(buildDueDate(due), parseLocalTime(now), US_FORMAT);

    expect(normalizeSpaces(label)).toBe(expectedLabel);
  });

  test('the full label of an overdue task has its day and time', () => {
    const label = formatDueDateTime(
      buildDueDate('2027-01-07T17:00'),
      parseLocalTime('2027-01-08T09:41'),
      US_FORMAT,
    );

    expect(normalizeSpaces(label)).toBe('Yesterday, 5:00 PM');
  });

  test.each([
    ['2027-01-08T00:05', 'Today, 12:05 AM'],
    ['2027-01-07T23:50', 'Yesterday'],
    ['2027-01-04T12:00', 'January 4'],
    ['2026-12-30T12:00', 'December 30, 2026'],
  ])('at 00:10 on January 8, a comparison from %s is dated "%s"', (createdAt, expectedLabel) => {
    const label = formatComparisonDate(
      parseLocalTime(createdAt),
      parseLocalTime('2027-01-08T00:10'),
      US_FORMAT,
    );

    expect(normalizeSpaces(label)).toBe(expectedLabel);
  });

  test('a day heading names the weekday', () => {
    expect(formatDayHeading('2027-01-08', US_FORMAT)).toBe('Friday, January 8');
  });
});

test('times follow the 24-hour setting', () => {
  const dateFormat = { ...US_FORMAT, uses24HourClock: true };

  expect(
    formatDueLabel(buildDueDate('2027-01-08T15:00'), parseLocalTime('2027-01-08T09:41'), dateFormat),
  ).toBe('15:00');
});

test('dates follow the locale', () => {
  expect(formatDayHeading('2027-01-08', { ...US_FORMAT, locale: 'de-DE' })).toBe('Freitag, 8. Januar');
});

test('a cached formatter follows a change of time zone', () => {
  const instant = Date.parse('2027-01-08T20:00:00Z');
  setTimeZone('UTC');
  formatComparisonDate(instant, instant, US_FORMAT);

  setTimeZone(UTC_MINUS_11);

  expect(normalizeSpaces(formatComparisonDate(instant, instant, US_FORMAT))).toBe('Today, 9:00 AM');
});

test('a 23-hour day counts as one overdue day', () => {
  setTimeZone('America/New_York');

  expect(formatDueLabel(buildDueDate('2027-03-14'), parseLocalTime('2027-03-15T00:10'), US_FORMAT)).toBe(
    '1 day overdue',
  );
});

test.each([
  [0, '1 minute'],
  [5 * HOUR_MS, '5 hours'],
  [13 * DAY_MS, '13 days'],
  [22 * DAY_MS, '3 weeks'],
  [95 * DAY_MS, '3 months'],
  [400 * DAY_MS, '1 year'],
])('an age of %i ms is "%s"', (milliseconds, expectedLabel) => {
  expect(formatAge(milliseconds)).toBe(expectedLabel);
});
