export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
} as const;

export const radii = {
  input: 12,
  card: 16,
  tile: 20,
  dialog: 24,
  pill: 999,
} as const;

/** Minimum heights: controls grow with the text size. */
export const sizes = {
  touchTarget: 44,
  input: 52,
  button: 54,
  row: 62,
  tabBar: 70,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.08)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.16)',
  alert: '0 6px 16px rgba(200, 30, 30, 0.32)',
} as const;
