import differenceBy from 'lodash/differenceBy';

import type { PendingWrite } from '@/types/pendingWrite';

/** An undo within this time cancels the delete. A later one can only create a copy of the reminder. */
export const DELETE_DELAY_MS = 10_000;

/** Delays new deletes. It uses timers, not `createdAt`, so a change of the clock does not affect the delay. */
export function createDeleteDelay(onElapsed: () => void) {
  const delayedIds = new Set<string>();
  const timers = new Set<ReturnType<typeof setTimeout>>();

  function delayNewDeletes(writes: PendingWrite[], previousWrites: PendingWrite[]): void {
    const deletes = differenceBy(writes, previousWrites, 'id').filter(
      ({ operation }) => operation.kind === 'delete',
    );
    if (deletes.length === 0) return;
    for (const { id } of deletes) delayedIds.add(id);
    const timer = setTimeout(() => {
      timers.delete(timer);
      for (const { id } of deletes) delayedIds.delete(id);
      onElapsed();
    }, DELETE_DELAY_MS);
    timers.add(timer);
  }

  function clearDelays(): void {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
    delayedIds.clear();
  }

  return { delayNewDeletes, clearDelays, isDelayed: (write: PendingWrite) => delayedIds.has(write.id) };
}
