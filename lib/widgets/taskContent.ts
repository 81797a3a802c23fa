import { formatCompactDueLabel } from '@/lib/dates/compactLabel';
import { isOverdue } from '@/lib/dates/dueDate';
import { formatListName } from '@/lib/lists/listName';
import { getDisplayTitle } from '@/lib/tasks/title';
import { formatCount } from '@/lib/text/plural';
import type { ReminderList } from '@/types/reminderList';
import type { WidgetDueLabel, WidgetTask } from '@/types/widgetContent';
import type { SnapshotTask } from '@/types/widgetSnapshot';

import { getTaskUrl } from './links';

const UNIT_NAMES: Record<string, string> = { m: 'minute', h: 'hour', d: 'day', w: 'week', y: 'year' };

export interface TaskContext {
  lists: ReminderList[];
  now: number;
  /** Defaults to `buildDueLabel`. */
  getDueLabel?: typeof buildDueLabel;
}

export function buildDueLabel(task: SnapshotTask, now: number): WidgetDueLabel | null {
  if (task.dueAt === null) return null;
  return { text: formatCompactDueLabel(task, now), isOverdue: isOverdue(task, now), clockTime: null };
}

/** Spells out a compact label, because VoiceOver reads "45m" as 45 meters. */
function formatSpokenDueLabel(due: WidgetDueLabel): string {
  const match = /^(\d+)(\w)/.exec(due.text);
  if (!match) return due.isOverdue ? 'overdue' : 'due today';
  const duration = formatCount(Number(match[1]), UNIT_NAMES[match[2]]);
  return due.isOverdue ? `${duration} overdue` : `due in ${duration}`;
}

export function buildWidgetTask(
  task: SnapshotTask,
  { lists, now, getDueLabel = buildDueLabel }: TaskContext,
): WidgetTask {
  const title = getDisplayTitle(task);
  const list = lists.find(({ id }) => id === task.listId);
  const listName = list ? formatListName(list, lists) : '';
  const due = getDueLabel(task, now);
  return {
    id: task.id,
    title,
    listName,
    listColor: list?.color ?? null,
    due,
    url: getTaskUrl(task.id),
    accessibilityLabel: [title, listName, due && formatSpokenDueLabel(due)].filter(Boolean).join(', '),
  };
}
