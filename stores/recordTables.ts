import { indexById } from '@/lib/collections';
import type { SyncedRecordTypes } from '@/lib/sync/syncedTables';
import type { Review } from '@/types/review';
import type { VersionedRecord } from '@/types/versionedRecord';

interface RecordTypes extends SyncedRecordTypes {
  reviews: Review;
}

type TableName = keyof RecordTypes;

/** The records that undo restores. */
export type RecordTables = { [Name in TableName]: RecordTypes[Name][] };

/** The fields that mark a record as deleted by the user. */
export const TOMBSTONE_FIELDS: { [Name in TableName]: Partial<RecordTypes[Name]> } = {
  comparisons: { deleted: true, deletedReason: 'user' },
  scopes: { deleted: true },
  dayMemberships: { deleted: true },
  reviews: { deleted: true },
};

export function buildTables(
  buildTable: <Name extends TableName>(name: Name) => RecordTypes[Name][],
): RecordTables {
  return {
    comparisons: buildTable('comparisons'),
    scopes: buildTable('scopes'),
    dayMemberships: buildTable('dayMemberships'),
    reviews: buildTable('reviews'),
  };
}

/** Replaces the records that have the same id, at their index, and appends the others. */
export function upsertRecords<Item extends VersionedRecord>(table: Item[], records: Item[]): Item[] {
  if (records.length === 0) return table;
  return [...indexById([...table, ...records]).values()];
}
