export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  tile: 14,
  control: 16,
  listItem: 18,
  card: 20,
  header: 22,
  summary: 24,
  tabBar: 26,
  sheet: 32,
  full: 999,
} as const;

export const SIZE = {
  touchTarget: 44,
  button: 48,
  mainButton: 56,
  tabBar: 64,
  maxContentWidth: 720,
} as const;

export const BREAKPOINT = { regularPhone: 375, tablet: 680 } as const;
