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

/**
 * True for a version that was replaced or purged: a key knew it and dropped it, and its author's key does not
 * hold it. A version that no key covers has not been uploaded yet and stays.
 */
function isRetired(record: VersionedRecord, payloads: Payload[]): boolean {
  if (holdsVersion(findPayload(payloads, record.updatedBy), record)) return false;
  return payloads.some((payload) => coversVersion(payload, record) && !holdsVersion(payload, record));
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
  return mapTables(tables, (name) => {
    const localRecords = tables[name].filter(
      (record) => hasUnreadableKey || record.updatedBy === deviceId || !isRetired(record, payloads),
    );
    const cloudRecords = payloads.flatMap((payload) =>
      payload.tables[name].filter((record) => !isRetired(record, payloads)),
    );
    return keepNewestVersions([...localRecords, ...cloudRecords]);
  });
}
