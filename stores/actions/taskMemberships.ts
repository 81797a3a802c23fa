import { indexById } from '@/lib/collections';
import { getCalendarDate } from '@/lib/dates/calendarDate';
import { getDueCalendarDate } from '@/lib/dates/dueDate';
import { getDayDate } from '@/lib/scopes/days';
import { getSelectedLists } from '@/lib/scopes/listSelection';
import { rescheduleMembership, setMemberships } from '@/lib/scopes/memberships';
import type { AppStore } from '@/stores/appStore';
import { selectScope } from '@/stores/selectors/scopes';
import { selectTasksById } from '@/stores/selectors/tasks';
import type { DayMembership } from '@/types/dayMembership';
import type { Task } from '@/types/task';

export interface ScheduleOptions {
  /** True when the due date came from the Later today preset. */
  isDeferred?: boolean;
}

/** Returns the day memberships that fit `rescheduledTasks`, which hold their new due dates. */
export function rescheduleMemberships(
  store: AppStore,
  rescheduledTasks: Task[],
  { isDeferred }: ScheduleOptions = {},
): DayMembership[] {
  const state = store.getState();
  const date = getCalendarDate(store.getNow());
  const rescheduledTasksById = indexById(rescheduledTasks);
  const memberships = state.dayMemberships.map((membership) => {
    const previousDue = selectTasksById(state).get(membership.taskId);
    const due = rescheduledTasksById.get(membership.taskId);
    if (!previousDue || !due || membership.deleted) return membership;
    return rescheduleMembership(membership, { previousDue, due }, date);
  });
  if (!isDeferred) return memberships;

  const fields = { scopeKind: 'today', date, removed: false, isDeferred } as const;
  return setMemberships(memberships, rescheduledTasks, fields, store.createId);
}

/** Returns the day memberships that keep a new task visible on the day it was added to, whatever its list. */
export function addNewTaskMembership(store: AppStore, task: Task, scopeId: string): DayMembership[] {
  const state = store.getState();
  const scope = selectScope(state, scopeId);
  if (!scope || scope.kind === 'workspace') return state.dayMemberships;

  const date = getDayDate(scope.kind, store.getNow());
  const isListSelected = getSelectedLists(scope, state.lists).some((list) => list.id === task.listId);
  if (isListSelected || getDueCalendarDate(task) !== date) return state.dayMemberships;
  const fields = { scopeKind: scope.kind, date, removed: false, isDeferred: false };
  return setMemberships(state.dayMemberships, [task], fields, store.createId);
}
