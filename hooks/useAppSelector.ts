import { useStore } from 'zustand';

import type { AppState } from '@/stores/appStore';

import { useAppStore } from './useAppStore';

/** `selector` must return the same reference for the same state. */
export function useAppSelector<Result>(selector: (state: AppState) => Result): Result {
  return useStore(useAppStore(), selector);
}
