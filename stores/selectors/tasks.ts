import isEqual from 'lodash/isEqual';

import { indexById } from '@/lib/collections';
import { applyPendingWrites } from '@/lib/writes';
import type { AppState } from '@/stores/appStore';
import type { FinishedTask, Task } from '@/types/task';

import { createSelector } from './createSelector';

/** A write changes `pendingWrites` at each attempt. Keeping an equal result avoids ranking again each time. */
const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: isEqual } };

export const selectOpenTasks = createSelector(
  [(state) => state.fetchedTasks, (state) => state.pendingWrites, (state) => state.widgetCompletedTaskIds],
  (fetchedTasks, pendingWrites, widgetCompletedTaskIds) =>
    applyPendingWrites(fetchedTasks, pendingWrites).filter(
      (task) => !widgetCompletedTaskIds.includes(task.id),
    ),
  KEEP_EQUAL_RESULT,
);

export const selectTasksById = createSelector([selectOpenTasks], (tasks) => indexById(tasks));

export const selectListsById = createSelector([(state) => state.lists], (lists) => indexById(lists));

/** A screen or a stale widget can still refer to a task by its former id. */
export function selectCurrentTaskId(state: AppState, taskId: string): string {
  return state.taskIdAliases.get(taskId) ?? taskId;
}

/** Returns the open task with `taskId`, which may be a former id. */
export function selectTask(state: AppState, taskId: string): Task | undefined {
  return selectTasksById(state).get(selectCurrentTaskId(state, taskId));
}

/** Returns the tasks of `taskIds` that are still open. */
export function selectTasks(state: AppState, taskIds: string[]): Task[] {
  return taskIds.flatMap((taskId) => selectTask(state, taskId) ?? []);
}

export function selectIsTaskWritable(state: AppState, task: Task): boolean {
  return selectListsById(state).get(task.listId)?.isWritable ?? false;
}

/** Returns `finishedTasks` as it will be once the pending writes succeed. */
export const selectFinishedTasks = createSelector(
  [(state) => state.finishedTasks, (state) => state.pendingWrites],
  (finishedTasks, pendingWrites): FinishedTask[] => {
    const finishedTasksById = indexById(finishedTasks);
    for (const { operation, createdAt } of pendingWrites) {
      const { id, listId, dueAt, hasTime } = operation.task;
      if (operation.kind === 'complete' || operation.kind === 'delete') {
        const reason = operation.kind === 'complete' ? 'taskCompleted' : 'taskDeleted';
        finishedTasksById.set(id, { id, listId, dueAt, hasTime, reason, finishedAt: createdAt });
      } else if (operation.kind !== 'update') {
        finishedTasksById.delete(id);
      }
    }
    return [...finishedTasksById.values()];
  },
  KEEP_EQUAL_RESULT,
);
