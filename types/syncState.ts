import { z } from 'zod';

import { timestampSchema } from './versionedRecord';

/** What cloud sync remembers between launches. */
export const syncStateSchema = z.object({
  /** The device that saved this state. It differs from the current device after a backup is restored. */
  deviceId: z.string().nullable(),
  /** The last readable value of each device's cloud key, by device id, including this device's. */
  copies: z.record(z.string(), z.string()),
  /** The record ids that a device's key may still hold, for each copy discarded by a restore or account change. */
  discardedCopyRecordIds: z.record(z.string(), z.array(z.string())),
  lastReceivedAt: timestampSchema.nullable(),
  /** The user's answer to a change of iCloud account. The next sync resets `accepted` to null. */
  accountChange: z.enum(['unanswered', 'declined', 'accepted']).nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export type SyncProblem = 'unavailable' | 'quotaExceeded' | 'newerFormat' | 'unreadablePayload';
