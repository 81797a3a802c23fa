import isEqual from 'lodash/isEqual';

import { indexById } from '@/lib/collections';
import type { PendingWrite, TaskOperation } from '@/types/pendingWrite';

import { invertOperation } from './operations';

type NewWrite = Pick<PendingWrite, 'id' | 'operation' | 'createdAt'>;

function isInverseOperation(earlier: TaskOperation, later: TaskOperation): boolean {
  const inverse = invertOperation(earlier);
  if (inverse.kind === 'update' && later.kind === 'update') return isEqual(inverse.changes, later.changes);
  return inverse.kind === later.kind && inverse.task.dueAt === later.task.dueAt;
}

/**
 * Appends `newWrites` in linear time, skipping ids that are already queued. A write that reverses its task's
 * last queued write removes that write instead, unless that write may have taken effect.
 */
export function enqueueWrites(writes: PendingWrite[], newWrites: NewWrite[]): PendingWrite[] {
  const writesById = indexById(writes);
  if (newWrites.every(({ id }) => writesById.has(id))) return writes;

  const lastWritesByTaskId = new Map(writes.map((write) => [write.operation.task.id, write]));
  for (const newWrite of newWrites) {
    if (writesById.has(newWrite.id)) continue;
    const taskId = newWrite.operation.task.id;
    const lastWrite = lastWritesByTaskId.get(taskId);
    if (lastWrite?.attempt === null && isInverseOperation(lastWrite.operation, newWrite.operation)) {
      writesById.delete(lastWrite.id);
      lastWritesByTaskId.delete(taskId);
    } else {
      const write = { ...newWrite, attempt: null, failure: null };
      writesById.set(write.id, write);
      lastWritesByTaskId.set(taskId, write);
    }
  }
  return [...writesById.values()];
}
