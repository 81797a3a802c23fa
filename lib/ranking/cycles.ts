import { eliminateNodes, startElimination } from './elimination';
import { addEdge, buildGraph, getOrAddNode } from './graph';
import type { ComparisonGraph, Direction, GraphNode } from './graph';
import { compareNewestFirst } from './order';
import type { Edge } from './types';

/** With no candidates, elimination stops only at a cycle. */
const matchNoNode = () => false;

/**
 * Returns task ids such that every cycle contains at least one of them. Taking the winners of the newest edges
 * yields at most one pivot per edge added since the graph was last acyclic.
 */
function findPivotIds(graph: ComparisonGraph, lossCounts: number[], edgesNewestFirst: Edge[]): string[] {
  const pivotIds: string[] = [];
  for (const { winnerId } of edgesNewestFirst) {
    const winner = getOrAddNode(graph, winnerId);
    if (lossCounts[winner.index] <= 0) continue;
    pivotIds.push(winnerId);
    lossCounts[winner.index] = 0;
    eliminateNodes([winner], lossCounts, matchNoNode);
  }
  return pivotIds;
}

/** Sets the bits of `mask` for `source` and every node reachable from it toward `direction`. */
function propagateMask(masks: bigint[], mask: bigint, source: GraphNode, direction: Direction): void {
  if (mask === 0n) return;
  const stack = [source];
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    const combinedMask = masks[node.index] | mask;
    if (combinedMask === masks[node.index]) continue;
    masks[node.index] = combinedMask;
    for (const neighbor of node[direction]) stack.push(neighbor);
  }
}

/**
 * Adds `edges` to an empty graph, newest first, and returns those that it skips because they would close a
 * cycle. `graph` is the graph of all `edges`; when it is acyclic, this takes one linear pass.
 *
 * An edge closes a cycle exactly when its loser reaches a pivot that reaches its winner. Each node keeps the
 * pivots above and below it as two bit masks, so that test needs no search.
 */
export function findCycleClosingEdges<E extends Edge>(edges: readonly E[], graph: ComparisonGraph): Set<E> {
  const skippedEdges = new Set<E>();
  const { lossCounts } = startElimination(graph, matchNoNode);
  if (lossCounts.every((lossCount) => lossCount === 0)) return skippedEdges;

  const remainingEdges = edges
    .filter((edge) => lossCounts[getOrAddNode(graph, edge.winnerId).index] > 0)
    .sort(compareNewestFirst);
  const pivotIds = findPivotIds(graph, lossCounts, remainingEdges);
  const acyclicGraph = buildGraph([], pivotIds);
  const pivotsAbove = graph.nodes.map((_, index) => (index < pivotIds.length ? 1n << BigInt(index) : 0n));
  const pivotsBelow = pivotsAbove.slice();

  for (const edge of remainingEdges) {
    const winner = getOrAddNode(acyclicGraph, edge.winnerId);
    const loser = getOrAddNode(acyclicGraph, edge.loserId);
    if ((pivotsAbove[winner.index] & pivotsBelow[loser.index]) !== 0n) {
      skippedEdges.add(edge);
      continue;
    }
    addEdge(winner, loser);
    propagateMask(pivotsAbove, pivotsAbove[winner.index], loser, 'losers');
    propagateMask(pivotsBelow, pivotsBelow[loser.index], winner, 'winners');
  }
  return skippedEdges;
}
