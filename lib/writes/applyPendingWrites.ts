import isMatch from 'lodash/isMatch';

import { indexById, reuseArray } from '@/lib/collections';
import type { PendingWrite, TaskOperation } from '@/types/pendingWrite';
import type { Task, TaskFields } from '@/types/task';

import { findWrittenTask, indexByDestination, isAwaitingTaskId } from './destinations';

function applyChanges(task: Task, changes: Partial<TaskFields>): Task {
  return isMatch(task, changes) ? task : { ...task, ...changes };
}

/** Returns the open task after `operation`, or undefined when there is none. */
function applyOperation(openTask: Task | undefined, operation: TaskOperation): Task | undefined {
  switch (operation.kind) {
    case 'create':
      return openTask ?? operation.task;
    case 'update':
      return openTask && applyChanges(openTask, operation.changes);
    case 'reopen': {
      const { dueAt, hasTime, recurrence } = operation.task;
      if (!openTask) return operation.task;
      return recurrence ? applyChanges(openTask, { dueAt, hasTime, recurrence }) : openTask;
    }
    // Only the reminders store knows a repeating task's next due date, so that task is hidden too.
    case 'complete':
    case 'delete':
      return undefined;
  }
}

/** Returns the open tasks as they will be once `writes` succeed. Unchanged tasks and arrays keep their identity. */
export function applyPendingWrites(tasks: Task[], writes: PendingWrite[]): Task[] {
  if (writes.length === 0) return tasks;
  const tasksById = indexById(tasks);

  // A refresh can deliver a task under its new id before the write's response does. It must not appear twice.
  const awaitingWrites = writes.filter(isAwaitingTaskId);
  const index = indexByDestination(awaitingWrites.length > 0 ? tasks : []);
  for (const write of awaitingWrites) {
    const writtenTask = findWrittenTask(write, index);
    if (writtenTask && writtenTask.id !== write.operation.task.id) tasksById.delete(writtenTask.id);
  }

  for (const { operation } of writes) {
    const task = applyOperation(tasksById.get(operation.task.id), operation);
    if (task) tasksById.set(task.id, task);
    else tasksById.delete(operation.task.id);
  }
  return reuseArray(tasks, [...tasksById.values()]);
}
