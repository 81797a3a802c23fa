import { buildDueDate, parseLocalTime, setTimeZone, TIME_ZONES } from '@/test/timeZone';

import { formatCompactDueLabel } from './compactLabel';
import { NO_DUE_DATE } from './dueChange';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  test.each([
    ['2027-01-08T12:00', '2027-01-08T12:45', '45m'],
    ['2027-01-08T12:00:30', '2027-01-08T13:00', '1h'],
    ['2027-01-08T12:00', '2027-01-08T14:20', '2h'],
    ['2027-01-08T12:00', '2027-01-11T09:00', '3d'],
    ['2027-01-08T12:00', '2027-01-29', '3w'],
    ['2027-01-08T12:00', '2028-02-01', '1y'],
    ['2027-01-08T12:00:30', '2027-01-08T12:00', 'Now'],
    ['2027-01-08T12:00', '2027-01-08T09:00', '3h ovd'],
    ['2027-01-08T12:00', '2027-01-07T09:00', '1d ovd'],
    ['2027-01-08T23:50', '2027-01-08', 'Today'],
    ['2027-01-08T23:50', '2027-01-09', '1d'],
    ['2027-01-08T23:50', '2027-01-09T00:10', '20m'],
    ['2027-01-09T00:10', '2027-01-08', '1d ovd'],
    ['2027-01-09T00:10', '2027-01-08T23:50', '20m ovd'],
  ])('at %s, a task due %s is labelled %s', (now, due, expectedLabel) => {
    setTimeZone(timeZone);

    expect(formatCompactDueLabel(buildDueDate(due), parseLocalTime(now))).toBe(expectedLabel);
  });
});

test.each([
  ['2027-03-14T01:00', '2027-03-14T04:00', '2h'],
  ['2027-11-07T00:10', '2027-11-07T23:50', '24h'],
])('counts elapsed hours across the daylight-saving change from %s to %s', (now, due, expectedLabel) => {
  setTimeZone('America/New_York');

  expect(formatCompactDueLabel(buildDueDate(due), parseLocalTime(now))).toBe(expectedLabel);
});

test('an undated task has an empty label', () => {
  expect(formatCompactDueLabel(NO_DUE_DATE, 0)).toBe('');
});
