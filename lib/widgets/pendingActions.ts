import { indexById } from '@/lib/collections';
import type { CompleteAction, PendingWidgetAction } from '@/types/widgetAction';
import type { SnapshotTask } from '@/types/widgetSnapshot';

export const UNDO_INTERVAL_MS = 5_000;

export function compareOldestFirst(left: PendingWidgetAction, right: PendingWidgetAction): number {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

/** The result is never negative, so a clock set back cannot hold a completion in its undo interval. */
export function getActionAge(action: PendingWidgetAction, now: number): number {
  return Math.abs(now - action.createdAt);
}

/** Returns the unapplied answers, and the unapplied completions that no second tap has undone, oldest first. */
export function getEffectiveActions(
  actions: PendingWidgetAction[],
  appliedActionIds: string[],
): PendingWidgetAction[] {
  const appliedIds = new Set(appliedActionIds);
  const sortedActions = actions.filter(({ id }) => !appliedIds.has(id)).sort(compareOldestFirst);
  const completionsByOccurrence = new Map<string, CompleteAction>();
  for (const action of sortedActions) {
    if (action.kind === 'compare') continue;
    const occurrenceKey = `${action.payload.taskId} ${action.payload.dueAt}`;
    const completion = completionsByOccurrence.get(occurrenceKey);
    if (!completion && action.kind === 'complete') {
      completionsByOccurrence.set(occurrenceKey, action);
    } else if (completion && getActionAge(completion, action.createdAt) < UNDO_INTERVAL_MS) {
      completionsByOccurrence.delete(occurrenceKey);
    }
  }
  const completions = new Set(completionsByOccurrence.values());
  return sortedActions.filter((action) => action.kind === 'compare' || completions.has(action));
}

/** Returns false when a stale widget showed another occurrence of a repeating task. */
export function isSameOccurrence(task: SnapshotTask, completion: CompleteAction): boolean {
  return task.recurrence === null || task.dueAt === completion.payload.dueAt;
}

/** Returns, by task id, the completions among `actions` that apply to one of `tasks`. */
export function matchCompletions(
  actions: PendingWidgetAction[],
  tasks: SnapshotTask[],
): Map<string, CompleteAction> {
  const tasksById = indexById(tasks);
  const completionsByTaskId = new Map<string, CompleteAction>();
  for (const action of actions) {
    if (action.kind !== 'complete') continue;
    const task = tasksById.get(action.payload.taskId);
    if (task && isSameOccurrence(task, action)) completionsByTaskId.set(task.id, action);
  }
  return completionsByTaskId;
}
