import { getOrAddIndex } from '@/lib/collections';
import { compareNewestFirst, isInOpenReview } from '@/lib/ranking';
import type { Comparison } from '@/types/comparison';
import type { OpenReview } from '@/types/review';
import type { Task } from '@/types/task';
import type { PackedComparisons, SnapshotTask } from '@/types/widgetSnapshot';

import { truncateUtf8 } from './utf8';

/** More than the largest widget can draw, also at three bytes a character. */
export const MAX_TEXT_BYTE_COUNT = 400;

export function packTask({ id, title, listId, dueAt, hasTime, recurrence }: Task): SnapshotTask {
  return { id, title: truncateUtf8(title, MAX_TEXT_BYTE_COUNT), listId, dueAt, hasTime, recurrence };
}

export function unpackTask(task: SnapshotTask): Task {
  return { ...task, notes: null, completed: false, completedAt: null, lastModified: 0 };
}

export function packComparisons(comparisons: Comparison[], openReviews: OpenReview[]): PackedComparisons {
  const indexesByTaskId = new Map<string, number>();
  const getIndex = (taskId: string) => getOrAddIndex(indexesByTaskId, taskId);

  const rows: PackedComparisons['rows'] = [];
  for (const comparison of [...comparisons].sort(compareNewestFirst).reverse()) {
    const { winnerId, loserId, createdAt, scopeId } = comparison;
    const row: [number, number, number] = [getIndex(winnerId), getIndex(loserId), createdAt];
    rows.push(isInOpenReview(comparison, openReviews) ? [...row, scopeId] : row);
  }
  return { taskIds: [...indexesByTaskId.keys()], rows };
}

/** The ids are row numbers of equal length, which keeps the order of comparisons with the same `createdAt`. */
export function unpackComparisons({ taskIds, rows }: PackedComparisons): Comparison[] {
  const idLength = String(rows.length).length;
  return rows.map(([winnerIndex, loserIndex, createdAt, scopeId = ''], rowIndex) => ({
    id: String(rowIndex).padStart(idLength, '0'),
    scopeId,
    winnerId: taskIds[winnerIndex],
    loserId: taskIds[loserIndex],
    createdAt,
    deviceId: '',
    source: 'app',
    isTie: false,
    deleted: false,
    deletedReason: null,
    updatedAt: createdAt,
    updatedBy: '',
  }));
}
