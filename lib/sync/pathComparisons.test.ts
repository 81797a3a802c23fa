import * as fc from 'fast-check';

import { findIntermediateTaskIds } from '@/lib/ranking';
import { buildComparisons } from '@/test/builders';
import type { Comparison } from '@/types/comparison';

import { findPathComparisons } from './pathComparisons';

const TASK_IDS = [...'ABCDEFGH'];

/** Each pair is in alphabetical order, so the graph is acyclic. */
const comparisonsArbitrary = fc
  .array(fc.subarray(TASK_IDS, { minLength: 2, maxLength: 2 }), { maxLength: 20, size: 'max' })
  .map((pairs) => buildComparisons(pairs.map((pair) => pair.join('>'))));
const expiredIdsArbitrary = fc.subarray(TASK_IDS).map((ids) => new Set(ids));

function listOrderedPairs(comparisons: Comparison[], taskIds: string[]): string[] {
  return taskIds.flatMap((winnerId) =>
    taskIds
      .filter((loserId) => findIntermediateTaskIds({ comparisons }, winnerId, loserId) !== null)
      .map((loserId) => `${winnerId}>${loserId}`),
  );
}

test('keeps every known order between two remaining tasks', () => {
  fc.assert(
    fc.property(comparisonsArbitrary, expiredIdsArbitrary, (comparisons, expiredIds) => {
      const remainingIds = TASK_IDS.filter((id) => !expiredIds.has(id));

      const keptComparisons = [...findPathComparisons(comparisons, expiredIds)];

      expect(listOrderedPairs(keptComparisons, remainingIds)).toEqual(
        listOrderedPairs(comparisons, remainingIds),
      );
    }),
    { seed: 1 },
  );
});

test('keeps the same comparisons in any array order', () => {
  fc.assert(
    fc.property(comparisonsArbitrary, expiredIdsArbitrary, (comparisons, expiredIds) => {
      expect(findPathComparisons([...comparisons].reverse(), expiredIds)).toEqual(
        findPathComparisons(comparisons, expiredIds),
      );
    }),
    { seed: 1 },
  );
});
