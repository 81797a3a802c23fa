import groupBy from 'lodash/groupBy';

import { addCalendarDays } from '@/lib/dates/calendarDate';
import type { ListGroup } from '@/lib/lists/listGroups';
import type { ReminderList } from '@/types/reminderList';
import type { Scope } from '@/types/scope';
import type { Task } from '@/types/task';

import { EMPTY_PLAN_DRAFT } from './planDraft';
import { applyPlanDraft, type PlanTask, type PlanTasksInput } from './planTasks';

export interface PlanInput extends PlanTasksInput {
  todayScope: Scope;
  listGroups: ListGroup[];
  estimateCount: (candidates: Task[], k: number) => number;
}

export interface PlanList {
  list: ReminderList;
  label: string;
  isSelected: boolean;
  planTasks: PlanTask[];
  /** This count and `comparisonCount` assume that the list is selected, so they show the cost of selecting it. */
  plannedCount: number;
  comparisonCount: number;
}

export interface Plan {
  groups: { key: string; title: string; lists: PlanList[] }[];
  /** The open tasks of the preceding day. Empty when planning today. */
  unfinishedTasks: PlanTask[];
  listIds: string[];
  includesOverdue: boolean;
  overdueCount: number;
  plannedCount: number;
  comparisonCount: number;
  slotCount: number;
}

function findUnfinishedTasks(input: PlanInput, planTasks: PlanTask[]): PlanTask[] {
  const precedingDay = applyPlanDraft({
    ...input,
    day: 'today',
    date: addCalendarDays(input.date, -1),
    scope: input.todayScope,
    draft: EMPTY_PLAN_DRAFT,
  });
  // Both arrays are in the order of `input.tasks`.
  return planTasks.filter((_planTask, index) => precedingDay.planTasks[index].isIncluded);
}

/** Returns the counts and estimates of the day as it would be after saving `input.draft`. */
export function buildPlan(input: PlanInput): Plan {
  const { listIds, includesOverdue, planTasks } = applyPlanDraft(input);
  const tasksByListId = groupBy(planTasks, ({ task }) => task.listId);

  function estimateTasks(includedTasks: PlanTask[]) {
    const candidates = includedTasks.map(({ task }) => task);
    return {
      plannedCount: candidates.length,
      comparisonCount: input.estimateCount(candidates, input.scope.k),
    };
  }

  const groups = input.listGroups.map(({ key, title, entries }) => ({
    key,
    title,
    lists: entries.map(({ list, label }) => {
      const listTasks = tasksByListId[list.id] ?? [];
      const estimate = estimateTasks(listTasks.filter(({ isIncludedWithList }) => isIncludedWithList));
      return { list, label, isSelected: listIds.includes(list.id), planTasks: listTasks, ...estimate };
    }),
  }));
  const selectedListTasks = listIds.flatMap((listId) => tasksByListId[listId] ?? []);
  const total = estimateTasks(planTasks.filter(({ isIncluded }) => isIncluded));

  return {
    ...total,
    groups,
    unfinishedTasks: input.day === 'tomorrow' ? findUnfinishedTasks(input, planTasks) : [],
    listIds,
    includesOverdue,
    overdueCount: selectedListTasks.filter(({ inclusionReason }) => inclusionReason === 'overdue').length,
    slotCount: Math.min(input.scope.k, total.plannedCount),
  };
}
