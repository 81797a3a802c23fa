import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FRAME = { minHeight: 50, alignItems: 'center', gap: '$md', paddingHorizontal: 14 } as const;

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
  isDisabled?: boolean;
}

export function Row({ label, detail, icon, leading, value, onPress, isDisabled }: RowProps) {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={18} color="$captionColor" />}
      <YStack flexGrow={1} flexShrink={1} gap={1} paddingVertical="$md">
        <Text variant={detail === undefined ? 'body' : 'row'}>{label}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </YStack>
      {value !== undefined && (
        <XStack maxWidth="58%" alignItems="center">
          {typeof value === 'string' ? (
            <Text color="$captionColor" textAlign="right" flexShrink={1}>
              {value}
            </Text>
          ) : (
            value
          )}
        </XStack>
      )}
    </>
  );

  if (!onPress) return <XStack {...FRAME}>{content}</XStack>;

  return (
    <Touchable flexDirection="row" {...FRAME} onPress={onPress} isDisabled={isDisabled}>
      {content}
      <Icon name="chevronRight" size={18} color="$captionColor" />
    </Touchable>
  );
}
