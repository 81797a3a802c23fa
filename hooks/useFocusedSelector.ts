import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { AppState } from '@/stores/appStore';

import { useAppStore } from './useAppStore';

/** Like `useAppSelector`, but a store change runs `selector` only while the screen is focused. */
export function useFocusedSelector<Result>(selector: (state: AppState) => Result): Result {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => (isFocused ? store.subscribe(onChange) : () => {}),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => selector(store.getState()));
}
