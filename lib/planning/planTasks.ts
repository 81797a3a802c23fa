import xor from 'lodash/xor';

import { getInclusionReason } from '@/lib/scopes/inclusionReason';
import { getSelectedLists } from '@/lib/scopes/listSelection';
import { getDecidingMemberships } from '@/lib/scopes/memberships';
import type { DayMembership } from '@/types/dayMembership';
import type { ReminderList } from '@/types/reminderList';
import type { DayKind, Scope } from '@/types/scope';
import type { Task } from '@/types/task';

import type { PlanDraft } from './planDraft';

export interface PlanTasksInput {
  day: DayKind;
  date: string;
  scope: Scope;
  draft: PlanDraft;
  tasks: Task[];
  lists: ReminderList[];
  dayMemberships: DayMembership[];
}

export interface PlanTask {
  task: Task;
  /** Why the saved data puts the task in the day, assuming that its list is selected. */
  inclusionReason: ReturnType<typeof getInclusionReason>;
  isIncluded: boolean;
  /** The value of `isIncluded` without the draft's entry for this task. */
  isIncludedByDefault: boolean;
  /** The value of `isIncluded` with the task's list selected. */
  isIncludedWithList: boolean;
}

/** Applies `draft` to the saved day, and returns its settings and the state of every open task. */
export function applyPlanDraft({ day, date, scope, draft, tasks, lists, dayMemberships }: PlanTasksInput) {
  const savedListIds = getSelectedLists(scope, lists).map((list) => list.id);
  const listIds = xor(savedListIds, draft.toggledListIds);
  const includesOverdue = draft.isOverdueToggled ? !scope.includesOverdue : scope.includesOverdue;
  const selectedListIds = new Set(listIds);
  const allListIds = new Set(lists.map((list) => list.id));
  const membershipsByTaskId = getDecidingMemberships(dayMemberships, day, date);

  const planTasks = tasks.map((task): PlanTask => {
    const membership = membershipsByTaskId.get(task.id);
    const inclusionReason = getInclusionReason(task, { day, date, membership, selectedListIds: allListIds });
    const isEligible = inclusionReason === 'overdue' ? includesOverdue : inclusionReason !== null;
    const isIncludedByDefault =
      inclusionReason === 'member' || (isEligible && selectedListIds.has(task.listId));
    const draftInclusion = draft.inclusionByTaskId.get(task.id);
    return {
      task,
      inclusionReason,
      isIncluded: draftInclusion ?? isIncludedByDefault,
      isIncludedByDefault,
      isIncludedWithList: draftInclusion ?? isEligible,
    };
  });
  return { listIds, includesOverdue, planTasks };
}
