import type { PermissionStatus } from '@/types/permissionStatus';
import type { ReminderList } from '@/types/reminderList';
import type { Task, TaskFields } from '@/types/task';

/** The raw values of `RemindersErrorCode` in modules/reminders. */
export const REMINDERS_ERROR_CODES = [
  'permissionDenied',
  'taskNotFound',
  'listNotFound',
  'listReadOnly',
  'moveUnsupported',
  'invalidFields',
  'unavailable',
] as const;

export type RemindersErrorCode = (typeof REMINDERS_ERROR_CODES)[number];

export class RemindersError extends Error {
  constructor(
    readonly code: RemindersErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RemindersError';
  }
}

export function getRemindersErrorCode(error: unknown): RemindersErrorCode {
  return error instanceof RemindersError ? error.code : 'unavailable';
}

/**
 * The device's reminders store. Each write returns the saved task, whose id can differ from the one passed.
 * Writes take effect in call order, but responses can arrive in any order. Calls reject with `RemindersError`;
 * after the code `unavailable`, the write may or may not have taken effect.
 */
export interface RemindersGateway {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getLists(): Promise<ReminderList[]>;
  /** Returns the open tasks of the lists. */
  getTasks(listIds: string[]): Promise<Task[]>;
  /** Returns the tasks that exist, open or completed. */
  getTasksByIds(taskIds: string[]): Promise<Task[]>;
  create(fields: TaskFields): Promise<Task>;
  update(taskId: string, changes: Partial<TaskFields>): Promise<Task>;
  /** Advances a repeating task, unless its due date differs from `expectedDueAt`. */
  complete(taskId: string, expectedDueAt: string | null): Promise<Task>;
  /** Reverses `complete`. `task` is the task as it was before the completion. */
  reopen(task: Task): Promise<Task>;
  delete(taskId: string): Promise<void>;
  /** Calls `onChange` after any change, including the app's own writes. Returns the unsubscribe function. */
  subscribe(onChange: () => void): () => void;
}
