import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { MAX_FONT_SCALE } from '@/constants/design/typography';

import type { Action } from './action';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
  title: string;
  /** A short line above the title. */
  eyebrow?: string;
  /** `label` names the previous screen. */
  back?: Action;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, back, actions }: ScreenHeaderProps) {
  return (
    <YStack paddingBottom="$xs">
      {back && (
        <Touchable
          aria-label={`Back to ${back.label}`}
          flexDirection="row"
          alignItems="center"
          alignSelf="flex-start"
          marginLeft={-7}
          onPress={back.onPress}
        >
          <Icon name="chevronLeft" size={24} color="$accentColor" />
          <Text
            variant="button"
            fontFamily="$medium"
            color="$accentColor"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {back.label}
          </Text>
        </Touchable>
      )}
      <XStack alignItems="flex-end" gap="$xs">
        <YStack flex={1} paddingVertical={2}>
          {eyebrow !== undefined && (
            <Text
              variant="label"
              color="$captionColor"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {eyebrow}
            </Text>
          )}
          <Heading
            aria-level={1}
            variant="screenTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {title}
          </Heading>
        </YStack>
        <XStack gap="$xs" marginRight={-2}>
          {actions}
        </XStack>
      </XStack>
    </YStack>
  );
}
