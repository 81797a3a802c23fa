export interface ActionFile {
  /** Includes the `.json` extension. */
  name: string;
  text: string;
}

/**
 * The app group container. Only the app writes its `snapshots` directory, and only the intents write its
 * `actions` directory. Every file name includes its extension.
 */
export interface WidgetGateway {
  listSnapshotFiles(): Promise<string[]>;
  /** Returns null when the file does not exist. */
  readSnapshotFile(name: string): Promise<string | null>;
  /** Replaces the file atomically. */
  writeSnapshotFile(name: string, text: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteSnapshotFile(name: string): Promise<void>;
  /** Asks WidgetKit to rebuild the timeline of every widget. */
  reloadTimelines(): Promise<void>;
  /** Returns the files in any order, without those that cannot be opened. Invalid UTF-8 is decoded lossily. */
  readActionFiles(): Promise<ActionFile[]>;
  /** Succeeds when the file does not exist. */
  deleteActionFile(name: string): Promise<void>;
  /** Calls `onAction` after an intent in the app's process wrote a file. Returns the unsubscribe function. */
  subscribeToActions(onAction: () => void): () => void;
}
