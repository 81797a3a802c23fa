import { View } from 'tamagui';

import type { ColorToken } from '@/constants/design/colors';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const DIAMETER = 40;

const VARIANTS = {
  plain: { color: '$captionColor', frame: {} },
  primary: { color: '$onAccentColor', frame: { backgroundColor: '$buttonBackground' } },
  outlined: {
    color: '$secondaryColor',
    frame: { backgroundColor: '$cardBackground', borderWidth: 1, borderColor: '$borderColor' },
  },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'aria-label'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = VARIANTS[variant].color,
  iconSize = variant === 'primary' ? 24 : 20,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} alignItems="center" {...touchableProps}>
      <View
        width={DIAMETER}
        height={DIAMETER}
        borderRadius="$full"
        alignItems="center"
        justifyContent="center"
        {...VARIANTS[variant].frame}
      >
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
}
