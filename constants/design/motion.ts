export const FADE_DURATION_MS = 180;

/** A Reanimated spring that settles in about 300 ms with a slight overshoot. */
export const SPRING_CONFIG = { damping: 16, stiffness: 320, mass: 0.7 } as const;
