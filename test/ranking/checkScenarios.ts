import * as fc from 'fast-check';

import { buildComparison, buildTasks } from '@/test/builders';
import { createRandom, pickRandomItem } from '@/test/random';
import type { Task } from '@/types/task';

import type { StoredRankingInput } from './answerChoices';

interface Scenario extends StoredRankingInput {
  candidateIds: string[];
  getRandom: () => number;
  pickRandomWinner: (choices: Task[]) => Task;
}

const TASK_IDS = [...'ABCDEFGHIJKL'];

const taskIdArbitrary = fc.noBias(fc.constantFrom(...TASK_IDS));

/** Includes cycles, self-comparisons, repeated pairs and equal timestamps. */
const comparisonsArbitrary = fc
  .array(fc.tuple(taskIdArbitrary, taskIdArbitrary, fc.integer({ min: 1, max: 30 })), {
    maxLength: 40,
    size: 'max',
  })
  .map((entries) =>
    entries.map(([winnerId, loserId, createdAt], index) =>
      buildComparison(`${winnerId}>${loserId}`, { id: `comparison-${index}`, createdAt }),
    ),
  );

const inputArbitrary = fc.record({
  candidateIds: fc.shuffledSubarray(TASK_IDS),
  comparisons: comparisonsArbitrary,
  k: fc.integer({ min: 1, max: 10 }),
  choiceCount: fc.constantFrom(2, 4),
});

/** Runs `assertProperty` on seeded random ranking inputs, whose comparisons have `createdAt` 1 to 30. */
export function checkScenarios(assertProperty: (scenario: Scenario) => void): void {
  const property = fc.property(inputArbitrary, fc.nat(), (input, seed) => {
    const getRandom = createRandom(seed);
    const pickRandomWinner = (choices: Task[]) => pickRandomItem(choices, getRandom);
    assertProperty({ ...input, candidates: buildTasks(input.candidateIds), getRandom, pickRandomWinner });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}
