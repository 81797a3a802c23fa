import { z } from 'zod';

import { timestampSchema } from './versionedRecord';

export const focusSessionSchema = z.object({
  id: z.string().min(1),
  scopeId: z.string(),
  startedAt: timestampSchema,
  activityId: z.string().nullable(),
  active: z.boolean(),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;
