import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { FADE_DURATION_MS, SPRING_CONFIG } from '@/constants/design/motion';

interface AppearProps {
  children: ReactNode;
  /** Below 1, the content also springs to its full size, unless Reduce Motion is on. */
  initialScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades `children` in on mount. Change the `key` to repeat the animation. */
export function Appear({ children, initialScale = 1, style }: AppearProps) {
  const opacity = useSharedValue(0);
  const scale = useSharedValue(useReducedMotion() ? 1 : initialScale);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never }));
    scale.set(withSpring(1, SPRING_CONFIG));
  }, [opacity, scale]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
