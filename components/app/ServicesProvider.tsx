import { type PropsWithChildren, useEffect, useState } from 'react';

import { AppContext, type AppContextValue } from '@/hooks/appContext';
import type { Gateways } from '@/services/gateways';
import { startServices } from '@/services/startServices';
import { createAppStore } from '@/stores/appStore';

/** Owns the store and the services. It is outside the error boundary, so a render error loses no state. */
export function ServicesProvider({ gateways, children }: PropsWithChildren<{ gateways: Gateways }>) {
  const [value, setValue] = useState<AppContextValue | null>(null);

  useEffect(() => {
    const store = createAppStore(gateways.device);
    const services = startServices(store, gateways);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The services exist only while this effect is active.
    setValue({ store, services, gateways });
    return services.stop;
  }, [gateways]);

  return value && <AppContext value={value}>{children}</AppContext>;
}
