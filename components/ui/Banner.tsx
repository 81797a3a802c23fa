import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'checkCircle',
  warning: 'warning',
  error: 'alert',
};

interface BannerProps {
  tone: Tone;
  title: string;
  /** Without it, the banner is one row with the actions at its end. */
  text?: string;
  icon?: IconName;
  actions?: Action[];
  /** Drawn between the text and the actions. */
  children?: ReactNode;
}

export function Banner({
  tone,
  title,
  text,
  icon = DEFAULT_ICONS[tone],
  actions = [],
  children,
}: BannerProps) {
  const { color, background } = TONE_COLORS[tone];
  const isSingleRow = text === undefined;
  const buttons = actions.map(({ label, onPress }) => (
    <Touchable key={label} onPress={onPress}>
      <Text variant="label" fontSize={14}>
        {label}
      </Text>
    </Touchable>
  ));

  return (
    <XStack
      role={tone === 'error' ? 'alert' : undefined}
      gap="$sm"
      paddingHorizontal="$md"
      borderRadius="$card"
      backgroundColor={background}
    >
      <View height="$true" justifyContent="center">
        <Icon name={icon} size={16} color={color} />
      </View>
      <YStack flex={1} paddingVertical={13} gap={2}>
        <Text variant="label" fontSize={14} color={color}>
          {title}
        </Text>
        {!isSingleRow && (
          <Text variant="caption" color="$secondaryColor">
            {text}
          </Text>
        )}
        {children}
        {!isSingleRow && buttons.length > 0 && (
          <XStack flexWrap="wrap" columnGap="$xl" marginTop={-4} marginBottom={-12}>
            {buttons}
          </XStack>
        )}
      </YStack>
      {isSingleRow && buttons}
    </XStack>
  );
}
