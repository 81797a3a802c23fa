import { buildGraph, getOrAddNode } from './graph';
import type { ComparisonGraph, Direction, GraphNode } from './graph';
import type { Edge } from './types';

/** Returns the ids reachable from `sourceIds` by one or more of `edges`, followed toward `direction`. */
export function findReachableIds(
  edges: readonly Edge[],
  sourceIds: Iterable<string>,
  direction: Direction = 'losers',
): Set<string> {
  const graph = buildGraph(edges);
  const reachedNodes = new Set([...sourceIds].flatMap((taskId) => getOrAddNode(graph, taskId)[direction]));
  // Iterating a Set also visits the entries added during the loop.
  for (const node of reachedNodes) {
    for (const neighbor of node[direction]) reachedNodes.add(neighbor);
  }
  return new Set([...reachedNodes].map((node) => node.taskId));
}

/** Returns the task ids on a shortest path from `sourceId` to `targetId`, both included, or null. */
export function findShortestPath(
  graph: ComparisonGraph,
  sourceId: string,
  targetId: string,
): string[] | null {
  // The search runs backward, so each visited node maps to its successor on the path.
  const successors = new Map<GraphNode, GraphNode | undefined>([[getOrAddNode(graph, targetId), undefined]]);
  for (const node of successors.keys()) {
    if (node.taskId === sourceId) {
      const path = [sourceId];
      for (let next = successors.get(node); next; next = successors.get(next)) path.push(next.taskId);
      return path;
    }
    for (const winner of node.winners) {
      if (!successors.has(winner)) successors.set(winner, node);
    }
  }
  return null;
}
