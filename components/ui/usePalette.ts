import { useThemeName } from 'tamagui';

import { PALETTES } from '@/constants/design/colors';

/** Returns the current theme's color values, for components that do not accept Tamagui tokens. */
export function usePalette() {
  return useThemeName() === 'dark' ? PALETTES.dark : PALETTES.light;
}
