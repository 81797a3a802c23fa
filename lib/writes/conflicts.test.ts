import { buildTask } from '@/test/builders';

import { resolveConflicts } from './conflicts';

const task = buildTask('A', { dueAt: '2027-01-15' });

test('sends hasTime with a changed due date', () => {
  const changes = { dueAt: '2027-01-16', hasTime: false };

  expect(resolveConflicts({ task, changes, editedAt: 1 }, task).changes).toEqual(changes);
});

test('drops hasTime with an overridden due date and keeps the other fields', () => {
  const changes = { notes: 'New', dueAt: '2027-01-16T09:00:00.000Z', hasTime: true };
  const currentTask = { ...task, dueAt: '2027-01-20', lastModified: 2 };

  expect(resolveConflicts({ task, changes, editedAt: 1 }, currentTask)).toEqual({
    changes: { notes: 'New' },
    isOverridden: true,
  });
});

test('reports no conflict when both sides wrote the same value', () => {
  const currentTask = { ...task, notes: 'New', lastModified: 2 };

  expect(resolveConflicts({ task, changes: { notes: 'New' }, editedAt: 1 }, currentTask)).toEqual({
    changes: {},
    isOverridden: false,
  });
});
