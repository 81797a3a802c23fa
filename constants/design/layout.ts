/** All lengths are in points. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 6, badge: 8, input: 10, card: 14, sheet: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
