import { indexById } from '@/lib/collections';
import type { Version, VersionedRecord } from '@/types/versionedRecord';

import { listRecords, type SyncedTables } from './syncedTables';

/** The content of one device's cloud key. */
export interface Payload {
  deviceId: string;
  /** Increases with every write, so that a reader can ignore a value that arrives late. */
  writtenAt: number;
  /** The greatest `updatedAt` that this key has ever held or inherited, by `updatedBy`. */
  watermarks: Record<string, number>;
  /** For each device whose backup this device descends from, the `writtenAt` of its last write before the backup. */
  restoredFrom: Record<string, number>;
  tables: SyncedTables;
  /** An index of `tables`. It is not encoded. */
  versionsById: ReadonlyMap<string, Version>;
}

export function createPayload(fields: Omit<Payload, 'versionsById'>): Payload {
  const versionsById = indexById(listRecords(fields.tables));
  return { ...fields, versionsById };
}

export function findPayload(payloads: Payload[], deviceId: string): Payload | undefined {
  return payloads.find((payload) => payload.deviceId === deviceId);
}

export function isNewerVersion(version: Version, other: Version): boolean {
  if (version.updatedAt !== other.updatedAt) return version.updatedAt > other.updatedAt;
  return version.updatedBy > other.updatedBy;
}

export function holdsVersion(payload: Payload | undefined, record: VersionedRecord): boolean {
  const version = payload?.versionsById.get(record.id);
  return version?.updatedAt === record.updatedAt && version.updatedBy === record.updatedBy;
}

/** True when the writer of `payload` knew this version of `record`, whether or not it still holds it. */
export function coversVersion(payload: Payload | undefined, record: VersionedRecord): boolean {
  return record.updatedAt <= (payload?.watermarks[record.updatedBy] ?? -1);
}
