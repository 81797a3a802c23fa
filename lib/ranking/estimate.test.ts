import { buildComparisons, buildTasks } from '@/test/builders';
import { buildChainPairs } from '@/test/ranking/records';

import { createComparisonEstimator } from './estimate';

function buildTaskIds(taskCount: number): string[] {
  return Array.from({ length: taskCount }, (_, index) => `task-${index}`);
}

function estimateCount(taskIds: string[], pairs: string[], k: number): number {
  return createComparisonEstimator({ comparisons: buildComparisons(pairs) })(buildTasks(taskIds), k);
}

test.each([
  { taskCount: 0, k: 3, expected: 0 },
  { taskCount: 1, k: 3, expected: 0 },
  { taskCount: 2, k: 3, expected: 1 },
  { taskCount: 5, k: 1, expected: 4 },
  { taskCount: 8, k: 3, expected: 11 },
  { taskCount: 50, k: 3, expected: 59 },
])(
  'is the tournament bound $expected for the top $k of $taskCount new tasks',
  ({ taskCount, k, expected }) => {
    expect(estimateCount(buildTaskIds(taskCount), [], k)).toBe(expected);
  },
);

test('subtracts known results, including paths through non-candidates', () => {
  expect(estimateCount([...'ABCDE'], ['A>B', 'C>X', 'X>D'], 1)).toBe(2);
});

test('is one comparison per slot for a task added to a ranked list', () => {
  const rankedIds = buildTaskIds(50);

  expect(estimateCount([...rankedIds, 'new'], buildChainPairs(rankedIds), 3)).toBe(3);
});

test('is unaffected by earlier calls of the same estimator', () => {
  const estimateComparisons = createComparisonEstimator({ comparisons: buildComparisons(['A>B', 'B>C']) });

  const estimates = ['ACXY', 'AC', 'ACXY'].map((taskIds) => estimateComparisons(buildTasks([...taskIds]), 1));

  expect(estimates).toEqual([2, 0, 2]);
});
