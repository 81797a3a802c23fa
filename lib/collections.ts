// These helpers are part of the widget bundle, so they do not use lodash.

/** Of several items with the same id, the last one is kept, in the position of the first. */
export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Each group keeps the order of `items`. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groupsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return groupsByKey;
}

/** Interns `value`. The result is its index among the keys of `indexesByValue`. */
export function getOrAddIndex(indexesByValue: Map<string, number>, value: string): number {
  const index = indexesByValue.get(value) ?? indexesByValue.size;
  indexesByValue.set(value, index);
  return index;
}

/** Returns `previous` when it has the same items as `next`, because subscribers compare arrays by identity. */
export function reuseArray<Item>(previous: Item[], next: Item[]): Item[] {
  const isEqual = previous.length === next.length && previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}
