import { parseLocalTime, setTimeZone, TIME_ZONES, UTC_MINUS_11, UTC_PLUS_13 } from '@/test/timeZone';

import { addCalendarDays, countCalendarDays, getCalendarDate, getStartOfDate } from './calendarDate';
import { HOUR_MS } from './duration';

test.each([
  [UTC_MINUS_11, '2027-01-08T10:30:00Z', '2027-01-07'],
  [UTC_PLUS_13, '2027-01-08T11:30:00Z', '2027-01-09'],
])('in %s, %s falls on %s', (timeZone, instant, expectedDate) => {
  setTimeZone(timeZone);

  expect(getCalendarDate(Date.parse(instant))).toBe(expectedDate);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(['00:10', '23:50'])('%s falls on its local date', (time) => {
    expect(getCalendarDate(parseLocalTime(`2027-01-08T${time}`))).toBe('2027-01-08');
  });

  test('a date starts at local midnight', () => {
    expect(getStartOfDate('2027-01-08')).toBe(parseLocalTime('2027-01-08T00:00'));
  });

  test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });
});

describe('across a daylight-saving change', () => {
  test.each([
    ['2027-03-14', 23],
    ['2027-11-07', 25],
  ])('%s has %i hours in New York', (date, hourCount) => {
    setTimeZone('America/New_York');

    expect(getStartOfDate(addCalendarDays(date, 1)) - getStartOfDate(date)).toBe(hourCount * HOUR_MS);
  });

  test('the day count is an integer', () => {
    setTimeZone('America/New_York');

    expect(countCalendarDays('2027-03-13', '2027-03-15')).toBe(2);
  });

  test('a date without a midnight starts at 01:00', () => {
    setTimeZone('America/Havana');

    expect(getStartOfDate('2027-03-14')).toBe(Date.parse('2027-03-14T01:00:00-04:00'));
  });
});
