import { eliminateNodes, startElimination } from './elimination';
import type { ComparisonGraph, GraphEdge, GraphNode } from './graph';
import { compareNewestFirst } from './order';

/** A node of the graph of accepted edges, in one direction. `pivotMask` has a bit per pivot that reaches it. */
interface MaskNode {
  pivotMask: bigint;
  successors: MaskNode[];
}

/** With no candidates, elimination stops only at a cycle. */
const matchNoNode = () => false;

/**
 * Returns nodes such that every cycle contains at least one of them. Taking the winners of the newest edges
 * yields at most one pivot per edge added since the graph was last acyclic.
 */
function findPivots(edgesNewestFirst: GraphEdge[], lossCounts: number[]): GraphNode[] {
  const pivots: GraphNode[] = [];
  for (const { winner } of edgesNewestFirst) {
    if (lossCounts[winner.index] <= 0) continue;
    pivots.push(winner);
    lossCounts[winner.index] = 0;
    eliminateNodes([winner], lossCounts, matchNoNode);
  }
  return pivots;
}

function createMaskNodes(graph: ComparisonGraph, pivots: GraphNode[]): MaskNode[] {
  const maskNodes = graph.nodes.map((): MaskNode => ({ pivotMask: 0n, successors: [] }));
  pivots.forEach((pivot, bitIndex) => {
    maskNodes[pivot.index].pivotMask = 1n << BigInt(bitIndex);
  });
  return maskNodes;
}

/** Adds an edge, and sets the bits of `source` on every node that `target` reaches. */
function connectMaskNodes(source: MaskNode, target: MaskNode): void {
  source.successors.push(target);
  if (!source.pivotMask) return;
  const stack = [target];
  for (let node = stack.pop(); node; node = stack.pop()) {
    const pivotMask = node.pivotMask | source.pivotMask;
    if (pivotMask === node.pivotMask) continue;
    node.pivotMask = pivotMask;
    for (const successor of node.successors) stack.push(successor);
  }
}

/**
 * Accepts the edges newest first, and returns those that it skips because they would close a cycle. An acyclic
 * `graph` takes one linear pass.
 *
 * An edge closes a cycle exactly when its loser reaches a pivot that reaches its winner. Each node tracks the
 * pivots above and below it in two bit masks, so that test needs no search.
 */
export function findCycleClosingEdges(graph: ComparisonGraph): GraphEdge[] {
  const { lossCounts } = startElimination(graph, matchNoNode);
  if (lossCounts.every((lossCount) => lossCount === 0)) return [];

  const remainingEdges = graph.edges
    .filter((edge) => lossCounts[edge.winner.index] > 0)
    .sort((left, right) => compareNewestFirst(left.comparison, right.comparison));
  const pivots = findPivots(remainingEdges, lossCounts);
  const forwardNodes = createMaskNodes(graph, pivots);
  const backwardNodes = createMaskNodes(graph, pivots);

  const skippedEdges: GraphEdge[] = [];
  for (const edge of remainingEdges) {
    const winnerIndex = edge.winner.index;
    const loserIndex = edge.loser.index;
    if (forwardNodes[winnerIndex].pivotMask & backwardNodes[loserIndex].pivotMask) {
      skippedEdges.push(edge);
    } else {
      connectMaskNodes(forwardNodes[winnerIndex], forwardNodes[loserIndex]);
      connectMaskNodes(backwardNodes[loserIndex], backwardNodes[winnerIndex]);
    }
  }
  return skippedEdges;
}
