import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import { indexById } from '@/lib/collections';
import { listTitles } from '@/lib/tasks/quotedTitles';
import { canApplyOperation } from '@/lib/writes';
import { applyChange } from '@/stores/applyChange';
import type { AppState, AppStore } from '@/stores/appStore';
import { buildTables, type RecordTables, upsertRecords } from '@/stores/recordTables';
import { selectFinishedTasks, selectListsById, selectTasksById } from '@/stores/selectors/tasks';
import type { TaskOperation } from '@/types/pendingWrite';
import type { VersionedRecord } from '@/types/versionedRecord';

import { showNotice } from './notices';

type StackName = 'undoStack' | 'redoStack';

/** Ignores the version, which a later step and its undo both increase. A purged record counts as deleted. */
function hasExpectedContent(actual: VersionedRecord | undefined, expected: VersionedRecord): boolean {
  if (!actual) return expected.deleted;
  return isEqual({ ...actual, updatedAt: expected.updatedAt, updatedBy: expected.updatedBy }, expected);
}

function hasRecordConflict(tables: RecordTables, expectedRecords: RecordTables): boolean {
  const conflicts = buildTables((name) => {
    if (expectedRecords[name].length === 0) return [];
    const recordsById = indexById(tables[name]);
    return expectedRecords[name].filter(
      (expected) => !hasExpectedContent(recordsById.get(expected.id), expected),
    );
  });
  return Object.values(conflicts).some((records) => records.length > 0);
}

/** Returns the operations that still apply, and the obsolete ones. */
function partitionOperations(state: AppState, operations: TaskOperation[]) {
  const context = {
    tasksById: selectTasksById(state),
    finishedTasks: selectFinishedTasks(state),
    listsById: selectListsById(state),
  };
  return partition(operations, (operation) => canApplyOperation(operation, context));
}

/** The inverse of a delete recreates `operation.task`, so it must hold the task's current fields. */
function refreshDeletedTask(state: AppState, operation: TaskOperation): TaskOperation {
  const task = selectTasksById(state).get(operation.task.id);
  return operation.kind === 'delete' && task ? { ...operation, task } : operation;
}

function showObsoleteNotice(store: AppStore, source: StackName, subject: string): void {
  const verb = source === 'undoStack' ? 'undo' : 'redo';
  showNotice(store, { message: `Can’t ${verb} ${subject}. It was changed somewhere else.`, tone: 'info' });
}

/** Applies the newest entry of `source` as a new change, and pushes its inverse onto `target`. */
function applyNewestEntry(store: AppStore, source: StackName, target: StackName): void {
  const state = store.getState();
  const entry = state[source].at(-1);
  if (!entry) return;

  const { records, expectedRecords, operations } = entry.inversePayload;
  const remainingEntries = state[source].slice(0, -1);
  const [applicableOperations, obsoleteOperations] = partitionOperations(state, operations);
  const hasOnlyObsoleteOperations = operations.length > 0 && applicableOperations.length === 0;
  if (hasOnlyObsoleteOperations || hasRecordConflict(state, expectedRecords)) {
    store.setState({ [source]: remainingEntries });
    showObsoleteNotice(store, source, entry.actionName);
    return;
  }

  const tables: RecordTables = state;
  const { nextState, inversePayload } = applyChange(store, {
    tables: buildTables((name) => upsertRecords(tables[name], records[name])),
    operations: applicableOperations.map((operation) => refreshDeletedTask(state, operation)),
  });
  store.setState({
    ...nextState,
    [source]: remainingEntries,
    [target]: [...state[target], { ...entry, inversePayload }],
    notice: null,
  });
  if (obsoleteOperations.length > 0) {
    const titles = listTitles(obsoleteOperations.map(({ task }) => task));
    showObsoleteNotice(store, source, `${entry.actionName} for ${titles}`);
  }
}

export function undoChange(store: AppStore): void {
  applyNewestEntry(store, 'undoStack', 'redoStack');
}

export function redoChange(store: AppStore): void {
  applyNewestEntry(store, 'redoStack', 'undoStack');
}
