import { addCalendarDays, getStartOfDate } from '@/lib/dates/calendarDate';
import { getScopeTasks } from '@/lib/scopes/scopeTasks';
import type { Task } from '@/types/task';

import type { TaskSource } from './scopeSummary';

/** The extension has about 30 MB of memory. */
export const MAX_CANDIDATE_COUNT = 500;
const MAX_TASK_COUNT = 750;
export const MAX_DAY_COUNT = 14;

export interface SnapshotTasks {
  tasks: Task[];
  /** The number of days that `tasks` covers, including the current one. */
  dayCount: number;
}

function getTasksOfDate(source: TaskSource, date: string): Set<Task> {
  const { candidates, laterTasks, upcomingTasks } = getScopeTasks({ ...source, now: getStartOfDate(date) });
  return new Set([...candidates, ...laterTasks, ...upcomingTasks]);
}

/**
 * Returns the tasks that are in the scope on `currentDate` or on as many following days as the limits permit.
 * Returns null when `currentDate` alone has more than `MAX_CANDIDATE_COUNT`.
 */
export function findSnapshotTasks(source: TaskSource, currentDate: string): SnapshotTasks | null {
  const includedTasks = getTasksOfDate(source, currentDate);
  if (includedTasks.size > MAX_CANDIDATE_COUNT) return null;

  // Only a membership or a near due date can bring a task into the scope, so each later day scans few tasks.
  // The bounds compare with `dueAt` as text, and have a margin for Tomorrow and for the time zone.
  const memberIds = new Set(source.dayMemberships.map(({ taskId }) => taskId));
  const minDueAt = addCalendarDays(currentDate, -1);
  const maxDueAt = addCalendarDays(currentDate, MAX_DAY_COUNT + 2);
  const futureTasks = source.tasks.filter(
    (task) =>
      !includedTasks.has(task) &&
      (memberIds.has(task.id) || (task.dueAt !== null && task.dueAt >= minDueAt && task.dueAt < maxDueAt)),
  );

  let dayCount = 1;
  for (; dayCount < MAX_DAY_COUNT; dayCount += 1) {
    const tasks = futureTasks.filter((task) => !includedTasks.has(task));
    const newTasks = getTasksOfDate({ ...source, tasks }, addCalendarDays(currentDate, dayCount));
    if (includedTasks.size + newTasks.size > MAX_TASK_COUNT) break;
    newTasks.forEach((task) => includedTasks.add(task));
  }
  return { tasks: [...includedTasks], dayCount };
}
