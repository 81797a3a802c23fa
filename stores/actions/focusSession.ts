import type { AppStore } from '@/stores/appStore';

/** Replaces the current session, if any. The focus service starts the live activity. */
export function startFocusSession(store: AppStore, scopeId: string): void {
  store.setState({
    focusSession: {
      id: store.createId(),
      scopeId,
      startedAt: store.getNow(),
      activityId: null,
      active: true,
    },
  });
}

export function endFocusSession(store: AppStore): void {
  store.setState(({ focusSession }) => ({
    focusSession: focusSession && { ...focusSession, active: false },
  }));
}

/** Does nothing when the session with `sessionId` has been replaced. */
export function setFocusActivityId(store: AppStore, sessionId: string, activityId: string): void {
  const { focusSession } = store.getState();
  if (focusSession?.id === sessionId) store.setState({ focusSession: { ...focusSession, activityId } });
}
