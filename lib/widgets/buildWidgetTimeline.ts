import type { ScopeContent, WidgetTimeline } from '@/types/widgetContent';
import type { ScopeSnapshot } from '@/types/widgetSnapshot';

import { NO_DATA_MESSAGE } from './messages';
import { getEffectiveActions } from './replay';
import { buildScopeContent, buildScopeMessageContent } from './scopeContent';
import { replayScope } from './scopeState';
import { getSummaryTasks } from './scopeSummary';
import { buildStaticTimeline, buildTimeline, type TimelineInput } from './timeline';

/** Replays `pendingActions` over `snapshot` and returns the entries of the scope's widgets. */
export function buildWidgetTimeline({
  snapshot,
  pendingActions,
  now,
}: TimelineInput<ScopeSnapshot>): WidgetTimeline<ScopeContent> {
  if (!snapshot) return buildStaticTimeline(now, buildScopeMessageContent(NO_DATA_MESSAGE, null));
  const { data, appliedActionIds, currentContent } = snapshot;
  if (!data) return buildStaticTimeline(now, currentContent);

  const getState = replayScope(data, getEffectiveActions(pendingActions, appliedActionIds), now);
  return buildTimeline(now, (startDate) => {
    const state = getState(startDate);
    if ('message' in state) {
      const content = buildScopeMessageContent(state.message, data.scope);
      return { endDate: Infinity, visibleTasks: [], buildContent: () => content };
    }
    return {
      endDate: Math.min(data.expiresAt, ...state.undoEnds, ...state.deferralEnds),
      visibleTasks: getSummaryTasks(state.summary),
      buildContent: (date) => buildScopeContent(state.summary, { ...state.context, now: date }),
    };
  });
}
