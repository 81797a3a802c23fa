import type { OpenReview } from '@/types/review';

import { findCycleClosingEdges } from './cycles';
import { buildGraph } from './graph';
import type { ComparisonGraph } from './graph';
import type { ComparisonInput, Edge } from './types';

/** True for an active comparison, and for one that is deleted only because one of its tasks is finished. */
export function carriesPath({ deleted, deletedReason }: Edge): boolean {
  return !deleted || deletedReason === 'taskCompleted' || deletedReason === 'taskDeleted';
}

export function isInOpenReview(comparison: Edge, openReviews: readonly OpenReview[]): boolean {
  return openReviews.some(
    (review) => review.scopeId === comparison.scopeId && comparison.createdAt >= review.reviewStartedAt,
  );
}

/**
 * Returns the path-carrying comparisons that the scope sees. A review also sees the answers given in other
 * scopes since it started: cleanup will apply them when it ends, and they must not displace its #1 then.
 */
export function getVisibleComparisons<E extends Edge>(input: ComparisonInput<E>): E[] {
  const { comparisons, scopeId, openReviews = [] } = input;
  const ownReview = openReviews.find((review) => review.scopeId === scopeId);
  const otherReviews = openReviews.filter((review) => review !== ownReview);
  const minCreatedAt = input.reviewStartedAt ?? ownReview?.reviewStartedAt ?? -Infinity;
  return comparisons.filter(
    (comparison) =>
      carriesPath(comparison) &&
      comparison.createdAt >= minCreatedAt &&
      (otherReviews.length === 0 || !isInOpenReview(comparison, otherReviews)),
  );
}

/** Returns the graph of the visible comparisons, without those that would close a cycle. */
export function buildAcyclicGraph(input: ComparisonInput, firstTaskIds: string[] = []): ComparisonGraph {
  const comparisons = getVisibleComparisons(input);
  const graph = buildGraph(comparisons, firstTaskIds);
  const skippedComparisons = new Set(findCycleClosingEdges(graph).map((edge) => edge.comparison));
  if (skippedComparisons.size === 0) return graph;
  const acyclicComparisons = comparisons.filter((comparison) => !skippedComparisons.has(comparison));
  return buildGraph(acyclicComparisons, firstTaskIds);
}
