import type { ExplanationRow } from '@/lib/ranking';
import { describeIntermediateTask } from '@/lib/tasks/quotedTitles';
import { formatCount } from '@/lib/text/plural';
import type { Task } from '@/types/task';

/** Summarizes how a confirmed #1 beat the `beatenCount` other candidates. */
export function formatExplanationSummary(rows: ExplanationRow[], beatenCount: number): string {
  if (beatenCount === 0) return 'It’s the only task here, so there is nothing to compare.';
  const directCount = rows.filter((row) => row.throughTaskId === null).length;
  const indirectCount = beatenCount - directCount;
  const wins = `You picked it over ${formatCount(rows.length, 'task')}`;
  if (indirectCount === 0) return `${wins}.`;
  return `${wins}, and ${rows.length === 1 ? 'that one' : 'those'} beat the other ${indirectCount === 1 ? 'one' : indirectCount}.`;
}

/** Returns the remarks that follow the date of an explanation row. */
export function getRowRemarks(row: ExplanationRow, tasksById: Map<string, Task>): string[] {
  const remarks: string[] = [];
  if (row.comparison.isTie) remarks.push('you couldn’t decide');
  if (row.throughTaskId !== null)
    remarks.push(`through ${describeIntermediateTask(tasksById.get(row.throughTaskId))}`);
  if (row.additionalCount > 0) remarks.push(`${row.additionalCount} more through it`);
  return remarks;
}
