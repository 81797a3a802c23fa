import { XStack } from 'tamagui';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Draws the pill in the accent color. */
  isActive?: boolean;
}

export function Pill({ label, icon, isActive = false, ...touchableProps }: PillProps) {
  const color = isActive ? '$accentColor' : '$color';

  return (
    <Touchable maxWidth="100%" {...touchableProps}>
      <XStack
        minHeight={36}
        alignItems="center"
        justifyContent="center"
        gap={6}
        paddingHorizontal="$md"
        paddingVertical="$xs"
        borderRadius="$full"
        borderWidth={1}
        borderColor={isActive ? '$accentColor' : '$borderColor'}
        backgroundColor={isActive ? '$accentBackground' : '$cardBackground'}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
