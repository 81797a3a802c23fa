import type { PendingWrite } from '@/types/pendingWrite';
import type { PermissionStatus } from '@/types/permissionStatus';
import type { ReminderList } from '@/types/reminderList';
import type { FinishedTask, Task } from '@/types/task';

export interface RemindersSlice {
  permissionStatus: PermissionStatus;
  lists: ReminderList[];
  /** The open tasks of the last successful fetch. */
  fetchedTasks: Task[];
  finishedTasks: FinishedTask[];
  pendingWrites: PendingWrite[];
  /** False until the first successful fetch of this installation. */
  hasFetchedTasks: boolean;
  hasRefreshFailed: boolean;
}

export const initialRemindersSlice: RemindersSlice = {
  permissionStatus: 'undetermined',
  lists: [],
  fetchedTasks: [],
  finishedTasks: [],
  pendingWrites: [],
  hasFetchedTasks: false,
  hasRefreshFailed: false,
};
