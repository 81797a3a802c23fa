import { buildComparisons, buildTasks } from '@/test/builders';
import { formatPair } from '@/test/ranking/records';

import { explainTopTask, findIntermediateTaskIds } from './explanation';

function explainTaskA(taskIds: string, pairs: string[]) {
  return explainTopTask({ candidates: buildTasks([...taskIds]), comparisons: buildComparisons(pairs) }, 'A');
}

function getRowPairs(taskIds: string, pairs: string[]): string[] {
  return explainTaskA(taskIds, pairs).map((row) => formatPair(row.comparison));
}

describe('explainTopTask', () => {
  test('lists the direct wins, newest first', () => {
    expect(getRowPairs('ABCD', ['A>B', 'C>D', 'A>C'])).toEqual(['A>C', 'A>B']);
  });

  test('counts the candidates beaten through each win', () => {
    expect(explainTaskA('ABCDE', ['A>B', 'C>D', 'D>X', 'X>E', 'A>C'])).toMatchObject([
      { beatenTask: { id: 'C' }, throughTaskId: null, additionalCount: 2 },
      { beatenTask: { id: 'B' }, throughTaskId: null, additionalCount: 0 },
    ]);
  });

  test('counts a candidate below two wins in the newer row only', () => {
    const rows = explainTaskA('ABCD', ['B>D', 'C>D', 'A>B', 'A>C']);

    expect(rows.map((row) => row.additionalCount)).toEqual([1, 0]);
  });

  test('does not count a candidate that has its own row', () => {
    const rows = explainTaskA('ABC', ['A>C', 'A>B', 'B>C']);

    expect(rows.map((row) => row.additionalCount)).toEqual([0, 0]);
  });

  test('shows a path through non-candidates as one row that names the nearest candidate', () => {
    expect(explainTaskA('ACD', ['A>X', 'X>Y', 'Y>D', 'D>C'])).toMatchObject([
      { comparison: { loserId: 'X' }, beatenTask: { id: 'D' }, throughTaskId: 'X', additionalCount: 1 },
    ]);
  });

  test('omits a win that leads to no candidate', () => {
    expect(getRowPairs('AB', ['A>B', 'A>X'])).toEqual(['A>B']);
  });
});

describe('findIntermediateTaskIds', () => {
  test.each([
    ['the tasks on the shortest path', ['A>X', 'X>Y', 'Y>C', 'A>B', 'B>C'], ['B']],
    ['the tasks in order from the winner', ['A>X', 'X>Y', 'Y>C'], ['X', 'Y']],
    ['no tasks for a direct win', ['A>C'], []],
    ['null when the order is unknown', ['A>B', 'C>B'], null],
  ])('returns %s', (_, pairs, expected) => {
    expect(findIntermediateTaskIds({ comparisons: buildComparisons(pairs) }, 'A', 'C')).toEqual(expected);
  });
});
