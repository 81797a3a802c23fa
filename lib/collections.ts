// These helpers are part of the widget bundle, so they do not use lodash.

/** Of several items with the same id, the last one is kept, in the position of the first. */
export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
