import { XStack, YStack } from 'tamagui';

import type { Action } from './action';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pill } from './Pill';
import { Text } from './Text';
import type { Tone } from './tones';

/** The action wraps to its own line when it would leave the text narrower than this. */
const MIN_TEXT_WIDTH = 180;

export interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  action?: Action & { accessibilityLabel?: string };
}

/** One finding or status, with the action that resolves it. */
export function StatusCard({ icon, tone, title, text, action }: StatusCardProps) {
  return (
    <Card flexDirection="row" alignItems="center" gap="$md" padding={14}>
      <IconTile icon={icon} tone={tone} />
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap="$sm" rowGap="$xs">
        <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_TEXT_WIDTH} gap={1}>
          <Text variant="row" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{text}</Text>
        </YStack>
        {action && (
          <Pill
            isActive
            label={action.label}
            aria-label={action.accessibilityLabel}
            onPress={action.onPress}
          />
        )}
      </XStack>
    </Card>
  );
}
