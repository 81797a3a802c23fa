import { buildTask, buildTasks } from '@/test/builders';
import { buildSentWrite, buildWrite } from '@/test/reminders/buildWrite';

import { applyPendingWrites } from './applyPendingWrites';

const TASKS = buildTasks(['A', 'B']);
const [A, B] = TASKS;
const DAILY_TASK = buildTask('Daily', { dueAt: '2027-01-15', recurrence: 'FREQ=DAILY' });

test('applies the writes of a task in order', () => {
  const writes = [
    buildWrite({ kind: 'create', task: A }),
    buildWrite({ kind: 'update', task: A, changes: { notes: 'New' } }),
  ];

  expect(applyPendingWrites([], writes)).toEqual([{ ...A, notes: 'New' }]);
});

test.each(['complete', 'delete'] as const)('hides a task with a pending %s', (kind) => {
  expect(applyPendingWrites(TASKS, [buildWrite({ kind, task: A })])).toEqual([B]);
});

test('shows the reopened occurrence of a repeating task', () => {
  const advancedTask = { ...DAILY_TASK, dueAt: '2027-01-16' };

  expect(applyPendingWrites([advancedTask], [buildWrite({ kind: 'reopen', task: DAILY_TASK })])).toEqual([
    DAILY_TASK,
  ]);
});

test('ignores an update of an absent task', () => {
  expect(
    applyPendingWrites([], [buildWrite({ kind: 'update', task: A, changes: { notes: 'New' } })]),
  ).toEqual([]);
});

test('hides only the new fetched task with the title of a sent create', () => {
  const [existing, fetched, provisional] = buildTasks(['existing', 'fetched', 'provisional'], {
    title: 'Milk',
  });
  const write = buildSentWrite({ kind: 'create', task: provisional }, [existing.id]);

  expect(applyPendingWrites([existing, fetched], [write])).toEqual([existing, provisional]);
});

test('keeps the identity of an unchanged task', () => {
  expect(applyPendingWrites(TASKS, [buildWrite({ kind: 'complete', task: A })])[0]).toBe(B);
});

test('keeps the identity of the array when the writes change nothing', () => {
  expect(applyPendingWrites(TASKS, [buildWrite({ kind: 'update', task: A, changes: { title: 'A' } })])).toBe(
    TASKS,
  );
});
