import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { describeTasks, listTitles } from '@/lib/tasks/title';
import type { PendingWrite, TaskOperation } from '@/types/pendingWrite';

/** The failed writes that have one cause, in the user's words. */
export interface FailureSummary {
  writeIds: string[];
  title: string;
  cause: string;
  /** Null for a single task, which `title` names. */
  taskTitles: string | null;
  isPermanent: boolean;
  /** The titles and notes that exist only in these writes. Empty when there are none. */
  typedText: string;
}

function getVerb(operation: TaskOperation): string {
  if (operation.kind === 'create') return 'add';
  if (operation.kind !== 'update') return operation.kind;
  if (operation.changes.listId !== undefined) return 'move';
  const isReschedule = Object.keys(operation.changes).every((name) => name === 'dueAt' || name === 'hasTime');
  return isReschedule ? 'reschedule' : 'save';
}

function getTypedText(operation: TaskOperation): string {
  if (operation.kind !== 'create' && operation.kind !== 'update') return '';
  const { title, notes } = operation.kind === 'update' ? operation.changes : operation.task;
  return [title, notes].filter(Boolean).join('\n');
}

export function summarizeFailures(failedWrites: PendingWrite[]): FailureSummary[] {
  return Object.entries(groupBy(failedWrites, (write) => write.failure?.message)).map(([cause, group]) => {
    const operations = group.map((write) => write.operation);
    const tasks = operations.map((operation) => operation.task);
    const verbs = uniq(operations.map(getVerb));
    return {
      writeIds: group.map((write) => write.id),
      title: `Couldn’t ${verbs.length === 1 ? verbs[0] : 'save'} ${describeTasks(tasks)}`,
      cause,
      taskTitles: tasks.length > 1 ? listTitles(tasks) : null,
      isPermanent: group.some((write) => write.failure?.isPermanent),
      typedText: operations.map(getTypedText).filter(Boolean).join('\n\n'),
    };
  });
}
