import { groupLists } from '@/lib/lists/listGroups';
import { createComparisonEstimator } from '@/lib/ranking';
import { createScope } from '@/lib/scopes/defaultScopes';
import {
  buildComparisons,
  buildDayMembership,
  buildList,
  buildTask,
  buildTasks,
  DEFAULT_LIST_ID,
} from '@/test/builders';

import { buildPlan, type Plan, type PlanInput } from './plan';
import {
  EMPTY_PLAN_DRAFT,
  getMembershipChanges,
  hasPlanChanges,
  toggleList,
  toggleOverdue,
  toggleTasks,
} from './planDraft';
import { buildPlanRows } from './planRows';

const DATE = '2027-01-08';
const DUE_TASKS = buildTasks(['A', 'B', 'C'], { dueAt: DATE });
const UNCHECKED_DRAFT = toggleList(EMPTY_PLAN_DRAFT, DEFAULT_LIST_ID);

function buildTestPlan(overrides: Partial<PlanInput> = {}): Plan {
  const scope = createScope({ id: 'today', kind: 'today', name: 'Today', createdAt: 0 });
  const lists = [buildList()];
  return buildPlan({
    day: 'today',
    date: DATE,
    scope,
    todayScope: scope,
    draft: EMPTY_PLAN_DRAFT,
    tasks: DUE_TASKS,
    lists,
    listGroups: groupLists(lists),
    dayMemberships: [],
    estimateCount: createComparisonEstimator({ comparisons: [] }),
    ...overrides,
  });
}

function getPlanList(plan: Plan) {
  return plan.groups[0].lists[0];
}

function buildExpandedRows(plan: Plan) {
  return buildPlanRows(
    plan,
    buildPlanRows(plan, []).map((row) => row.key),
  );
}

test('an unchecked list has its own estimate and adds nothing to the total', () => {
  const plan = buildTestPlan({ draft: UNCHECKED_DRAFT });

  expect(getPlanList(plan)).toMatchObject({ isSelected: false, plannedCount: 3, comparisonCount: 3 });
  expect(plan).toMatchObject({ plannedCount: 0, comparisonCount: 0 });
});

test('the estimate subtracts the known order', () => {
  const estimateCount = createComparisonEstimator({ comparisons: buildComparisons(['A>B', 'B>C']) });

  expect(buildTestPlan({ estimateCount }).comparisonCount).toBe(0);
});

test('a member counts when its list is unchecked', () => {
  const plan = buildTestPlan({ draft: UNCHECKED_DRAFT, dayMemberships: [buildDayMembership('A', DATE)] });

  expect(plan.plannedCount).toBe(1);
});

test('a task removed from the date does not count', () => {
  const plan = buildTestPlan({ dayMemberships: [buildDayMembership('A', DATE, { removed: true })] });

  expect(plan.plannedCount).toBe(2);
});

test('overdue tasks that are switched off are counted but not planned', () => {
  const plan = buildTestPlan({
    tasks: [buildTask('A', { dueAt: '2027-01-01' })],
    draft: toggleOverdue(EMPTY_PLAN_DRAFT),
  });

  expect(plan).toMatchObject({ includesOverdue: false, overdueCount: 1, plannedCount: 0 });
});

test('the unfinished tasks of tomorrow are those of the preceding date', () => {
  const plan = buildTestPlan({
    day: 'tomorrow',
    date: '2027-01-09',
    tasks: [...DUE_TASKS, buildTask('Undated')],
  });

  expect(plan.unfinishedTasks.map(({ task }) => task.id)).toEqual(['A', 'B', 'C']);
});

test('toggling removes a due task and adds an undated one', () => {
  const { planTasks } = getPlanList(buildTestPlan({ tasks: [DUE_TASKS[0], buildTask('Undated')] }));

  const draft = toggleTasks(EMPTY_PLAN_DRAFT, planTasks);

  expect(getMembershipChanges(draft)).toEqual({ addedTaskIds: ['Undated'], removedTaskIds: ['A'] });
});

test('toggling tasks twice leaves no change', () => {
  const draft = toggleTasks(EMPTY_PLAN_DRAFT, getPlanList(buildTestPlan()).planTasks);

  const revertedDraft = toggleTasks(draft, getPlanList(buildTestPlan({ draft })).planTasks);

  expect(hasPlanChanges(revertedDraft)).toBe(false);
});

test('a collapsed list has no task rows', () => {
  expect(buildPlanRows(buildTestPlan(), []).map((row) => row.type)).toEqual(['heading', 'list']);
});

test('Add all covers only the tasks that are not in the day', () => {
  const rows = buildExpandedRows(buildTestPlan({ tasks: [...DUE_TASKS, buildTask('Undated')] }));

  expect(rows.find((row) => row.type === 'addAll')).toMatchObject({
    planTasks: [{ task: { id: 'Undated' } }],
  });
});

test('once every task is in the day, the bulk row removes only the added ones', () => {
  const draft = { ...EMPTY_PLAN_DRAFT, inclusionByTaskId: new Map([['Undated', true]]) };

  const rows = buildExpandedRows(buildTestPlan({ draft, tasks: [...DUE_TASKS, buildTask('Undated')] }));

  expect(rows.find((row) => row.type === 'removeAdded')).toMatchObject({
    planTasks: [{ task: { id: 'Undated' } }],
  });
});
