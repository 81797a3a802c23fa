import { GRADIENTS, PALETTES } from './colors';

type ColorName = keyof typeof PALETTES.light;

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Returns the red, green and blue channels of `#RRGGBB`, each from 0 to 1. */
function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
}

/** The relative luminance and the contrast ratio are those of WCAG 2. */
function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground: number[], background: number[]): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['color', ['background', 'cardBackground', 'accentBackground', 'warningBackground', 'errorBackground']],
  [
    'secondaryColor',
    ['background', 'chipBackground', 'accentBackground', 'warningBackground', 'errorBackground'],
  ],
  ['captionColor', ['background', 'cardBackground']],
  ['accentColor', ['background', 'cardBackground', 'accentBackground']],
  ['successColor', ['successBackground']],
  ['warningColor', ['warningBackground']],
  ['errorColor', ['cardBackground', 'errorBackground']],
  [
    'onAccentColor',
    ['buttonBackground', 'successActionBackground', 'warningActionBackground', 'errorActionBackground'],
  ],
  ['toastColor', ['toastBackground']],
  ['toastActionColor', ['toastBackground']],
];

const TEXT_PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

describe.each(Object.entries(PALETTES))('%s palette', (_themeName, palette) => {
  test.each(TEXT_PAIRS)('%s has text contrast on %s', (textColor, background) => {
    const ratio = getContrastRatio(parseChannels(palette[textColor]), parseChannels(palette[background]));

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('controlBorderColor has control contrast on cardBackground', () => {
    const ratio = getContrastRatio(
      parseChannels(palette.controlBorderColor),
      parseChannels(palette.cardBackground),
    );

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

describe('top card gradient', () => {
  const lightestStop = parseChannels(GRADIENTS.topCard.colors[0]);

  test.each(['onAccentColor', 'onAccentSecondaryColor', 'onAccentErrorColor'] as const)(
    '%s has text contrast on the lightest stop',
    (textColor) => {
      const ratio = getContrastRatio(parseChannels(PALETTES.light[textColor]), lightestStop);

      expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
