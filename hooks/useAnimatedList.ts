import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/design/motion';

import { useAppStore } from './useAppStore';

const FADE = { type: 'easeInEaseOut', property: 'opacity' } as const;
const FADE_ANIMATION = { duration: FADE_DURATION_MS, create: FADE, delete: FADE };
const MOVE_ANIMATION = { ...FADE_ANIMATION, update: { type: 'easeInEaseOut' } } as const;

/** Animates the rows of the list with `listRef` to their new positions after each undoable change. */
export function useAnimatedList<Item>() {
  const store = useAppStore();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Item>>(null);

  const animateNextRender = useCallback(() => {
    listRef.current?.prepareForLayoutAnimationRender();
    LayoutAnimation.configureNext(isMotionReduced ? FADE_ANIMATION : MOVE_ANIMATION);
  }, [isMotionReduced]);

  useFocusEffect(
    useCallback(
      () =>
        store.subscribe((state, previousState) => {
          if (state.undoStack !== previousState.undoStack) animateNextRender();
        }),
      [store, animateNextRender],
    ),
  );

  return { listRef, animateNextRender };
}
