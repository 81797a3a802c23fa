import { View } from 'tamagui';

import { MAX_FONT_SCALE } from '@/constants/design/typography';

import { Text } from './Text';

const SIZE = 26;

const VARIANTS = {
  tinted: { color: '$accentColor', background: '$accentBackground' },
  solid: { color: '$onAccentColor', background: '$buttonBackground' },
  onGradient: { color: '$buttonBackground', background: '$onAccentColor' },
} as const;

interface RankBadgeProps {
  /** 1-based. Null draws a question mark, for a slot that is not confirmed. */
  rank: number | null;
  variant?: keyof typeof VARIANTS;
}

export function RankBadge({ rank, variant = 'tinted' }: RankBadgeProps) {
  const { color, background } = VARIANTS[variant];

  return (
    <View
      accessible
      role="img"
      aria-label={rank === null ? 'Not ranked yet' : `Rank ${rank}`}
      minWidth={SIZE}
      minHeight={SIZE}
      paddingHorizontal="$xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="$badge"
      backgroundColor={background}
    >
      <Text variant="label" fontFamily="$bold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {rank ?? '?'}
      </Text>
    </View>
  );
}
