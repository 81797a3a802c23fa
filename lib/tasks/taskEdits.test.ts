import { buildTask } from '@/test/builders';

import { getChangedFields, getRecurrenceEdits, normalizeTitle } from './taskEdits';

test('a title keeps its inner spaces and joins its lines', () => {
  expect(normalizeTitle(' Buy  milk \r\n\r\n today ')).toBe('Buy  milk today');
});

test('an edit that equals the stored value is not a change', () => {
  expect(getChangedFields(buildTask('A'), { title: ' A ', notes: '' })).toEqual({});
});

test('cleared notes are stored as null', () => {
  expect(getChangedFields(buildTask('A', { notes: 'Old' }), { notes: ' \n' })).toEqual({ notes: null });
});

test('a blank title is not a change', () => {
  expect(getChangedFields(buildTask('A'), { title: ' ' })).toEqual({});
});

test('a repeat rule keeps an existing due date', () => {
  expect(getRecurrenceEdits({ dueAt: '2027-02-01', hasTime: false }, 'FREQ=DAILY', 0)).toEqual({
    recurrence: 'FREQ=DAILY',
  });
});
