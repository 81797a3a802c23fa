import { groupByKey } from '@/lib/collections';
import type { PendingWrite, TaskOperation } from '@/types/pendingWrite';
import type { Task } from '@/types/task';

/**
 * The list and title that a create or a move gives a task. EventKit assigns such a task's id, so after a lost
 * response the destination is the only way to find it.
 */
type Destination = Pick<Task, 'listId' | 'title'>;

export type DestinationIndex = ReadonlyMap<string, Task[]>;

/** Returns null for an operation that cannot change the task's id. */
export function getDestination(operation: TaskOperation): Destination | null {
  if (operation.kind === 'create') return operation.task;
  if (operation.kind !== 'update' || operation.changes.listId === undefined) return null;
  return { ...operation.task, ...operation.changes };
}

export function getDestinationKey({ listId, title }: Destination): string {
  return `${listId}\n${title}`;
}

export function indexByDestination(tasks: Task[]): DestinationIndex {
  return groupByKey(tasks, getDestinationKey);
}

export function getDestinationTasks(operation: TaskOperation, index: DestinationIndex): Task[] {
  const destination = getDestination(operation);
  return (destination && index.get(getDestinationKey(destination))) ?? [];
}

/** Returns true for a create or a move that may have taken effect under an id that the app has not received. */
export function isAwaitingTaskId(write: PendingWrite): boolean {
  return write.attempt !== null && !write.failure?.isPermanent && getDestination(write.operation) !== null;
}

/** Returns the task that has appeared at the write's destination since its first attempt. */
export function findWrittenTask(
  { operation, attempt }: PendingWrite,
  index: DestinationIndex,
): Task | undefined {
  if (attempt === null) return undefined;
  return getDestinationTasks(operation, index).find(({ id }) => !attempt.existingTaskIds.includes(id));
}
