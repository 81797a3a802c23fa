import { buildComparison, buildComparisons, buildTasks } from '@/test/builders';
import { buildChainPairs, getIds } from '@/test/ranking/records';

import { computeRanking } from './computeRanking';

/** Each character of `taskIds` is a candidate. */
function rankTasks(taskIds: string, pairs: string[], k = 3) {
  return computeRanking({ candidates: buildTasks([...taskIds]), comparisons: buildComparisons(pairs), k });
}

describe('confirmed slots', () => {
  test('asks nothing without candidates', () => {
    expect(rankTasks('', [])).toMatchObject({
      rankedTasks: [],
      nextChoices: [],
      remainingComparisonCount: 0,
    });
  });

  test('confirms a single candidate', () => {
    expect(getIds(rankTasks('A', []).rankedTasks)).toEqual(['A']);
  });

  test('has no #1 while two candidates are undefeated', () => {
    expect(rankTasks('ABCD', ['A>B', 'A>C']).rankedTasks).toEqual([]);
  });

  test('stops at the first slot with several undefeated candidates', () => {
    expect(getIds(rankTasks('ABCD', ['A>B', 'A>C', 'B>D', 'C>D']).rankedTasks)).toEqual(['A']);
  });

  test('confirms at most k slots', () => {
    expect(getIds(rankTasks('ABCD', ['D>C', 'C>B', 'B>A'], 2).rankedTasks)).toEqual(['D', 'C']);
  });

  test('asks nothing once k slots are confirmed', () => {
    expect(rankTasks('ABC', ['A>B', 'A>C'], 1)).toMatchObject({
      nextChoices: [],
      remainingComparisonCount: 0,
    });
  });

  test.each([0, -1, 1.5, NaN])('rejects k = %d', (k) => {
    expect(() => rankTasks('AB', [], k)).toThrow(`k must be a positive integer, received ${k}`);
  });
});

describe('paths', () => {
  const candidates = buildTasks(['A', 'C']);

  test('run through a task that is not a candidate', () => {
    expect(getIds(rankTasks('AC', ['A>B', 'B>C']).rankedTasks)).toEqual(['A', 'C']);
  });

  test('from a non-candidate leave a candidate undefeated', () => {
    expect(getIds(rankTasks('AC', ['B>C']).nextChoices)).toEqual(['A', 'C']);
  });

  test.each(['taskCompleted', 'taskDeleted'] as const)('use comparisons deleted as %s', (deletedReason) => {
    const comparisons = buildComparisons(['A>B', 'B>C'], { deleted: true, deletedReason });

    expect(getIds(computeRanking({ candidates, comparisons, k: 1 }).rankedTasks)).toEqual(['A']);
  });

  test.each(['user', 'superseded', 'cycle'] as const)('ignore comparisons deleted as %s', (deletedReason) => {
    const comparisons = buildComparisons(['A>C'], { deleted: true, deletedReason });

    expect(computeRanking({ candidates, comparisons, k: 1 }).rankedTasks).toEqual([]);
  });

  test('use the answers of another scope', () => {
    const comparisons = buildComparisons(['C>A'], { scopeId: 'tomorrow' });

    expect(getIds(computeRanking({ candidates, comparisons, k: 1, scopeId: 'today' }).rankedTasks)).toEqual([
      'C',
    ]);
  });

  test('skip the oldest comparison of a stored cycle', () => {
    expect(getIds(rankTasks('ABC', ['A>B', 'B>C', 'C>A']).rankedTasks)).toEqual(['B', 'C', 'A']);
  });

  test('can be deeper than the call stack', () => {
    const taskIds = Array.from({ length: 30_000 }, (_, index) => `${index}`);
    const comparisons = [...buildComparisons(buildChainPairs(taskIds)), buildComparison('29999>0')];

    const { rankedTasks } = computeRanking({ candidates: buildTasks(['0', '1']), comparisons, k: 1 });

    expect(getIds(rankedTasks)).toEqual(['1']);
  });
});

describe('other tasks', () => {
  test('follow the comparisons first and tie order second', () => {
    expect(getIds(rankTasks('DCBA', ['C>A']).otherTasks)).toEqual(['B', 'C', 'A', 'D']);
  });
});

describe('remaining count', () => {
  test('is one less than the undefeated count for #1', () => {
    expect(rankTasks('ABCDE', ['A>B'])).toMatchObject({ undefeatedCount: 4, remainingComparisonCount: 3 });
  });

  test('allows for a bisection in a later slot', () => {
    expect(rankTasks('ABCD', ['A>B', 'A>C', 'A>D'])).toMatchObject({
      undefeatedCount: 3,
      remainingComparisonCount: 3,
    });
  });

  test('follows the chain position when two are undefeated', () => {
    const pairs = [...buildChainPairs([...'ABCDEFGHIJ']), 'A>N'];

    expect(rankTasks('ABCDEFGHIJN', pairs, 10).remainingComparisonCount).toBe(4);
  });
});

describe('leading task', () => {
  test('is the former #1 when one new task arrives', () => {
    expect(rankTasks('ABCN', ['C>B', 'B>A']).leadingTaskId).toBe('C');
  });

  test.each([
    ['two new tasks arrive', 'ABMN', ['A>B']],
    ['neither choice has won', 'AB', []],
    ['both choices have won', 'ABCD', ['A>B', 'C>D']],
    ['#1 is confirmed', 'ABCN', ['A>B', 'B>C', 'A>N']],
  ])('is null when %s', (_, taskIds, pairs) => {
    expect(rankTasks(taskIds, pairs).leadingTaskId).toBeNull();
  });
});
