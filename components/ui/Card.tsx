import { styled, YStack } from 'tamagui';

export const Card = styled(YStack, {
  borderRadius: '$card',
  borderWidth: 1,
  variants: {
    variant: {
      plain: {
        backgroundColor: '$cardBackground',
        borderColor: '$borderColor',
        boxShadow: '0 1px 3px $shadowColor',
      },
      accent: { backgroundColor: '$accentBackground', borderColor: '$accentBorderColor' },
      selected: { backgroundColor: '$accentBackground', borderColor: '$accentColor' },
      dashed: { borderStyle: 'dashed', borderColor: '$grabberColor' },
    },
  } as const,
  defaultVariants: { variant: 'plain' },
});
