/**
 * Returns the JSON text of a `WidgetTimeline`. A missing or unreadable snapshot yields a message entry, and
 * unreadable or applied action files are ignored.
 *
 * @param snapshotJson The text of the snapshot file, or an empty string when there is none.
 * @param actionFilesJson A JSON array that holds the text of each action file, in any order.
 * @param now Epoch milliseconds.
 */
export type BuildTimelineJson = (snapshotJson: string, actionFilesJson: string, now: number) => string;

/** The global `ForemostWidgets` that the bundled script defines in JavaScriptCore. */
export interface WidgetScript {
  /** Takes a `ScopeSnapshot`. The entries hold `ScopeContent`. */
  buildScopeTimeline: BuildTimelineJson;
  /** Takes a `DeadlinesSnapshot`. The entries hold `DeadlinesContent`. */
  buildDeadlinesTimeline: BuildTimelineJson;
  /**
   * Takes a `ScopeSnapshot`. The first entry holds the current `ActivityContent`. A second entry exists only
   * while a completion can be undone: the intent waits until its date, then calls this function again.
   */
  buildActivityTimeline: BuildTimelineJson;
}
