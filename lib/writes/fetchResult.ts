import isEqual from 'lodash/isEqual';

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

export function applyFetchResult(
  state: CachedReminders & { pendingWrites: PendingWrite[] },
  result: FetchResult,
  now: number,
): CachedReminders {
  const cache = new TaskCache(state, now);
  const listIds = new Set(result.lists.map((list) => list.id));
  const tasksById = new Map(result.tasks.map((task) => [task.id, task]));
  const getTaskIds = (writes: PendingWrite[]) => new Set(writes.map((write) => write.operation.task.id));
  const editedTaskIds = getTaskIds(state.pendingWrites);
  const movingTaskIds = getTaskIds(state.pendingWrites.filter(isAwaitingTaskId));

  for (const knownTask of state.fetchedTasks) {
    const task = tasksById.get(knownTask.id);
    if (task) {
      // A completion in another app shows only as a later due date. The app's own reschedule is not one.
      const hasAdvanced = isLaterOccurrence(task, knownTask.dueAt) && !editedTaskIds.has(task.id);
      if (hasAdvanced) cache.finishTask(knownTask, 'taskCompleted');
    } else if (!listIds.has(knownTask.listId)) {
      cache.evictTask(knownTask.id);
    } else if (!movingTaskIds.has(knownTask.id)) {
      cache.finishTask(knownTask, 'taskDeleted');
    }
  }
  for (const task of tasksById.values()) cache.putTask(task);
  return { ...cache.toState(), lists: mergeLists(state.lists, result) };
}
