import { carriesPath, findReachableIds, getEffectiveComparisons, isInOpenReview } from '@/lib/ranking';
import type { Comparison } from '@/types/comparison';
import type { OpenReview } from '@/types/review';
import type { Task } from '@/types/task';

/** Returns the comparisons that lie on a path from one of `tasks` to another. */
export function findConnectingComparisons(comparisons: Comparison[], tasks: Task[]): Comparison[] {
  const taskIds = new Set(tasks.map((task) => task.id));
  const beatenIds = findReachableIds(comparisons, taskIds, 'losers');
  const reachedComparisons = comparisons.filter(
    ({ winnerId }) => taskIds.has(winnerId) || beatenIds.has(winnerId),
  );
  const winnerIds = findReachableIds(reachedComparisons, taskIds, 'winners');
  return reachedComparisons.filter(({ loserId }) => taskIds.has(loserId) || winnerIds.has(loserId));
}

/** Returns the comparisons that can affect the order of `openTasks`: the acyclic ones and those of open reviews. */
export function findRelevantComparisons(
  comparisons: Comparison[],
  openReviews: OpenReview[],
  openTasks: Task[],
): Comparison[] {
  const reviewComparisons = comparisons.filter(
    (comparison) => carriesPath(comparison) && isInOpenReview(comparison, openReviews),
  );
  const effectiveComparisons = getEffectiveComparisons({ comparisons, openReviews });
  return findConnectingComparisons([...effectiveComparisons, ...reviewComparisons], openTasks);
}
