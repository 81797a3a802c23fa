import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const FILLED_FRAME = { minHeight: 50, paddingHorizontal: 20 } as const;

const VARIANTS = {
  primary: { color: '$onAccentColor', frame: { ...FILLED_FRAME, backgroundColor: '$buttonBackground' } },
  tinted: { color: '$accentColor', frame: { ...FILLED_FRAME, backgroundColor: '$accentBackground' } },
  destructive: { color: '$errorColor', frame: { ...FILLED_FRAME, backgroundColor: '$errorBackground' } },
  dashed: {
    color: '$accentColor',
    frame: { ...FILLED_FRAME, borderWidth: 1, borderStyle: 'dashed', borderColor: '$controlBorderColor' },
  },
  plain: { color: '$accentColor', frame: {} },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Button({ label, variant = 'primary', icon, ...touchableProps }: ButtonProps) {
  const { color, frame } = VARIANTS[variant];

  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      paddingVertical="$sm"
      borderRadius="$card"
      {...frame}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={variant === 'plain' ? 'row' : 'button'} color={color} textAlign="center" flexShrink={1}>
        {label}
      </Text>
    </Touchable>
  );
}
