import { View, XStack, YStack } from 'tamagui';

import { MAX_FONT_SCALE } from '@/constants/design/typography';

import type { Action } from './action';
import { Heading } from './Heading';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SheetAction extends Action {
  isDisabled?: boolean;
}

export interface SheetHeaderProps {
  title: string;
  leftAction?: SheetAction;
  /** The confirming action, drawn in a heavier weight. */
  rightAction?: SheetAction;
}

function ActionSlot({ action, side }: { action?: SheetAction; side: 'left' | 'right' }) {
  const alignItems = side === 'left' ? 'flex-start' : 'flex-end';

  return (
    <View flex={1} minWidth={72} alignItems={alignItems}>
      {action && (
        <Touchable alignItems={alignItems} isDisabled={action.isDisabled} onPress={action.onPress}>
          <Text
            variant="button"
            fontFamily={side === 'left' ? '$medium' : '$semibold'}
            color="$accentColor"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function SheetHeader({ title, leftAction, rightAction }: SheetHeaderProps) {
  return (
    <YStack paddingHorizontal="$lg" paddingVertical="$sm" gap="$xs">
      <View width={40} height={4} borderRadius="$full" alignSelf="center" backgroundColor="$grabberColor" />
      <XStack minHeight="$true" alignItems="center">
        <ActionSlot action={leftAction} side="left" />
        <Heading
          aria-level={1}
          variant="sheetTitle"
          textAlign="center"
          flexShrink={1}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {title}
        </Heading>
        <ActionSlot action={rightAction} side="right" />
      </XStack>
    </YStack>
  );
}
