import pick from 'lodash/pick';

import type { Task, TaskFields } from '@/types/task';

/** `hasTime` is not compared: it always travels with `dueAt`. */
const FIELD_NAMES = ['title', 'notes', 'listId', 'dueAt', 'recurrence'] as const;

interface Edit {
  /** The task as the user saw it before the edit. */
  task: Task;
  changes: Partial<TaskFields>;
  editedAt: number;
}

interface Resolution {
  /** The fields that are still to be written. */
  changes: Partial<TaskFields>;
  /** True when a newer change in the reminders store won a field. */
  isOverridden: boolean;
}

/** Merges `edit` with `currentTask` field by field. Where both changed a field, the newer change wins. */
export function resolveConflicts({ task, changes, editedAt }: Edit, currentTask: Task): Resolution {
  const differingNames = FIELD_NAMES.filter(
    (name) => changes[name] !== undefined && changes[name] !== currentTask[name],
  );
  const winningNames = differingNames.filter(
    (name) => currentTask[name] === task[name] || editedAt >= currentTask.lastModified,
  );
  return {
    changes: pick({ ...task, ...changes }, winningNames, winningNames.includes('dueAt') ? ['hasTime'] : []),
    isOverridden: winningNames.length < differingNames.length,
  };
}
