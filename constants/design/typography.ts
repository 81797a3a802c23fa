import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

/** expo-font registers each file as its own family, so the family selects the weight and `fontWeight` is unused. */
export const FONT_FAMILIES = {
  body: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Upper bounds of the Dynamic Type multiplier. `compact` is for large titles and for text in bars and badges. */
export const MAX_FONT_SCALE = { content: 2, compact: 1.3 } as const;

export const TEXT_VARIANTS = {
  hero: { fontFamily: '$heavy', fontSize: 36, lineHeight: 42, letterSpacing: -1.2 },
  screenTitle: { fontFamily: '$heavy', fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  topTask: { fontFamily: '$bold', fontSize: 22, lineHeight: 27, letterSpacing: -0.5 },
  heading: { fontFamily: '$bold', fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  choice: { fontFamily: '$semibold', fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  sheetTitle: { fontFamily: '$bold', fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  lead: { fontFamily: '$body', fontSize: 17, lineHeight: 24, color: '$secondaryColor' },
  button: { fontFamily: '$semibold', fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  row: { fontFamily: '$semibold', fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: '$body', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: '$semibold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: '$body', fontSize: 13, lineHeight: 18, color: '$captionColor' },
  section: {
    fontFamily: '$bold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: '$secondaryColor',
  },
  chip: { fontFamily: '$semibold', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: '$semibold', fontSize: 11, lineHeight: 14 },
} as const;
