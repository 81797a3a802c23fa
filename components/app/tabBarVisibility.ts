import { useIsFocused } from 'expo-router';
import { createContext, useContext, useLayoutEffect } from 'react';

export const SetTabBarHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);

/** Hides the tab bar while `isHidden` is true and the calling screen is focused. */
export function useHiddenTabBar(isHidden: boolean): void {
  const setTabBarHidden = useContext(SetTabBarHiddenContext);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isHidden || !isFocused) return;
    setTabBarHidden?.(true);
    return () => setTabBarHidden?.(false);
  }, [isHidden, isFocused, setTabBarHidden]);
}
