import type { Edge } from './types';

export interface GraphNode {
  taskId: string;
  /** The node's index in `ComparisonGraph.nodes`. Traversals keep their state in arrays under it. */
  index: number;
  lossCount: number;
  /** The head of a linked list of outgoing edges. Without a JIT, it is faster than an array per node. */
  firstWin: GraphEdge | null;
}

export interface GraphEdge {
  comparison: Edge;
  winner: GraphNode;
  loser: GraphNode;
  /** The next outgoing edge of `winner`. */
  nextWin: GraphEdge | null;
}

export interface ComparisonGraph {
  nodes: GraphNode[];
  nodesByTaskId: Map<string, GraphNode>;
  /** One per comparison, in the same order. */
  edges: GraphEdge[];
}

export type NodePredicate = (node: GraphNode) => boolean;

export function getOrAddNode(graph: ComparisonGraph, taskId: string): GraphNode {
  let node = graph.nodesByTaskId.get(taskId);
  if (node === undefined) {
    node = { taskId, index: graph.nodes.length, lossCount: 0, firstWin: null };
    graph.nodes.push(node);
    graph.nodesByTaskId.set(taskId, node);
  }
  return node;
}

/** The nodes of `firstTaskIds` get the indexes 0, 1, 2 and so on, with or without edges. */
export function buildGraph(
  comparisons: readonly Edge[],
  firstTaskIds: readonly string[] = [],
): ComparisonGraph {
  const graph: ComparisonGraph = { nodes: [], nodesByTaskId: new Map(), edges: [] };
  for (const taskId of firstTaskIds) getOrAddNode(graph, taskId);
  graph.edges = comparisons.map((comparison) => {
    const winner = getOrAddNode(graph, comparison.winnerId);
    const loser = getOrAddNode(graph, comparison.loserId);
    const edge = { comparison, winner, loser, nextWin: winner.firstWin };
    winner.firstWin = edge;
    loser.lossCount += 1;
    return edge;
  });
  return graph;
}
