// Values are in dp.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = {
  pill: 8,
  tile: 12,
  input: 14,
  button: 16,
  card: 18,
  hero: 20,
  sheet: 24,
  full: 999,
} as const;

export const MINIMUM_TOUCH_SIZE = 48;
