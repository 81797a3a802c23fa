import memoize from 'lodash/memoize';

import { findWrittenTask, getDestination, indexByDestination } from '@/lib/writes/destinations';
import { RemindersError } from '@/services/gateways/remindersGateway';
import type { AppState, AppStore } from '@/stores/appStore';
import type { PendingWrite } from '@/types/pendingWrite';
import type { Task } from '@/types/task';

import type { RemindersClient } from './remindersClient';

/** After this many attempts, an unexpected empty result is taken to mean that the list was emptied. */
const MAX_EMPTY_RESULT_ATTEMPT_COUNT = 5;

/** Returns true when the list is present and has not been seen with an uncompleted task since `startTime`. */
function isListKnownEmpty(state: AppState, listId: string, startTime: number): boolean {
  const deletedTasks = state.finishedTasks.filter(
    ({ reason, finishedAt }) => reason === 'taskDeleted' && finishedAt >= startTime,
  );
  return (
    state.lists.some((list) => list.id === listId) &&
    ![...state.fetchedTasks, ...deletedTasks].some((task) => task.listId === listId)
  );
}

/**
 * Returns a function that finds the task that an earlier attempt created or moved before its response was lost.
 * It fetches each list once, so it is valid for one batch.
 */
export function createResultFinder(store: AppStore, client: RemindersClient) {
  const fetchDestinationIndex = memoize(async (listId: string) =>
    indexByDestination(await client.runCall((gateway) => gateway.getTasks([listId]))),
  );

  return async function findEarlierResult(write: PendingWrite): Promise<Task | undefined> {
    const listId = getDestination(write.operation)?.listId;
    const attemptCount = write.attempt?.count ?? 1;
    if (listId === undefined || attemptCount === 1) return undefined;

    const index = await fetchDestinationIndex(listId);
    // A store that is reloading an account returns nothing, which does not prove that the attempt failed.
    const isUnexpectedlyEmpty =
      index.size === 0 && !isListKnownEmpty(store.getState(), listId, write.createdAt);
    if (isUnexpectedlyEmpty && attemptCount <= MAX_EMPTY_RESULT_ATTEMPT_COUNT) {
      throw new RemindersError('unavailable', `getTasks unexpectedly returned no tasks for list ${listId}`);
    }
    return findWrittenTask(write, index);
  };
}
