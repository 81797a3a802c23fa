import { buildDueDate, setTimeZone } from '@/test/timeZone';

import { applyDueChange, getSharedDueFields, NO_DUE_DATE } from './dueChange';

beforeEach(() => setTimeZone('America/New_York'));

test('adding a time keeps the date', () => {
  const result = applyDueChange(buildDueDate('2027-01-08'), { minuteOfDay: 23 * 60 + 50 });

  expect(result).toEqual(buildDueDate('2027-01-08T23:50'));
});

test('removing the time keeps the local date', () => {
  expect(applyDueChange(buildDueDate('2027-01-08T23:50'), { minuteOfDay: null })).toEqual(
    buildDueDate('2027-01-08'),
  );
});

test('removing the date removes the time', () => {
  expect(applyDueChange(buildDueDate('2027-01-08T09:00'), { date: null })).toEqual(NO_DUE_DATE);
});

test('a time that daylight saving skips moves one hour forward', () => {
  const result = applyDueChange(buildDueDate('2027-03-13T02:30'), { date: '2027-03-14' });

  expect(result).toEqual(buildDueDate('2027-03-14T03:30'));
});

test('an unchanged time in the repeated hour keeps its instant', () => {
  const due = { dueAt: '2027-11-07T06:30:00.000Z', hasTime: true };

  expect(applyDueChange(due, { date: '2027-11-07' })).toEqual(due);
});

test('tasks with different times share only their date', () => {
  const dues = [buildDueDate('2027-01-08'), buildDueDate('2027-01-08T09:00')];

  expect(getSharedDueFields(dues)).toStrictEqual({ date: '2027-01-08' });
});

test('tasks with different dates share only their time', () => {
  const dues = [buildDueDate('2027-01-07T09:00'), buildDueDate('2027-01-08T09:00')];

  expect(getSharedDueFields(dues)).toStrictEqual({ minuteOfDay: 9 * 60 });
});
