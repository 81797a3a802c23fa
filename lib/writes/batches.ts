import uniqBy from 'lodash/uniqBy';

import { indexById } from '@/lib/collections';
import type { PendingWrite } from '@/types/pendingWrite';
import type { Task } from '@/types/task';

import {
  getDestination,
  getDestinationKey,
  getDestinationTasks,
  indexByDestination,
  isAwaitingTaskId,
} from './destinations';

/**
 * Returns the writes to send together: each task's oldest write, if `isReady` accepts it. Writes with the same
 * destination go one at a time, because their results could not be told apart after a lost response.
 */
export function selectBatch(
  writes: PendingWrite[],
  isReady: (write: PendingWrite) => boolean,
): PendingWrite[] {
  const readyWrites = uniqBy(writes, (write) => write.operation.task.id).filter(isReady);
  const destinationOwners = new Set(
    uniqBy([...writes.filter(isAwaitingTaskId), ...readyWrites], (write) => {
      const destination = getDestination(write.operation);
      return destination ? getDestinationKey(destination) : write;
    }),
  );
  return readyWrites.filter((write) => destinationOwners.has(write));
}

/** Counts one more attempt for each write. `fetchedTasks` supplies `existingTaskIds` on the first attempt. */
export function recordAttempts(batch: PendingWrite[], fetchedTasks: Task[]): PendingWrite[] {
  const index = indexByDestination(
    batch.some((write) => getDestination(write.operation)) ? fetchedTasks : [],
  );
  return batch.map((write) => ({
    ...write,
    attempt: write.attempt
      ? { ...write.attempt, count: write.attempt.count + 1 }
      : { count: 1, existingTaskIds: getDestinationTasks(write.operation, index).map((task) => task.id) },
  }));
}

/** Reverses `recordAttempts` for an attempt that certainly had no effect. */
export function revertAttempt(write: PendingWrite): PendingWrite {
  const { attempt } = write;
  return {
    ...write,
    attempt: attempt && attempt.count > 1 ? { ...attempt, count: attempt.count - 1 } : null,
  };
}

/** Returns `writes` with each of `replacements` in place of the write that has its id. */
export function replaceWrites(writes: PendingWrite[], replacements: PendingWrite[]): PendingWrite[] {
  const replacementsById = indexById(replacements);
  return writes.map((write) => replacementsById.get(write.id) ?? write);
}

/** Removes the writes with `writeIds`. Removing a create also removes its task's later writes. */
export function removeWrites(writes: PendingWrite[], writeIds: string[]): PendingWrite[] {
  const removedIds = new Set(writeIds);
  const uncreatedTaskIds = new Set(
    writes
      .filter(({ id, operation }) => removedIds.has(id) && operation.kind === 'create')
      .map(({ operation }) => operation.task.id),
  );
  return writes.filter(
    ({ id, operation }) => !removedIds.has(id) && !uncreatedTaskIds.has(operation.task.id),
  );
}

export function clearFailures(writes: PendingWrite[], writeIds: string[]): PendingWrite[] {
  const clearedIds = new Set(writeIds);
  return writes.map((write) => (clearedIds.has(write.id) ? { ...write, failure: null } : write));
}
