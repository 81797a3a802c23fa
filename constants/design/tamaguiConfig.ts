import { animations } from '@tamagui/config/v5-rn';
import mapValues from 'lodash/mapValues';
import { createFont, createTamagui } from 'tamagui';

import { PALETTES } from './colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from './layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from './typography';

// Tamagui's own components read the `true` key of a scale as its default.
export const tamaguiConfig = createTamagui({
  animations,
  themes: PALETTES,
  fonts: mapValues(FONT_FAMILIES, (family) =>
    createFont({ family, size: { true: TEXT_VARIANTS.body.fontSize } }),
  ),
  tokens: {
    space: { ...SPACE, true: SPACE.lg },
    size: { true: MIN_TOUCH_SIZE },
    radius: { ...RADIUS, true: RADIUS.card },
    zIndex: { true: 0 },
  },
  settings: {
    defaultFont: 'body',
    defaultPosition: 'relative',
    styleCompat: 'react-native',
    allowedStyleValues: 'somewhat-strict',
    disableSSR: true,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui is typed by declaration merging.
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
