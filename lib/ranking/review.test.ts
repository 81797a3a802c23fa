import { buildComparison, buildComparisons, buildTasks } from '@/test/builders';
import { formatPair, getActivePairs, getIds } from '@/test/ranking/records';

import { finishReview, recordComparison } from './cleanup';
import { computeRanking } from './computeRanking';
import { getEffectiveComparisons } from './conflicts';
import type { ComparisonInput } from './types';

const VERSION = { updatedAt: 500, updatedBy: 'device-1' };
const REVIEW = { scopeId: 'today', reviewStartedAt: 100 };
const OTHER_REVIEW = { scopeId: 'tomorrow', reviewStartedAt: 100 };
const OLD_COMPARISONS = buildComparisons(['A>B']);
const REVIEW_ANSWER = buildComparison('B>A', { createdAt: 100 });
const OTHER_SCOPE_ANSWER = buildComparison('A>B', { createdAt: 101, scopeId: 'tomorrow' });

function getRankedIds(input: ComparisonInput): string[] {
  return getIds(computeRanking({ ...input, candidates: buildTasks(['A', 'B']), k: 1 }).rankedTasks);
}

describe('an open review', () => {
  const comparisons = [...OLD_COMPARISONS, REVIEW_ANSWER];

  test('ignores older comparisons', () => {
    expect(getRankedIds({ comparisons: OLD_COMPARISONS, reviewStartedAt: 100 })).toEqual([]);
  });

  test('counts a comparison created at reviewStartedAt', () => {
    expect(getRankedIds({ comparisons, reviewStartedAt: 100 })).toEqual(['B']);
  });

  test('is found in openReviews by scopeId', () => {
    expect(getRankedIds({ comparisons: OLD_COMPARISONS, scopeId: 'today', openReviews: [REVIEW] })).toEqual(
      [],
    );
  });

  test('is invisible to another scope', () => {
    expect(getRankedIds({ comparisons, scopeId: 'tomorrow', openReviews: [REVIEW] })).toEqual(['A']);
  });

  test('is invisible to another review', () => {
    expect(getRankedIds({ comparisons, scopeId: 'tomorrow', openReviews: [REVIEW, OTHER_REVIEW] })).toEqual(
      [],
    );
  });

  test('is invisible to cleanup', () => {
    expect(recordComparison(OLD_COMPARISONS, REVIEW_ANSWER, [REVIEW])).toEqual(comparisons);
  });

  test('counts an answer given in another scope since it started', () => {
    expect(
      getRankedIds({ comparisons: [OTHER_SCOPE_ANSWER], scopeId: 'today', openReviews: [REVIEW] }),
    ).toEqual(['A']);
  });
});

describe('finishReview', () => {
  test('deletes only the older comparisons that the review contradicts', () => {
    const comparisons = [...buildComparisons(['A>B', 'A>C']), REVIEW_ANSWER];

    expect(getActivePairs(finishReview(comparisons, REVIEW, VERSION, [REVIEW]))).toEqual(['A>C', 'B>A']);
  });

  test('ignores the comparisons of another open review', () => {
    const comparisons = [REVIEW_ANSWER, OTHER_SCOPE_ANSWER];

    expect(finishReview(comparisons, REVIEW, VERSION, [OTHER_REVIEW])).toBe(comparisons);
  });
});

describe('getEffectiveComparisons', () => {
  test('omits conflicting comparisons and those of an open review', () => {
    const comparisons = [...buildComparisons(['A>B', 'B>C', 'B>C', 'C>A']), REVIEW_ANSWER];

    expect(getEffectiveComparisons({ comparisons, openReviews: [REVIEW] }).map(formatPair)).toEqual([
      'B>C',
      'C>A',
    ]);
  });
});
