import type { Sections } from '@/lib/scopes/sections';
import type { Task } from '@/types/task';

export type ListItem =
  | { type: 'task'; key: string; task: Task; rank?: number }
  | { type: 'header'; key: string; title: string; count: number; isCollapsible: boolean };

function buildTaskItem(task: Task, rank?: number): ListItem {
  return { type: 'task', key: task.id, task, rank };
}

function buildSectionItems(
  title: string,
  tasks: Task[],
  { isCollapsible = false, isExpanded = true } = {},
): ListItem[] {
  if (tasks.length === 0) return [];
  const header: ListItem = {
    type: 'header',
    key: `header:${title}`,
    title,
    count: tasks.length,
    isCollapsible,
  };
  return isExpanded ? [header, ...tasks.map((task) => buildTaskItem(task))] : [header];
}

/** Returns the rows below the top task card, which shows rank 1. */
export function buildListItems(sections: Sections, isOverdueExpanded: boolean): ListItem[] {
  return sections.ranked
    .slice(1)
    .map((task, index) => buildTaskItem(task, index + 2))
    .concat(
      buildSectionItems('Other tasks', sections.other),
      buildSectionItems('Later today', sections.later),
      buildSectionItems('Repeats later', sections.upcoming),
      buildSectionItems('Overdue', sections.overdue, { isCollapsible: true, isExpanded: isOverdueExpanded }),
    );
}
