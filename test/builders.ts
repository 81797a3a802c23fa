import type { Comparison } from '@/types/comparison';
import type { DayMembership } from '@/types/dayMembership';
import type { ReminderList } from '@/types/reminderList';
import type { Scope } from '@/types/scope';
import type { Task } from '@/types/task';

export const DEFAULT_LIST_ID = 'list-1';
const DEVICE_ID = 'device-1';

export function buildList(overrides: Partial<ReminderList> = {}): ReminderList {
  return {
    id: DEFAULT_LIST_ID,
    name: 'Reminders',
    color: '#2563EB',
    accountName: 'iCloud',
    isWritable: true,
    ...overrides,
  };
}

/** Returns an open, undated task whose id and title are both `id`. */
export function buildTask(id: string, overrides: Partial<Task> = {}): Task {
  return {
    id,
    title: id,
    notes: null,
    listId: DEFAULT_LIST_ID,
    dueAt: null,
    hasTime: false,
    recurrence: null,
    completed: false,
    completedAt: null,
    lastModified: 0,
    ...overrides,
  };
}

export function buildTasks(ids: string[], overrides: Partial<Task> = {}): Task[] {
  return ids.map((id) => buildTask(id, overrides));
}

/** `pair` is `winnerId>loserId`. The default `createdAt` is newer than those of `buildComparisons`. */
export function buildComparison(pair: string, overrides: Partial<Comparison> = {}): Comparison {
  const [winnerId, loserId] = pair.split('>');
  const createdAt = overrides.createdAt ?? 1_000_000;
  return {
    id: `${pair}@${createdAt}`,
    scopeId: 'today',
    winnerId,
    loserId,
    createdAt,
    deviceId: DEVICE_ID,
    source: 'app',
    isTie: false,
    deleted: false,
    deletedReason: null,
    updatedAt: createdAt,
    updatedBy: DEVICE_ID,
    ...overrides,
  };
}

/** Returns one comparison per pair, oldest first, with `createdAt` 1, 2, 3 and so on. */
export function buildComparisons(pairs: string[], overrides: Partial<Comparison> = {}): Comparison[] {
  return pairs.map((pair, index) => buildComparison(pair, { createdAt: index + 1, ...overrides }));
}

export function buildWorkspace(overrides: Partial<Scope> = {}): Scope {
  return {
    id: 'workspace-1',
    kind: 'workspace',
    name: 'Work',
    description: null,
    k: 3,
    choiceCount: 2,
    listIds: [DEFAULT_LIST_ID],
    listLabels: {},
    includesAllLists: false,
    includesOverdue: true,
    createdAt: 1,
    deleted: false,
    updatedAt: 1,
    updatedBy: DEVICE_ID,
    ...overrides,
  };
}

export function buildDayMembership(
  taskId: string,
  date: string,
  overrides: Partial<DayMembership> = {},
): DayMembership {
  return {
    id: `${taskId}@${date}`,
    taskId,
    scopeKind: 'today',
    date,
    removed: false,
    dueAt: null,
    isDeferred: false,
    deleted: false,
    updatedAt: 1,
    updatedBy: DEVICE_ID,
    ...overrides,
  };
}
