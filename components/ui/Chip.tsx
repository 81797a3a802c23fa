import { XStack } from 'tamagui';

import type { ColorToken } from '@/constants/design/colors';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';

/** The background behind the chip: a card, an accent-tinted card or the gradient card. */
export type ChipSurface = 'card' | 'accent' | 'gradient';

interface ChipProps {
  label: string;
  tone?: Tone;
  surface?: ChipSurface;
  dotColor?: string;
  icon?: IconName;
  trailingIcon?: IconName;
}

const SMALL_FRAME = { minHeight: 22, gap: 5, paddingHorizontal: 7, borderRadius: '$chip' } as const;
const LARGE_FRAME = { minHeight: 30, gap: 6, paddingHorizontal: 10, borderRadius: '$input' } as const;

function getChipColors(tone: Tone, surface: ChipSurface): { color: ColorToken; background: ColorToken } {
  if (surface === 'gradient') {
    return {
      color: tone === 'error' ? '$onAccentErrorColor' : '$onAccentColor',
      background: '$onAccentChipBackground',
    };
  }
  if (surface === 'accent' && (tone === 'neutral' || tone === 'accent')) {
    return { color: TONE_COLORS[tone].color, background: '$cardBackground' };
  }
  return TONE_COLORS[tone];
}

export function Chip({ label, tone = 'neutral', surface = 'card', dotColor, icon, trailingIcon }: ChipProps) {
  const { color, background } = getChipColors(tone, surface);
  const isLarge = surface === 'gradient';

  return (
    <XStack
      alignItems="center"
      flexShrink={1}
      maxWidth="100%"
      backgroundColor={background}
      {...(isLarge ? LARGE_FRAME : SMALL_FRAME)}
    >
      {dotColor !== undefined && <ColorDot color={dotColor} size={isLarge ? 11 : 8} hasRing={isLarge} />}
      {icon && <Icon name={icon} size={isLarge ? 13 : 12} color={color} />}
      <Text variant={isLarge ? 'label' : 'chip'} color={color} numberOfLines={1} flexShrink={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </XStack>
  );
}
