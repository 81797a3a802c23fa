import { z } from 'zod';

import { timestampSchema } from './versionedRecord';

/** A calendar date (`YYYY-MM-DD`) when the task has no due time, otherwise an ISO instant in UTC. */
export const dueAtSchema = z.union([z.iso.date(), z.iso.datetime()]).nullable();

export const taskFieldsSchema = z.object({
  title: z.string(),
  notes: z.string().nullable(),
  listId: z.string(),
  dueAt: dueAtSchema,
  hasTime: z.boolean(),
  /** An RFC 5545 rule without the `RRULE:` prefix, such as `FREQ=WEEKLY;INTERVAL=2`. */
  recurrence: z.string().nullable(),
});

export const taskSchema = taskFieldsSchema.extend({
  id: z.string().min(1),
  completed: z.boolean(),
  completedAt: timestampSchema.nullable(),
  lastModified: timestampSchema,
});

/** A task, or one occurrence of a repeating task, that this device saw completed or deleted. */
export const finishedTaskSchema = taskSchema
  .pick({ id: true, listId: true, dueAt: true, hasTime: true })
  .extend({
    reason: z.enum(['taskCompleted', 'taskDeleted']),
    finishedAt: timestampSchema,
  });

export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type Task = z.infer<typeof taskSchema>;
export type DueDate = Pick<Task, 'dueAt' | 'hasTime'>;
export type FinishedTask = z.infer<typeof finishedTaskSchema>;
