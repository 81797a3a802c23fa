import { styled, Text as TamaguiText } from 'tamagui';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/design/typography';

/** To change a variant's weight, pass `fontFamily` (`$medium`, `$semibold`, `$bold`), not `fontWeight`. */
export const Text = styled(TamaguiText, {
  position: 'relative',
  color: '$color',
  maxFontSizeMultiplier: MAX_FONT_SCALE.content,
  variants: { variant: TEXT_VARIANTS } as const,
  defaultVariants: { variant: 'body' },
});
