import { isOverdue } from '@/lib/dates/dueDate';
import type { DueDate } from '@/types/task';
import type { DeadlineList, DeadlinesContent, WidgetMessage } from '@/types/widgetContent';
import type { DeadlinesData, DeadlineTask } from '@/types/widgetSnapshot';

import { ROOT_URL } from './links';
import { formatSyncHint, NO_DEADLINES_MESSAGE } from './messages';
import { buildWidgetTask, type TaskContext } from './taskContent';

const MEDIUM_ROW_COUNT = 4;
const LARGE_ROW_COUNT = 8;
const MAX_DEADLINE_COUNT_WITH_NOTES = 3;

interface TaskSelection {
  tasks: DeadlineTask[];
  overflowLabel: string | null;
}

interface DeadlineSelections {
  medium: TaskSelection;
  large: TaskSelection;
}

/** `sortedTasks` must be in ascending order of deadline. */
export function splitByOverdue<T extends DueDate>(sortedTasks: T[], now: number) {
  const upcomingIndex = sortedTasks.findIndex((task) => !isOverdue(task, now));
  const overdueCount = upcomingIndex === -1 ? sortedTasks.length : upcomingIndex;
  return { overdueTasks: sortedTasks.slice(0, overdueCount), upcomingTasks: sortedTasks.slice(overdueCount) };
}

function formatOverflowLabel(overdueCount: number, upcomingCount: number): string | null {
  if (overdueCount === 0) return upcomingCount > 0 ? `+${upcomingCount} more` : null;
  return upcomingCount > 0 ? `+${overdueCount} overdue, ${upcomingCount} more` : `+${overdueCount} overdue`;
}

/** Up to half of the rows are reserved for upcoming tasks, so that a backlog cannot hide the next deadline. */
function selectTasks(data: DeadlinesData, rowCount: number, now: number): TaskSelection {
  const { overdueTasks, upcomingTasks } = splitByOverdue(data.tasks, now);
  const reservedRowCount = Math.min(upcomingTasks.length, rowCount / 2);
  const visibleOverdueTasks = overdueTasks.slice(0, rowCount - reservedRowCount);
  const visibleUpcomingTasks = upcomingTasks.slice(0, rowCount - visibleOverdueTasks.length);
  return {
    tasks: [...visibleOverdueTasks, ...visibleUpcomingTasks],
    overflowLabel: formatOverflowLabel(
      data.omittedOverdueCount + overdueTasks.length - visibleOverdueTasks.length,
      data.omittedUpcomingCount + upcomingTasks.length - visibleUpcomingTasks.length,
    ),
  };
}

export function selectDeadlines(data: DeadlinesData, now: number): DeadlineSelections {
  return { medium: selectTasks(data, MEDIUM_ROW_COUNT, now), large: selectTasks(data, LARGE_ROW_COUNT, now) };
}

function buildDeadlineList({ tasks, overflowLabel }: TaskSelection, context: TaskContext): DeadlineList {
  const hasNotes = tasks.length <= MAX_DEADLINE_COUNT_WITH_NOTES;
  const rows = tasks.map((task) => ({
    ...buildWidgetTask(task, context),
    noteLine: hasNotes ? task.noteLine : null,
  }));
  return { rows, overflowLabel };
}

export function buildDeadlinesMessageContent(message: WidgetMessage | null): DeadlinesContent {
  const emptyList = { rows: [], overflowLabel: null };
  return { heading: 'Deadlines', url: ROOT_URL, message, medium: emptyList, large: emptyList, footer: null };
}

export function buildDeadlinesContent(
  { medium, large }: DeadlineSelections,
  context: TaskContext & { unsyncedCount: number },
): DeadlinesContent {
  return {
    ...buildDeadlinesMessageContent(large.tasks.length === 0 ? NO_DEADLINES_MESSAGE : null),
    medium: buildDeadlineList(medium, context),
    large: buildDeadlineList(large, context),
    footer: formatSyncHint(context.unsyncedCount),
  };
}
