import { getCalendarDate } from '@/lib/dates/calendarDate';
import { buildDeadlinesMessageContent } from '@/lib/widgets/deadlinesContent';
import { buildDeadlinesSnapshot } from '@/lib/widgets/deadlinesSnapshot';
import { NO_DATA_MESSAGE, NO_PERMISSION_MESSAGE } from '@/lib/widgets/messages';
import { buildScopeMessageContent } from '@/lib/widgets/scopeContent';
import { buildScopeSnapshot } from '@/lib/widgets/scopeSnapshot';
import { buildClearedSnapshot } from '@/lib/widgets/snapshotFile';
import type { AppState } from '@/stores/appStore';
import { selectOpenReviews } from '@/stores/selectors/scopes';
import { selectNewestTimestamp } from '@/stores/selectors/timestamps';
import { selectSnapshotTasks, selectWidgetComparisons, selectWidgetTasks } from '@/stores/selectors/widgets';
import type { WidgetMessage } from '@/types/widgetContent';
import type { DeadlinesSnapshot, ScopeSnapshot } from '@/types/widgetSnapshot';

const SNAPSHOT_INPUT_FIELDS: (keyof AppState)[] = [
  'comparisons',
  'scopes',
  'dayMemberships',
  'reviews',
  'permissionStatus',
  'hasFetchedTasks',
  'lists',
  'fetchedTasks',
  'finishedTasks',
  'pendingWrites',
];

/** Runs on every store update, so it compares identities and computes nothing else. */
export function haveSnapshotInputsChanged(state: AppState, previousState: AppState): boolean {
  return (
    SNAPSHOT_INPUT_FIELDS.some((field) => state[field] !== previousState[field]) ||
    getCalendarDate(state.now) !== getCalendarDate(previousState.now)
  );
}

function getUnavailableMessage({ permissionStatus, hasFetchedTasks }: AppState): WidgetMessage | null {
  if (permissionStatus === 'denied') return NO_PERMISSION_MESSAGE;
  return permissionStatus === 'granted' && hasFetchedTasks ? null : NO_DATA_MESSAGE;
}

/** Returns null for an unknown or deleted scope. */
export function createScopeSnapshot(
  state: AppState,
  scopeId: string,
  appliedActionIds: string[] = [],
): ScopeSnapshot | null {
  const selection = selectSnapshotTasks(state, scopeId);
  if (!selection) return null;
  const { taskSource, snapshotTasks } = selection;
  const message = getUnavailableMessage(state);
  if (message) return buildClearedSnapshot(buildScopeMessageContent(message, taskSource.scope));

  return buildScopeSnapshot({
    source: {
      ...taskSource,
      comparisons: selectWidgetComparisons(state),
      openReviews: selectOpenReviews(state),
    },
    snapshotTasks,
    newestTimestamp: selectNewestTimestamp(state),
    appliedActionIds,
    now: state.now,
  });
}

export function createDeadlinesSnapshot(state: AppState, appliedActionIds: string[] = []): DeadlinesSnapshot {
  const message = getUnavailableMessage(state);
  if (message) return buildClearedSnapshot(buildDeadlinesMessageContent(message));
  const { lists, now } = state;
  return buildDeadlinesSnapshot({ tasks: selectWidgetTasks(state), lists, appliedActionIds, now });
}
