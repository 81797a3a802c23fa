import { isInOpenReview } from '@/lib/ranking';
import type { Comparison } from '@/types/comparison';
import type { OpenReview } from '@/types/review';
import type { Version } from '@/types/versionedRecord';

import { coversVersion, createPayload, findPayload, holdsVersion, type Payload } from './payload';
import { filterTables, listRecords, reuseArray, type SyncedTables } from './syncedTables';

interface OwnershipInput {
  tables: SyncedTables;
  payloads: Payload[];
  deviceId: string;
  openReviews: OpenReview[];
}

/** True for an answer that `deviceId` gave in a review that is still open. */
export function isWithheld(comparison: Comparison, deviceId: string, openReviews: OpenReview[]): boolean {
  return !comparison.deleted && comparison.deviceId === deviceId && isInOpenReview(comparison, openReviews);
}

/**
 * Returns the records that belong in this device's key: the versions that it wrote, and those that it relays. After
 * a restore or an account change it has versions that no key covers. From then on it relays every version of
 * their authors that the author's own key does not cover, so that its watermarks stay true.
 */
export function getOwnTables({ tables, payloads, deviceId, openReviews }: OwnershipInput): SyncedTables {
  const authorIds = new Set(Object.keys(findPayload(payloads, deviceId)?.watermarks ?? {}));
  for (const record of listRecords(tables)) {
    // Today and Tomorrow have `updatedAt` 0 until they are edited.
    const isUploaded = record.updatedAt === 0 || payloads.some((payload) => coversVersion(payload, record));
    if (!isUploaded) authorIds.add(record.updatedBy);
  }

  const comparisons = tables.comparisons.filter(
    (comparison) => !isWithheld(comparison, deviceId, openReviews),
  );
  return filterTables(
    { ...tables, comparisons },
    (record) =>
      record.updatedBy === deviceId ||
      (authorIds.has(record.updatedBy) && !coversVersion(findPayload(payloads, record.updatedBy), record)),
  );
}

/**
 * Gives a new version to each answer of a finished review that the watermark of `ownPayload` passed while it was
 * withheld. A restored backup would otherwise take such an answer for purged if the upload never happened.
 */
export function renewReleasedComparisons(
  comparisons: Comparison[],
  ownPayload: Payload | undefined,
  openReviews: OpenReview[],
  { updatedAt, updatedBy }: Version,
): Comparison[] {
  if (!ownPayload) return comparisons;
  const renewedComparisons = comparisons.map((comparison) => {
    const isReleased =
      comparison.updatedBy === updatedBy &&
      !comparison.deleted &&
      coversVersion(ownPayload, comparison) &&
      !holdsVersion(ownPayload, comparison) &&
      !isWithheld(comparison, updatedBy, openReviews);
    if (!isReleased) return comparison;
    return { ...comparison, updatedAt: Math.max(updatedAt, ownPayload.watermarks[updatedBy] + 1) };
  });
  return reuseArray(comparisons, renewedComparisons);
}

/** Returns `previous` itself when it holds exactly `ownTables`, so a device with no records creates no key. */
export function buildOwnPayload(
  ownTables: SyncedTables,
  previous: Payload | undefined,
  { deviceId, now }: { deviceId: string; now: number },
): Payload | undefined {
  const records = listRecords(ownTables);
  const hasSameCount = records.length === (previous?.versionsById.size ?? 0);
  if (hasSameCount && records.every((record) => holdsVersion(previous, record))) return previous;

  const watermarks = { ...previous?.watermarks };
  for (const { updatedAt, updatedBy } of records) {
    watermarks[updatedBy] = Math.max(watermarks[updatedBy] ?? 0, updatedAt);
  }
  const writtenAt = Math.max(now, (previous?.writtenAt ?? 0) + 1);
  return createPayload({ deviceId, writtenAt, watermarks, tables: ownTables });
}
