import { buildDueDate, parseLocalTime, setTimeZone, TIME_ZONES } from '@/test/timeZone';

import { NO_DUE_DATE } from './dueChange';
import { getDeadline, getDueCalendarDate, getUrgencyLevel, isOverdue } from './dueDate';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each(['2027-01-08', '2027-01-08T00:10', '2027-01-08T23:50'])('%s is due on January 8', (value) => {
    expect(getDueCalendarDate(buildDueDate(value))).toBe('2027-01-08');
  });

  test('a date-only task is not overdue at 23:50 on its date', () => {
    expect(isOverdue(buildDueDate('2027-01-08'), parseLocalTime('2027-01-08T23:50'))).toBe(false);
  });

  test('a date-only task is overdue at 00:10 on the next date', () => {
    expect(isOverdue(buildDueDate('2027-01-08'), parseLocalTime('2027-01-09T00:10'))).toBe(true);
  });

  test.each([
    ['14:59', false],
    ['15:00', true],
  ])('at %s, isOverdue of a task due at 15:00 is %s', (time, expected) => {
    expect(isOverdue(buildDueDate('2027-01-08T15:00'), parseLocalTime(`2027-01-08T${time}`))).toBe(expected);
  });

  test.each([
    ['2027-01-16', 1],
    ['2027-01-15', 2],
    ['2027-01-09', 2],
    ['2027-01-08', 3],
    ['2027-01-08T11:42', 3],
    ['2027-01-08T11:41', 4],
    ['2027-01-07', 4],
  ])('on January 8 at 09:41, a task due %s has urgency %i', (value, expectedLevel) => {
    expect(getUrgencyLevel(buildDueDate(value), parseLocalTime('2027-01-08T09:41'))).toBe(expectedLevel);
  });

  test('at 23:50, a task due at 00:10 has urgency 4', () => {
    expect(getUrgencyLevel(buildDueDate('2027-01-09T00:10'), parseLocalTime('2027-01-08T23:50'))).toBe(4);
  });
});

test('an undated task has urgency 0', () => {
  expect(getUrgencyLevel(NO_DUE_DATE, parseLocalTime('2027-01-08T09:41'))).toBe(0);
});

test('an undated task is never overdue', () => {
  expect(isOverdue(NO_DUE_DATE, parseLocalTime('2027-01-08T09:41'))).toBe(false);
});

test.each([
  ['2027-03-14', '2027-03-15T00:00:00-04:00'],
  ['2027-11-07', '2027-11-08T00:00:00-05:00'],
])('the deadline of the daylight-saving date %s is the next local midnight', (date, expectedDeadline) => {
  setTimeZone('America/New_York');

  expect(getDeadline(buildDueDate(date))).toBe(Date.parse(expectedDeadline));
});
