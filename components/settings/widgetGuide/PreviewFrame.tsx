import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { styled, YStack } from 'tamagui';

import { Text } from '@/components/ui/Text';
import { GRADIENTS } from '@/constants/design/colors';

/** A preview is an illustration of fixed size, so its text ignores Dynamic Type. */
export const PreviewText = styled(Text, { allowFontScaling: false });

interface PreviewFrameProps {
  /** The accessible description of the illustration. */
  label: string;
  wallpaper: 'homeScreenWallpaper' | 'lockScreenWallpaper';
  children: ReactNode;
}

export function PreviewFrame({ label, wallpaper, children }: PreviewFrameProps) {
  return (
    <YStack
      accessible
      role="img"
      aria-label={label}
      alignItems="center"
      padding="$lg"
      borderRadius="$card"
      overflow="hidden"
      backgroundColor={GRADIENTS[wallpaper].colors[0]}
    >
      <LinearGradient {...GRADIENTS[wallpaper]} style={StyleSheet.absoluteFill} />
      {children}
    </YStack>
  );
}
