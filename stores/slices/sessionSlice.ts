export interface Notice {
  id: string;
  message: string;
  tone: 'success' | 'info' | 'error';
  /** Set while the notice describes the newest undo entry. */
  undoEntryId: string | null;
}

/** State that lasts until the app stops. */
export interface SessionSlice {
  /** Epoch milliseconds, updated each minute, so that selectors stay pure and memoized. */
  now: number;
  notice: Notice | null;
  /** Current task id by former id, for screens that were opened before the id changed. */
  taskIdAliases: Map<string, string>;
}

export function createSessionSlice(now: number): SessionSlice {
  return { now, notice: null, taskIdAliases: new Map() };
}
