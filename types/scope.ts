import { z } from 'zod';

import { reminderListSchema } from './reminderList';
import { timestampSchema, versionedRecordSchema } from './versionedRecord';

export const dayKindSchema = z.enum(['today', 'tomorrow']);

/** The id of a day scope equals its kind. */
export const scopeSchema = versionedRecordSchema.extend({
  kind: z.enum([...dayKindSchema.options, 'workspace']),
  name: z.string(),
  description: z.string().nullable(),
  k: z.number().int().min(1).max(10),
  choiceCount: z.literal([2, 4]),
  listIds: z.array(z.string()),
  /** Name and account by list id. List ids can differ between devices, so these are the second match key. */
  listLabels: z.record(z.string(), reminderListSchema.pick({ name: true, accountName: true })),
  includesAllLists: z.boolean(),
  includesOverdue: z.boolean(),
  createdAt: timestampSchema,
});

export type DayKind = z.infer<typeof dayKindSchema>;
export type Scope = z.infer<typeof scopeSchema>;
