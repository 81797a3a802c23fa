import { indexById } from '@/lib/collections';
import { buildList, buildTask } from '@/test/builders';
import type { FinishedTask, Task } from '@/types/task';

import { canApplyOperation, invertOperation } from './operations';

const task = buildTask('A', { notes: 'Old', dueAt: '2027-01-15', recurrence: 'FREQ=DAILY' });
const advancedTask = { ...task, dueAt: '2027-01-16' };
const LISTS = [buildList(), buildList({ id: 'read-only', isWritable: false })];

function buildContext(openTasks: Task[], finishedTasks: FinishedTask[] = []) {
  return {
    tasksById: indexById(openTasks),
    listsById: indexById(LISTS),
    finishedTasks,
  };
}

test('the inverse of an update restores only the changed fields', () => {
  expect(invertOperation({ kind: 'update', task, changes: { notes: 'New' } })).toEqual({
    kind: 'update',
    task: { ...task, notes: 'New' },
    changes: { notes: 'Old' },
  });
});

describe('canApplyOperation', () => {
  test('accepts reopening an occurrence that has advanced', () => {
    expect(canApplyOperation({ kind: 'reopen', task }, buildContext([advancedTask]))).toBe(true);
  });

  test('rejects completing an occurrence that has advanced', () => {
    expect(canApplyOperation({ kind: 'complete', task }, buildContext([advancedTask]))).toBe(false);
  });

  test('rejects reopening a deleted task', () => {
    const context = buildContext([], [{ ...task, reason: 'taskDeleted', finishedAt: 1 }]);

    expect(canApplyOperation({ kind: 'reopen', task }, context)).toBe(false);
  });

  test('rejects creating a task that exists', () => {
    expect(canApplyOperation({ kind: 'create', task }, buildContext([task]))).toBe(false);
  });

  test('rejects updating an absent task', () => {
    expect(canApplyOperation({ kind: 'update', task, changes: { notes: null } }, buildContext([]))).toBe(
      false,
    );
  });

  test('rejects a move to a read-only list', () => {
    expect(
      canApplyOperation({ kind: 'update', task, changes: { listId: 'read-only' } }, buildContext([task])),
    ).toBe(false);
  });
});
