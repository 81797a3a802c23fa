import { getDeadline } from '@/lib/dates/dueDate';

import type { Candidate, Edge } from './types';

interface TieKey<T extends Candidate> {
  task: T;
  deadline: number;
}

/** Strings compare by UTF-16 code unit, because collation differs between JavaScript engines and locales. */
function compareValues<Value extends string | number>(left: Value, right: Value): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function getTieKey<T extends Candidate>(task: T): TieKey<T> {
  return { task, deadline: getDeadline(task) ?? Infinity };
}

function compareTieKeys(left: TieKey<Candidate>, right: TieKey<Candidate>): number {
  if (left.deadline !== right.deadline) return left.deadline < right.deadline ? -1 : 1;
  return compareValues(left.task.title, right.task.title) || compareValues(left.task.id, right.task.id);
}

/** Orders by due date (none last), then title, then id. */
export function compareByTieOrder(left: Candidate, right: Candidate): number {
  return compareTieKeys(getTieKey(left), getTieKey(right));
}

/** Equals sorting a copy with `compareByTieOrder`, but parses each due date once. */
export function sortByTieOrder<T extends Candidate>(tasks: readonly T[]): T[] {
  return tasks
    .map(getTieKey)
    .sort(compareTieKeys)
    .map((key) => key.task);
}

/** Orders by (`createdAt`, `id`), descending. */
export function compareNewestFirst(left: Edge, right: Edge): number {
  return right.createdAt - left.createdAt || compareValues(right.id, left.id);
}
