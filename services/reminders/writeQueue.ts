import { describeTasks } from '@/lib/tasks/quotedTitles';
import { recordAttempts, replaceWrites, selectBatch } from '@/lib/writes/batches';
import { applyWriteResults, getChangedTaskIds, type WriteResult } from '@/lib/writes/writeResults';
import type { PersistenceService } from '@/services/persistence/persistenceService';
import { showNotice } from '@/stores/actions/notices';
import type { AppStore } from '@/stores/appStore';
import { remapTaskIds } from '@/stores/remapTaskIds';
import type { PendingWrite } from '@/types/pendingWrite';

import { createDeleteDelay } from './deleteDelay';
import type { RemindersClient } from './remindersClient';
import { sendBatch } from './sendBatch';

interface WriteQueueDependencies {
  client: RemindersClient;
  persistence: Pick<PersistenceService, 'flushState'>;
  onBatchSettled(): void;
}

function commitResults(store: AppStore, results: WriteResult[]): void {
  const changedTaskIds = getChangedTaskIds(results);
  if (changedTaskIds.size > 0) remapTaskIds(store, changedTaskIds);
  store.setState((state) => applyWriteResults(state, results, store.getNow()));
}

/** The banner can be scrolled out of view, so a first failure also replaces the edit's success toast. */
function reportResults(store: AppStore, results: WriteResult[]): void {
  if (results.some(({ status, write }) => status === 'failed' && write.failure === null)) {
    showNotice(store, { message: 'Not saved to Reminders', tone: 'error' });
  }
  const overriddenTasks = results
    .filter((result) => result.status === 'succeeded' && result.isOverridden)
    .map((result) => result.write.operation.task);
  if (overriddenTasks.length > 0) {
    showNotice(store, {
      message: `Kept a newer change to ${describeTasks(overriddenTasks)} from Reminders`,
      tone: 'info',
    });
  }
}

/**
 * Sends `pendingWrites` in batches. A batch holds at most one write per task and is saved before it is sent,
 * so a relaunch can repeat only a task's oldest write, which its `attempt` marks as possibly applied.
 */
export function createWriteQueue(
  store: AppStore,
  { client, persistence, onBatchSettled }: WriteQueueDependencies,
) {
  const deleteDelay = createDeleteDelay(sendWrites);
  /** Failed writes to send again. They keep their `failure` meanwhile, so that the banner does not flicker. */
  const retryIds = new Set<string>();
  let isSending = false;
  let unsubscribe = () => {};

  function getNextBatch(): PendingWrite[] {
    const { permissionStatus, pendingWrites, fetchedTasks } = store.getState();
    if (permissionStatus !== 'granted' || client.isStopped) return [];
    const isReady = (write: PendingWrite) =>
      write.failure ? retryIds.has(write.id) : !deleteDelay.isDelayed(write);
    return recordAttempts(selectBatch(pendingWrites, isReady), fetchedTasks);
  }

  async function processBatch(writes: PendingWrite[]): Promise<void> {
    for (const { id } of writes) retryIds.delete(id);
    store.setState((state) => ({ pendingWrites: replaceWrites(state.pendingWrites, writes) }));
    const isAttemptSaved = await persistence.flushState();
    const results = await sendBatch(store, client, { writes, isAttemptSaved });
    if (client.isStopped) return;
    for (const { status, write } of results) {
      if (status === 'skipped') retryIds.add(write.id);
    }
    commitResults(store, results);
    reportResults(store, results);
    onBatchSettled();
  }

  async function sendWrites(): Promise<void> {
    if (isSending) return;
    isSending = true;
    // Leaves the store notification that called this, and lets writes queued in the same tick share a batch.
    await Promise.resolve();
    for (let writes = getNextBatch(); writes.length > 0; writes = getNextBatch()) await processBatch(writes);
    isSending = false;
  }

  /** Sends each write again that had a transient failure and fewer than `maxAttemptCount` attempts. */
  function retryTransientFailures(maxAttemptCount = Infinity): void {
    for (const { id, failure, attempt } of store.getState().pendingWrites) {
      if (failure?.isPermanent === false && (attempt?.count ?? 0) < maxAttemptCount) retryIds.add(id);
    }
    void sendWrites();
  }

  function sendDelayedDeletes(): void {
    deleteDelay.clearDelays();
    void sendWrites();
  }

  function startQueue(): void {
    unsubscribe = store.subscribe((state, previousState) => {
      if (state.permissionStatus !== previousState.permissionStatus) retryTransientFailures();
      if (state.pendingWrites === previousState.pendingWrites) return;
      deleteDelay.delayNewDeletes(state.pendingWrites, previousState.pendingWrites);
      void sendWrites();
    });
  }

  function stopQueue(): void {
    unsubscribe();
    deleteDelay.clearDelays();
  }

  return { start: startQueue, stop: stopQueue, retryTransientFailures, sendDelayedDeletes };
}
