import { buildRecurrence, describeRecurrence, parseRepeatOption, type RepeatFrequency } from './recurrence';

describe.each<[RepeatFrequency, number, string, string]>([
  ['daily', 1, 'FREQ=DAILY', 'Every day'],
  ['weekdays', 1, 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['weekdays', 2, 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU,WE,TH,FR', 'Every 2 weeks on weekdays'],
  ['weekly', 2, 'FREQ=WEEKLY;INTERVAL=2', 'Every 2 weeks'],
  ['monthly', 3, 'FREQ=MONTHLY;INTERVAL=3', 'Every 3 months'],
  ['yearly', 1, 'FREQ=YEARLY', 'Every year'],
])('%s with interval %i', (frequency, interval, recurrence, description) => {
  test(`builds ${recurrence}`, () => {
    expect(buildRecurrence({ frequency, interval })).toBe(recurrence);
  });

  test('is parsed from its rule', () => {
    expect(parseRepeatOption(recurrence)).toEqual({ frequency, interval });
  });

  test(`is described as "${description}"`, () => {
    expect(describeRecurrence(recurrence)).toBe(description);
  });
});

test('ignores an explicit default interval and week start', () => {
  expect(parseRepeatOption('FREQ=WEEKLY;INTERVAL=1;WKST=SU')).toEqual({ frequency: 'weekly', interval: 1 });
});

test.each(['FREQ=WEEKLY;BYDAY=TU,TH', 'FREQ=DAILY;COUNT=5', 'FREQ=HOURLY', 'not a rule', ''])(
  '%j is not a repeat option',
  (recurrence) => {
    expect(parseRepeatOption(recurrence)).toBeNull();
  },
);

test.each([
  [null, 'Never'],
  ['FREQ=MONTHLY;BYDAY=-1FR', 'Every month on the last Friday'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Custom'],
  ['FREQ=SOMETIMES', 'Custom'],
  ['not a rule', 'Custom'],
])('describes %j as "%s"', (recurrence, expectedDescription) => {
  expect(describeRecurrence(recurrence)).toBe(expectedDescription);
});
