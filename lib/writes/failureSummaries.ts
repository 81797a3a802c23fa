import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { describeTasks } from '@/lib/tasks/quotedTitles';
import { getDisplayTitle } from '@/lib/tasks/title';
import type { PendingWrite, TaskOperation } from '@/types/pendingWrite';

/** The failed writes that have one cause, in the user's words. */
export interface FailureSummary {
  writeIds: string[];
  title: string;
  cause: string;
  /** The task titles when there are several, and the typed text of a permanent failure. Can be empty. */
  details: string;
  isPermanent: boolean;
  hasTypedText: boolean;
}

function getVerb(operation: TaskOperation): string {
  if (operation.kind === 'create') return 'add';
  if (operation.kind !== 'update') return operation.kind;
  if (operation.changes.listId !== undefined) return 'move';
  const isReschedule = Object.keys(operation.changes).every((name) => name === 'dueAt' || name === 'hasTime');
  return isReschedule ? 'reschedule' : 'save';
}

/** Returns the title and notes that exist only in `operation`. */
function getTypedTexts(operation: TaskOperation): string[] {
  if (operation.kind !== 'create' && operation.kind !== 'update') return [];
  const { title, notes } = operation.kind === 'update' ? operation.changes : operation.task;
  return compact([title, notes]);
}

function formatDetails(operations: TaskOperation[], includesTypedText: boolean): string {
  const entries = operations.map((operation) => {
    const typedTexts = includesTypedText ? getTypedTexts(operation) : [];
    if (operations.length === 1) return typedTexts.join('\n');
    return `• ${uniq([getDisplayTitle(operation.task), ...typedTexts]).join('\n')}`;
  });
  return entries.join('\n');
}

export function summarizeFailures(failedWrites: PendingWrite[]): FailureSummary[] {
  return Object.entries(groupBy(failedWrites, (write) => write.failure?.message)).map(([cause, group]) => {
    const operations = group.map((write) => write.operation);
    const tasks = operations.map((operation) => operation.task);
    const verbs = uniq(operations.map(getVerb));
    const isPermanent = group.some((write) => write.failure?.isPermanent);
    return {
      writeIds: group.map((write) => write.id),
      title: `Couldn’t ${verbs.length === 1 ? verbs[0] : 'save'} ${describeTasks(tasks)}`,
      cause,
      details: formatDetails(operations, isPermanent),
      isPermanent,
      hasTypedText: operations.flatMap(getTypedTexts).length > 0,
    };
  });
}
