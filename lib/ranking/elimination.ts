// Kahn's algorithm in steps. `lossCounts` holds each node's losses to nodes that are not yet eliminated.
import type { ComparisonGraph, GraphNode, NodePredicate } from './graph';

/**
 * Empties `stack`, subtracts the wins of its nodes from `lossCounts`, and returns the candidates that become
 * undefeated. A non-candidate that becomes undefeated is eliminated too, so paths run through it.
 */
export function eliminateNodes(
  stack: GraphNode[],
  lossCounts: number[],
  isCandidate: NodePredicate,
): GraphNode[] {
  const undefeatedNodes: GraphNode[] = [];
  for (let node = stack.pop(); node; node = stack.pop()) {
    for (let win = node.firstWin; win; win = win.nextWin) {
      const { loser } = win;
      if (--lossCounts[loser.index] !== 0) continue;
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
  const lossCounts = graph.nodes.map((node) => node.lossCount);
  const sourceNodes = graph.nodes.filter((node) => node.lossCount === 0);
  const nonCandidateNodes = sourceNodes.filter((node) => !isCandidate(node));
  const releasedNodes = eliminateNodes(nonCandidateNodes, lossCounts, isCandidate);
  return { undefeatedNodes: sourceNodes.filter(isCandidate).concat(releasedNodes), lossCounts };
}
