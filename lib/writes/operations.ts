import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';

import type { TaskOperation } from '@/types/pendingWrite';
import type { ReminderList } from '@/types/reminderList';
import type { FinishedTask, Task, TaskFields } from '@/types/task';

const INVERSE_KINDS = { create: 'delete', delete: 'create', complete: 'reopen', reopen: 'complete' } as const;

interface OperationContext {
  /** The open tasks, with pending writes applied. */
  tasksById: ReadonlyMap<string, Task>;
  finishedTasks: readonly FinishedTask[];
  listsById: ReadonlyMap<string, ReminderList>;
}

export function invertOperation(operation: TaskOperation): TaskOperation {
  if (operation.kind !== 'update') return { kind: INVERSE_KINDS[operation.kind], task: operation.task };
  const { task, changes } = operation;
  return { kind: 'update', task: { ...task, ...changes }, changes: pick(task, Object.keys(changes)) };
}

/** Returns true when the fields of `changes` have neither their values in `task` nor their new values. */
function hasConflictingValue(openTask: Task, task: Task, changes: Partial<TaskFields>): boolean {
  return !isMatch(openTask, pick(task, Object.keys(changes))) && !isMatch(openTask, changes);
}

/** Returns true when `finishedTask` is the deletion of `task`, or the completion of another of its occurrences. */
function preventsReopening(finishedTask: FinishedTask, task: Task): boolean {
  const isOtherOccurrence = task.recurrence !== null && finishedTask.dueAt !== task.dueAt;
  return finishedTask.id === task.id && (finishedTask.reason === 'taskDeleted' || isOtherOccurrence);
}

/** Returns false when a change made since `operation` was recorded leaves it nothing valid to do. */
export function canApplyOperation(operation: TaskOperation, context: OperationContext): boolean {
  const { task } = operation;
  const openTask = context.tasksById.get(task.id);
  const isListWritable = (listId: string) => context.listsById.get(listId)?.isWritable === true;
  if (!isListWritable((openTask ?? task).listId)) return false;

  const isOccurrenceOpen = openTask !== undefined && (!task.recurrence || openTask.dueAt === task.dueAt);
  switch (operation.kind) {
    case 'create':
      return openTask === undefined;
    case 'delete':
      return openTask !== undefined;
    case 'update':
      return (
        openTask !== undefined &&
        isListWritable(operation.changes.listId ?? openTask.listId) &&
        !hasConflictingValue(openTask, task, operation.changes)
      );
    case 'complete':
      return isOccurrenceOpen;
    case 'reopen':
      return (
        !isOccurrenceOpen &&
        !context.finishedTasks.some((finishedTask) => preventsReopening(finishedTask, task))
      );
  }
}
