import { getDeadline } from '@/lib/dates/dueDate';

import type { Candidate, Edge } from './types';

interface TieKey {
  task: Candidate;
  deadline: number;
  lowercaseTitle: string;
}

/** Strings compare by UTF-16 code unit, because collation differs between JavaScript engines and locales. */
function compareStrings(left: string, right: string): number {
  if (left < right) return -1;
  return left === right ? 0 : 1;
}

function compareTieKeys(left: TieKey, right: TieKey): number {
  if (left.deadline !== right.deadline) return left.deadline < right.deadline ? -1 : 1;
  return (
    compareStrings(left.lowercaseTitle, right.lowercaseTitle) || compareStrings(left.task.id, right.task.id)
  );
}

/** Returns a copy ordered by due date (none last), then title ignoring case, then id. */
export function sortByTieOrder<T extends Candidate>(tasks: readonly T[]): T[] {
  // Parsing a date costs more than sorting its task, and many tasks share a date.
  const deadlinesByDueAt = new Map<string | null, number>();
  return tasks
    .map((task) => {
      const deadline = deadlinesByDueAt.get(task.dueAt) ?? getDeadline(task) ?? Infinity;
      deadlinesByDueAt.set(task.dueAt, deadline);
      return { task, deadline, lowercaseTitle: task.title.toLowerCase() };
    })
    .sort(compareTieKeys)
    .map(({ task }) => task);
}

/** Orders by (`createdAt`, `id`), descending. */
export function compareNewestFirst(left: Edge, right: Edge): number {
  return right.createdAt - left.createdAt || compareStrings(right.id, left.id);
}
