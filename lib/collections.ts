// These helpers are part of the widget bundle, so they do not use lodash.

/** Of several items with the same id, the last one is kept, in the position of the first. */
export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns `previous` when it has the same items as `next`, because subscribers compare arrays by identity. */
export function reuseArray<Item>(previous: Item[], next: Item[]): Item[] {
  const isEqual = previous.length === next.length && previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}
