import isEqual from 'lodash/isEqual';

import { HOUR_MS } from '@/lib/dates/duration';
import { buildActivityTimeline } from '@/lib/widgets/buildActivityTimeline';
import type { LiveActivityGateway } from '@/services/gateways/liveActivityGateway';
import { endFocusSession, setFocusActivityId } from '@/stores/actions/focusSession';
import { showNotice } from '@/stores/actions/notices';
import type { AppStore } from '@/stores/appStore';
import { selectScope } from '@/stores/selectors/scopes';
import type { FocusSession } from '@/types/focusSession';
import type { ActivityContent } from '@/types/widgetContent';

import { createScopeSnapshot } from './snapshots';

/** The system ends a live activity after this time. */
const MAX_SESSION_DURATION_MS = 8 * HOUR_MS;
const DISABLED_MESSAGE = 'Focus is on. To see it on your Lock Screen, turn on Live Activities in Settings.';
const REFUSED_MESSAGE = 'Focus is on, but iOS couldn’t add it to your Lock Screen.';

/** Makes the running activities match the focus session: one for it, and no other. */
export function createActivityUpdater(
  store: AppStore,
  gateway: LiveActivityGateway,
  isStopped: () => boolean,
) {
  let sentContent: ActivityContent | null = null;
  let failedSessionId: string | null = null;
  let canRetryStart = false;

  function buildContent({ scopeId }: FocusSession): ActivityContent {
    const state = store.getState();
    const snapshot = createScopeSnapshot(state, scopeId);
    const pendingActions = state.undoableWidgetCompletions;
    return buildActivityTimeline({ snapshot, pendingActions, now: store.getNow() }).entries[0].content;
  }

  function isSessionOver(session: FocusSession, activityIds: string[]): boolean {
    const state = store.getState();
    return (
      (session.activityId !== null && !activityIds.includes(session.activityId)) ||
      store.getNow() - session.startedAt >= MAX_SESSION_DURATION_MS ||
      state.permissionStatus !== 'granted' ||
      !selectScope(state, session.scopeId)
    );
  }

  async function startActivity(session: FocusSession): Promise<void> {
    const hasFailedBefore = failedSessionId === session.id;
    if (hasFailedBefore && !canRetryStart) return;
    canRetryStart = false;

    const isEnabled = await gateway.areActivitiesEnabled();
    if (isStopped()) return;
    const content = buildContent(session);
    const attributes = { scopeId: session.scopeId };
    const activityId = isEnabled ? await gateway.startActivity(attributes, content).catch(() => null) : null;
    if (isStopped()) return;

    if (activityId !== null) {
      sentContent = content;
      setFocusActivityId(store, session.id, activityId);
    } else if (!hasFailedBefore) {
      failedSessionId = session.id;
      showNotice(store, { message: isEnabled ? REFUSED_MESSAGE : DISABLED_MESSAGE, tone: 'info' });
    }
  }

  async function sendContent(activityId: string, content: ActivityContent): Promise<void> {
    if (isEqual(content, sentContent)) return;
    await gateway.updateActivity(activityId, content);
    sentContent = content;
  }

  async function updateActivities(): Promise<void> {
    const activityIds = await gateway.getActivityIds();
    if (isStopped()) return;
    const { focusSession } = store.getState();
    const session = focusSession?.active && !isSessionOver(focusSession, activityIds) ? focusSession : null;
    if (focusSession?.active && !session) endFocusSession(store);

    const obsoleteIds = activityIds.filter((activityId) => activityId !== session?.activityId);
    await Promise.all(obsoleteIds.map((activityId) => gateway.endActivity(activityId)));
    if (!session || isStopped()) return;

    if (session.activityId === null) await startActivity(session);
    else await sendContent(session.activityId, buildContent(session));
  }

  /** While the app is away, an intent can replace the content and the user can turn Live Activities on. */
  function invalidateCache(): void {
    sentContent = null;
    canRetryStart = true;
  }

  return { updateActivities, invalidateCache };
}
