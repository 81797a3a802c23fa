/** Returns `count` followed by `noun`, which must have a regular English plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
