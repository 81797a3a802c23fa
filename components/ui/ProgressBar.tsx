import clamp from 'lodash/clamp';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { View } from 'tamagui';

import { RADIUS } from '@/constants/design/layout';
import { FADE_DURATION_MS } from '@/constants/design/motion';

import { usePalette } from './usePalette';

const HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const backgroundColor = usePalette().accentColor;
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      height={HEIGHT}
      borderRadius="$full"
      backgroundColor="$trackColor"
    >
      <Animated.View style={[{ height: HEIGHT, borderRadius: RADIUS.full, backgroundColor }, widthStyle]} />
    </View>
  );
}
