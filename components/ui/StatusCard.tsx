import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import type { Action } from './action';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pill } from './Pill';
import { Text } from './Text';
import type { Tone } from './tones';

/** The action wraps to its own line when it would leave the tile and the text less than this width. */
const MIN_CONTENT_WIDTH = 230;

export interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  action?: Action & { accessibilityLabel?: string };
}

/** One finding or status, with the action that resolves it. */
export function StatusCard({ icon, tone, title, text, action }: StatusCardProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      justifyContent="flex-end"
      columnGap="$sm"
      rowGap="$xs"
      padding={14}
    >
      <XStack
        flexGrow={1}
        flexShrink={1}
        flexBasis={MIN_CONTENT_WIDTH * fontScale}
        alignItems="center"
        gap="$md"
      >
        <IconTile icon={icon} tone={tone} />
        <YStack flex={1} gap={1}>
          <Text variant="row" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{text}</Text>
        </YStack>
      </XStack>
      {action && (
        <Pill isActive label={action.label} aria-label={action.accessibilityLabel} onPress={action.onPress} />
      )}
    </Card>
  );
}
