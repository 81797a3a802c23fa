import { getCalendarDate } from '@/lib/dates/calendarDate';
import { getDeadline, getDueCalendarDate, isOverdue } from '@/lib/dates/dueDate';
import type { ActivityContent, ScopeContent, WidgetDueLabel } from '@/types/widgetContent';
import type { ScopeSummary, SnapshotTask } from '@/types/widgetSnapshot';

import { buildScopeContent, type ScopeContext } from './scopeContent';
import { buildDueLabel } from './taskContent';
import { countUtf8Bytes, truncateUtf8 } from './utf8';

/** ActivityKit permits 4,096 bytes, including the attributes. */
const MAX_CONTENT_BYTE_COUNT = 3_800;
/** Tried in order. A title occurs up to three times in the content, and task ids have no fixed length. */
const TEXT_BYTE_LIMITS = [320, 160, 80, 40, 20];
const MIN_TEXT_BYTE_LIMIT = 10;

/** The activity has no timeline to update a label such as "45m", so it shows today's due times as times of day. */
function buildActivityDueLabel(task: SnapshotTask, now: number): WidgetDueLabel | null {
  if (!task.hasTime || getDueCalendarDate(task) !== getCalendarDate(now)) return buildDueLabel(task, now);
  return { text: 'Today', isOverdue: isOverdue(task, now), clockTime: getDeadline(task) };
}

function buildIsland({ message, topTask, pair, inlineText }: ScopeContent): ActivityContent['island'] {
  const remainingLabel = pair && { text: pair.remainingLabel, isOverdue: false, clockTime: null };
  return {
    badgeLabel: topTask?.rankLabel ?? null,
    symbolName: message?.symbolName ?? (topTask ? 'scope' : 'arrow.left.arrow.right'),
    trailingLabel: topTask ? topTask.due : remainingLabel,
    accessibilityLabel: topTask?.accessibilityLabel ?? inlineText,
  };
}

export function toActivityContent(content: ScopeContent): ActivityContent {
  const { heading, countLabel, url, message, topTask, pair, footer, rows } = content;
  const nextTaskHint = rows[0]?.rankLabel ? `Next: ${rows[0].title}` : null;
  return {
    heading: `Focus · ${heading}`,
    countLabel,
    url,
    message,
    topTask,
    pair: topTask ? null : pair,
    footer: topTask?.isChecked ? footer : (nextTaskHint ?? footer),
    island: buildIsland(content),
  };
}

function buildTruncatedContent(
  summary: ScopeSummary,
  context: ScopeContext,
  byteLimit: number,
): ActivityContent {
  const truncateText = (text: string) => truncateUtf8(text, byteLimit);
  const truncateTask = (task: SnapshotTask) => ({ ...task, title: truncateText(task.title) });
  const rankedTasks = summary.rankedTasks.map(truncateTask);
  const nextChoices = summary.nextChoices.map(truncateTask);
  const scope = { ...context.scope, name: truncateText(context.scope.name) };
  const lists = context.lists.map((list) => ({
    ...list,
    name: truncateText(list.name),
    accountName: truncateText(list.accountName),
  }));
  return toActivityContent(
    buildScopeContent(
      { ...summary, rankedTasks, nextChoices },
      { ...context, scope, lists, getDueLabel: buildActivityDueLabel },
    ),
  );
}

/** Swift's `JSONEncoder` escapes each slash. */
function countEncodedBytes(content: ActivityContent): number {
  return countUtf8Bytes(JSON.stringify(content).replace(/\//g, '\\/'));
}

/** Shortens the titles and names as far as ActivityKit's size limit requires. */
export function buildActivityContent(summary: ScopeSummary, context: ScopeContext): ActivityContent {
  for (const byteLimit of TEXT_BYTE_LIMITS) {
    const content = buildTruncatedContent(summary, context, byteLimit);
    if (countEncodedBytes(content) <= MAX_CONTENT_BYTE_COUNT) return content;
  }
  return buildTruncatedContent(summary, context, MIN_TEXT_BYTE_LIMIT);
}
