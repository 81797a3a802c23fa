import { z } from 'zod';

import { taskFieldsSchema, taskSchema } from './task';
import { timestampSchema } from './versionedRecord';

/** A change to one reminder. `task` is the open task as the user saw it, which makes the operation invertible. */
const taskOperationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['create', 'complete', 'reopen', 'delete']), task: taskSchema }),
  z.object({ kind: z.literal('update'), task: taskSchema, changes: taskFieldsSchema.partial() }),
]);

export const pendingWriteSchema = z.object({
  id: z.string().min(1),
  operation: taskOperationSchema,
  createdAt: timestampSchema,
  /** Saved before the write is sent. Null means that the write has certainly not taken effect. */
  attempt: z
    .object({
      count: z.number().int().positive(),
      /** For a create or a move: the tasks that already had the same title in the destination list. */
      existingTaskIds: z.array(z.string()),
    })
    .nullable(),
  /** `message` is shown to the user. A permanent failure waits for Retry or Discard. */
  failure: z.object({ message: z.string(), isPermanent: z.boolean() }).nullable(),
});

export type TaskOperation = z.infer<typeof taskOperationSchema>;
export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type WriteFailure = NonNullable<PendingWrite['failure']>;
