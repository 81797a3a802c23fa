export interface DeviceGateway {
  /** Returns epoch milliseconds. */
  getNow(): number;
  createId(): string;
  /** Returns an id that is stable for this installation and excluded from backups. */
  getDeviceId(): Promise<string>;
  /** Opens the app's page in the Settings app. */
  openSettings(): Promise<void>;
  /** Calls `onChange` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribeToForeground(onChange: (isForeground: boolean) => void): () => void;
}
