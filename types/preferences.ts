import { z } from 'zod';

/** Settings of this device. They are neither synced nor undoable. */
export const preferencesSchema = z.object({ hasAnsweredOverdueOffer: z.boolean() });

export type Preferences = z.infer<typeof preferencesSchema>;
