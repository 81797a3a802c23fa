import { createContext } from 'react';

import type { WidgetButton } from '@/types/widgetContent';

export interface WidgetHandlers {
  tapButton(button: WidgetButton): void;
  openUrl(url: string): void;
}

export const HandlersContext = createContext<WidgetHandlers>({ tapButton() {}, openUrl() {} });

export const SURFACES = {
  plain: {
    primary: '$color',
    secondary: '$secondaryColor',
    heading: '$accentColor',
    overdue: '$errorColor',
    circle: '$controlBorderColor',
  },
  /** The gradient and the Lock Screen. */
  dark: {
    primary: '$onAccentColor',
    secondary: '$onAccentSecondaryColor',
    heading: '$onAccentColor',
    overdue: '$onAccentErrorColor',
    circle: '$onAccentColor',
  },
} as const;

export const SurfaceContext = createContext<(typeof SURFACES)[keyof typeof SURFACES]>(SURFACES.plain);
