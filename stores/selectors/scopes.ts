import sortBy from 'lodash/sortBy';

import { countCompletedTasks } from '@/lib/scopes/completedCount';
import { createEmptyScopeTasks, getScopeTasks } from '@/lib/scopes/scopeTasks';
import type { AppState } from '@/stores/appStore';
import type { OpenReview } from '@/types/review';
import type { DayKind, Scope } from '@/types/scope';

import { createScopeSelector, createSelector } from './createSelector';
import { selectFinishedTasks, selectOpenTasks } from './tasks';

export function selectScope(state: AppState, scopeId: string): Scope | undefined {
  return state.scopes.find((scope) => scope.id === scopeId && !scope.deleted);
}

/** Returns Today, Tomorrow and then the workspaces in creation order. */
export const selectScopes = createSelector([(state) => state.scopes], (scopes) =>
  sortBy(scopes, 'createdAt', 'id').filter((scope) => !scope.deleted),
);

export const selectWorkspaces = createSelector([selectScopes], (scopes) =>
  scopes.filter((scope) => scope.kind === 'workspace'),
);

export const selectOpenReviews = createSelector([(state) => state.reviews], (reviews): OpenReview[] =>
  reviews
    .filter((review) => !review.deleted)
    .map(({ id, reviewStartedAt }) => ({ scopeId: id, reviewStartedAt })),
);

export function selectOpenReview(state: AppState, scopeId: string): OpenReview | undefined {
  return selectOpenReviews(state).find((review) => review.scopeId === scopeId);
}

export const selectScopeTasksInput = createScopeSelector((scopeId) =>
  createSelector(
    [
      (state) => selectScope(state, scopeId),
      selectOpenTasks,
      (state) => state.lists,
      (state) => state.dayMemberships,
      selectFinishedTasks,
      (state) => state.now,
    ],
    (scope, tasks, lists, dayMemberships, finishedTasks, now) =>
      scope && { scope, tasks, lists, dayMemberships, finishedTasks, now },
  ),
);

/** An unknown or deleted scope has no tasks. */
export const selectScopeTasks = createScopeSelector((scopeId) =>
  createSelector([(state) => selectScopeTasksInput(state, scopeId)], (input) =>
    input ? getScopeTasks(input) : createEmptyScopeTasks(),
  ),
);

/** Returns false for a task that is only in Today's Overdue section. */
export function selectIsTaskInDay(state: AppState, day: DayKind, taskId: string): boolean {
  const { candidates, laterTasks, upcomingTasks } = selectScopeTasks(state, day);
  return [candidates, laterTasks, upcomingTasks].some((tasks) => tasks.some(({ id }) => id === taskId));
}

export function selectCompletedCount(state: AppState, scopeId: string): number {
  const input = selectScopeTasksInput(state, scopeId);
  if (!input) return 0;
  const widgetCompletedTasks = state.fetchedTasks
    .filter((task) => state.widgetCompletedTaskIds.includes(task.id))
    .map((task) => ({ ...task, reason: 'taskCompleted', finishedAt: state.now }) as const);
  return countCompletedTasks({ ...input, finishedTasks: [...input.finishedTasks, ...widgetCompletedTasks] });
}
