import { indexById } from '@/lib/collections';
import type { Comparison } from '@/types/comparison';
import type { Task } from '@/types/task';

import { getEffectiveComparisons } from './conflicts';
import { buildGraph, getOrAddNode } from './graph';
import { compareNewestFirst } from './order';
import { findShortestPath, visitDescendants } from './reachability';
import type { CandidateInput, ComparisonInput } from './types';
import { buildAcyclicGraph } from './visibility';

export interface ExplanationRow {
  /** A direct win of the top task. */
  comparison: Comparison;
  /** The loser of `comparison` if it is a candidate, otherwise the nearest candidate below the loser. */
  beatenTask: Task;
  /** The loser's id if it is not a candidate: it is finished or outside the scope. Otherwise null. */
  throughTaskId: string | null;
  /** The number of candidates besides `beatenTask` that this row accounts for. */
  additionalCount: number;
}

/**
 * Returns the direct wins of `topTaskId` that account for a candidate, newest first. Each beaten candidate is
 * counted once: in its own row if it has one, otherwise in the first row that reaches it.
 */
export function explainTopTask(input: CandidateInput<Task, Comparison>, topTaskId: string): ExplanationRow[] {
  const comparisons = getEffectiveComparisons(input).sort(compareNewestFirst);
  const graph = buildGraph(comparisons);
  const candidatesById = indexById(input.candidates);
  const wins = comparisons.filter(({ winnerId }) => winnerId === topTaskId);
  const visitedNodes = new Set(wins.map(({ loserId }) => getOrAddNode(graph, loserId)));

  const rows: ExplanationRow[] = [];
  for (const comparison of wins) {
    const loser = getOrAddNode(graph, comparison.loserId);
    const beatenNodes = [loser, ...visitDescendants([loser], visitedNodes)];
    const beatenTasks = beatenNodes.flatMap((node) => candidatesById.get(node.taskId) ?? []);
    if (beatenTasks.length === 0) continue;
    rows.push({
      comparison,
      beatenTask: beatenTasks[0],
      throughTaskId: candidatesById.has(comparison.loserId) ? null : comparison.loserId,
      additionalCount: beatenTasks.length - 1,
    });
  }
  return rows;
}

/**
 * Returns the ids between `winnerId` and `loserId` on a shortest path, from the winner's side. The array is
 * empty for a direct win. The result is null when the order does not follow from the comparisons.
 */
export function findIntermediateTaskIds(
  input: ComparisonInput,
  winnerId: string,
  loserId: string,
): string[] | null {
  const graph = buildAcyclicGraph(input);
  const path = findShortestPath(getOrAddNode(graph, winnerId), getOrAddNode(graph, loserId));
  return path.length === 0 ? null : path.slice(1, -1);
}
