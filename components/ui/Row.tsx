import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FRAME = { minHeight: 50, alignItems: 'center', gap: '$md', paddingHorizontal: 14 } as const;

const MIN_DETAIL_WIDTH = 104;

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Drawn before the label, for content other than a plain icon. */
  leading?: ReactNode;
  /** Trailing text, or an element such as a chip. With `onPress`, it must not be a control. */
  value?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function Row({ label, detail, icon, leading, value, onPress }: RowProps) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={18} color="$captionColor" />}
      {/* The value wraps below the label when both do not fit, as with large text. */}
      <XStack flex={1} flexWrap="wrap" alignItems="center" columnGap="$md" paddingVertical={9}>
        <YStack
          flexGrow={1}
          flexShrink={1}
          flexBasis={detail === undefined ? 'auto' : MIN_DETAIL_WIDTH * fontScale}
          gap={1}
          paddingVertical={3}
        >
          <Text variant={detail === undefined ? 'body' : 'row'}>{label}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </YStack>
        {typeof value === 'string' ? (
          <Text color="$captionColor" flexShrink={1}>
            {value}
          </Text>
        ) : (
          value
        )}
      </XStack>
    </>
  );

  if (!onPress) return <XStack {...FRAME}>{content}</XStack>;

  return (
    <Touchable flexDirection="row" {...FRAME} onPress={onPress}>
      {content}
      <Icon name="chevronRight" size={18} color="$captionColor" />
    </Touchable>
  );
}
