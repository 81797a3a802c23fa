import { buildDueDate, parseLocalTime, setTimeZone, TIME_ZONES } from '@/test/timeZone';

import { applyDueChange, NO_DUE_DATE } from './dueChange';
import { type DuePreset, getPresetChange } from './presets';

function applyPreset(preset: DuePreset, now: string, due = NO_DUE_DATE) {
  return applyDueChange(due, getPresetChange(preset, parseLocalTime(now)));
}

// January 8, 2027 is a Friday. Kathmandu is at UTC+5:45, so its hours do not start on UTC hours.
describe.each([...TIME_ZONES, 'Asia/Kathmandu'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each<[DuePreset, string, string]>([
    ['laterToday', '2027-01-08T09:41', '2027-01-08T13:00'],
    ['laterToday', '2027-01-08T10:00', '2027-01-08T13:00'],
    ['laterToday', '2027-01-08T00:10', '2027-01-08T04:00'],
    ['laterToday', '2027-01-08T20:30', '2027-01-08T23:59'],
    ['laterToday', '2027-01-08T23:50', '2027-01-08T23:59'],
    ['tomorrow', '2027-01-08T23:50', '2027-01-09'],
    ['tomorrow', '2027-01-09T00:10', '2027-01-10'],
    ['thisWeekend', '2027-01-08T23:50', '2027-01-09'],
    ['thisWeekend', '2027-01-09T00:10', '2027-01-10'],
    ['thisWeekend', '2027-01-10T12:00', '2027-01-16'],
    ['nextWeek', '2027-01-10T23:50', '2027-01-11'],
    ['nextWeek', '2027-01-11T00:10', '2027-01-18'],
  ])('%s at %s is %s', (preset, now, expectedDue) => {
    expect(applyPreset(preset, now)).toEqual(buildDueDate(expectedDue));
  });

  test("a preset keeps the task's time of day", () => {
    const result = applyPreset('nextWeek', '2027-01-08T09:41', buildDueDate('2027-01-07T17:30'));

    expect(result).toEqual(buildDueDate('2027-01-11T17:30'));
  });
});

test.each([
  ['2027-03-13T09:00', '2027-03-14T13:00:00.000Z'],
  ['2027-11-06T09:00', '2027-11-07T14:00:00.000Z'],
])('tomorrow keeps 09:00 across the daylight-saving change after %s', (due, expectedDueAt) => {
  setTimeZone('America/New_York');

  expect(applyPreset('tomorrow', due, buildDueDate(due)).dueAt).toBe(expectedDueAt);
});

test('later today counts elapsed hours across a daylight-saving change', () => {
  setTimeZone('America/New_York');

  expect(applyPreset('laterToday', '2027-03-14T00:10')).toEqual(buildDueDate('2027-03-14T05:00'));
});
