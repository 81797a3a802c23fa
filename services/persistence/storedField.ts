import type { StorageGateway } from '@/services/gateways/storageGateway';

import { FIELD_SCHEMAS, type PersistedField } from './persistedFields';
import { decodeStoredValue, STORAGE_FORMAT_VERSION } from './storedValue';

/** What storage holds for one field. */
interface StoredField {
  field: PersistedField;
  /** The key to which this version of the app saves the field. */
  key: string;
  /** The valid part of the stored value, or undefined when there is none. */
  data: unknown;
  /** The write that preserves an unreadable value. It must succeed before `key` is overwritten. */
  backup: { key: string; text: string } | null;
  hasNewerFormat: boolean;
}

export function getStorageKey(field: PersistedField): string {
  return `foremost.${field}`;
}

/** Rejects when storage cannot be read, so that a failed read is never mistaken for an empty value. */
export async function readStoredField(
  storage: StorageGateway,
  field: PersistedField,
  key = getStorageKey(field),
): Promise<StoredField> {
  const text = await storage.getItem(key);
  if (text === null) return { field, key, data: undefined, backup: null, hasNewerFormat: false };

  const { status, data } = decodeStoredValue(text, FIELD_SCHEMAS[field]);
  if (status === 'newerFormat') {
    // The newer app must find its value unchanged, so this version works in a key of its own.
    const fallback = await readStoredField(storage, field, `${key}.v${STORAGE_FORMAT_VERSION}`);
    return { ...fallback, hasNewerFormat: true };
  }
  const backup = status === 'unreadable' ? { key: await findBackupKey(storage, key, text), text } : null;
  return { field, key, data, backup, hasNewerFormat: false };
}

/** Returns the first backup key of `key` that is unused or already holds `text`. */
async function findBackupKey(storage: StorageGateway, key: string, text: string): Promise<string> {
  for (let index = 1; ; index += 1) {
    const backupKey = `${key}.backup.${index}`;
    const backupText = await storage.getItem(backupKey);
    if (backupText === null || backupText === text) return backupKey;
  }
}
