import { groupByKey } from '@/lib/collections';
import { carriesPath, compareNewestFirst } from '@/lib/ranking';
import type { Comparison } from '@/types/comparison';

/**
 * Returns the comparisons that keep each pair of remaining tasks ordered once the others of `expiredTaskIds` are
 * purged: one shortest path per pair. Keeping every path would keep every task that was ever ranked between two
 * long-lived tasks. The choice does not depend on the array order, so all devices keep the same path.
 */
export function findPathComparisons(
  comparisons: Comparison[],
  expiredTaskIds: ReadonlySet<string>,
): Set<Comparison> {
  const edges = comparisons.filter(carriesPath).sort(compareNewestFirst);
  const winsByTaskId = groupByKey(edges, ({ winnerId }) => winnerId);

  const pathComparisons = new Set<Comparison>();
  for (const sourceId of winsByTaskId.keys()) {
    if (expiredTaskIds.has(sourceId)) continue;
    const lossesByTaskId = searchThroughExpiredTasks(sourceId, winsByTaskId, expiredTaskIds);
    for (const targetId of lossesByTaskId.keys()) {
      if (expiredTaskIds.has(targetId)) continue;
      for (let loss = lossesByTaskId.get(targetId); loss; loss = lossesByTaskId.get(loss.winnerId)) {
        pathComparisons.add(loss);
      }
    }
  }
  return pathComparisons;
}

/** Breadth-first search that continues only through expired tasks. Returns the edge that reached each task. */
function searchThroughExpiredTasks(
  sourceId: string,
  winsByTaskId: Map<string, Comparison[]>,
  expiredTaskIds: ReadonlySet<string>,
): Map<string, Comparison> {
  const lossesByTaskId = new Map<string, Comparison>();
  const queue = [sourceId];
  for (const taskId of queue) {
    for (const win of winsByTaskId.get(taskId) ?? []) {
      if (win.loserId === sourceId || lossesByTaskId.has(win.loserId)) continue;
      lossesByTaskId.set(win.loserId, win);
      if (expiredTaskIds.has(win.loserId)) queue.push(win.loserId);
    }
  }
  return lossesByTaskId;
}
