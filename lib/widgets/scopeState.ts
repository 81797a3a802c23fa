import type { FinishedTask } from '@/types/task';
import type { CompareAction, CompleteAction, PendingWidgetAction } from '@/types/widgetAction';
import type { WidgetMessage } from '@/types/widgetContent';
import type { ScopeData, ScopeRecords, ScopeSummary } from '@/types/widgetSnapshot';

import { EXPIRED_MESSAGE, OPEN_APP_MESSAGE } from './messages';
import { unpackComparisons, unpackTask } from './packing';
import { getActionAge, matchCompletions, UNDO_INTERVAL_MS } from './pendingActions';
import { getAnswerTimestamp, replayAnswers } from './replay';
import type { ScopeContext } from './scopeContent';
import { getSummaryTasks, type ScopeSource, summarizeScope } from './scopeSummary';

export type ScopeState =
  | { message: WidgetMessage }
  | { summary: ScopeSummary; context: ScopeContext; undoEnds: number[]; deferralEnds: number[] };

function buildSource(
  { scope, lists, newestTimestamp }: ScopeData,
  records: ScopeRecords,
  answers: CompareAction[],
): ScopeSource {
  const state = { comparisons: unpackComparisons(records.comparisons), openReviews: records.openReviews };
  const tasks = records.tasks.map(unpackTask);
  return { ...records, ...replayAnswers(state, answers, newestTimestamp), scope, lists, tasks };
}

function finishTasks(source: ScopeSource, completions: CompleteAction[]): ScopeSource {
  const timestampsByTaskId = new Map(
    completions.map(({ payload, createdAt }) => [payload.taskId, createdAt]),
  );
  const finishedTasks = source.tasks.flatMap((task): FinishedTask | [] => {
    const finishedAt = timestampsByTaskId.get(task.id);
    return finishedAt === undefined ? [] : { ...task, reason: 'taskCompleted', finishedAt };
  });
  return {
    ...source,
    tasks: source.tasks.filter((task) => !timestampsByTaskId.has(task.id)),
    finishedTasks: [...source.finishedTasks, ...finishedTasks],
  };
}

/** Replays the effective `actions` once. Returns a function that gives the scope's state at a date from `now` on. */
export function replayScope(
  data: ScopeData,
  actions: PendingWidgetAction[],
  now: number,
): (date: number) => ScopeState {
  const { scope, lists, records, publishedSummary } = data;
  const answers = actions.filter((action) => action.kind === 'compare');
  const source = records && buildSource(data, records, answers);
  const completions = [
    ...matchCompletions(actions, records?.tasks ?? getSummaryTasks(publishedSummary)).values(),
  ];
  const recentCompletions = completions.filter((action) => getActionAge(action, now) < UNDO_INTERVAL_MS);
  const newestTimestamp = Math.max(data.newestTimestamp, ...answers.map(getAnswerTimestamp));
  const unsyncedCount = actions.length - answers.length;

  return (date) => {
    if (date >= data.expiresAt) return { message: EXPIRED_MESSAGE };

    const undoableCompletions = recentCompletions.filter(
      (action) => getActionAge(action, date) < UNDO_INTERVAL_MS,
    );
    const finalCompletions = completions.filter((action) => !undoableCompletions.includes(action));
    const undoEnds = undoableCompletions.map(({ createdAt }) => createdAt + UNDO_INTERVAL_MS);
    const checkedTaskIds = undoableCompletions.map(({ payload }) => payload.taskId);
    const context = { scope, lists, now: date, newestTimestamp, checkedTaskIds, unsyncedCount };
    if (source) return { ...summarizeScope(finishTasks(source, finalCompletions), date), context, undoEnds };

    const isSummaryOutdated =
      finalCompletions.length > 0 || answers.some(({ payload }) => payload.scopeId === scope.id);
    if (isSummaryOutdated) return { message: OPEN_APP_MESSAGE };
    return { summary: publishedSummary, context, undoEnds, deferralEnds: [] };
  };
}
