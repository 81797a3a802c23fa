import { getDueCalendarDate } from '@/lib/dates/dueDate';
import type { DayMembership } from '@/types/dayMembership';
import type { DayKind } from '@/types/scope';
import type { DueDate, Task } from '@/types/task';

function isLaterMembership(membership: DayMembership, other: DayMembership): boolean {
  if (membership.date !== other.date) return membership.date > other.date;
  if (membership.updatedAt !== other.updatedAt) return membership.updatedAt > other.updatedAt;
  return membership.id > other.id;
}

/** Returns, by task id, the membership that decides `date`. Today inherits the memberships of earlier dates. */
export function getDecidingMemberships(
  memberships: DayMembership[],
  day: DayKind,
  date: string,
): Map<string, DayMembership> {
  const membershipsByTaskId = new Map<string, DayMembership>();
  for (const membership of memberships) {
    const coversDate = day === 'today' ? membership.date <= date : membership.date === date;
    if (membership.deleted || !coversDate) continue;
    const latest = membershipsByTaskId.get(membership.taskId);
    if (!latest || isLaterMembership(membership, latest)) {
      membershipsByTaskId.set(membership.taskId, membership);
    }
  }
  return membershipsByTaskId;
}

export function isMember(
  task: Pick<Task, 'dueAt' | 'recurrence'>,
  membership: DayMembership | undefined,
): boolean {
  if (!membership || membership.removed) return false;
  const dependsOnDueDate = task.recurrence !== null || membership.isDeferred;
  return !dependsOnDueDate || membership.dueAt === task.dueAt;
}

/**
 * Returns `membership` after its task moved from `previousDue` to `due`. A removal is lifted when the task becomes
 * due on its date, and a task that moves to a later date leaves the day.
 */
export function rescheduleMembership(
  membership: DayMembership,
  { previousDue, due }: { previousDue: DueDate; due: DueDate },
  currentDate: string,
): DayMembership {
  const dueDate = getDueCalendarDate(due);
  if (membership.removed) return dueDate === membership.date ? { ...membership, deleted: true } : membership;

  const isDueLater = dueDate !== null && dueDate > membership.date && dueDate > currentDate;
  if (isDueLater && dueDate !== getDueCalendarDate(previousDue)) return { ...membership, deleted: true };
  return { ...membership, dueAt: due.dueAt, isDeferred: false };
}

/** Returns `memberships` with one record per task for `fields.date`, updating an existing record in place. */
export function setMemberships(
  memberships: DayMembership[],
  tasks: Task[],
  fields: Pick<DayMembership, 'scopeKind' | 'date' | 'removed' | 'isDeferred'>,
  createId: () => string,
): DayMembership[] {
  const result = [...memberships];
  const indexesByKey = new Map(memberships.map(({ date, taskId }, index) => [`${date} ${taskId}`, index]));
  for (const task of tasks) {
    const index = indexesByKey.get(`${fields.date} ${task.id}`) ?? result.length;
    const id = result[index]?.id ?? createId();
    result[index] = {
      ...fields,
      id,
      taskId: task.id,
      dueAt: task.dueAt,
      deleted: false,
      updatedAt: 0,
      updatedBy: '',
    };
  }
  return result;
}
