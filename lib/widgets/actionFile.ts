// Validation is written without zod, which is many times the size of the rest of the widget bundle.

import type { CompareAction, CompleteAction, PendingWidgetAction } from '@/types/widgetAction';

import { parseJsonObject } from './json';

/** The greatest value that a `Date` can hold. */
const MAX_TIMESTAMP = 8.64e15;

function isId(value: unknown): value is string {
  return typeof value === 'string' && value !== '';
}

function isTimestamp(value: unknown): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= MAX_TIMESTAMP;
}

function isComparePayload(payload: Record<string, unknown>): payload is CompareAction['payload'] {
  const { scopeId, winnerId, loserId, minCreatedAt, endedReviewStartedAt } = payload;
  return (
    [scopeId, winnerId, loserId].every(isId) &&
    winnerId !== loserId &&
    isTimestamp(minCreatedAt) &&
    (endedReviewStartedAt === null || isTimestamp(endedReviewStartedAt))
  );
}

function isCompletePayload(payload: Record<string, unknown>): payload is CompleteAction['payload'] {
  return isId(payload.taskId) && (payload.dueAt === null || typeof payload.dueAt === 'string');
}

/** Returns null when `text` is not a valid `WidgetActionFile`. */
export function parseActionFile(text: string): PendingWidgetAction | null {
  const file = parseJsonObject(text);
  const payload = parseJsonObject(file?.payload);
  if (!file || !payload) return null;

  const { id, kind, source, createdAt } = file;
  if (!isId(id) || !isTimestamp(createdAt) || (source !== 'widget' && source !== 'liveActivity')) return null;
  if (kind === 'compare' && isComparePayload(payload)) return { id, kind, source, createdAt, payload };
  if ((kind === 'complete' || kind === 'undoComplete') && isCompletePayload(payload)) {
    return { id, kind, source, createdAt, payload };
  }
  return null;
}
