import type { Services } from '@/services/startServices';

import { useAppContext } from './appContext';

export function useServices(): Services {
  return useAppContext().services;
}
