import { z } from 'zod';

import { normalizeTitle } from '@/lib/tasks/taskEdits';
import { countCharacters } from '@/lib/text/characters';
import type { ReminderList } from '@/types/reminderList';
import { scopeSchema } from '@/types/scope';

const MAX_NAME_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 300;

/** zod's `max` does not count grapheme clusters, so an emoji sequence would take several characters. */
function limitCharacters(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine((text) => countCharacters(text) <= maxLength, {
    error: ({ input }) => `Use ${maxLength} characters or fewer. This has ${countCharacters(String(input))}.`,
  });
}

export function createWorkspaceFormSchema(lists: ReminderList[]) {
  const hasExistingList = (listIds: string[]) => lists.some((list) => listIds.includes(list.id));
  return z.object({
    name: limitCharacters(z.string().overwrite(normalizeTitle), MAX_NAME_LENGTH).min(
      1,
      'Give your workspace a name.',
    ),
    description: limitCharacters(z.string().trim(), MAX_DESCRIPTION_LENGTH).transform((text) => text || null),
    k: scopeSchema.shape.k,
    listIds: scopeSchema.shape.listIds.refine(hasExistingList, 'Choose at least one list.'),
  });
}

type WorkspaceFormSchema = ReturnType<typeof createWorkspaceFormSchema>;
export type WorkspaceFormInput = z.input<WorkspaceFormSchema>;
export type WorkspaceFormOutput = z.output<WorkspaceFormSchema>;
