import { enqueueWrites, invertOperation } from '@/lib/writes';
import type { TaskOperation } from '@/types/pendingWrite';

import type { AppState, AppStore } from './appStore';
import { finishResolvedReviews } from './finishResolvedReviews';
import { buildTables, type RecordTables, TOMBSTONE_FIELDS } from './recordTables';
import { getNextVersion } from './selectors/timestamps';
import type { InversePayload } from './slices/historySlice';

export interface Change {
  /** The new tables. Each keeps every record at its index and appends new ones; versions are assigned here. */
  tables?: Partial<RecordTables>;
  operations?: TaskOperation[];
  /** The pending write id of each operation. New ids by default. */
  writeIds?: string[];
  /** When the user acted. The current time by default. */
  createdAt?: number;
}

interface AppliedChange {
  nextState: RecordTables & Pick<AppState, 'pendingWrites'>;
  inversePayload: InversePayload;
}

/** Computes the state after `change` and the data that reverses it, without modifying the store. */
export function applyChange(
  store: AppStore,
  { tables, operations = [], writeIds, createdAt = store.getNow() }: Change,
): AppliedChange {
  const state = store.getState();
  const version = getNextVersion(store);
  const pendingWrites = enqueueWrites(
    state.pendingWrites,
    operations.map((operation, index) => ({
      id: writeIds?.[index] ?? store.createId(),
      operation,
      createdAt,
    })),
  );

  const previousTables: RecordTables = state;
  const draftTables: RecordTables = finishResolvedReviews({ ...state, ...tables, pendingWrites }, version);
  const nextTables = buildTables((name) =>
    draftTables[name] === previousTables[name]
      ? previousTables[name]
      : draftTables[name].map((record, index) =>
          record === previousTables[name][index] ? record : { ...record, ...version },
        ),
  );

  const expectedRecords = buildTables((name) =>
    nextTables[name].filter((record, index) => record !== previousTables[name][index]),
  );
  const records = buildTables((name) => {
    const replacedRecords = previousTables[name].filter(
      (record, index) => record !== nextTables[name][index],
    );
    const appendedRecords = nextTables[name].slice(previousTables[name].length);
    return [
      ...replacedRecords,
      ...appendedRecords.map((record) => ({ ...record, ...TOMBSTONE_FIELDS[name] })),
    ];
  });

  return {
    nextState: { ...nextTables, pendingWrites },
    inversePayload: { records, expectedRecords, operations: operations.map(invertOperation).reverse() },
  };
}
