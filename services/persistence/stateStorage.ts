import pick from 'lodash/pick';
import unionBy from 'lodash/unionBy';

import type { StorageGateway } from '@/services/gateways/storageGateway';
import type { AppState } from '@/stores/appStore';

import { PERSISTED_FIELDS, type PersistedState } from './persistedFields';
import { readStoredField } from './storedField';
import { encodeStoredValue } from './storedValue';

export interface StateStorage {
  loadedState: PersistedState & Pick<AppState, 'hasUnreadableData' | 'hasNewerFormatData'>;
  /** Writes the changed fields in order and rejects at the first failure. Calls must not overlap. */
  writeState(state: PersistedState): Promise<void>;
}

/** Reads every persisted field. `defaults` supplies the fields that have no valid stored value. */
export async function openStateStorage(
  storage: StorageGateway,
  defaults: PersistedState,
): Promise<StateStorage> {
  const storedFields = await Promise.all(PERSISTED_FIELDS.map((field) => readStoredField(storage, field)));

  const savedState = pick(defaults, PERSISTED_FIELDS);
  for (const { field, data } of storedFields) {
    if (data !== undefined) Object.assign(savedState, { [field]: data });
  }
  // Today and Tomorrow must exist even when their stored records were invalid.
  savedState.scopes = unionBy(savedState.scopes, defaults.scopes, 'id');

  async function writeState(state: PersistedState): Promise<void> {
    for (const storedField of storedFields) {
      const { field, key, backup } = storedField;
      if (state[field] === savedState[field] && !backup) continue;
      if (backup) await storage.setItem(backup.key, backup.text);
      await storage.setItem(key, encodeStoredValue(state[field]));
      storedField.backup = null;
      Object.assign(savedState, { [field]: state[field] });
    }
  }

  return {
    loadedState: {
      ...savedState,
      hasUnreadableData: storedFields.some(({ backup }) => backup !== null),
      hasNewerFormatData: storedFields.some(({ hasNewerFormat }) => hasNewerFormat),
    },
    writeState,
  };
}
