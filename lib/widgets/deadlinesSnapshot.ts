import { sortByTieOrder } from '@/lib/ranking';
import type { ReminderList } from '@/types/reminderList';
import type { Task } from '@/types/task';
import type { DeadlinesSnapshot, DeadlineTask } from '@/types/widgetSnapshot';

import {
  buildDeadlinesContent,
  buildDeadlinesMessageContent,
  selectDeadlines,
  splitByOverdue,
} from './deadlinesContent';
import { OPEN_APP_MESSAGE } from './messages';
import { MAX_TEXT_BYTE_COUNT, packTask } from './packing';
import { SNAPSHOT_VERSION } from './snapshotFile';
import { truncateUtf8 } from './utf8';

// Far more than the widget's rows, since completions and passing deadlines move later tasks into view.
const MAX_OVERDUE_COUNT = 100;
const MAX_UPCOMING_COUNT = 200;

interface DeadlinesSnapshotInput {
  tasks: Task[];
  lists: ReminderList[];
  appliedActionIds: string[];
  now: number;
}

function packDeadlineTask(task: Task): DeadlineTask {
  const firstLine = task.notes?.match(/\S.*/)?.[0].trimEnd();
  return { ...packTask(task), noteLine: firstLine ? truncateUtf8(firstLine, MAX_TEXT_BYTE_COUNT) : null };
}

export function buildDeadlinesSnapshot(input: DeadlinesSnapshotInput): DeadlinesSnapshot {
  const { tasks, lists, appliedActionIds, now } = input;
  const sortedTasks = sortByTieOrder(tasks.filter((task) => task.dueAt !== null));
  const { overdueTasks, upcomingTasks } = splitByOverdue(sortedTasks, now);
  const includedTasks = [
    ...overdueTasks.slice(0, MAX_OVERDUE_COUNT),
    ...upcomingTasks.slice(0, MAX_UPCOMING_COUNT),
  ];
  const data = {
    lists,
    tasks: includedTasks.map(packDeadlineTask),
    omittedOverdueCount: Math.max(0, overdueTasks.length - MAX_OVERDUE_COUNT),
    omittedUpcomingCount: Math.max(0, upcomingTasks.length - MAX_UPCOMING_COUNT),
  };
  return {
    version: SNAPSHOT_VERSION,
    appliedActionIds,
    currentContent: buildDeadlinesContent(selectDeadlines(data, now), { lists, now, unsyncedCount: 0 }),
    openAppContent: buildDeadlinesMessageContent(OPEN_APP_MESSAGE),
    data,
  };
}
