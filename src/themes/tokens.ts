export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const SCREEN_MARGIN = spacing.lg;
export const CARD_GAP = spacing.md;

export const radius = {
  checkbox: 9,
  tile: 12,
  input: 14,
  card: 20,
  timerCard: 24,
  sheet: 28,
  full: 999,
} as const;

export const iconSize = { small: 14, medium: 20, large: 22 } as const;

export const TOUCH_TARGET = 48;
/** The minimum height of a main button, a field and a list row. */
export const CONTROL_HEIGHT = 56;

/** Below this window height, decoration shrinks so that the main action stays on the screen. */
export const SHORT_WINDOW_HEIGHT = 700;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
export const MOTION_DURATION_MS = 220;
