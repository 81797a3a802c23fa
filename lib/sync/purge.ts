import { reuseArray } from '@/lib/collections';
import type { Review } from '@/types/review';
import type { FinishedTask } from '@/types/task';
import type { VersionedRecord } from '@/types/versionedRecord';

import { type ExpiryInput, findExpiredRecords, RETENTION_MS } from './expiry';
import { isNewerVersion, type Payload } from './payload';
import { filterTables, listRecords, type SyncedTables } from './syncedTables';

export interface PurgeInput extends Omit<ExpiryInput, 'expiredTaskIds'> {
  /** The part of `tables` that belongs in this device's key. The other records are purged by their devices. */
  ownTables: SyncedTables;
  reviews: Review[];
  finishedTasks: FinishedTask[];
  payloads: Payload[];
  /** The records that a key without an entry in `payloads` may hold. */
  discardedCopyRecordIds: ReadonlySet<string>;
  /** The records and tasks that an undo or redo step refers to. */
  undoableIds: ReadonlySet<string>;
}

type PurgeResult = Pick<PurgeInput, 'tables' | 'reviews' | 'finishedTasks'>;

/** Removes the records that nothing needs any more. Unchanged arrays keep their identity. */
export function purgeRecords(input: PurgeInput): PurgeResult {
  const { tables, reviews, finishedTasks, openTasksById, undoableIds, now } = input;
  const isOld = (id: string, timestamp: number) => timestamp <= now - RETENTION_MS && !undoableIds.has(id);
  const expiredTaskIds = new Set(
    finishedTasks
      .filter(({ id, finishedAt }) => isOld(id, finishedAt) && !openTasksById.has(id))
      .map(({ id }) => id),
  );

  const ownRecords = new Set(listRecords(input.ownTables));
  const purgedRecords = new Set(
    findExpiredRecords({ ...input, expiredTaskIds }).filter(
      (record) => ownRecords.has(record) && !undoableIds.has(record.id) && !hidesOlderVersion(record, input),
    ),
  );

  // Read before the purge: a purged record returns from this device's key until the next upload is accepted.
  const referencedTaskIds = getReferencedTaskIds(tables);
  const isNeeded = ({ id, finishedAt }: FinishedTask) =>
    !isOld(id, finishedAt) || (expiredTaskIds.has(id) && referencedTaskIds.has(id));

  return {
    tables: filterTables(tables, (record) => !purgedRecords.has(record)),
    finishedTasks: reuseArray(finishedTasks, finishedTasks.filter(isNeeded)),
    reviews: reuseArray(
      reviews,
      reviews.filter((review) => !review.deleted || !isOld(review.id, review.updatedAt)),
    ),
  };
}

/** True when purging `record` could make an older version of it the newest. */
function hidesOlderVersion(
  record: VersionedRecord,
  { payloads, discardedCopyRecordIds }: PurgeInput,
): boolean {
  if (record.deleted && discardedCopyRecordIds.has(record.id)) return true;
  return payloads.some((payload) => {
    const version = payload.versionsById.get(record.id);
    return version !== undefined && isNewerVersion(record, version);
  });
}

function getReferencedTaskIds({ comparisons, dayMemberships }: SyncedTables): Set<string> {
  const taskIds = new Set(dayMemberships.map(({ taskId }) => taskId));
  for (const { winnerId, loserId } of comparisons) taskIds.add(winnerId).add(loserId);
  return taskIds;
}
