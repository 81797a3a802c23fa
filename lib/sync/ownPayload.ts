import { isInOpenReview } from '@/lib/ranking';
import type { OpenReview } from '@/types/review';
import type { Version } from '@/types/versionedRecord';

import { coversVersion, createPayload, findPayload, holdsVersion, type Payload } from './payload';
import { filterTables, listRecords, type SyncedTables } from './syncedTables';

interface OwnershipInput {
  tables: SyncedTables;
  payloads: Payload[];
  deviceId: string;
  openReviews: OpenReview[];
}

/**
 * Returns the records that belong in this device's key: the versions that it wrote, and those that it relays
 * after a restore or an account change. Once it relays for an author, it holds every version that the author's
 * own key lacks, because its watermark would retire any that it left out.
 */
export function getOwnTables({ tables, payloads, deviceId, openReviews }: OwnershipInput): SyncedTables {
  const authorIds = new Set(Object.keys(findPayload(payloads, deviceId)?.watermarks ?? {}));
  for (const record of listRecords(tables)) {
    // Today and Tomorrow have `updatedAt` 0 until they are edited.
    const needsRelay = record.updatedAt > 0 && !payloads.some((payload) => coversVersion(payload, record));
    if (needsRelay) authorIds.add(record.updatedBy);
  }

  // The answers that this device gave in an open review stay local.
  const comparisons = tables.comparisons.filter(
    (comparison) =>
      comparison.deleted || comparison.deviceId !== deviceId || !isInOpenReview(comparison, openReviews),
  );
  return filterTables(
    { ...tables, comparisons },
    (record) =>
      record.updatedBy === deviceId ||
      (authorIds.has(record.updatedBy) && !holdsVersion(findPayload(payloads, record.updatedBy), record)),
  );
}

function raiseWatermarks(previous: Payload | undefined, versions: Version[]): Payload['watermarks'] {
  const watermarks = { ...previous?.watermarks };
  for (const { updatedAt, updatedBy } of versions) {
    watermarks[updatedBy] = Math.max(watermarks[updatedBy] ?? 0, updatedAt);
  }
  return watermarks;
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

  return createPayload({
    deviceId,
    writtenAt: Math.max(now, (previous?.writtenAt ?? 0) + 1),
    watermarks: raiseWatermarks(previous, records),
    restoredFrom: previous?.restoredFrom ?? {},
    tables: ownTables,
  });
}

/** Returns the payload from which a restored device continues. It covers everything that the former device wrote. */
export function buildRestoredPayload(
  tables: SyncedTables,
  formerPayload: Payload | undefined,
  { deviceId, formerDeviceId }: { deviceId: string; formerDeviceId: string },
): Payload {
  const formerVersions = listRecords(tables).filter(({ updatedBy }) => updatedBy === formerDeviceId);
  return createPayload({
    deviceId,
    writtenAt: 0,
    watermarks: raiseWatermarks(formerPayload, formerVersions),
    restoredFrom: { ...formerPayload?.restoredFrom, [formerDeviceId]: formerPayload?.writtenAt ?? 0 },
    tables: { comparisons: [], scopes: [], dayMemberships: [] },
  });
}
