import { type ReactNode, useRef } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { View, YStack } from 'tamagui';

import { SPACE } from '@/constants/design/layout';
import { MAX_FONT_SCALE } from '@/constants/design/typography';

import type { Action } from './action';
import { playImpactHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TILE_WIDTH = 84;
const CONTAINER_STYLE = { overflow: 'visible' } as const;
/** Leaves the screen's left edge to the back gesture. */
const HIT_SLOP = { left: -SPACE.lg };

export interface SwipeAction extends Action {
  icon: IconName;
  tone: 'success' | 'warning' | 'error';
}

interface SwipeableRowProps {
  children: ReactNode;
  /** Runs after a swipe to the right. */
  leadingAction?: SwipeAction;
  /** Runs after a swipe to the left. */
  trailingAction?: SwipeAction;
}

function ActionTile({ action, edge }: { action: SwipeAction; edge: 'flex-start' | 'flex-end' }) {
  return (
    <View aria-hidden width={TILE_WIDTH + SPACE.sm} alignItems={edge}>
      <YStack
        flex={1}
        width={TILE_WIDTH}
        alignItems="center"
        justifyContent="center"
        gap="$xs"
        borderRadius="$card"
        backgroundColor={`$${action.tone}ActionBackground`}
      >
        <Icon name={action.icon} color="$onAccentColor" />
        <Text variant="chip" color="$onAccentColor" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {action.label}
        </Text>
      </YStack>
    </View>
  );
}

/**
 * Runs an action when the row is released with the action's tile fully revealed.
 * Pass the same actions to the row's `Touchable` as `accessibilityActions`.
 */
export function SwipeableRow({ children, leadingAction, trailingAction }: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection) {
    const action = direction === SwipeDirection.RIGHT ? leadingAction : trailingAction;
    playImpactHaptic();
    // A virtualized list reuses the row for another item, so it must not stay open.
    swipeableRef.current?.reset();
    // Only `close` disables the tap gesture that intercepts presses while the row is open.
    swipeableRef.current?.close();
    action?.onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={Boolean(leadingAction ?? trailingAction)}
      containerStyle={CONTAINER_STYLE}
      hitSlop={HIT_SLOP}
      leftThreshold={TILE_WIDTH}
      rightThreshold={TILE_WIDTH}
      overshootFriction={4}
      renderLeftActions={leadingAction && (() => <ActionTile action={leadingAction} edge="flex-start" />)}
      renderRightActions={trailingAction && (() => <ActionTile action={trailingAction} edge="flex-end" />)}
      onSwipeableWillOpen={runAction}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
