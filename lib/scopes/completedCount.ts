import { getStartOfDay } from '@/lib/dates/calendarDate';
import type { DayMembership } from '@/types/dayMembership';
import type { ReminderList } from '@/types/reminderList';
import type { Scope } from '@/types/scope';
import type { FinishedTask } from '@/types/task';

import { getDayDate } from './days';
import { getInclusionReason } from './inclusionReason';
import { getSelectedLists } from './listSelection';
import { getDecidingMemberships } from './memberships';

interface CompletedCountInput {
  scope: Scope;
  finishedTasks: FinishedTask[];
  lists: ReminderList[];
  dayMemberships: DayMembership[];
  now: number;
}

/** Returns how many of the scope's tasks were completed since local midnight. */
export function countCompletedTasks({
  scope,
  finishedTasks,
  lists,
  dayMemberships,
  now,
}: CompletedCountInput): number {
  const midnight = getStartOfDay(now);
  const completedTasks = finishedTasks.filter(
    (task) => task.reason === 'taskCompleted' && task.finishedAt >= midnight,
  );
  const selectedListIds = new Set(getSelectedLists(scope, lists).map((list) => list.id));
  if (scope.kind === 'workspace') {
    return completedTasks.filter((task) => selectedListIds.has(task.listId)).length;
  }

  const day = scope.kind;
  const date = getDayDate(day, now);
  const membershipsByTaskId = getDecidingMemberships(dayMemberships, day, date);
  return completedTasks.filter((task) => {
    const membership = membershipsByTaskId.get(task.id);
    return (
      getInclusionReason({ ...task, recurrence: null }, { day, date, selectedListIds, membership }) !== null
    );
  }).length;
}
