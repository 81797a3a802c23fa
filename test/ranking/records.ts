import type { Comparison } from '@/types/comparison';

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** Returns `winnerId>loserId`. */
export function formatPair({ winnerId, loserId }: Comparison): string {
  return `${winnerId}>${loserId}`;
}

export function getActivePairs(comparisons: Comparison[]): string[] {
  return comparisons.filter((comparison) => !comparison.deleted).map(formatPair);
}

/** Returns the pairs in which each of `taskIds` beats the next. */
export function buildChainPairs(taskIds: string[]): string[] {
  return taskIds.slice(1).map((loserId, index) => `${taskIds[index]}>${loserId}`);
}

/** Returns `pairCount` distinct random pairs. The id with the lower index wins, so they form no cycle. */
export function generateAcyclicPairs(
  taskIds: string[],
  pairCount: number,
  getRandom: () => number,
): string[] {
  const getRandomIndex = () => Math.floor(getRandom() * taskIds.length);
  const pairs = new Set<string>();
  while (pairs.size < pairCount) {
    const [winnerIndex, loserIndex] = [getRandomIndex(), getRandomIndex()];
    if (winnerIndex < loserIndex) pairs.add(`${taskIds[winnerIndex]}>${taskIds[loserIndex]}`);
  }
  return [...pairs];
}
