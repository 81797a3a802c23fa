import { MINUTE_MS } from '@/lib/dates/duration';
import type { AppStore } from '@/stores/appStore';

import type { Gateways } from './gateways';

/** Updates `now` at the start of each minute and on foreground, which rolls the day over and ends deferrals. */
export function createClockService(store: AppStore, { device }: Gateways) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  function updateNow(): void {
    const now = store.getNow();
    clearTimeout(timer);
    timer = setTimeout(updateNow, MINUTE_MS - (now % MINUTE_MS));
    store.setState({ now });
  }

  return {
    start(): void {
      updateNow();
      unsubscribe = device.subscribeToForeground((isForeground) => {
        if (isForeground) updateNow();
      });
    },
    stop(): void {
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
