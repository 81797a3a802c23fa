import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DesignProvider } from '@/components/ui/DesignProvider';
import { FONT_ASSETS } from '@/constants/design/typography';

/** The providers that every screen needs, including the error screen. */
export function AppFrame({ children }: PropsWithChildren) {
  // After a font error, iOS falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <DesignProvider>
        <StatusBar style="auto" />
        {children}
      </DesignProvider>
    </GestureHandlerRootView>
  );
}
