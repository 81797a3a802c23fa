import type { Comparison } from '@/types/comparison';
import type { Task } from '@/types/task';

interface ComparisonItem {
  type: 'comparison';
  key: string;
  comparison: Comparison;
  isWin: boolean;
  opponent: Task;
}

export type ReassessItem = ComparisonItem | { type: 'header'; key: string; task: Task; count: number };

/** Returns a header for each of `tasks`, followed by its comparisons with open tasks. */
export function buildReassessItems(
  tasks: Task[],
  comparisons: Comparison[],
  tasksById: Map<string, Task>,
): ReassessItem[] {
  const itemsByTaskId = new Map<string, ComparisonItem[]>(tasks.map((task) => [task.id, []]));
  for (const comparison of comparisons) {
    const winner = tasksById.get(comparison.winnerId);
    const loser = tasksById.get(comparison.loserId);
    if (!winner || !loser) continue;
    const item = { type: 'comparison', comparison } as const;
    itemsByTaskId
      .get(winner.id)
      ?.push({ ...item, key: `win:${comparison.id}`, isWin: true, opponent: loser });
    itemsByTaskId
      .get(loser.id)
      ?.push({ ...item, key: `loss:${comparison.id}`, isWin: false, opponent: winner });
  }

  return tasks.flatMap((task): ReassessItem[] => {
    const items = itemsByTaskId.get(task.id) ?? [];
    return [{ type: 'header', key: `header:${task.id}`, task, count: items.length }, ...items];
  });
}
