import { createContext, useContext } from 'react';

import type { Gateways } from '@/services/gateways';
import type { Services } from '@/services/startServices';
import type { AppStore } from '@/stores/appStore';

export interface AppContextValue {
  store: AppStore;
  services: Services;
  gateways: Gateways;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext must be called inside ServicesProvider');
  return value;
}
