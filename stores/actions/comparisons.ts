import {
  cleanUpComparisons,
  createComparison,
  deleteComparisons,
  type ExplanationRow,
  findIntermediateTaskIds,
  findUndefeatedTasks,
  getVisibleComparisons,
  type RankingInput,
  recordComparisons,
} from '@/lib/ranking';
import { describeIntermediateTask, describeTasks, quoteTitle } from '@/lib/tasks/quotedTitles';
import { formatCount } from '@/lib/text/plural';
import type { AppState, AppStore } from '@/stores/appStore';
import { commitChange } from '@/stores/commitChange';
import { selectRankingInput } from '@/stores/selectors/ranking';
import { selectOpenReviews, selectScopeTasks } from '@/stores/selectors/scopes';
import { selectTask, selectTasks } from '@/stores/selectors/tasks';
import { getNextVersion } from '@/stores/selectors/timestamps';
import type { Comparison } from '@/types/comparison';

interface Answer {
  scopeId: string;
  winnerId: string;
  loserIds: string[];
  isTie?: boolean;
}

function recordAnswer(
  store: AppStore,
  comparisons: Comparison[],
  { scopeId, winnerId, loserIds, isTie = false }: Answer,
): Comparison[] {
  const { updatedAt: createdAt, updatedBy: deviceId } = getNextVersion(store);
  const newComparisons = loserIds.map((loserId) =>
    createComparison({
      id: store.createId(),
      scopeId,
      winnerId,
      loserId,
      createdAt,
      deviceId,
      source: 'app',
      isTie,
    }),
  );
  return recordComparisons(comparisons, newComparisons, selectOpenReviews(store.getState()));
}

/** Deletes the matches that `visibility` sees. A `reviewStartedAt` of 0 includes those from before an open review. */
function deleteVisibleComparisons(
  state: AppState,
  visibility: Pick<RankingInput, 'scopeId' | 'reviewStartedAt'>,
  isMatch: (comparison: Comparison) => boolean,
): Comparison[] {
  const comparisons = state.comparisons.filter(isMatch);
  const openReviews = selectOpenReviews(state);
  const visibleMatches = new Set(getVisibleComparisons({ ...visibility, comparisons, openReviews }));
  return deleteComparisons(state.comparisons, (comparison) => visibleMatches.has(comparison));
}

export function answerComparison(store: AppStore, answer: Answer): void {
  commitChange(store, {
    actionName: 'Compare',
    tables: { comparisons: recordAnswer(store, store.getState().comparisons, answer) },
  });
}

export function makeTopTask(store: AppStore, scopeId: string, taskId: string): void {
  const state = store.getState();
  const task = selectTask(state, taskId);
  if (!task) return;

  const comparisons = deleteVisibleComparisons(
    state,
    { scopeId, reviewStartedAt: 0 },
    ({ loserId }) => loserId === task.id,
  );
  const loserIds = findUndefeatedTasks({ ...selectRankingInput(state, scopeId), comparisons })
    .map(({ id }) => id)
    .filter((id) => id !== task.id);
  commitChange(store, {
    actionName: 'Make #1',
    message: `Now #1: ${quoteTitle(task)}`,
    tables: { comparisons: recordAnswer(store, comparisons, { scopeId, winnerId: task.id, loserIds }) },
  });
}

export function deleteComparisonsById(store: AppStore, comparisonIds: string[], message?: string): void {
  const ids = new Set(comparisonIds);
  commitChange(store, {
    actionName: 'Delete',
    message: message ?? `Deleted ${formatCount(ids.size, 'comparison')}`,
    tables: { comparisons: deleteComparisons(store.getState().comparisons, ({ id }) => ids.has(id)) },
  });
}

/** Deletes the row's comparison, and says so when its order still follows from other comparisons. */
export function deleteTopTaskWin(
  store: AppStore,
  scopeId: string,
  { comparison, beatenTask }: ExplanationRow,
): void {
  const state = store.getState();
  const comparisons = state.comparisons.filter(({ id }) => id !== comparison.id);
  const input = { ...selectRankingInput(state, scopeId), comparisons };
  const intermediateId = findIntermediateTaskIds(input, comparison.winnerId, beatenTask.id)?.at(0);
  const message =
    intermediateId &&
    `Still ahead of ${quoteTitle(beatenTask)}, through ${describeIntermediateTask(selectTask(state, intermediateId))}`;
  deleteComparisonsById(store, [comparison.id], message);
}

/**
 * Deletes every comparison of the tasks, including those with finished tasks. During a review of the scope it keeps
 * the comparisons from before the review, which Cancel restores.
 */
export function reassessTasks(store: AppStore, scopeId: string | null, taskIds: string[]): void {
  const state = store.getState();
  const tasks = selectTasks(state, taskIds);
  const ids = new Set(tasks.map((task) => task.id));
  commitChange(store, {
    actionName: 'Reassess',
    message: `Reassessing ${describeTasks(tasks)}`,
    tables: {
      comparisons: deleteVisibleComparisons(
        state,
        { scopeId: scopeId ?? undefined },
        ({ winnerId, loserId }) => ids.has(winnerId) || ids.has(loserId),
      ),
    },
  });
}

export function deleteTaskLosses(store: AppStore, taskId: string): void {
  const state = store.getState();
  commitChange(store, {
    actionName: 'Reassess',
    message: `Reassessing ${describeTasks(selectTasks(state, [taskId]))}`,
    tables: { comparisons: deleteVisibleComparisons(state, {}, ({ loserId }) => loserId === taskId) },
  });
}

export function resetScope(store: AppStore, scopeId: string): void {
  const state = store.getState();
  const candidateIds = new Set(selectScopeTasks(state, scopeId).candidates.map((task) => task.id));
  commitChange(store, {
    actionName: 'Reset',
    message: 'Comparisons reset',
    tables: {
      comparisons: deleteVisibleComparisons(state, { scopeId, reviewStartedAt: 0 }, ({ loserId }) =>
        candidateIds.has(loserId),
      ),
    },
  });
}

/** Deletes the oldest comparison of each stored cycle. */
export function removeCycles(store: AppStore): void {
  const state = store.getState();
  commitChange(store, {
    actionName: 'Fix Cycle',
    message: 'Deleted the oldest conflicting answer',
    tables: {
      comparisons: cleanUpComparisons(state.comparisons, getNextVersion(store), selectOpenReviews(state)),
    },
  });
}
