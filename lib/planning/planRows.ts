import type { Plan, PlanList } from './plan';
import type { PlanTask } from './planTasks';

type CardRow = { key: string } & (
  | { type: 'list'; planList: PlanList; isExpanded: boolean }
  | { type: 'unfinished'; planTasks: PlanTask[]; isExpanded: boolean }
  | { type: 'addAll' | 'removeAdded'; planTasks: PlanTask[] }
  | { type: 'task'; planTask: PlanTask }
);

/** A virtualized list has no element around a group, so each row draws its own part of the group's card. */
export type PlanRow =
  { key: string; type: 'heading'; title: string } | (CardRow & { isFirst: boolean; isLast: boolean });

function markCardEdges(rows: CardRow[]): PlanRow[] {
  return rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));
}

function buildBulkRows(parentKey: string, planTasks: PlanTask[]): CardRow[] {
  const key = `${parentKey}/bulk`;
  const excludedTasks = planTasks.filter(({ isIncluded }) => !isIncluded);
  if (excludedTasks.length > 0) return [{ key, type: 'addAll', planTasks: excludedTasks }];
  const addedTasks = planTasks.filter(({ isIncludedByDefault }) => !isIncludedByDefault);
  return addedTasks.length > 0 ? [{ key, type: 'removeAdded', planTasks: addedTasks }] : [];
}

/** The bulk row precedes the tasks, where it stays within reach in a list of thousands. */
function buildChildRows(parentKey: string, planTasks: PlanTask[]): CardRow[] {
  const taskRows = planTasks.map((planTask): CardRow => ({
    key: `${parentKey}/task/${planTask.task.id}`,
    type: 'task',
    planTask,
  }));
  return [...buildBulkRows(parentKey, planTasks), ...taskRows];
}

function buildListRows(planList: PlanList, expandedKeys: string[]): CardRow[] {
  const key = `list/${planList.list.id}`;
  const isExpanded = expandedKeys.includes(key);
  return [
    { key, type: 'list', planList, isExpanded },
    ...(isExpanded ? buildChildRows(key, planList.planTasks) : []),
  ];
}

function buildUnfinishedRows(planTasks: PlanTask[], expandedKeys: string[]): CardRow[] {
  if (planTasks.length === 0) return [];
  const key = 'unfinished';
  const isExpanded = expandedKeys.includes(key);
  return [
    { key, type: 'unfinished', planTasks, isExpanded },
    ...(isExpanded ? buildChildRows(key, planTasks) : []),
  ];
}

/** `expandedKeys` holds the `key` of each expanded row. */
export function buildPlanRows(plan: Plan, expandedKeys: string[]): PlanRow[] {
  return [
    ...markCardEdges(buildUnfinishedRows(plan.unfinishedTasks, expandedKeys)),
    ...plan.groups.flatMap(({ key, title, lists }): PlanRow[] => [
      { key: `heading/${key}`, type: 'heading', title },
      ...markCardEdges(lists.flatMap((planList) => buildListRows(planList, expandedKeys))),
    ]),
  ];
}
