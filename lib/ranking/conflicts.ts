import { findCycleClosingEdges } from './cycles';
import { buildGraph, getOrAddNode } from './graph';
import type { ComparisonGraph } from './graph';
import { compareNewestFirst } from './order';
import type { ComparisonInput, Edge } from './types';
import { getVisibleComparisons } from './visibility';

type ConflictReason = 'superseded' | 'cycle';

/** Returns every edge for which a newer one joins the same two tasks, in either direction. */
function findSupersededEdges<E extends Edge>(edges: E[], graph: ComparisonGraph): E[] {
  const supersededEdges: E[] = [];
  const newestEdgesByPair = new Map<number, E>();
  for (const edge of edges) {
    const winnerIndex = getOrAddNode(graph, edge.winnerId).index;
    const loserIndex = getOrAddNode(graph, edge.loserId).index;
    const pairKey =
      Math.min(winnerIndex, loserIndex) * graph.nodes.length + Math.max(winnerIndex, loserIndex);
    const otherEdge = newestEdgesByPair.get(pairKey);
    const isNewest = otherEdge === undefined || compareNewestFirst(edge, otherEdge) < 0;
    if (isNewest) newestEdgesByPair.set(pairKey, edge);
    if (otherEdge !== undefined) supersededEdges.push(isNewest ? otherEdge : edge);
  }
  return supersededEdges;
}

/** Returns the edges that lose to newer ones, each with its reason. */
export function findConflicts<E extends Edge>(edges: E[]): Map<E, ConflictReason> {
  const graph = buildGraph(edges);
  const conflicts = new Map<E, ConflictReason>();
  for (const edge of findCycleClosingEdges(edges, graph)) conflicts.set(edge, 'cycle');
  for (const edge of findSupersededEdges(edges, graph)) conflicts.set(edge, 'superseded');
  return conflicts;
}

/** Returns the comparisons that decide the scope's ranking: acyclic, one per pair, in stored order. */
export function getEffectiveComparisons<E extends Edge>(input: ComparisonInput<E>): E[] {
  const edges = getVisibleComparisons(input);
  const conflicts = findConflicts(edges);
  return conflicts.size === 0 ? edges : edges.filter((edge) => !conflicts.has(edge));
}
