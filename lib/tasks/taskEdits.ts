import pickBy from 'lodash/pickBy';

import { getCalendarDate } from '@/lib/dates/calendarDate';
import type { DueDate, TaskFields } from '@/types/task';

/** Trims `title` and joins its lines, which pasted text can have. */
export function normalizeTitle(title: string): string {
  return title
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join(' ');
}

/** Blank notes are stored as null. Any other notes keep their indentation and line endings. */
export function normalizeNotes(notes: string | null): string | null {
  return notes?.trim() ? notes : null;
}

/** Returns the normalized `edits` that differ from `task`. A blank title is omitted, so the task keeps its own. */
export function getChangedFields(task: TaskFields, edits: Partial<TaskFields>): Partial<TaskFields> {
  const normalizedEdits = { ...edits };
  if (edits.title !== undefined) normalizedEdits.title = normalizeTitle(edits.title) || task.title;
  if (edits.notes !== undefined) normalizedEdits.notes = normalizeNotes(edits.notes);
  return pickBy(normalizedEdits, (value, name) => value !== task[name as keyof TaskFields]);
}

/** A repeating task needs a due date, so an undated one becomes due today. */
export function getRecurrenceEdits(
  due: DueDate,
  recurrence: string | null,
  now: number,
): Partial<TaskFields> {
  const needsDueDate = recurrence !== null && due.dueAt === null;
  return needsDueDate ? { recurrence, dueAt: getCalendarDate(now), hasTime: false } : { recurrence };
}
