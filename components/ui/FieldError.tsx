import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { XStack } from 'tamagui';

import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing when `message` is undefined. */
export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === undefined) return null;

  return (
    <XStack alignItems="center" gap={6} paddingHorizontal={2}>
      <Icon name="alert" size={14} color="$errorColor" />
      <Text role="alert" variant="caption" fontFamily="$medium" color="$errorColor" flex={1}>
        {message}
      </Text>
    </XStack>
  );
}
