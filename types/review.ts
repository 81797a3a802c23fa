import type { z } from 'zod';

import { timestampSchema, versionedRecordSchema } from './versionedRecord';

/**
 * A scope's review, open unless `deleted`. `id` is the scope's id. It is a separate record because scopes are
 * synced and reviews are not.
 */
export const reviewSchema = versionedRecordSchema.extend({ reviewStartedAt: timestampSchema });

export type Review = z.infer<typeof reviewSchema>;

export interface OpenReview {
  scopeId: string;
  reviewStartedAt: number;
}
