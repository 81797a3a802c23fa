import partition from 'lodash/partition';
import xor from 'lodash/xor';

import type { PlanTask } from './planTasks';

/** The unsaved differences from the stored day. Lists and tasks that arrive meanwhile keep their defaults. */
export interface PlanDraft {
  toggledListIds: string[];
  isOverdueToggled: boolean;
  inclusionByTaskId: ReadonlyMap<string, boolean>;
}

export const EMPTY_PLAN_DRAFT: PlanDraft = {
  toggledListIds: [],
  isOverdueToggled: false,
  inclusionByTaskId: new Map(),
};

export function hasPlanChanges(draft: PlanDraft): boolean {
  return draft.toggledListIds.length > 0 || draft.isOverdueToggled || draft.inclusionByTaskId.size > 0;
}

export function toggleList(draft: PlanDraft, listId: string): PlanDraft {
  return { ...draft, toggledListIds: xor(draft.toggledListIds, [listId]) };
}

export function toggleOverdue(draft: PlanDraft): PlanDraft {
  return { ...draft, isOverdueToggled: !draft.isOverdueToggled };
}

/** Adds each of `planTasks` that is not in the day, and removes each that is. */
export function toggleTasks(draft: PlanDraft, planTasks: PlanTask[]): PlanDraft {
  const inclusionByTaskId = new Map(draft.inclusionByTaskId);
  for (const { task, isIncluded, isIncludedByDefault } of planTasks) {
    if (isIncluded === isIncludedByDefault) inclusionByTaskId.set(task.id, !isIncluded);
    else inclusionByTaskId.delete(task.id);
  }
  return { ...draft, inclusionByTaskId };
}

export function getMembershipChanges({ inclusionByTaskId }: PlanDraft) {
  const taskIds = [...inclusionByTaskId.keys()];
  const [addedTaskIds, removedTaskIds] = partition(taskIds, (taskId) => inclusionByTaskId.get(taskId));
  return { addedTaskIds, removedTaskIds };
}
