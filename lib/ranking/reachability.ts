import { buildGraph, getOrAddNode } from './graph';
import type { GraphEdge, GraphNode } from './graph';
import type { Edge } from './types';

/** Returns the nodes below `sources` that are not in `visitedNodes`, nearest first, and adds them to it. */
export function visitDescendants(sources: GraphNode[], visitedNodes = new Set<GraphNode>()): GraphNode[] {
  const queue = sources.slice();
  for (let index = 0; index < queue.length; index += 1) {
    for (let win = queue[index].firstWin; win; win = win.nextWin) {
      if (visitedNodes.has(win.loser)) continue;
      visitedNodes.add(win.loser);
      queue.push(win.loser);
    }
  }
  return queue.slice(sources.length);
}

function reverseEdge(edge: Edge): Edge {
  return { id: edge.id, createdAt: edge.createdAt, winnerId: edge.loserId, loserId: edge.winnerId };
}

/** Returns the ids reachable from `sourceIds` by one or more of `edges`, followed toward `direction`. */
export function findReachableIds(
  edges: readonly Edge[],
  sourceIds: Iterable<string>,
  direction: 'losers' | 'winners' = 'losers',
): Set<string> {
  const graph = buildGraph(direction === 'losers' ? edges : edges.map(reverseEdge));
  const sources = Array.from(sourceIds, (taskId) => getOrAddNode(graph, taskId));
  return new Set(visitDescendants(sources).map((node) => node.taskId));
}

/** Returns a function that counts the `countedIds` with a path to a task. Its search stops at `maxCount`. */
export function createAncestorCounter(edges: readonly Edge[], countedIds: Set<string>, maxCount: number) {
  const reversedGraph = buildGraph(edges.map(reverseEdge));

  return (taskId: string): number => {
    let ancestorCount = 0;
    // Iteration over a set also visits the nodes that are added during it.
    const visitedNodes = new Set([getOrAddNode(reversedGraph, taskId)]);
    for (const node of visitedNodes) {
      for (let edge = node.firstWin; edge; edge = edge.nextWin) {
        const ancestor = edge.loser;
        if (!visitedNodes.has(ancestor) && countedIds.has(ancestor.taskId)) ancestorCount += 1;
        if (ancestorCount === maxCount) return maxCount;
        visitedNodes.add(ancestor);
      }
    }
    return ancestorCount;
  };
}

/** Returns the task ids on a shortest path of usable edges, ends included. Empty when there is no path. */
export function findShortestPath(
  source: GraphNode,
  target: GraphNode,
  isUsable: (edge: GraphEdge) => boolean = () => true,
): string[] {
  const predecessors = new Map<GraphNode, GraphNode | undefined>([[source, undefined]]);
  const queue = [source];
  for (let index = 0; !predecessors.has(target); index += 1) {
    if (index === queue.length) return [];
    for (let win = queue[index].firstWin; win; win = win.nextWin) {
      if (predecessors.has(win.loser) || !isUsable(win)) continue;
      predecessors.set(win.loser, win.winner);
      queue.push(win.loser);
    }
  }

  const taskIds = [target.taskId];
  for (let node = predecessors.get(target); node; node = predecessors.get(node)) taskIds.push(node.taskId);
  return taskIds.reverse();
}
