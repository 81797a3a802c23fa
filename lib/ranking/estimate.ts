import { eliminateNodes, startElimination } from './elimination';
import { getOrAddNode } from './graph';
import type { GraphNode } from './graph';
import type { Candidate, ComparisonInput } from './types';
import { buildAcyclicGraph } from './visibility';

/**
 * Builds the graph once and returns a function that estimates the comparisons needed to rank the top `k` of any
 * `candidates`. With no known order, the estimate is the tournament bound: n - 1 for the first slot, and one
 * fewer than the depth of the tournament for each later slot.
 */
export function createComparisonEstimator(
  input: ComparisonInput,
): (candidates: readonly Candidate[], k: number) => number {
  const graph = buildAcyclicGraph(input);

  return (candidates, k) => {
    const candidateNodes = new Set(candidates.map((task) => getOrAddNode(graph, task.id)));
    const isCandidate = (node: GraphNode) => candidateNodes.has(node);
    const { undefeatedNodes, lossCounts } = startElimination(graph, isCandidate);

    let estimate = 0;
    let layerNodes = undefeatedNodes;
    // Only the candidates in the first `slot` topological layers can take one of the first `slot` slots.
    let eligibleCount = 0;
    for (let slot = 1; slot <= Math.min(k, candidateNodes.size); slot += 1) {
      eligibleCount += layerNodes.length;
      const tournamentBound =
        slot === 1 ? Infinity : Math.ceil(Math.log2(candidateNodes.size - slot + 2)) - 1;
      estimate += Math.min(eligibleCount - slot, tournamentBound);
      layerNodes = eliminateNodes(layerNodes, lossCounts, isCandidate);
    }
    return estimate;
  };
}
