/** Returns a seeded generator of numbers in [0, 1): a Lehmer generator with modulus 2^31 - 1. */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((Math.imul(seed + 1, 2_654_435_761) >>> 0) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}

export function pickRandomItem<Item>(items: readonly Item[], getRandom: () => number): Item {
  return items[Math.floor(getRandom() * items.length)];
}

export function shuffleItems<Item>(items: readonly Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
