import { DAY_KINDS, getDayDate } from '@/lib/scopes/days';
import {
  answerComparison,
  deleteComparisonsById,
  makeTopTask,
  reassessTasks,
} from '@/stores/actions/comparisons';
import { savePlan } from '@/stores/actions/days';
import { redoChange, undoChange } from '@/stores/actions/history';
import { cancelReview, startReview } from '@/stores/actions/reviews';
import { createWorkspace, deleteWorkspace, editWorkspace } from '@/stores/actions/scopes';
import { completeTasks } from '@/stores/actions/tasks';
import type { AppStore } from '@/stores/appStore';
import { selectRanking } from '@/stores/selectors/ranking';
import {
  selectOpenReview,
  selectOpenReviews,
  selectScopes,
  selectWorkspaces,
} from '@/stores/selectors/scopes';
import { DEFAULT_LIST_ID } from '@/test/builders';
import { pickRandomItem, shuffleItems } from '@/test/random';

export const TASK_IDS = ['A', 'B', 'C', 'D', 'E', 'F'];
/** The only task that is ever completed, so only its records may expire. */
export const COMPLETABLE_TASK_ID = 'F';

type RandomAction = (store: AppStore, getRandom: () => number) => void;

function pickScopeId(store: AppStore, getRandom: () => number): string {
  return pickRandomItem(selectScopes(store.getState()), getRandom).id;
}

function answerAnyPair(store: AppStore, getRandom: () => number): void {
  const [winnerId, loserId] = shuffleItems(TASK_IDS, getRandom);
  answerComparison(store, { scopeId: pickScopeId(store, getRandom), winnerId, loserIds: [loserId] });
}

function deleteAnyComparison(store: AppStore, getRandom: () => number): void {
  const comparisons = store.getState().comparisons.filter(({ deleted }) => !deleted);
  if (comparisons.length > 0) deleteComparisonsById(store, [pickRandomItem(comparisons, getRandom).id]);
}

/** Starts or continues a review, and gives up to five of its answers. */
function answerReview(store: AppStore, getRandom: () => number): void {
  const scopeId = selectOpenReviews(store.getState())[0]?.scopeId ?? pickScopeId(store, getRandom);
  startReview(store, scopeId);
  for (let count = pickRandomItem([1, 2, 5], getRandom); count > 0; count -= 1) {
    const [winner, loser] = shuffleItems(selectRanking(store.getState(), scopeId).nextChoices, getRandom);
    if (!loser || !selectOpenReview(store.getState(), scopeId)) return;
    answerComparison(store, { scopeId, winnerId: winner.id, loserIds: [loser.id] });
  }
}

export function cancelOpenReviews(store: AppStore): void {
  selectOpenReviews(store.getState()).forEach(({ scopeId }) => cancelReview(store, scopeId));
}

function planAnyDay(store: AppStore, getRandom: () => number): void {
  const day = pickRandomItem(DAY_KINDS, getRandom);
  const [addedTaskId, removedTaskId] = shuffleItems(TASK_IDS, getRandom);
  savePlan(store, {
    day,
    date: getDayDate(day, store.getNow()),
    listIds: getRandom() < 0.8 ? [DEFAULT_LIST_ID] : [],
    includesOverdue: true,
    addedTaskIds: [addedTaskId],
    removedTaskIds: [removedTaskId],
  });
}

function changeAnyWorkspace(store: AppStore, getRandom: () => number): void {
  const workspace = pickRandomItem([...selectWorkspaces(store.getState()), undefined], getRandom);
  const k = pickRandomItem([1, 2, 3, 4], getRandom);
  const fields = { name: `Top ${k} ✓`, description: null, k, listIds: [DEFAULT_LIST_ID] };
  if (!workspace) createWorkspace(store, fields);
  else if (getRandom() < 0.3) deleteWorkspace(store, workspace.id);
  else editWorkspace(store, workspace.id, fields);
}

/** An action is repeated to make it more likely. */
const ACTIONS: RandomAction[] = [
  ...Array<RandomAction>(5).fill(answerAnyPair),
  ...Array<RandomAction>(3).fill(undoChange),
  ...Array<RandomAction>(2).fill(deleteAnyComparison),
  ...Array<RandomAction>(2).fill(answerReview),
  ...Array<RandomAction>(2).fill(planAnyDay),
  ...Array<RandomAction>(3).fill(changeAnyWorkspace),
  redoChange,
  cancelOpenReviews,
  (store, getRandom) => makeTopTask(store, 'today', pickRandomItem(TASK_IDS, getRandom)),
  (store, getRandom) => reassessTasks(store, null, [pickRandomItem(TASK_IDS, getRandom)]),
  (store) => completeTasks(store, [COMPLETABLE_TASK_ID]),
];

export function performRandomAction(store: AppStore, getRandom: () => number): void {
  pickRandomItem(ACTIONS, getRandom)(store, getRandom);
}
