import { View } from 'tamagui';

import { MAX_FONT_SCALE } from '@/constants/design/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONE_COLORS } from './tones';

const SIZES = {
  regular: { tileSize: 38, iconSize: 19, borderRadius: '$input' },
  large: { tileSize: 72, iconSize: 32, borderRadius: '$sheet' },
} as const;

type IconTileProps = { tone?: Tone; size?: keyof typeof SIZES } & ({ icon: IconName } | { initial: string });

export function IconTile({ tone = 'accent', size = 'regular', ...content }: IconTileProps) {
  const { color, background } = TONE_COLORS[tone];
  const { tileSize, iconSize, borderRadius } = SIZES[size];

  return (
    <View
      aria-hidden
      width={tileSize}
      height={tileSize}
      alignItems="center"
      justifyContent="center"
      borderRadius={borderRadius}
      backgroundColor={background}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={iconSize} color={color} />
      ) : (
        <Text
          variant="button"
          fontFamily="$bold"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {content.initial}
        </Text>
      )}
    </View>
  );
}
