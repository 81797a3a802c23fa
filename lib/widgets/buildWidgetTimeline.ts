import type { ScopeContent, WidgetTimeline } from '@/types/widgetContent';
import type { ScopeData, ScopeSnapshot } from '@/types/widgetSnapshot';

import { NO_DATA_MESSAGE } from './messages';
import { getEffectiveActions } from './pendingActions';
import { buildScopeContent, buildScopeMessageContent } from './scopeContent';
import { replayScope, type ScopeState } from './scopeState';
import { getSummaryTasks } from './scopeSummary';
import { buildStaticTimeline, buildTimeline, type Period, type TimelineInput } from './timeline';

/** Each period costs one ranking, so a large scope gets a shorter timeline and an earlier reload. */
const MAX_RANKED_RECORD_COUNT = 3_000;
/** The undo interval and the period after it. */
const MIN_PERIOD_COUNT = 2;

function getMaxPeriodCount({ records }: ScopeData): number {
  const recordCount = records ? records.tasks.length + records.comparisons.rows.length : 0;
  return Math.max(MIN_PERIOD_COUNT, Math.floor(MAX_RANKED_RECORD_COUNT / (recordCount + 1)));
}

function buildPeriod(state: ScopeState, data: ScopeData): Period<ScopeContent> {
  if ('message' in state) {
    const content = buildScopeMessageContent(state.message, data.scope);
    return { endDate: Infinity, visibleTasks: [], buildContent: () => content };
  }
  return {
    endDate: Math.min(data.expiresAt, ...state.undoEnds, ...state.deferralEnds),
    visibleTasks: getSummaryTasks(state.summary),
    buildContent: (date) => buildScopeContent(state.summary, { ...state.context, now: date }),
  };
}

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
  return buildTimeline(now, (startDate) => buildPeriod(getState(startDate), data), getMaxPeriodCount(data));
}
