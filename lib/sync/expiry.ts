import countBy from 'lodash/countBy';

import { getCalendarDate } from '@/lib/dates/calendarDate';
import { DAY_MS } from '@/lib/dates/duration';
import { getVisibleComparisons } from '@/lib/ranking';
import { getDecidingMemberships, isMember } from '@/lib/scopes/memberships';
import type { Comparison } from '@/types/comparison';
import type { DayMembership } from '@/types/dayMembership';
import type { OpenReview } from '@/types/review';
import type { Task } from '@/types/task';
import type { VersionedRecord } from '@/types/versionedRecord';

import { findPathComparisons } from './pathComparisons';
import { listRecords, type SyncedTables } from './syncedTables';

/** How long the records of a finished task or a past day are kept. */
export const RETENTION_MS = 30 * DAY_MS;
/** A tombstone must outlast the older edits that an offline device has not uploaded yet. */
const TOMBSTONE_RETENTION_MS = 90 * DAY_MS;

export interface ExpiryInput {
  tables: SyncedTables;
  openReviews: OpenReview[];
  openTasksById: ReadonlyMap<string, Task>;
  /** The tasks that were completed or deleted at least `RETENTION_MS` ago. */
  expiredTaskIds: ReadonlySet<string>;
  now: number;
}

/** Returns the records that no longer affect any ranking or day. */
export function findExpiredRecords(input: ExpiryInput): VersionedRecord[] {
  const expiredTombstones = listRecords(input.tables).filter(
    (record) => record.deleted && record.updatedAt <= input.now - TOMBSTONE_RETENTION_MS,
  );
  return [...expiredTombstones, ...findExpiredComparisons(input), ...findExpiredMemberships(input)];
}

function findExpiredComparisons({ tables, openReviews, expiredTaskIds }: ExpiryInput): Comparison[] {
  const { comparisons } = tables;
  const candidates = comparisons.filter(
    ({ deleted, winnerId, loserId }) =>
      !deleted && (expiredTaskIds.has(winnerId) || expiredTaskIds.has(loserId)),
  );
  if (candidates.length === 0) return [];
  const visibleComparisons = getVisibleComparisons({ comparisons, openReviews });
  const pathComparisons = findPathComparisons(visibleComparisons, expiredTaskIds);
  return candidates.filter((comparison) => !pathComparisons.has(comparison));
}

function findExpiredMemberships({
  tables,
  openTasksById,
  expiredTaskIds,
  now,
}: ExpiryInput): DayMembership[] {
  const cutoffDate = getCalendarDate(now - RETENTION_MS);
  const oldMemberships = tables.dayMemberships.filter(({ date, deleted }) => !deleted && date <= cutoffDate);
  const decidingMemberships = getDecidingMemberships(oldMemberships, 'today', cutoffDate);
  const countsByTaskId = countBy(oldMemberships, 'taskId');

  return oldMemberships.filter((membership) => {
    const { taskId } = membership;
    if (expiredTaskIds.has(taskId) || decidingMemberships.get(taskId) !== membership) return true;
    // Without the deciding membership, an earlier one would carry the task over to Today again.
    if (countsByTaskId[taskId] > 1) return false;
    const task = openTasksById.get(taskId);
    return task ? !isMember(task, membership) : membership.removed;
  });
}
