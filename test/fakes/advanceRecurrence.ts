import { format } from 'date-fns/format';
import { RRule } from 'rrule';

import type { Task } from '@/types/task';

/** rrule computes in UTC, so local wall-clock values go in and come out as if they were UTC. */
function convertToWallClock(dueAt: string, hasTime: boolean): Date {
  return new Date(hasTime ? format(new Date(dueAt), "yyyy-MM-dd'T'HH:mm:ss'Z'") : dueAt);
}

function convertToDueAt(wallClock: Date, hasTime: boolean): string {
  const text = wallClock.toISOString();
  return hasTime ? new Date(text.replace('Z', '')).toISOString() : text.split('T')[0];
}

/** Returns the due date and rule of the task's next occurrence, or null when it has none. */
export function advanceRecurrence({ dueAt, hasTime, recurrence }: Task): Partial<Task> | null {
  if (recurrence === null || dueAt === null) return null;
  const { count, ...options } = RRule.parseString(recurrence);
  const start = convertToWallClock(dueAt, hasTime);
  const next = new RRule({ ...options, dtstart: start }).after(start);
  if (next === null || count === 1) return null;
  return {
    dueAt: convertToDueAt(next, hasTime),
    recurrence: count ? recurrence.replace(`COUNT=${count}`, `COUNT=${count - 1}`) : recurrence,
  };
}
