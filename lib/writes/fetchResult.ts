import isEqual from 'lodash/isEqual';

import { indexById } from '@/lib/collections';
import { getCalendarDate } from '@/lib/dates/calendarDate';
import { getDueCalendarDate } from '@/lib/dates/dueDate';
import type { Comparison } from '@/types/comparison';
import type { PendingWrite } from '@/types/pendingWrite';
import type { ReminderList } from '@/types/reminderList';
import type { Task } from '@/types/task';

import { isAwaitingTaskId } from './destinations';
import { type CachedTasks, isLaterOccurrence, TaskCache } from './TaskCache';

type CachedReminders = CachedTasks & { lists: ReminderList[] };

export interface FetchResult {
  lists: ReminderList[];
  /** The open tasks of `lists`, and every task that a lookup of `getLookupIds` found. */
  tasks: Task[];
}

/** Returns the ids that are absent from `openTasks` for an unknown reason. */
export function getLookupIds(
  state: CachedTasks & { comparisons: Comparison[] },
  openTasks: Task[],
): string[] {
  const taskIds = new Set<string>();
  for (const { winnerId, loserId, deleted } of state.comparisons) {
    if (!deleted) taskIds.add(winnerId).add(loserId);
  }
  for (const { id } of state.finishedTasks) taskIds.delete(id);
  for (const { id } of state.fetchedTasks) taskIds.add(id);
  for (const { id } of openTasks) taskIds.delete(id);
  return [...taskIds];
}

/** Keeps a known list that the fetch omitted when one of its tasks shows that it still exists. */
function mergeLists(previousLists: ReminderList[], { lists, tasks }: FetchResult): ReminderList[] {
  const omittedListIds = new Set(tasks.map((task) => task.listId));
  for (const { id } of lists) omittedListIds.delete(id);
  const mergedLists = [...lists, ...previousLists.filter(({ id }) => omittedListIds.has(id))];
  return isEqual(mergedLists, previousLists) ? previousLists : mergedLists;
}

/**
 * Another app's completion of a repeating task shows only as a later due date. A change to the day of the change
 * is as likely to be a reschedule, and recording a completion would hide the task on the day that it is due.
 */
function isCompletedElsewhere(knownTask: Task, task: Task): boolean {
  return (
    isLaterOccurrence(task, knownTask.dueAt) &&
    getDueCalendarDate(task) !== getCalendarDate(task.lastModified)
  );
}

export function applyFetchResult(
  state: CachedReminders & { pendingWrites: PendingWrite[] },
  result: FetchResult,
  now: number,
): CachedReminders {
  const cache = new TaskCache(state, now);
  const listIds = new Set(result.lists.map((list) => list.id));
  const tasksById = indexById(result.tasks);
  const getTaskIds = (writes: PendingWrite[]) => new Set(writes.map((write) => write.operation.task.id));
  const editedTaskIds = getTaskIds(state.pendingWrites);
  const movingTaskIds = getTaskIds(state.pendingWrites.filter(isAwaitingTaskId));

  for (const knownTask of state.fetchedTasks) {
    const task = tasksById.get(knownTask.id);
    if (task) {
      if (!editedTaskIds.has(task.id) && isCompletedElsewhere(knownTask, task)) {
        cache.finishTask({ ...knownTask, completedAt: task.lastModified }, 'taskCompleted');
      }
    } else if (!listIds.has(knownTask.listId)) {
      cache.evictTask(knownTask.id);
    } else if (!movingTaskIds.has(knownTask.id)) {
      cache.finishTask(knownTask, 'taskDeleted');
    }
  }
  for (const task of tasksById.values()) cache.putTask(task);
  return { ...cache.toState(), lists: mergeLists(state.lists, result) };
}
