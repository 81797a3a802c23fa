import xor from 'lodash/xor';

import { getDayPlacement } from '@/lib/scopes/dayPlacement';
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
  placement: ReturnType<typeof getDayPlacement>;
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
    const placement = getDayPlacement(task, { day, date, membership, selectedListIds: allListIds });
    const isPlaced = placement === 'overdue' ? includesOverdue : placement !== null;
    const isIncludedByDefault = placement === 'member' || (isPlaced && selectedListIds.has(task.listId));
    const draftInclusion = draft.inclusionByTaskId.get(task.id);
    return {
      task,
      placement,
      isIncluded: draftInclusion ?? isIncludedByDefault,
      isIncludedByDefault,
      isIncludedWithList: draftInclusion ?? isPlaced,
    };
  });
  return { listIds, includesOverdue, planTasks };
}
