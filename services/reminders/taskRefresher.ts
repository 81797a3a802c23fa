import { applyFetchResult, type FetchResult, getLookupIds } from '@/lib/writes/fetchResult';
import { createSerialRunner } from '@/services/createSerialRunner';
import { getRemindersErrorCode } from '@/services/gateways/remindersGateway';
import type { AppStore } from '@/stores/appStore';

import type { RemindersClient } from './remindersClient';

/** Copies the permission status, lists and tasks into the store, with at most one fetch in flight. */
export function createTaskRefresher(store: AppStore, client: RemindersClient) {
  let isInvalidated = false;

  function isResponseCurrent(): boolean {
    return !isInvalidated && !client.isStopped;
  }

  async function fetchReminders(): Promise<FetchResult> {
    const lists = await client.runCall((gateway) => gateway.getLists());
    const openTasks = await client.runCall((gateway) => gateway.getTasks(lists.map((list) => list.id)));
    const lookupIds = getLookupIds(store.getState(), openTasks);
    if (lookupIds.length === 0) return { lists, tasks: openTasks };
    const foundTasks = await client.runCall((gateway) => gateway.getTasksByIds(lookupIds));
    return { lists, tasks: [...openTasks, ...foundTasks] };
  }

  async function refreshOnce(): Promise<void> {
    const permissionStatus = await client.runCall((gateway) => gateway.getPermissionStatus());
    if (!isResponseCurrent()) return;
    if (permissionStatus !== 'granted') return store.setState({ permissionStatus, hasRefreshFailed: false });
    store.setState({ permissionStatus });

    const result = await fetchReminders();
    if (!isResponseCurrent()) return;
    store.setState((state) => ({
      ...applyFetchResult(state, result, store.getNow()),
      hasFetchedTasks: true,
      hasRefreshFailed: false,
    }));
  }

  function recordFailure(error: unknown): void {
    if (!isResponseCurrent()) return;
    if (getRemindersErrorCode(error) === 'permissionDenied') store.setState({ permissionStatus: 'denied' });
    else store.setState({ hasRefreshFailed: true });
  }

  /** Never rejects: a failure sets `hasRefreshFailed`. */
  const refreshTasks = createSerialRunner(() => {
    isInvalidated = false;
    return refreshOnce().catch(recordFailure);
  });

  /** Discards the response of the fetch in flight, which predates a write result or a permission change. */
  function invalidateFetch(): void {
    isInvalidated = true;
  }

  return { refreshTasks, invalidateFetch };
}
