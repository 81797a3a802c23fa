import { type Ranking, sortByTieOrder } from '@/lib/ranking';
import type { Task } from '@/types/task';

import type { ScopeTasks } from './scopeTasks';

/** The tasks of a scope in display order. Each task is in exactly one section. */
export type Sections = Record<'ranked' | 'other' | 'later' | 'upcoming' | 'overdue', Task[]>;

export function buildSections({ rankedTasks, otherTasks }: Ranking, scopeTasks: ScopeTasks): Sections {
  const laterTaskIds = new Set(scopeTasks.laterTasks.map((task) => task.id));
  return {
    ranked: rankedTasks,
    other: otherTasks.filter((task) => !laterTaskIds.has(task.id)),
    later: sortByTieOrder(scopeTasks.laterTasks.filter((task) => !rankedTasks.includes(task))),
    upcoming: sortByTieOrder(scopeTasks.upcomingTasks),
    overdue: sortByTieOrder(scopeTasks.overdueTasks),
  };
}
