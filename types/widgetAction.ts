interface ActionHeader {
  /** A UUID. It becomes the id of the comparison or pending write. */
  id: string;
  source: 'widget' | 'liveActivity';
  /** The time of the tap, in whole epoch milliseconds. */
  createdAt: number;
}

export interface CompareAction extends ActionHeader {
  kind: 'compare';
  payload: {
    scopeId: string;
    winnerId: string;
    loserId: string;
    /** Exceeds every timestamp that the widget knew, so that a clock set back cannot make the answer lose. */
    minCreatedAt: number;
    /** Identifies the scope's open review when this answer confirms its #1, and so ends it. */
    endedReviewStartedAt: number | null;
  };
}

export interface CompleteAction extends ActionHeader {
  kind: 'complete' | 'undoComplete';
  /** `dueAt` identifies the occurrence of a repeating task. */
  payload: { taskId: string; dueAt: string | null };
}

/** A tap in a widget or the live activity. It counts as applied once a snapshot lists its id. */
export type PendingWidgetAction = CompareAction | CompleteAction;

/** The content of the immutable file `<id>.json` that Swift writes for each tap. */
export interface WidgetActionFile extends ActionHeader {
  kind: PendingWidgetAction['kind'];
  /** The JSON text of the action's payload, since an intent parameter is a string. */
  payload: string;
}
