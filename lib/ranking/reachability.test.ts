import { buildComparisons } from '@/test/builders';

import { findReachableIds } from './reachability';

const CHAIN = buildComparisons(['A>B', 'B>C', 'C>D']);

test('follows edges toward the losers', () => {
  expect(findReachableIds(CHAIN, ['B'], 'losers')).toEqual(new Set(['C', 'D']));
});

test('follows edges toward the winners', () => {
  expect(findReachableIds(CHAIN, ['C'], 'winners')).toEqual(new Set(['A', 'B']));
});

test('includes a source only when another source reaches it', () => {
  expect(findReachableIds(CHAIN, ['C', 'D', 'X'])).toEqual(new Set(['D']));
});
