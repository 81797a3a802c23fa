import type { VersionedRecord } from '@/types/versionedRecord';

import { coversVersion, findPayload, holdsVersion, isNewerVersion, type Payload } from './payload';
import { mapTables, type SyncedTables } from './syncedTables';

interface MergeInput {
  tables: SyncedTables;
  /** The last readable payload of every device, including this one. */
  payloads: Payload[];
  deviceId: string;
  /** An unreadable key may hold a record that the others dropped, so no local record is removed then. */
  hasUnreadableKey: boolean;
}

/** True when a restored backup of the payload's device is at least as new, and so can have versions that it lacks. */
function isOutdated({ deviceId, writtenAt }: Payload, payloads: Payload[]): boolean {
  return payloads.some(({ restoredFrom }) => writtenAt <= (restoredFrom[deviceId] ?? -1));
}

/**
 * True for a version that was replaced or purged: its author's key does not hold it, and one of `decidingPayloads`
 * covers it without holding it. A version that no key covers has not been uploaded yet and stays.
 */
function isRetired(record: VersionedRecord, payloads: Payload[], decidingPayloads: Payload[]): boolean {
  if (holdsVersion(findPayload(payloads, record.updatedBy), record)) return false;
  return decidingPayloads.some((payload) => coversVersion(payload, record) && !holdsVersion(payload, record));
}

function keepNewestVersions<Item extends VersionedRecord>(records: Item[]): Item[] {
  const recordsById = new Map<string, Item>();
  for (const record of records) {
    const newest = recordsById.get(record.id);
    if (!newest || isNewerVersion(record, newest)) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** Returns the newest version of every record. Unchanged records and tables keep their identity. */
export function mergeTables({ tables, payloads, deviceId, hasUnreadableKey }: MergeInput): SyncedTables {
  const currentPayloads = payloads.filter((payload) => !isOutdated(payload, payloads));
  // This device's key is derived from its tables, so it cannot retire a local record.
  const otherPayloads = currentPayloads.filter((payload) => payload.deviceId !== deviceId);

  return mapTables(tables, (name) => {
    const localRecords = tables[name].filter(
      (record) =>
        hasUnreadableKey || record.updatedBy === deviceId || !isRetired(record, payloads, otherPayloads),
    );
    const cloudRecords = payloads.flatMap((payload) =>
      payload.tables[name].filter((record) => !isRetired(record, payloads, currentPayloads)),
    );
    return keepNewestVersions([...localRecords, ...cloudRecords]);
  });
}
