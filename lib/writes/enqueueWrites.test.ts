import { buildTask } from '@/test/builders';
import { buildSentWrite, buildWrite } from '@/test/reminders/buildWrite';
import type { TaskOperation } from '@/types/pendingWrite';

import { enqueueWrites } from './enqueueWrites';
import { invertOperation } from './operations';

const task = buildTask('A', { dueAt: '2027-01-15', recurrence: 'FREQ=DAILY' });

test('skips an id that is already queued', () => {
  const writes = [buildWrite({ kind: 'complete', task })];

  expect(enqueueWrites(writes, writes)).toBe(writes);
});

test.each<TaskOperation>([
  { kind: 'create', task },
  { kind: 'delete', task },
  { kind: 'complete', task },
  { kind: 'reopen', task },
  { kind: 'update', task, changes: { notes: 'New' } },
])('cancels an unsent $kind with its inverse', (operation) => {
  const inverseWrite = buildWrite(invertOperation(operation), { id: 'inverse' });

  expect(enqueueWrites([buildWrite(operation)], [inverseWrite])).toEqual([]);
});

test('appends the inverse of a write that may have taken effect', () => {
  const sentWrite = buildSentWrite({ kind: 'complete', task });
  const inverseWrite = buildWrite({ kind: 'reopen', task });

  expect(enqueueWrites([sentWrite], [inverseWrite])).toEqual([sentWrite, inverseWrite]);
});

test('does not cancel the completion of another occurrence', () => {
  const reopenWrite = buildWrite({ kind: 'reopen', task: { ...task, dueAt: '2027-01-14' } });

  expect(enqueueWrites([buildWrite({ kind: 'complete', task })], [reopenWrite])).toHaveLength(2);
});
