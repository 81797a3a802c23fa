import type { AppStore } from '@/stores/appStore';

import { useAppContext } from './appContext';

export function useAppStore(): AppStore {
  return useAppContext().store;
}
