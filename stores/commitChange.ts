import { applyChange, type Change } from './applyChange';
import type { AppStore } from './appStore';
import type { Notice } from './slices/sessionSlice';

const MAX_UNDO_ENTRY_COUNT = 50;

interface NamedChange extends Change {
  /** Shown after "Undo" and "Redo". */
  actionName: string;
  /** Shown in a toast with Undo. */
  message?: string;
  tone?: Notice['tone'];
}

/** Applies a user's change as one undo step. A change that modifies nothing is ignored. */
export function commitChange(
  store: AppStore,
  { actionName, message, tone = 'success', ...change }: NamedChange,
): void {
  const { nextState, inversePayload } = applyChange(store, change);
  const hasRecordChanges = Object.values(inversePayload.records).some((records) => records.length > 0);
  if (!hasRecordChanges && inversePayload.operations.length === 0) return;

  const id = store.createId();
  const entry = { id, actionName, inversePayload, createdAt: store.getNow() };
  store.setState(({ undoStack }) => ({
    ...nextState,
    undoStack: [...undoStack, entry].slice(-MAX_UNDO_ENTRY_COUNT),
    redoStack: [],
    notice: message ? { id, message, tone, undoEntryId: id } : null,
  }));
}
