import { getDeadline } from '@/lib/dates/dueDate';
import { DAY_MS, HOUR_MS } from '@/lib/dates/duration';
import type { Comparison } from '@/types/comparison';
import type { OpenReview } from '@/types/review';
import type { Task } from '@/types/task';

import { findCycleClosingEdges } from './cycles';
import { buildGraph } from './graph';
import type { GraphEdge } from './graph';
import { compareNewestFirst, sortByTieOrder } from './order';
import { createAncestorCounter, findShortestPath } from './reachability';
import type { Ranking } from './types';
import { getVisibleComparisons } from './visibility';

const DUE_SOON_MS = 48 * HOUR_MS;
const MAX_LOSS_AGE_MS = 7 * DAY_MS;
const MAX_WIN_AGE_MS = 14 * DAY_MS;

interface HealthInput {
  ranking: Ranking;
  comparisons: readonly Comparison[];
  openReviews?: readonly OpenReview[];
  now: number;
}

export interface Cycle {
  /** Each task beat the next, and the last beat the first in `oldestComparison`. */
  taskIds: string[];
  oldestComparison: Comparison;
}

export interface BuriedTask {
  task: Task;
  newestLossAt: number;
}

export interface WeakTopTask {
  task: Task;
  reason: 'stale' | 'onlyTies';
  newestWinAt: number;
}

/** Returns cycles among the stored comparisons. Deleting every `oldestComparison` leaves none. */
export function findCycles(
  comparisons: readonly Comparison[],
  openReviews: readonly OpenReview[] = [],
): Cycle[] {
  const visibleComparisons = getVisibleComparisons({ comparisons, openReviews });
  const graph = buildGraph(visibleComparisons);
  return findCycleClosingEdges(graph).map((oldestEdge) => {
    const isNewer = (edge: GraphEdge) => compareNewestFirst(edge.comparison, oldestEdge.comparison) < 0;
    return {
      taskIds: findShortestPath(oldestEdge.loser, oldestEdge.winner, isNewer),
      oldestComparison: visibleComparisons[graph.edges.indexOf(oldestEdge)],
    };
  });
}

/** Returns the urgent tasks that old losses keep out of the top `k`, soonest due first. */
export function findBuriedTasks(input: HealthInput & { k: number }): BuriedTask[] {
  const { ranking, comparisons, openReviews, now, k } = input;
  const edges = getVisibleComparisons({ comparisons, openReviews });
  const candidateIds = new Set(ranking.rankedTasks.concat(ranking.otherTasks).map((task) => task.id));
  const countCandidatesAbove = createAncestorCounter(edges, candidateIds, k);
  const newestLossTimes = new Map<string, number>();
  for (const { loserId, createdAt } of edges) {
    newestLossTimes.set(loserId, Math.max(createdAt, newestLossTimes.get(loserId) ?? createdAt));
  }

  const urgentTasks = ranking.otherTasks.filter(
    (task) => (getDeadline(task) ?? Infinity) - now <= DUE_SOON_MS,
  );
  return sortByTieOrder(urgentTasks)
    .map((task) => ({ task, newestLossAt: newestLossTimes.get(task.id) ?? now }))
    .filter(
      ({ task, newestLossAt }) => now - newestLossAt > MAX_LOSS_AGE_MS && countCandidatesAbove(task.id) === k,
    );
}

/** Returns the confirmed #1 if its wins are old or all ties. A single candidate has nothing to review. */
export function findWeakTopTask({ ranking, comparisons, openReviews, now }: HealthInput): WeakTopTask | null {
  const { rankedTasks, otherTasks } = ranking;
  if (rankedTasks.length === 0 || rankedTasks.length + otherTasks.length === 1) return null;

  const [task] = rankedTasks;
  const storedWins = comparisons.filter(({ winnerId }) => winnerId === task.id);
  const wins = getVisibleComparisons({ comparisons: storedWins, openReviews }).sort(compareNewestFirst);
  if (wins.length === 0) return null;

  const newestWinAt = wins[0].createdAt;
  if (now - newestWinAt > MAX_WIN_AGE_MS) return { task, reason: 'stale', newestWinAt };
  return wins.every((win) => win.isTie) ? { task, reason: 'onlyTies', newestWinAt } : null;
}
