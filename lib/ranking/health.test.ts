import { DAY_MS, HOUR_MS } from '@/lib/dates/duration';
import { buildComparison, buildComparisons, buildTask, buildTasks } from '@/test/builders';
import type { Comparison } from '@/types/comparison';
import type { OpenReview } from '@/types/review';
import type { Task } from '@/types/task';

import { computeRanking } from './computeRanking';
import { findBuriedTasks, findCycles, findWeakTopTask } from './health';

const NOW = Date.UTC(2027, 0, 8, 12);
const OTHER_REVIEW = { scopeId: 'tomorrow', reviewStartedAt: NOW };

function buildAgedComparison(
  pair: string,
  ageInDays: number,
  overrides: Partial<Comparison> = {},
): Comparison {
  return buildComparison(pair, { createdAt: NOW - ageInDays * DAY_MS, ...overrides });
}

function buildInput(candidates: Task[], comparisons: Comparison[], openReviews: OpenReview[] = []) {
  const ranking = computeRanking({ candidates, comparisons, openReviews, k: 2 });
  return { ranking, comparisons, openReviews, now: NOW, k: 2 };
}

describe('findCycles', () => {
  test('reports the tasks of a cycle and its oldest comparison', () => {
    const comparisons = buildComparisons(['A>B', 'B>C', 'C>A', 'C>D']);

    expect(findCycles(comparisons)).toEqual([{ taskIds: ['B', 'C', 'A'], oldestComparison: comparisons[0] }]);
  });

  test('reports nothing for two paths to the same task', () => {
    expect(findCycles(buildComparisons(['A>B', 'B>C', 'A>C']))).toEqual([]);
  });

  test('ignores the comparisons of an open review', () => {
    const comparisons = buildComparisons(['A>B', 'B>C', 'C>A']);

    expect(findCycles(comparisons, [{ scopeId: 'today', reviewStartedAt: 3 }])).toEqual([]);
  });
});

describe('findBuriedTasks', () => {
  const OLD_CHAIN = [buildAgedComparison('A>B', 8), buildAgedComparison('B>C', 8)];

  function buildCandidates(hoursUntilDue: number): Task[] {
    const dueAt = new Date(NOW + hoursUntilDue * HOUR_MS).toISOString();
    return [...buildTasks(['A', 'B']), buildTask('C', { dueAt, hasTime: true })];
  }

  test.each([-100, 48])(
    'reports an unranked task due in %d hours whose newest loss is old',
    (hoursUntilDue) => {
      expect(findBuriedTasks(buildInput(buildCandidates(hoursUntilDue), OLD_CHAIN))).toMatchObject([
        { task: { id: 'C' }, newestLossAt: NOW - 8 * DAY_MS },
      ]);
    },
  );

  test('skips a task due in more than 48 hours', () => {
    expect(findBuriedTasks(buildInput(buildCandidates(49), OLD_CHAIN))).toEqual([]);
  });

  test('skips a task without a due date', () => {
    expect(findBuriedTasks(buildInput(buildTasks(['A', 'B', 'C']), OLD_CHAIN))).toEqual([]);
  });

  test.each([
    ['in the top k', [buildAgedComparison('A>C', 8), buildAgedComparison('C>B', 8)]],
    ['whose newest loss is 7 days old', [buildAgedComparison('A>C', 7), ...OLD_CHAIN]],
    ['that can still reach the top k', [buildAgedComparison('A>C', 8)]],
    ['that no candidate has beaten', [buildAgedComparison('X>C', 8)]],
  ])('skips a task %s', (_, comparisons) => {
    expect(findBuriedTasks(buildInput(buildCandidates(1), comparisons))).toEqual([]);
  });

  test('ignores a loss in an open review', () => {
    const comparisons = [...OLD_CHAIN, buildAgedComparison('A>C', 0, { scopeId: 'tomorrow' })];

    expect(findBuriedTasks(buildInput(buildCandidates(1), comparisons, [OTHER_REVIEW]))).toHaveLength(1);
  });
});

describe('findWeakTopTask', () => {
  const candidates = buildTasks(['A', 'B', 'C']);
  const OLD_WINS = [buildAgedComparison('A>B', 30), buildAgedComparison('A>C', 15)];
  const RECENT_TIE = buildAgedComparison('A>B', 1, { isTie: true });

  test('reports a #1 whose newest win is over 14 days old', () => {
    expect(findWeakTopTask(buildInput(candidates, OLD_WINS))).toEqual({
      task: candidates[0],
      reason: 'stale',
      newestWinAt: NOW - 15 * DAY_MS,
    });
  });

  test('reports a #1 whose wins are all ties', () => {
    const comparisons = [RECENT_TIE, buildAgedComparison('B>C', 1)];

    expect(findWeakTopTask(buildInput(candidates, comparisons))?.reason).toBe('onlyTies');
  });

  test.each([
    ['whose newest win is 14 days old', [buildAgedComparison('A>B', 30), buildAgedComparison('A>C', 14)]],
    ['with one decided win', [RECENT_TIE, buildAgedComparison('A>C', 1)]],
    ['that is not confirmed', [buildAgedComparison('A>B', 30)]],
  ])('skips a top task %s', (_, comparisons) => {
    expect(findWeakTopTask(buildInput(candidates, comparisons))).toBeNull();
  });

  test('skips a single candidate', () => {
    expect(findWeakTopTask(buildInput(buildTasks(['A']), OLD_WINS))).toBeNull();
  });

  test('ignores a win in an open review', () => {
    const comparisons = [...OLD_WINS, buildAgedComparison('A>B', 0, { scopeId: 'tomorrow' })];

    expect(findWeakTopTask(buildInput(candidates, comparisons, [OTHER_REVIEW]))?.reason).toBe('stale');
  });
});
