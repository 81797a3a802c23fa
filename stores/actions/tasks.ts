import { applyDueChange, type DueChange } from '@/lib/dates/dueChange';
import { quoteTitle } from '@/lib/tasks/quotedTitles';
import type { AppStore } from '@/stores/appStore';
import { commitChange } from '@/stores/commitChange';
import { selectListsById, selectTasks } from '@/stores/selectors/tasks';
import type { Task, TaskFields } from '@/types/task';

import { commitTaskAction } from './commitTaskAction';
import { addNewTaskMembership, rescheduleMemberships, type ScheduleOptions } from './taskMemberships';

/** The task has a provisional id until the reminders store assigns one. */
export function createTask(
  store: AppStore,
  scopeId: string,
  fields: TaskFields,
  options: ScheduleOptions = {},
): void {
  const task = {
    ...fields,
    id: store.createId(),
    completed: false,
    completedAt: null,
    lastModified: store.getNow(),
  };
  commitChange(store, {
    actionName: 'Add',
    message: `Added ${quoteTitle(task)}`,
    operations: [{ kind: 'create', task }],
    tables: {
      dayMemberships: options.isDeferred
        ? rescheduleMemberships(store, [task], options)
        : addNewTaskMembership(store, task, scopeId),
    },
  });
  store.setState(({ preferences }) => ({
    preferences: {
      ...preferences,
      lastAddListIds: { ...preferences.lastAddListIds, [scopeId]: task.listId },
    },
  }));
}

/** `task` holds the values from before the edit, against which a conflicting change is detected. */
export function editTask(store: AppStore, task: Task, changes: Partial<TaskFields>): void {
  if (Object.keys(changes).length === 0) return;
  const editedTask = { ...task, ...changes };
  commitChange(store, {
    actionName: 'Edit',
    message: `Saved ${quoteTitle(editedTask)}`,
    operations: [{ kind: 'update', task, changes }],
    tables:
      editedTask.dueAt === task.dueAt ? {} : { dayMemberships: rescheduleMemberships(store, [editedTask]) },
  });
}

export function completeTasks(store: AppStore, taskIds: string[]): void {
  commitTaskAction(store, {
    actionName: 'Complete',
    tasks: selectTasks(store.getState(), taskIds),
    buildOperation: (task) => ({ kind: 'complete', task }),
    buildMessage: (taskDescription) => `Completed ${taskDescription}`,
  });
}

export function deleteTasks(store: AppStore, taskIds: string[]): void {
  commitTaskAction(store, {
    actionName: 'Delete',
    tasks: selectTasks(store.getState(), taskIds),
    buildOperation: (task) => ({ kind: 'delete', task }),
    buildMessage: (taskDescription) => `Deleted ${taskDescription}`,
  });
}

export function moveTasks(store: AppStore, taskIds: string[], listId: string): void {
  const state = store.getState();
  const list = selectListsById(state).get(listId);
  commitTaskAction(store, {
    actionName: 'Move',
    tasks: selectTasks(state, taskIds).filter((task) => task.listId !== listId),
    getSkipReason: () => (list?.isWritable ? null : 'that list is no longer available'),
    buildOperation: (task) => ({ kind: 'update', task, changes: { listId } }),
    buildMessage: (taskDescription) => `Moved to ${list?.name}: ${taskDescription}`,
  });
}

export function rescheduleTasks(
  store: AppStore,
  taskIds: string[],
  change: DueChange,
  options: ScheduleOptions = {},
): void {
  const removesDate = change.date === null;
  commitTaskAction(store, {
    actionName: removesDate ? 'Unschedule' : 'Schedule',
    tasks: selectTasks(store.getState(), taskIds).filter(
      (task) => options.isDeferred || applyDueChange(task, change).dueAt !== task.dueAt,
    ),
    getSkipReason: (task) => (removesDate && task.recurrence ? 'a repeating task needs a due date' : null),
    buildOperation: (task) => ({ kind: 'update', task, changes: applyDueChange(task, change) }),
    buildMessage: (taskDescription) =>
      `${removesDate ? 'Removed the date from' : 'Rescheduled'} ${taskDescription}`,
    buildTables: (tasks) => {
      const rescheduledTasks = tasks.map((task) => ({ ...task, ...applyDueChange(task, change) }));
      return { dayMemberships: rescheduleMemberships(store, rescheduledTasks, options) };
    },
  });
}
