import type { ColorToken } from '@/constants/design/colors';

export const TONE_COLORS = {
  neutral: { color: '$secondaryColor', background: '$chipBackground' },
  accent: { color: '$accentColor', background: '$accentBackground' },
  success: { color: '$successColor', background: '$successBackground' },
  warning: { color: '$warningColor', background: '$warningBackground' },
  error: { color: '$errorColor', background: '$errorBackground' },
} as const satisfies Record<string, { color: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONE_COLORS;
