// Kahn's algorithm in steps. `lossCounts` holds each node's losses to nodes that are not yet eliminated.
import type { ComparisonGraph, GraphNode } from './graph';

export type NodePredicate = (node: GraphNode) => boolean;

/**
 * Subtracts the wins of `nodes` from `lossCounts` and returns the candidates that become undefeated. A
 * non-candidate that becomes undefeated is eliminated too, so paths run through it.
 */
export function eliminateNodes(
  nodes: GraphNode[],
  lossCounts: number[],
  isCandidate: NodePredicate,
): GraphNode[] {
  const undefeatedNodes: GraphNode[] = [];
  const stack = nodes.slice();
  for (let node = stack.pop(); node !== undefined; node = stack.pop()) {
    for (const loser of node.losers) {
      lossCounts[loser.index] -= 1;
      if (lossCounts[loser.index] !== 0) continue;
      if (isCandidate(loser)) undefeatedNodes.push(loser);
      else stack.push(loser);
    }
  }
  return undefeatedNodes;
}

/** Eliminates every non-candidate that no candidate has beaten, and returns the undefeated candidates. */
export function startElimination(
  graph: ComparisonGraph,
  isCandidate: NodePredicate,
): { undefeatedNodes: GraphNode[]; lossCounts: number[] } {
  const lossCounts = graph.nodes.map((node) => node.winners.length);
  const sourceNodes = graph.nodes.filter((node) => node.winners.length === 0);
  const nonCandidateNodes = sourceNodes.filter((node) => !isCandidate(node));
  const releasedNodes = eliminateNodes(nonCandidateNodes, lossCounts, isCandidate);
  return { undefeatedNodes: sourceNodes.filter(isCandidate).concat(releasedNodes), lossCounts };
}
