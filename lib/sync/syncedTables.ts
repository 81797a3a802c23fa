import { reuseArray } from '@/lib/collections';
import type { Comparison } from '@/types/comparison';
import type { DayMembership } from '@/types/dayMembership';
import type { Scope } from '@/types/scope';
import type { VersionedRecord } from '@/types/versionedRecord';

export interface SyncedRecordTypes {
  comparisons: Comparison;
  scopes: Scope;
  dayMemberships: DayMembership;
}

type SyncedTableName = keyof SyncedRecordTypes;

export type SyncedTables = { [Name in SyncedTableName]: SyncedRecordTypes[Name][] };

export function mapTables(
  tables: SyncedTables,
  buildTable: <Name extends SyncedTableName>(name: Name) => SyncedRecordTypes[Name][],
): SyncedTables {
  return {
    comparisons: reuseArray(tables.comparisons, buildTable('comparisons')),
    scopes: reuseArray(tables.scopes, buildTable('scopes')),
    dayMemberships: reuseArray(tables.dayMemberships, buildTable('dayMemberships')),
  };
}

export function filterTables(
  tables: SyncedTables,
  predicate: (record: VersionedRecord) => boolean,
): SyncedTables {
  return mapTables(tables, (name) => tables[name].filter(predicate));
}

/** Record ids are unique across the tables. */
export function listRecords({ comparisons, scopes, dayMemberships }: SyncedTables): VersionedRecord[] {
  return [...comparisons, ...scopes, ...dayMemberships];
}

export function haveTablesChanged(left: SyncedTables, right: SyncedTables): boolean {
  return (
    left.comparisons !== right.comparisons ||
    left.scopes !== right.scopes ||
    left.dayMemberships !== right.dayMemberships
  );
}
