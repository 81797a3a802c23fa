import { endResolvedReviews } from '@/stores/actions/reviews';
import type { AppStore } from '@/stores/appStore';

import { createClockService } from './clockService';
import type { Gateways } from './gateways';
import { createPersistenceService } from './persistence/persistenceService';
import { createRemindersService } from './reminders/remindersService';
import { createCloudSyncService } from './sync/cloudSyncService';
import { createFocusService } from './widgets/focusService';
import { createWidgetsService } from './widgets/widgetsService';

export type Services = ReturnType<typeof startServices>;

/** Loads the stored state and then starts each service. No service waits for the reminders store. */
export function startServices(store: AppStore, gateways: Gateways) {
  const persistence = createPersistenceService(store, gateways);
  // Services start, and receive foreground events, in this order.
  const services = {
    clock: createClockService(store, gateways),
    persistence,
    reminders: createRemindersService(store, gateways, persistence),
    widgets: createWidgetsService(store, gateways, persistence),
    focus: createFocusService(store, gateways),
    cloudSync: createCloudSyncService(store, gateways, persistence),
  };
  const unsubscribe = store.subscribe(() => endResolvedReviews(store));
  let isStopped = false;

  void persistence.loadState().then(() => {
    if (isStopped) return;
    for (const service of Object.values(services)) service.start();
  });

  function stopServices(): void {
    isStopped = true;
    unsubscribe();
    for (const service of Object.values(services)) service.stop();
  }

  return { ...services, stop: stopServices };
}
