// The ranking rules by brute force. It shares no code with lib/ranking.
import type { Comparison } from '@/types/comparison';

export function hasPath(edges: Comparison[], sourceId: string, targetId: string): boolean {
  const reachedIds = new Set<string>();
  for (let previousSize = -1; previousSize < reachedIds.size;) {
    previousSize = reachedIds.size;
    for (const { winnerId, loserId } of edges) {
      if (winnerId === sourceId || reachedIds.has(winnerId)) reachedIds.add(loserId);
    }
  }
  return reachedIds.has(targetId);
}

function getPairKey({ winnerId, loserId }: Comparison): string {
  return [winnerId, loserId].sort().join();
}

/** Takes the active comparisons newest first, and skips one that repeats a pair or closes a cycle. */
export function acceptNewestFirst(comparisons: Comparison[]): Comparison[] {
  const newestFirst = comparisons
    .filter((comparison) => !comparison.deleted)
    .sort((left, right) => right.createdAt - left.createdAt || (left.id < right.id ? 1 : -1));
  const seenPairKeys = new Set<string>();
  const edges: Comparison[] = [];
  for (const comparison of newestFirst) {
    const closesCycle = hasPath([...edges, comparison], comparison.loserId, comparison.winnerId);
    if (!closesCycle && !seenPairKeys.has(getPairKey(comparison))) edges.push(comparison);
    seenPairKeys.add(getPairKey(comparison));
  }
  return edges;
}

export function findUndefeatedIds(edges: Comparison[], taskIds: string[]): string[] {
  return taskIds.filter((taskId) => !taskIds.some((otherId) => hasPath(edges, otherId, taskId))).sort();
}

/** Repeatedly takes the first undefeated id. Id order is tie order for undated tasks titled by their ids. */
export function sortTopologically(edges: Comparison[], taskIds: string[]): string[] {
  if (taskIds.length === 0) return [];
  const [firstId] = findUndefeatedIds(edges, taskIds);
  const remainingIds = taskIds.filter((taskId) => taskId !== firstId);
  return [firstId, ...sortTopologically(edges, remainingIds)];
}

/** Returns the leading ids, at most `k`, that have each beaten every id after them. */
export function findConfirmedIds(edges: Comparison[], taskIds: string[], k: number): string[] {
  const sortedIds = sortTopologically(edges, taskIds);
  const openIndex = sortedIds.findIndex((taskId, index) =>
    sortedIds.slice(index + 1).some((laterId) => !hasPath(edges, taskId, laterId)),
  );
  return sortedIds.slice(0, openIndex === -1 ? k : Math.min(k, openIndex));
}
