import type { Edge } from './types';

export interface GraphNode {
  taskId: string;
  /** The node's index in `ComparisonGraph.nodes`. Traversals keep their state in arrays under it. */
  index: number;
  winners: GraphNode[];
  losers: GraphNode[];
}

export interface ComparisonGraph {
  nodes: GraphNode[];
  nodesByTaskId: Map<string, GraphNode>;
}

export type Direction = 'winners' | 'losers';

export function getOrAddNode(graph: ComparisonGraph, taskId: string): GraphNode {
  let node = graph.nodesByTaskId.get(taskId);
  if (node === undefined) {
    node = { taskId, index: graph.nodes.length, winners: [], losers: [] };
    graph.nodes.push(node);
    graph.nodesByTaskId.set(taskId, node);
  }
  return node;
}

export function addEdge(winner: GraphNode, loser: GraphNode): void {
  winner.losers.push(loser);
  loser.winners.push(winner);
}

/** The nodes of `firstTaskIds` get the indexes 0, 1, 2 and so on, with or without edges. */
export function buildGraph(edges: readonly Edge[], firstTaskIds: readonly string[] = []): ComparisonGraph {
  const graph: ComparisonGraph = { nodes: [], nodesByTaskId: new Map() };
  for (const taskId of firstTaskIds) getOrAddNode(graph, taskId);
  for (const edge of edges) addEdge(getOrAddNode(graph, edge.winnerId), getOrAddNode(graph, edge.loserId));
  return graph;
}
