import type { PendingWrite, TaskOperation } from '@/types/pendingWrite';

/** Returns an unsent write whose id is `<kind> <task id>`. */
export function buildWrite(operation: TaskOperation, overrides: Partial<PendingWrite> = {}): PendingWrite {
  const id = `${operation.kind} ${operation.task.id}`;
  return { id, operation, createdAt: 1, attempt: null, failure: null, ...overrides };
}

export function buildSentWrite(operation: TaskOperation, existingTaskIds: string[] = []): PendingWrite {
  return buildWrite(operation, { attempt: { count: 1, existingTaskIds } });
}
