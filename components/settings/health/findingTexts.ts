import { countCalendarDays, getCalendarDate } from '@/lib/dates/calendarDate';
import { getDueCalendarDate, isOverdue } from '@/lib/dates/dueDate';
import { formatAge } from '@/lib/dates/labels';
import type { BuriedTask, WeakTopTask } from '@/lib/ranking';
import { listTitles } from '@/lib/tasks/quotedTitles';
import type { Task } from '@/types/task';

function describeUrgency(task: Task, now: number): string {
  if (isOverdue(task, now)) return 'Overdue';
  const today = getCalendarDate(now);
  const dayCount = countCalendarDays(today, getDueCalendarDate(task) ?? today);
  if (dayCount === 0) return 'Due today';
  return dayCount === 1 ? 'Due tomorrow' : `Due in ${dayCount} days`;
}

export function describeCycle(tasks: Task[]): string {
  const subject = tasks.length > 0 ? listTitles(tasks) : 'finished tasks';
  return `Your answers about ${subject} contradict each other.`;
}

export function describeBuriedTask({ task, newestLossAt }: BuriedTask, now: number): string {
  return `${describeUrgency(task, now)}, but ranked low by a comparison from ${formatAge(now - newestLossAt)} ago.`;
}

export function describeWeakTopTask(
  { reason, newestWinAt }: WeakTopTask,
  scopeName: string,
  now: number,
): string {
  return reason === 'stale'
    ? `#1 in ${scopeName}, but its newest win is ${formatAge(now - newestWinAt)} old.`
    : `#1 in ${scopeName}, but only because you couldn’t decide.`;
}
