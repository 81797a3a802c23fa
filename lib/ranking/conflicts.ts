import { findCycleClosingEdges } from './cycles';
import { buildGraph } from './graph';
import type { ComparisonGraph } from './graph';
import { compareNewestFirst } from './order';
import type { ComparisonInput, Edge } from './types';
import { getVisibleComparisons } from './visibility';

type ConflictReason = 'superseded' | 'cycle';

/** Returns every comparison for which a newer one joins the same two tasks, in either direction. */
function findSupersededComparisons({ nodes, edges }: ComparisonGraph): Edge[] {
  const supersededComparisons: Edge[] = [];
  const newestByPair = new Map<number, Edge>();
  const nodeCount = nodes.length;
  const getPairKey = (left: number, right: number) =>
    left < right ? left * nodeCount + right : right * nodeCount + left;
  for (const { comparison, winner, loser } of edges) {
    const pairKey = getPairKey(winner.index, loser.index);
    const other = newestByPair.get(pairKey);
    const isNewest = !other || compareNewestFirst(comparison, other) < 0;
    if (isNewest) newestByPair.set(pairKey, comparison);
    if (other) supersededComparisons.push(isNewest ? other : comparison);
  }
  return supersededComparisons;
}

/** Returns the comparisons that lose to newer ones, each with its reason. */
export function findConflicts(comparisons: Edge[]): Map<Edge, ConflictReason> {
  const graph = buildGraph(comparisons);
  const conflicts = new Map<Edge, ConflictReason>();
  for (const edge of findCycleClosingEdges(graph)) conflicts.set(edge.comparison, 'cycle');
  for (const comparison of findSupersededComparisons(graph)) conflicts.set(comparison, 'superseded');
  return conflicts;
}

/** Returns the comparisons that decide the scope's ranking: acyclic, one per pair, in stored order. */
export function getEffectiveComparisons<E extends Edge>(input: ComparisonInput<E>): E[] {
  const comparisons = getVisibleComparisons(input);
  const conflicts = findConflicts(comparisons);
  return conflicts.size === 0 ? comparisons : comparisons.filter((comparison) => !conflicts.has(comparison));
}
