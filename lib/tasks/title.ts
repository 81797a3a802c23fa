import type { Task } from '@/types/task';

/** The reminders store permits a blank title. */
export function getDisplayTitle(task: Pick<Task, 'title'>): string {
  return task.title.trim() || 'Untitled';
}
