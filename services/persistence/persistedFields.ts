import { z } from 'zod';

import type { AppState } from '@/stores/appStore';
import { comparisonSchema } from '@/types/comparison';
import { dayMembershipSchema } from '@/types/dayMembership';
import { focusSessionSchema } from '@/types/focusSession';
import { pendingWriteSchema } from '@/types/pendingWrite';
import { permissionStatusSchema } from '@/types/permissionStatus';
import { preferencesSchema } from '@/types/preferences';
import { reminderListSchema } from '@/types/reminderList';
import { reviewSchema } from '@/types/review';
import { scopeSchema } from '@/types/scope';
import { syncStateSchema } from '@/types/syncState';
import { finishedTaskSchema, taskSchema } from '@/types/task';

/**
 * The schema of each persisted field, in write order. The app can stop between any two writes, so a field whose
 * old value causes work to be repeated comes after the results of that work:
 *
 * - `syncState` precedes the synced tables, because the next merge rebuilds them from it.
 * - `reviews` follows `comparisons`, so the answers of a canceled review never start to count.
 * - `fetchedTasks` follows `finishedTasks`, so the next refresh detects a finished task again.
 * - `pendingWrites` is last, so a write leaves the queue only after all of its effects are stored.
 */
export const FIELD_SCHEMAS = {
  syncState: syncStateSchema,
  scopes: z.array(scopeSchema),
  comparisons: z.array(comparisonSchema),
  reviews: z.array(reviewSchema),
  dayMemberships: z.array(dayMembershipSchema),
  preferences: preferencesSchema,
  focusSession: focusSessionSchema.nullable(),
  permissionStatus: permissionStatusSchema,
  lists: z.array(reminderListSchema),
  finishedTasks: z.array(finishedTaskSchema),
  fetchedTasks: z.array(taskSchema),
  hasFetchedTasks: z.boolean(),
  pendingWrites: z.array(pendingWriteSchema),
} satisfies { [Field in keyof AppState]?: z.ZodType<AppState[Field]> };

export type PersistedField = keyof typeof FIELD_SCHEMAS;
export type PersistedState = Pick<AppState, PersistedField>;

export const PERSISTED_FIELDS = Object.keys(FIELD_SCHEMAS) as PersistedField[];
