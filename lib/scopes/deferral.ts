import { getStartOfDate, getStartOfNextDay } from '@/lib/dates/calendarDate';
import { getDeadline, getDueCalendarDate } from '@/lib/dates/dueDate';
import { HOUR_MS } from '@/lib/dates/duration';
import type { DayMembership } from '@/types/dayMembership';
import type { Scope } from '@/types/scope';
import type { FinishedTask, Task } from '@/types/task';

import { isMember } from './memberships';

const REPEATING_TASK_LEAD_TIME_MS = HOUR_MS;

interface DeferralContext {
  scopeKind: Scope['kind'];
  /** The current calendar date. */
  date: string;
  membership?: DayMembership;
  /** The occurrence of this task that was completed last. */
  finishedTask?: FinishedTask;
}

export function isDeferredByUser(task: Task, membership: DayMembership | undefined): boolean {
  return membership?.isDeferred === true && isMember(task, membership);
}

/** Returns the instant from which `task` is a candidate, or 0 when it is never deferred. */
export function getDeferralEnd(
  task: Task,
  { scopeKind, date, membership, finishedTask }: DeferralContext,
): number {
  const isDeferred = isDeferredByUser(task, membership);
  if (scopeKind === 'tomorrow' || (task.recurrence === null && !isDeferred)) return 0;

  const deadline = getDeadline(task);
  const dueDate = getDueCalendarDate(task);
  if (deadline === null || dueDate === null) return 0;
  if (isDeferred) return deadline;
  const isAddedAheadOfDueDate = scopeKind === 'today' && isMember(task, membership) && dueDate > date;
  if (isAddedAheadOfDueDate) return 0;

  const occurrenceStart =
    scopeKind === 'today' && task.hasTime ? deadline - REPEATING_TASK_LEAD_TIME_MS : getStartOfDate(dueDate);
  if (!finishedTask || finishedTask.dueAt === task.dueAt || finishedTask.finishedAt < occurrenceStart) {
    return occurrenceStart;
  }

  // An overdue or hourly task advanced to an occurrence that had already started. It must not return as #1 at once.
  const isDueTimeAhead = task.hasTime && deadline > finishedTask.finishedAt;
  return isDueTimeAhead ? deadline : getStartOfNextDay(finishedTask.finishedAt);
}
