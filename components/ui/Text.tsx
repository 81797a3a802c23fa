import { styled, Text as TamaguiText } from 'tamagui';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/design/typography';

/** To change a variant's weight, pass `fontFamily` (`$medium`, `$semibold`, `$bold`), not `fontWeight`. */
export const Text = styled(TamaguiText, {
  color: '$color',
  maxFontSizeMultiplier: MAX_FONT_SCALE.content,
  variants: { variant: TEXT_VARIANTS } as const,
  defaultVariants: { variant: 'body' },
});

/** Keeps text on one line by shrinking it. With a fixed line height, iOS can shrink it to the minimum font size. */
export const SHRINK_TO_FIT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  lineHeight: 'unset',
} as const;
