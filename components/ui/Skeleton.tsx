import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/design/layout';

import { usePalette } from './usePalette';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.9 }, to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADIUS;
}

export function Skeleton({ height, width = '100%', radius = 'chip' }: SkeletonProps) {
  const backgroundColor = usePalette().borderColor;

  return (
    <Animated.View
      style={[{ width, height, borderRadius: RADIUS[radius], backgroundColor }, PULSE_ANIMATION]}
    />
  );
}
