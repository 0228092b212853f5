export const RADIUS = {
  small: 8,
  medium: 12,
  large: 16,
  feature: 20,
  hero: 24,
  round: 999,
} as const;

export const SHADOW = {
  row: '0 2px 4px rgba(0, 0, 0, 0.05)',
  card: '0 2px 8px rgba(0, 0, 0, 0.07)',
  feature: '0 4px 12px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.25)',
  mainAction: '0 8px 20px rgba(59, 130, 246, 0.4)',
} as const;

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const TITLE_BAR_HEIGHT = 64;

/** In a wider window the guest app is a centred column, and staff screens take a tablet's width. */
export const PHONE_WIDTH = 480;

/** Keeps a list or form readable on a tablet. */
export const READING_LANE = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
  paddingHorizontal: GUTTER,
} as const;
