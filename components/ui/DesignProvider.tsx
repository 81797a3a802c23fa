import { Toast } from '@tamagui/toast/v2';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TamaguiProvider } from 'tamagui';

import { tamaguiConfig } from '@/constants/design/tamaguiConfig';

/** Provides the theme that matches the system appearance, and the toast state. */
export function DesignProvider({ children }: PropsWithChildren) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <Toast position="bottom-center" visibleToasts={1} reducedMotion={isMotionReduced}>
        {children}
      </Toast>
    </TamaguiProvider>
  );
}
