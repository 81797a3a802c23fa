import { z } from 'zod';

import { normalizeNotes, normalizeTitle } from '@/lib/tasks/taskEdits';
import type { ReminderList } from '@/types/reminderList';
import { taskFieldsSchema } from '@/types/task';

const titleSchema = z.string().overwrite(normalizeTitle).min(1, 'Give your reminder a title.');

export function getTitleError(title: string): string | undefined {
  return titleSchema.safeParse(title).error?.issues[0].message;
}

export function createTaskFormSchema(lists: ReminderList[]) {
  const isWritableList = (listId: string) => lists.some((list) => list.id === listId && list.isWritable);
  return taskFieldsSchema.extend({
    title: titleSchema,
    notes: taskFieldsSchema.shape.notes.transform(normalizeNotes),
    listId: z.string().refine(isWritableList, 'That list is no longer available. Choose another.'),
  });
}
