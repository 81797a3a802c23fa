import isEqual from 'lodash/isEqual';

import { DAY_MS } from '@/lib/dates/duration';
import { quoteTitle } from '@/lib/tasks/quotedTitles';
import { getActionAge, isSameOccurrence, UNDO_INTERVAL_MS } from '@/lib/widgets/pendingActions';
import { replayAnswer } from '@/lib/widgets/replay';
import type { AppState, AppStore } from '@/stores/appStore';
import { commitChange } from '@/stores/commitChange';
import { closeReview } from '@/stores/finishResolvedReviews';
import { selectOpenReviews } from '@/stores/selectors/scopes';
import { selectCurrentTaskId, selectFinishedTasks } from '@/stores/selectors/tasks';
import { selectWidgetTasks } from '@/stores/selectors/widgets';
import type { Task } from '@/types/task';
import type { CompareAction, CompleteAction, PendingWidgetAction } from '@/types/widgetAction';

/** The extra second lets the file of a last-moment undo tap reach the disk. */
export const COMPLETION_DELAY_MS = UNDO_INTERVAL_MS + 1_000;
const ABSENT_TASK_TIMEOUT_MS = 30 * DAY_MS;

function findOpenTask(state: AppState, { payload }: CompleteAction): Task | undefined {
  const taskId = selectCurrentTaskId(state, payload.taskId);
  return selectWidgetTasks(state).find((task) => task.id === taskId);
}

/** A task that is neither open nor known to be finished can return with a later fetch. */
function isTaskAbsent(state: AppState, completion: CompleteAction): boolean {
  const taskId = selectCurrentTaskId(state, completion.payload.taskId);
  return !findOpenTask(state, completion) && !selectFinishedTasks(state).some(({ id }) => id === taskId);
}

function findTaskToComplete(state: AppState, completion: CompleteAction): Task | undefined {
  const task = findOpenTask(state, completion);
  return task && isSameOccurrence(task, completion) ? task : undefined;
}

function applyAnswer(store: AppStore, answer: CompareAction): void {
  const state = store.getState();
  const openReviews = selectOpenReviews(state);
  const winnerId = selectCurrentTaskId(state, answer.payload.winnerId);
  const loserId = selectCurrentTaskId(state, answer.payload.loserId);
  const payload = { ...answer.payload, winnerId, loserId };

  const result = replayAnswer(
    { comparisons: state.comparisons, openReviews },
    { ...answer, payload },
    state.deviceId,
  );
  const reviews =
    result.openReviews === openReviews ? state.reviews : closeReview(state.reviews, payload.scopeId);
  commitChange(store, { actionName: 'Compare', tables: { comparisons: result.comparisons, reviews } });
}

function applyCompletion(store: AppStore, completion: CompleteAction): void {
  const task = findTaskToComplete(store.getState(), completion);
  if (!task) return;
  commitChange(store, {
    actionName: 'Complete',
    message: `Completed ${quoteTitle(task)}`,
    operations: [{ kind: 'complete', task }],
    writeIds: [completion.id],
    createdAt: completion.createdAt,
  });
}

function hideCompletedTasks(store: AppStore, undoableWidgetCompletions: CompleteAction[]): void {
  const state = store.getState();
  if (isEqual(undoableWidgetCompletions, state.undoableWidgetCompletions)) return;
  const tasks = undoableWidgetCompletions.flatMap(
    (completion) => findTaskToComplete(state, completion) ?? [],
  );
  store.setState({ undoableWidgetCompletions, widgetCompletedTaskIds: tasks.map((task) => task.id) });
}

/**
 * Commits each of the effective `actions` as its own undo step, and returns the completions that have to wait.
 *
 * @param readAt The time just before the action files were read. An undo tap after it is not in `actions`.
 */
export function applyWidgetActions(store: AppStore, actions: PendingWidgetAction[], readAt: number) {
  const undoableCompletions: CompleteAction[] = [];
  const absentTaskCompletions: CompleteAction[] = [];
  for (const action of actions) {
    const age = getActionAge(action, readAt);
    if (action.kind === 'compare') {
      applyAnswer(store, action);
    } else if (age < COMPLETION_DELAY_MS) {
      undoableCompletions.push(action);
    } else if (age < ABSENT_TASK_TIMEOUT_MS && isTaskAbsent(store.getState(), action)) {
      absentTaskCompletions.push(action);
    } else {
      applyCompletion(store, action);
    }
  }
  hideCompletedTasks(store, undoableCompletions);
  return { undoableCompletions, absentTaskCompletions };
}
