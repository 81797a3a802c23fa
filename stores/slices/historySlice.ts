import type { RecordTables } from '@/stores/recordTables';
import type { TaskOperation } from '@/types/pendingWrite';

/** The data that reverses one change. */
export interface InversePayload {
  /** The changed records as they were before the change. */
  records: RecordTables;
  /** The same records as the change left them. The step is obsolete once they differ from the store's. */
  expectedRecords: RecordTables;
  operations: TaskOperation[];
}

export interface UndoEntry {
  id: string;
  actionName: string;
  inversePayload: InversePayload;
  createdAt: number;
}

/** Both stacks end with the newest entry. They are not persisted. */
export interface HistorySlice {
  undoStack: UndoEntry[];
  redoStack: UndoEntry[];
}

export const initialHistorySlice: HistorySlice = { undoStack: [], redoStack: [] };
