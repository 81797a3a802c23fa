import truncate from 'lodash/truncate';

import { formatCount } from '@/lib/text/plural';
import type { Task } from '@/types/task';

import { getDisplayTitle } from './title';

type TitledTask = Pick<Task, 'title'>;

const MAX_NAMED_TASK_COUNT = 3;
const MAX_QUOTED_TITLE_LENGTH = 45;

/** Truncates a long title, so that the rest of its message stays visible. */
export function quoteTitle(task: TitledTask): string {
  return `“${truncate(getDisplayTitle(task), { length: MAX_QUOTED_TITLE_LENGTH, omission: '…' })}”`;
}

/** Returns the quoted title of a single task, otherwise the task count. */
export function describeTasks(tasks: TitledTask[]): string {
  return tasks.length === 1 ? quoteTitle(tasks[0]) : formatCount(tasks.length, 'task');
}

/** Returns the first quoted titles, followed by the count of the rest. */
export function listTitles(tasks: TitledTask[]): string {
  const titles = tasks.slice(0, MAX_NAMED_TASK_COUNT).map(quoteTitle).join(', ');
  const remainingCount = tasks.length - MAX_NAMED_TASK_COUNT;
  return remainingCount > 0 ? `${titles} and ${remainingCount} more` : titles;
}

/** Names a task on a path of comparisons. `task` is undefined once it is no longer open. */
export function describeIntermediateTask(task: TitledTask | undefined): string {
  return task ? quoteTitle(task) : 'a task you finished';
}
