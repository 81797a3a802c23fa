export interface PushGateway {
  /** Resolves to the APNs device token without prompting the user. Rejects when registration fails. */
  register(): Promise<string>;
  /** Calls `handler` for each push message. Returns the unsubscribe function. */
  onMessage(handler: () => void): () => void;
}
