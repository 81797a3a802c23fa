import { DAY_NAMES, getDayDate } from '@/lib/scopes/days';
import { buildListSelection } from '@/lib/scopes/listSelection';
import { setMemberships } from '@/lib/scopes/memberships';
import { describeTasks } from '@/lib/tasks/quotedTitles';
import type { AppStore } from '@/stores/appStore';
import { commitChange } from '@/stores/commitChange';
import { selectTasks } from '@/stores/selectors/tasks';
import type { DayKind } from '@/types/scope';

import { updateScope } from './scopes';

function setDayMembership(store: AppStore, day: DayKind, taskIds: string[], removed: boolean): void {
  const state = store.getState();
  const tasks = selectTasks(state, taskIds);
  const fields = { scopeKind: day, date: getDayDate(day, store.getNow()), removed, isDeferred: false };
  commitChange(store, {
    actionName: removed ? 'Remove' : 'Add to Day',
    message: `${removed ? 'Removed from' : 'Added to'} ${DAY_NAMES[day]}: ${describeTasks(tasks)}`,
    tables: { dayMemberships: setMemberships(state.dayMemberships, tasks, fields, store.createId) },
  });
}

export function addTasksToDay(store: AppStore, day: DayKind, taskIds: string[]): void {
  setDayMembership(store, day, taskIds, false);
}

export function removeTasksFromDay(store: AppStore, day: DayKind, taskIds: string[]): void {
  setDayMembership(store, day, taskIds, true);
}

interface DayPlan {
  day: DayKind;
  /** The date that the plan was opened for. It differs from the day's date when midnight has passed since. */
  date: string;
  listIds: string[];
  includesOverdue: boolean;
  addedTaskIds: string[];
  removedTaskIds: string[];
}

export function savePlan(store: AppStore, plan: DayPlan): void {
  const state = store.getState();
  const fields = { scopeKind: plan.day, date: plan.date, isDeferred: false };
  const addedTasks = selectTasks(state, plan.addedTaskIds);
  const removedTasks = selectTasks(state, plan.removedTaskIds);
  const withAdditions = setMemberships(
    state.dayMemberships,
    addedTasks,
    { ...fields, removed: false },
    store.createId,
  );
  commitChange(store, {
    actionName: 'Plan',
    message: `${DAY_NAMES[plan.day]} is planned`,
    tables: {
      dayMemberships: setMemberships(
        withAdditions,
        removedTasks,
        { ...fields, removed: true },
        store.createId,
      ),
      scopes: updateScope(state.scopes, plan.day, (scope) => ({
        ...buildListSelection(scope, plan.listIds, state.lists),
        includesOverdue: plan.includesOverdue,
      })),
    },
  });
}

/** Records the answer to Today's one-time offer to leave out overdue tasks. */
export function answerOverdueOffer(store: AppStore, includesOverdue: boolean): void {
  store.setState(({ preferences }) => ({ preferences: { ...preferences, hasAnsweredOverdueOffer: true } }));
  commitChange(store, {
    actionName: 'Plan',
    message: 'Overdue tasks moved to their own section',
    tables: { scopes: updateScope(store.getState().scopes, 'today', () => ({ includesOverdue })) },
  });
}
