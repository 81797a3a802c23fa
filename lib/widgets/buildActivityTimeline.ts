import type { ActivityContent, WidgetTimeline } from '@/types/widgetContent';
import type { ScopeData, ScopeSnapshot } from '@/types/widgetSnapshot';

import { buildActivityContent, toActivityContent } from './activityContent';
import { NO_DATA_MESSAGE } from './messages';
import { getEffectiveActions } from './pendingActions';
import { buildScopeMessageContent } from './scopeContent';
import { replayScope, type ScopeState } from './scopeState';
import { buildStaticTimeline, type TimelineInput } from './timeline';

function buildStateContent(state: ScopeState, { scope }: ScopeData): ActivityContent {
  if ('message' in state) return toActivityContent(buildScopeMessageContent(state.message, scope));
  return buildActivityContent(state.summary, state.context);
}

/** Returns the live activity's current content and, while a completion can be undone, the content after that. */
export function buildActivityTimeline({
  snapshot,
  pendingActions,
  now,
}: TimelineInput<ScopeSnapshot>): WidgetTimeline<ActivityContent> {
  if (!snapshot?.data) {
    const content = snapshot?.currentContent ?? buildScopeMessageContent(NO_DATA_MESSAGE, null);
    return buildStaticTimeline(now, toActivityContent(content));
  }

  const { data, appliedActionIds } = snapshot;
  const getState = replayScope(data, getEffectiveActions(pendingActions, appliedActionIds), now);
  const state = getState(now);
  const timeline = buildStaticTimeline(now, buildStateContent(state, data));
  if ('undoEnds' in state && state.undoEnds.length > 0) {
    const date = Math.max(...state.undoEnds);
    timeline.entries.push({ date, content: buildStateContent(getState(date), data) });
  }
  return timeline;
}
