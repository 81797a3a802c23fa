import { getDueCalendarDate } from '@/lib/dates/dueDate';
import type { DayMembership } from '@/types/dayMembership';
import type { DayKind } from '@/types/scope';
import type { Task } from '@/types/task';

import { isMember } from './memberships';

interface DayContext {
  day: DayKind;
  date: string;
  selectedListIds: Set<string>;
  membership: DayMembership | undefined;
}

/** Returns why `task` belongs to the day, or null when it does not. `overdue` means due on an earlier date. */
export function getInclusionReason(
  task: Pick<Task, 'listId' | 'dueAt' | 'hasTime' | 'recurrence'>,
  { day, date, selectedListIds, membership }: DayContext,
): 'member' | 'due' | 'overdue' | null {
  if (membership?.removed && membership.date === date) return null;
  if (isMember(task, membership)) return 'member';

  const dueDate = selectedListIds.has(task.listId) ? getDueCalendarDate(task) : null;
  if (dueDate === date) return 'due';
  return day === 'today' && dueDate !== null && dueDate < date ? 'overdue' : null;
}
