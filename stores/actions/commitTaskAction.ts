import partition from 'lodash/partition';

import { describeTasks, listTitles } from '@/lib/tasks/quotedTitles';
import type { AppStore } from '@/stores/appStore';
import { commitChange } from '@/stores/commitChange';
import type { RecordTables } from '@/stores/recordTables';
import { selectIsTaskWritable } from '@/stores/selectors/tasks';
import type { TaskOperation } from '@/types/pendingWrite';
import type { Task } from '@/types/task';

import { showNotice } from './notices';

interface TaskAction {
  actionName: string;
  tasks: Task[];
  buildOperation(task: Task): TaskOperation;
  buildMessage(taskDescription: string): string;
  buildTables?(tasks: Task[]): Partial<RecordTables>;
  /** Returns why the action cannot apply to a task of a writable list, in the user's words. */
  getSkipReason?(task: Task): string | null;
}

/** Commits one undo step for the tasks that the action can apply to, and names the others in the toast. */
export function commitTaskAction(store: AppStore, action: TaskAction): void {
  function getSkipReason(task: Task): string | null {
    return selectIsTaskWritable(store.getState(), task)
      ? (action.getSkipReason?.(task) ?? null)
      : 'the list is read-only';
  }

  const [skippedTasks, tasks] = partition(action.tasks, getSkipReason);
  const reasons = [...new Set(skippedTasks.map(getSkipReason))].join(', or ');
  const skipMessage =
    skippedTasks.length > 0 ? `Couldn’t change ${listTitles(skippedTasks)}: ${reasons}.` : null;
  if (tasks.length === 0) {
    if (skipMessage) showNotice(store, { message: skipMessage, tone: 'error' });
    return;
  }

  commitChange(store, {
    actionName: action.actionName,
    message: skipMessage ?? action.buildMessage(describeTasks(tasks)),
    tone: skipMessage ? 'error' : 'success',
    operations: tasks.map(action.buildOperation),
    tables: action.buildTables?.(tasks),
  });
}
