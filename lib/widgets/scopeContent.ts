import { formatCount } from '@/lib/text/plural';
import type { Scope } from '@/types/scope';
import type { CompleteAction } from '@/types/widgetAction';
import type { ScopeContent, WidgetMessage, WidgetTaskRow } from '@/types/widgetContent';
import type { ScopeSummary, SnapshotTask } from '@/types/widgetSnapshot';

import { getScopeUrl, ROOT_URL } from './links';
import { formatSyncHint, getEmptyMessage } from './messages';
import { buildPair, type PairContext } from './pairContent';
import { MAX_ROW_COUNT } from './scopeSummary';
import { buildWidgetTask } from './taskContent';

export interface ScopeContext extends PairContext {
  /** The tasks whose completion a second tap can undo. */
  checkedTaskIds: string[];
  unsyncedCount: number;
}

function buildTaskRow(task: SnapshotTask, rank: number | null, context: ScopeContext): WidgetTaskRow {
  const widgetTask = buildWidgetTask(task, context);
  const { title, accessibilityLabel } = widgetTask;
  const isChecked = context.checkedTaskIds.includes(task.id);
  const payload: CompleteAction['payload'] = { taskId: task.id, dueAt: task.dueAt };
  return {
    ...widgetTask,
    accessibilityLabel: rank === null ? accessibilityLabel : `Number ${rank}, ${accessibilityLabel}`,
    rankLabel: rank === null ? null : String(rank),
    isChecked,
    button: {
      kind: isChecked ? 'undoComplete' : 'complete',
      payload: JSON.stringify(payload),
      accessibilityLabel: isChecked ? `Undo completing ${title}` : `Complete ${title}`,
    },
  };
}

function getFooter(rows: WidgetTaskRow[], unsyncedCount: number): string | null {
  if (rows[0]?.isChecked) return 'Done. Tap the circle again to undo.';
  return formatSyncHint(unsyncedCount);
}

/** `scope` is null when there is no snapshot. */
export function buildScopeMessageContent(message: WidgetMessage, scope: Scope | null): ScopeContent {
  return {
    heading: scope?.name ?? 'Foremost',
    countLabel: null,
    url: scope ? getScopeUrl(scope) : ROOT_URL,
    message,
    topTask: null,
    pair: null,
    footer: null,
    rows: [],
    inlineText: message.title,
  };
}

export function buildScopeContent(summary: ScopeSummary, context: ScopeContext): ScopeContent {
  const { scope, unsyncedCount } = context;
  if (summary.candidateCount === 0) {
    const content = buildScopeMessageContent(getEmptyMessage(scope, summary), scope);
    return { ...content, footer: formatSyncHint(unsyncedCount) };
  }

  const pair = buildPair(summary, context);
  const rows = [
    ...summary.rankedTasks.map((task, index) => buildTaskRow(task, index + 1, context)),
    ...(pair ? [] : summary.otherTasks).map((task) => buildTaskRow(task, null, context)),
  ];
  return {
    heading: scope.name,
    countLabel: formatCount(summary.candidateCount, 'task'),
    url: getScopeUrl(scope),
    message: null,
    topTask: rows[0] ?? null,
    pair,
    footer: getFooter(rows, unsyncedCount),
    rows: rows.slice(1, MAX_ROW_COUNT + 1),
    inlineText: pair && rows.length === 0 ? pair.accessibilityLabel : rows[0].title,
  };
}
