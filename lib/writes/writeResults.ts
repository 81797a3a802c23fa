import type { PendingWrite, WriteFailure } from '@/types/pendingWrite';
import type { Task } from '@/types/task';

import { replaceWrites, revertAttempt } from './batches';
import { type CachedTasks, TaskCache } from './TaskCache';

export interface WriteSuccess {
  status: 'succeeded';
  write: PendingWrite;
  /** Null after a delete. */
  savedTask: Task | null;
  /** For an update: the task's `lastModified` just before the write. */
  previousLastModified?: number;
  /** For an update: true when a newer change in the reminders store won a field. */
  isOverridden?: boolean;
}

export type WriteResult =
  | WriteSuccess
  | { status: 'failed'; write: PendingWrite; failure: WriteFailure; mayHaveCommitted: boolean }
  | { status: 'skipped'; write: PendingWrite };

type WriteState = CachedTasks & { pendingWrites: PendingWrite[] };

function cacheSavedTask(cache: TaskCache, { write, savedTask }: WriteSuccess): void {
  const { kind, task } = write.operation;
  if (savedTask === null) return cache.finishTask(task, 'taskDeleted');

  // A refresh can deliver a newer version before a slow response arrives.
  const fetchedTask = cache.findOpenTask(savedTask.id);
  const isResponseStale =
    fetchedTask && fetchedTask.lastModified > Math.max(savedTask.lastModified, task.lastModified);
  if (kind === 'complete') {
    cache.finishTask({ ...task, id: savedTask.id, completedAt: write.createdAt }, 'taskCompleted');
  }
  cache.putTask(isResponseStale ? fetchedTask : savedTask);
}

/** An edit that was newer than its task must not lose a conflict to the app's own earlier write. */
function rebaseWrite(write: PendingWrite, success: WriteSuccess | undefined): PendingWrite {
  if (write.operation.kind !== 'update' || !success?.savedTask) return write;
  if (write.createdAt < (success.previousLastModified ?? 0)) return write;
  return { ...write, createdAt: Math.max(write.createdAt, success.savedTask.lastModified) };
}

function getUnsettledWrite(result: WriteResult): PendingWrite[] {
  if (result.status === 'succeeded') return [];
  if (result.status === 'skipped') return [revertAttempt(result.write)];
  const write = { ...result.write, failure: result.failure };
  return [result.mayHaveCommitted ? write : revertAttempt(write)];
}

/**
 * Moves each successful write from the queue into the task cache, and records each failure on its write.
 * `state` must already use the ids from `getChangedTaskIds`.
 */
export function applyWriteResults(state: WriteState, results: WriteResult[], now: number): WriteState {
  const cache = new TaskCache(state, now);
  const successes = results.filter((result) => result.status === 'succeeded');
  for (const success of successes) cacheSavedTask(cache, success);

  const successesByTaskId = new Map(
    successes.map((success) => [(success.savedTask ?? success.write.operation.task).id, success]),
  );
  const pendingWrites = replaceWrites(state.pendingWrites, results.flatMap(getUnsettledWrite)).flatMap(
    (write) => {
      const success = successesByTaskId.get(write.operation.task.id);
      return success?.write.id === write.id ? [] : rebaseWrite(write, success);
    },
  );
  return { ...cache.toState(), pendingWrites };
}

/** Returns the new id of each task whose id changed, keyed by its old id. */
export function getChangedTaskIds(results: WriteResult[]): Map<string, string> {
  const newIdsByOldId = new Map<string, string>();
  for (const result of results) {
    const oldId = result.write.operation.task.id;
    const newId = result.status === 'succeeded' ? result.savedTask?.id : undefined;
    if (newId !== undefined && newId !== oldId) newIdsByOldId.set(oldId, newId);
  }
  return newIdsByOldId;
}
