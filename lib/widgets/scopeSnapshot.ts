import { addCalendarDays, getCalendarDate, getStartOfDate, getStartOfDay } from '@/lib/dates/calendarDate';
import type { Task } from '@/types/task';
import type { ScopeRecords, ScopeSnapshot } from '@/types/widgetSnapshot';

import { OPEN_APP_MESSAGE } from './messages';
import { packComparisons, packTask } from './packing';
import { buildScopeContent, buildScopeMessageContent } from './scopeContent';
import { type ScopeSource, summarizeScope } from './scopeSummary';
import { findConnectingComparisons } from './snapshotComparisons';
import { SNAPSHOT_VERSION } from './snapshotFile';
import { MAX_DAY_COUNT, type SnapshotTasks } from './snapshotTasks';

const MAX_SHARED_COMPARISON_COUNT = 1_000;
const MAX_COMPARISON_COUNT = 2_000;

interface ScopeSnapshotInput {
  /** Its comparisons come from `findRelevantComparisons`. */
  source: ScopeSource;
  snapshotTasks: SnapshotTasks | null;
  newestTimestamp: number;
  appliedActionIds: string[];
  now: number;
}

/** Returns the part of `source` that concerns `tasks`. */
function narrowSource(source: ScopeSource, tasks: Task[], now: number): ScopeSource {
  const taskIds = new Set(tasks.map((task) => task.id));
  const midnight = getStartOfDay(now);
  // An answer in another scope's widget can link that scope's comparisons into a path between two of `tasks`,
  // so those comparisons are kept as long as they fit.
  const canShareComparisons = source.comparisons.length <= MAX_SHARED_COMPARISON_COUNT;
  return {
    ...source,
    tasks,
    dayMemberships: source.dayMemberships.filter(({ deleted, taskId }) => !deleted && taskIds.has(taskId)),
    finishedTasks: source.finishedTasks.filter(
      ({ id, finishedAt }) => taskIds.has(id) || finishedAt >= midnight,
    ),
    comparisons: canShareComparisons
      ? source.comparisons
      : findConnectingComparisons(source.comparisons, tasks),
  };
}

function packRecords(source: ScopeSource): ScopeRecords {
  const { tasks, dayMemberships, finishedTasks, comparisons, openReviews } = source;
  return {
    tasks: tasks.map(packTask),
    dayMemberships,
    finishedTasks,
    comparisons: packComparisons(comparisons, openReviews),
    openReviews,
  };
}

export function buildScopeSnapshot(input: ScopeSnapshotInput): ScopeSnapshot {
  const { snapshotTasks, newestTimestamp, appliedActionIds, now } = input;
  const source = snapshotTasks ? narrowSource(input.source, snapshotTasks.tasks, now) : input.source;
  const { scope, lists } = source;
  const isWithinLimits = snapshotTasks !== null && source.comparisons.length <= MAX_COMPARISON_COUNT;
  const records = isWithinLimits ? packRecords(source) : null;

  // Without records, a day cannot roll over at midnight.
  const summaryDayCount = scope.kind === 'workspace' ? MAX_DAY_COUNT : 1;
  const dayCount = isWithinLimits ? snapshotTasks.dayCount : summaryDayCount;
  const expiresAt = getStartOfDate(addCalendarDays(getCalendarDate(now), dayCount));

  const { summary } = summarizeScope(source, now);
  const context = { scope, lists, now, newestTimestamp, checkedTaskIds: [], unsyncedCount: 0 };
  return {
    version: SNAPSHOT_VERSION,
    appliedActionIds,
    currentContent: buildScopeContent(summary, context),
    openAppContent: buildScopeMessageContent(OPEN_APP_MESSAGE, scope),
    data: { scope, lists, newestTimestamp, expiresAt, publishedSummary: summary, records },
  };
}
