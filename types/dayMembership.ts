import { z } from 'zod';

import { dayKindSchema } from './scope';
import { dueAtSchema } from './task';
import { versionedRecordSchema } from './versionedRecord';

/** Adds a task to a date, or removes it when `removed` is true. A `deleted` record does neither. */
export const dayMembershipSchema = versionedRecordSchema.extend({
  taskId: z.string(),
  scopeKind: dayKindSchema,
  date: z.iso.date(),
  removed: z.boolean(),
  /** The task's `dueAt` at the time of writing. A repeating or deferred task is a member only while it matches. */
  dueAt: dueAtSchema,
  /** True after the Later today preset: the task is not a candidate until its due time. */
  isDeferred: z.boolean(),
});

export type DayMembership = z.infer<typeof dayMembershipSchema>;
