import { z } from 'zod';

/** Epoch milliseconds. */
export const timestampSchema = z.number().int().nonnegative();

/** Fields shared by the records that undo restores. The newest version is the greatest (`updatedAt`, `updatedBy`). */
export const versionedRecordSchema = z.object({
  id: z.string().min(1),
  deleted: z.boolean(),
  updatedAt: timestampSchema,
  updatedBy: z.string(),
});

export type VersionedRecord = z.infer<typeof versionedRecordSchema>;
export type Version = Pick<VersionedRecord, 'updatedAt' | 'updatedBy'>;
