import { buildComparison, buildComparisons, buildTasks } from '@/test/builders';
import { shuffleItems } from '@/test/random';
import { answerChoices } from '@/test/ranking/answerChoices';
import { checkScenarios } from '@/test/ranking/checkScenarios';
import {
  acceptNewestFirst,
  findConfirmedIds,
  findUndefeatedIds,
  hasPath,
  sortTopologically,
} from '@/test/ranking/oracle';
import { getIds } from '@/test/ranking/records';
import type { Comparison } from '@/types/comparison';

import {
  cleanUpComparisons,
  computeRanking,
  createComparisonEstimator,
  explainTopTask,
  findCycles,
  findUndefeatedTasks,
  finishReview,
  recordComparison,
} from '.';

const VERSION = { updatedAt: 5000, updatedBy: 'device-1' };

function findKnownPairs(edges: Comparison[], taskIds: string[]): string[] {
  return taskIds.flatMap((winnerId) =>
    taskIds.filter((loserId) => hasPath(edges, winnerId, loserId)).map((loserId) => `${winnerId}>${loserId}`),
  );
}

describe('for any stored comparisons', () => {
  test('exactly the confirmed slots are ranked', () => {
    checkScenarios((scenario) => {
      const expectedIds = findConfirmedIds(
        acceptNewestFirst(scenario.comparisons),
        scenario.candidateIds,
        scenario.k,
      );

      expect(getIds(computeRanking(scenario).rankedTasks)).toEqual(expectedIds);
    });
  });

  test('the listed order contradicts no comparison and is tie order otherwise', () => {
    checkScenarios((scenario) => {
      const expectedIds = sortTopologically(acceptNewestFirst(scenario.comparisons), scenario.candidateIds);

      const { rankedTasks, otherTasks } = computeRanking(scenario);

      expect(getIds([...rankedTasks, ...otherTasks])).toEqual(expectedIds);
    });
  });

  test('the undefeated tasks are those that no candidate reaches', () => {
    checkScenarios((scenario) => {
      const expectedIds = findUndefeatedIds(acceptNewestFirst(scenario.comparisons), scenario.candidateIds);

      expect(getIds(findUndefeatedTasks(scenario))).toEqual(expectedIds);
    });
  });

  test('the ranking is independent of the order of the input arrays', () => {
    checkScenarios((scenario) => {
      const candidates = shuffleItems(scenario.candidates, scenario.getRandom);
      const comparisons = shuffleItems(scenario.comparisons, scenario.getRandom);

      expect(computeRanking({ ...scenario, candidates, comparisons })).toEqual(computeRanking(scenario));
    });
  });

  test('the ranking depends only on reachability among the candidates', () => {
    checkScenarios((scenario) => {
      const knownPairs = findKnownPairs(acceptNewestFirst(scenario.comparisons), scenario.candidateIds);

      const ranking = computeRanking({ ...scenario, comparisons: buildComparisons(knownPairs) });

      expect(ranking).toEqual(computeRanking(scenario));
    });
  });

  test('cleanup keeps exactly the comparisons accepted newest first', () => {
    checkScenarios(({ comparisons }) => {
      const kept = cleanUpComparisons(comparisons, VERSION).filter(({ deleted }) => !deleted);

      expect(getIds(kept).sort()).toEqual(getIds(acceptNewestFirst(comparisons)).sort());
    });
  });

  test('recording them one by one leaves no cycle', () => {
    checkScenarios(({ comparisons }) => {
      const kept = comparisons
        .reduce<Comparison[]>((stored, comparison) => recordComparison(stored, comparison), [])
        .filter(({ deleted }) => !deleted);

      expect(kept.filter(({ winnerId, loserId }) => hasPath(kept, loserId, winnerId))).toEqual([]);
    });
  });

  test('deleting the oldest comparison of each reported cycle leaves no cycle', () => {
    checkScenarios(({ comparisons }) => {
      const oldestComparisons = findCycles(comparisons).map((cycle) => cycle.oldestComparison);

      const kept = comparisons.filter((comparison) => !oldestComparisons.includes(comparison));

      expect(kept.filter(({ winnerId, loserId }) => hasPath(kept, loserId, winnerId))).toEqual([]);
    });
  });

  test('the estimate is zero exactly when nothing is left to ask', () => {
    checkScenarios((scenario) => {
      const estimate = createComparisonEstimator(scenario)(scenario.candidates, scenario.k);

      expect(estimate === 0).toBe(computeRanking(scenario).nextChoices.length === 0);
    });
  });
});

describe('for a user who answers at random', () => {
  test('the questions end with every slot confirmed', () => {
    checkScenarios((scenario) => {
      const { rankedIds } = answerChoices(scenario, scenario.pickRandomWinner);

      expect(rankedIds).toHaveLength(Math.min(scenario.k, scenario.candidates.length));
    });
  });

  test('no pair of known order is asked', () => {
    checkScenarios((scenario) => {
      for (const { comparisons, ranking } of answerChoices(scenario, scenario.pickRandomWinner).steps) {
        expect(findKnownPairs(acceptNewestFirst(comparisons), getIds(ranking.nextChoices))).toEqual([]);
      }
    });
  });

  test('the remaining count falls with each answer within a slot', () => {
    checkScenarios((scenario) => {
      const lastCountsBySlot = new Map<number, number>();
      for (const { ranking } of answerChoices(scenario, scenario.pickRandomWinner).steps) {
        const slotIndex = ranking.rankedTasks.length;
        expect(ranking.remainingComparisonCount).toBeLessThan(lastCountsBySlot.get(slotIndex) ?? Infinity);
        lastCountsBySlot.set(slotIndex, ranking.remainingComparisonCount);
      }
    });
  });

  test('the remaining count for #1 equals the number of pairs asked', () => {
    checkScenarios(({ candidates, comparisons, pickRandomWinner }) => {
      const input = { candidates, comparisons, k: 1 };

      expect(answerChoices(input, pickRandomWinner).tapCount).toBe(
        computeRanking(input).remainingComparisonCount,
      );
    });
  });

  test('the explanation of #1 accounts for every other candidate once', () => {
    checkScenarios((scenario) => {
      const candidates = buildTasks([...scenario.candidateIds, 'Z']);
      const { comparisons, rankedIds } = answerChoices(
        { ...scenario, candidates },
        scenario.pickRandomWinner,
      );

      const rows = explainTopTask({ candidates, comparisons }, rankedIds[0]);

      expect(rows.reduce((sum, row) => sum + 1 + row.additionalCount, 0)).toBe(candidates.length - 1);
    });
  });

  test('the #1 of a review stays #1 despite answers given in another scope during the review', () => {
    checkScenarios((scenario) => {
      const review = { scopeId: 'today', reviewStartedAt: 100 };
      const input = { ...scenario, k: 1, scopeId: 'today', openReviews: [review] };
      let ranking = computeRanking(input);
      for (let createdAt = 100; ranking.nextChoices.length > 0; createdAt += 1) {
        const scopeId = scenario.getRandom() < 0.6 ? 'today' : 'tomorrow';
        const tasks = scopeId === 'today' ? ranking.nextChoices : scenario.candidates;
        const [winner, loser] = shuffleItems(tasks, scenario.getRandom);
        const answer = buildComparison(`${winner.id}>${loser.id}`, { createdAt, scopeId });
        input.comparisons = recordComparison(input.comparisons, answer, [review]);
        ranking = computeRanking(input);
      }

      const comparisons = finishReview(input.comparisons, review, VERSION);

      expect(computeRanking({ ...scenario, comparisons, k: 1 }).rankedTasks).toEqual(ranking.rankedTasks);
    });
  });
});
