import { z } from 'zod';

export const reminderListSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  /** `#RRGGBB`. */
  color: z.string(),
  accountName: z.string(),
  isWritable: z.boolean(),
});

export type ReminderList = z.infer<typeof reminderListSchema>;
