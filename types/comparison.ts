import { z } from 'zod';

import { timestampSchema, versionedRecordSchema } from './versionedRecord';

export const comparisonSchema = versionedRecordSchema.extend({
  /** The scope in which the answer was given. Every scope uses the comparison. */
  scopeId: z.string(),
  winnerId: z.string(),
  loserId: z.string(),
  createdAt: timestampSchema,
  deviceId: z.string(),
  source: z.enum(['app', 'widget', 'liveActivity']),
  isTie: z.boolean(),
  /** `taskCompleted` and `taskDeleted` are derived from the finished tasks on read and are never stored. */
  deletedReason: z.enum(['user', 'superseded', 'cycle', 'taskCompleted', 'taskDeleted']).nullable(),
});

export type Comparison = z.infer<typeof comparisonSchema>;
