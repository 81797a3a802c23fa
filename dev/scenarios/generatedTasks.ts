import { NO_DUE_DATE } from '@/lib/dates/dueChange';
import { buildTask } from '@/test/builders';
import { createRandom, pickRandomItem, shuffleItems } from '@/test/random';
import type { ReminderList } from '@/types/reminderList';
import type { DueDate, Task } from '@/types/task';

import { buildRelativeDueDate } from './sampleTasks';

const VERBS = ['Review', 'Update', 'Finish', 'Check', 'Print', 'Ask Sam about', 'Sort out', 'Follow up on'];
const QUALIFIERS = ['holiday', 'kitchen', 'school', 'conference', 'garden', 'website', 'insurance', 'car'];
const NOUNS = ['budget', 'schedule', 'paperwork', 'quote', 'checklist', 'invoice', 'photos', 'plan'];
const TITLES = VERBS.flatMap((verb) =>
  QUALIFIERS.flatMap((qualifier) => NOUNS.map((noun) => `${verb} the ${qualifier} ${noun}`)),
);
const MAX_DAY_OFFSET = 30;

export interface GeneratedCounts {
  totalCount: number;
  overdueCount: number;
  dueTodayCount: number;
}

/** Of the tasks that are neither overdue nor due today, every fourth has a future date. */
function getDueDate(index: number, { overdueCount, dueTodayCount }: GeneratedCounts, now: number): DueDate {
  const dayCount = 1 + (index % MAX_DAY_OFFSET);
  if (index < overdueCount) return buildRelativeDueDate(now, -dayCount);
  if (index < overdueCount + dueTodayCount) return buildRelativeDueDate(now, 0);
  return index % 4 === 0 ? buildRelativeDueDate(now, dayCount) : NO_DUE_DATE;
}

export function generateTasks(counts: GeneratedCounts, lists: ReminderList[], now: number): Task[] {
  const getRandom = createRandom(1);
  const titles = shuffleItems(TITLES, getRandom);
  const writableLists = lists.filter((list) => list.isWritable);

  return Array.from({ length: counts.totalCount }, (_, index) =>
    buildTask(`generated-${index}`, {
      title: titles[index % titles.length],
      listId: pickRandomItem(writableLists, getRandom).id,
      ...getDueDate(index, counts, now),
    }),
  );
}
