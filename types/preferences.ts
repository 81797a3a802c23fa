import { z } from 'zod';

/** Settings of this device. They are neither synced nor undoable. */
export const preferencesSchema = z.object({
  hasAnsweredOverdueOffer: z.boolean(),
  /** By scope id. A scope syncs as a whole, so storing this in it would overwrite another device's plan. */
  lastAddListIds: z.record(z.string(), z.string()),
});

export type Preferences = z.infer<typeof preferencesSchema>;
