import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppSelector';

/** Hides the splash screen once the stored state has loaded or failed to load. */
export function SplashScreenHider() {
  const hasLoadSettled = useAppSelector((state) => state.isLoaded || state.hasLoadFailed);

  useEffect(() => {
    if (hasLoadSettled) void hideAsync();
  }, [hasLoadSettled]);

  return null;
}
