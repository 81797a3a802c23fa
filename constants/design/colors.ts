/** Colors of the surfaces that look the same in light and dark. */
const sharedPalette = {
  buttonBackground: '#2563EB',
  onAccentColor: '#FFFFFF',
  onAccentSecondaryColor: '#DBEAFE',
  onAccentErrorColor: '#FED7D7',
  onAccentUrgentColor: '#FCA5A5',
  onAccentChipBackground: 'rgba(255, 255, 255, 0.14)',
  onAccentTrackColor: 'rgba(255, 255, 255, 0.3)',
  successActionBackground: '#15803D',
  warningActionBackground: '#B45309',
  errorActionBackground: '#DC2626',
  toastColor: '#F8FAFC',
  toastActionColor: '#93C5FD',
  toastSuccessColor: '#4ADE80',
  toastErrorColor: '#FCA5A5',
};

const lightPalette = {
  ...sharedPalette,
  background: '#F8FAFC',
  cardBackground: '#FFFFFF',
  chipBackground: '#F1F5F9',
  borderColor: '#E2E8F0',
  controlBorderColor: '#8593A8',
  color: '#0F172A',
  secondaryColor: '#475569',
  captionColor: '#64748B',
  accentColor: '#2563EB',
  accentBackground: '#EFF6FF',
  accentBorderColor: '#A9CBFB',
  successColor: '#15803D',
  successBackground: '#DCFCE7',
  warningColor: '#B45309',
  warningBackground: '#FEF3C7',
  errorColor: '#B91C1C',
  errorBackground: '#FEE2E2',
  trackColor: '#DBE6FB',
  grabberColor: '#C2CAD6',
  toastBackground: '#0F172A',
  scrimColor: 'rgba(15, 23, 42, 0.45)',
  shadowColor: 'rgba(15, 23, 42, 0.05)',
  raisedShadowColor: 'rgba(23, 37, 84, 0.28)',
};

const darkPalette: typeof lightPalette = {
  ...sharedPalette,
  background: '#0B0F17',
  cardBackground: '#131B2E',
  chipBackground: '#1E293B',
  borderColor: '#263044',
  controlBorderColor: '#64748B',
  color: '#F8FAFC',
  secondaryColor: '#A8B5C7',
  captionColor: '#94A3B8',
  accentColor: '#7FB0FF',
  accentBackground: '#172B58',
  accentBorderColor: '#2B4C94',
  successColor: '#4ADE80',
  successBackground: '#12352F',
  warningColor: '#FBBF24',
  warningBackground: '#3A2F1C',
  errorColor: '#FCA5A5',
  errorBackground: '#432433',
  trackColor: '#1B2A4D',
  grabberColor: '#3B4557',
  toastBackground: '#2A364B',
  scrimColor: 'rgba(0, 0, 0, 0.62)',
  shadowColor: 'rgba(0, 0, 0, 0.2)',
  raisedShadowColor: 'rgba(0, 0, 0, 0.5)',
};

export const PALETTES = { light: lightPalette, dark: darkPalette };

export type ColorToken = `$${keyof typeof lightPalette}`;

/** Props for `LinearGradient`. */
export const GRADIENTS = {
  // The start and end points give 140 degrees on a card about twice as wide as it is tall.
  topCard: { colors: ['#1D4ED8', '#1E3A8A', '#172554'], start: { x: 0.1, y: 0 }, end: { x: 0.9, y: 1 } },
  overdueStripe: { colors: ['#EF4444', '#F59E0B'], start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  homeScreenWallpaper: {
    colors: ['#BFDBFE', '#C7D2FE', '#FBCFE8'],
    start: { x: 0.2, y: 0 },
    end: { x: 0.8, y: 1 },
  },
  lockScreenWallpaper: { colors: ['#334155', '#0F172A'], start: { x: 0.2, y: 0 }, end: { x: 0.8, y: 1 } },
} as const;
