import { buildComparisons, buildTasks } from '@/test/builders';
import { answerChoices } from '@/test/ranking/answerChoices';
import { buildChainPairs, getIds } from '@/test/ranking/records';
import type { Task } from '@/types/task';

import { computeRanking } from './computeRanking';
import type { RankingInput } from './types';

function getChoiceIds(
  taskIds: Iterable<string>,
  pairs: string[],
  overrides: Partial<RankingInput> = {},
): string[] {
  const input = { candidates: buildTasks([...taskIds]), comparisons: buildComparisons(pairs), k: 3 };
  return getIds(computeRanking({ ...input, ...overrides }).nextChoices);
}

describe('tournament', () => {
  test('starts with the first two tasks in tie order', () => {
    expect(getChoiceIds('DCBA', [])).toEqual(['A', 'B']);
  });

  test('pairs the undefeated tasks that have beaten the fewest candidates', () => {
    expect(getChoiceIds('ABCDEF', ['A>B', 'B>C', 'D>E'])).toEqual(['D', 'F']);
  });

  test('does not count wins over non-candidates', () => {
    expect(getChoiceIds('ABC', ['A>X', 'A>Y'])).toEqual(['A', 'B']);
  });

  test('counts a candidate beaten along two paths once', () => {
    expect(getChoiceIds('ABCDEFG', ['A>B', 'B>C', 'A>C', 'D>E', 'E>F'])).toEqual(['A', 'G']);
  });

  test('uses tie order when many undefeated tasks have beaten the same long chain', () => {
    const undefeatedIds = [...'ABCDEFGHIJKLMNOPQRST'];
    const chainIds = Array.from({ length: 100 }, (_, index) => `chain-${index}`);
    const pairs = [...buildChainPairs(chainIds), ...undefeatedIds.map((id, index) => `${id}>chain-${index}`)];

    expect(getChoiceIds([...undefeatedIds, ...chainIds], pairs)).toEqual(['A', 'B']);
  });
});

describe('four at a time', () => {
  test('offers the four weakest undefeated tasks', () => {
    expect(getChoiceIds('ABCDEF', ['A>B'], { choiceCount: 4 })).toEqual(['C', 'D', 'E', 'F']);
  });

  test('offers fewer when fewer are undefeated', () => {
    expect(getChoiceIds('ABCD', ['A>B'], { choiceCount: 4 })).toEqual(['A', 'C', 'D']);
  });
});

describe('insertion', () => {
  const TASK_IDS = 'ABCDEFGHIJKN';
  const CHAIN_PAIRS = buildChainPairs([...'ABCDEFGHIJK']);

  /** Returns the pairs asked of a user whose true order is `sortedIds`. */
  function getAskedPairs(sortedIds: string, k: number): string[] {
    const input = { candidates: buildTasks([...TASK_IDS]), comparisons: buildComparisons(CHAIN_PAIRS), k };
    const pickWinner = ([left, right]: Task[]) =>
      sortedIds.indexOf(left.id) < sortedIds.indexOf(right.id) ? left : right;
    const { steps } = answerChoices(input, pickWinner);
    return steps.slice(0, -1).map(({ ranking }) => getIds(ranking.nextChoices).join(''));
  }

  test('compares a new task with #1 first', () => {
    expect(getChoiceIds(TASK_IDS, CHAIN_PAIRS)).toEqual(['A', 'N']);
  });

  test('excludes a new task from the top k by comparing it with the last slot', () => {
    expect(getAskedPairs('ABCDEFNGHIJK', 5)).toEqual(['AN', 'EN']);
  });

  test('bisects the chain once the new task has beaten the last slot', () => {
    expect(getAskedPairs('ABCNDEFGHIJK', 10)).toEqual(['AN', 'JN', 'EN', 'CN', 'DN']);
  });

  test('asks no deeper than the ranked part of the chain', () => {
    expect(getChoiceIds('ABCDEN', ['A>B', 'B>C', 'C>D', 'C>E', 'A>N'], { k: 5 })).toEqual(['C', 'N']);
  });

  test('does not apply when only the weaker task has beaten some candidate', () => {
    expect(getChoiceIds('ABCDNX', ['A>B', 'B>C', 'C>D', 'A>N', 'N>X'], { k: 5 })).toEqual(['B', 'N']);
  });
});
