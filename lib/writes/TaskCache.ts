import isEqual from 'lodash/isEqual';

import { indexById, reuseArray } from '@/lib/collections';
import type { FinishedTask, Task } from '@/types/task';

export interface CachedTasks {
  fetchedTasks: Task[];
  finishedTasks: FinishedTask[];
}

function setIfChanged<Item extends { id: string }>(itemsById: Map<string, Item>, item: Item): void {
  if (!isEqual(itemsById.get(item.id), item)) itemsById.set(item.id, item);
}

/** Returns true when `task` repeats and is due after the occurrence that was due at `dueAt`. */
export function isLaterOccurrence(task: Task, dueAt: string | null): boolean {
  return task.recurrence !== null && task.dueAt !== null && dueAt !== null && task.dueAt > dueAt;
}

/** A mutable draft of the open and finished tasks. Unchanged records and arrays keep their identity. */
export class TaskCache {
  private readonly openTasksById: Map<string, Task>;
  private readonly finishedTasksById: Map<string, FinishedTask>;

  constructor(
    private readonly previous: CachedTasks,
    private readonly now: number,
  ) {
    this.openTasksById = indexById(previous.fetchedTasks);
    this.finishedTasksById = indexById(previous.finishedTasks);
  }

  findOpenTask(taskId: string): Task | undefined {
    return this.openTasksById.get(taskId);
  }

  /** Records an open or completed task that the reminders store returned. */
  putTask(task: Task): void {
    if (task.completed) return this.finishTask(task, 'taskCompleted');
    setIfChanged(this.openTasksById, task);
    const finishedTask = this.finishedTasksById.get(task.id);
    const isPastOccurrence =
      finishedTask?.reason === 'taskCompleted' && isLaterOccurrence(task, finishedTask.dueAt);
    if (!isPastOccurrence) this.finishedTasksById.delete(task.id);
  }

  finishTask({ id, listId, dueAt, hasTime, completedAt }: Task, reason: FinishedTask['reason']): void {
    this.openTasksById.delete(id);
    setIfChanged(this.finishedTasksById, {
      id,
      listId,
      dueAt,
      hasTime,
      reason,
      finishedAt: completedAt ?? this.now,
    });
  }

  /** Removes a task without recording it as completed or deleted. */
  evictTask(taskId: string): void {
    this.openTasksById.delete(taskId);
    this.finishedTasksById.delete(taskId);
  }

  toState(): CachedTasks {
    return {
      fetchedTasks: reuseArray(this.previous.fetchedTasks, [...this.openTasksById.values()]),
      finishedTasks: reuseArray(this.previous.finishedTasks, [...this.finishedTasksById.values()]),
    };
  }
}
