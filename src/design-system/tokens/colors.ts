export type GradientStops = readonly [string, string, string];

/** A status or category colour: `foreground` has 4.5:1 contrast on `background`. */
export interface TonePalette {
  foreground: string;
  background: string;
}

export type Tone =
  'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'violet';

const SHARED_COLORS = {
  summaryGradient: ['#081430', '#132B66', '#1E3A8A'] as GradientStops,
  onSummary: '#FFFFFF',
  onSummaryMuted: '#CBD5E1',
  summaryTrack: 'rgba(255, 255, 255, 0.22)',
  accent: '#F5C451',
  positiveFill: '#059669',
  warningFill: '#F59E0B',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  scrim: '#040814',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  textPrimary: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#556378',
  border: 'rgba(15, 23, 42, 0.09)',
  controlBorder: '#8494AB',
  controlTrack: '#CBD5E1',
  chartBar: '#B1C5F4',
  chartBarNegative: '#F0A3A3',
  primaryGradient: ['#1E3A8A', '#254AB0', '#172E6E'] as GradientStops,
  primary: '#1E3A8A',
  onPrimary: '#FFFFFF',
  link: '#1E3A8A',
  success: '#047857',
  warning: '#92400E',
  danger: '#B91C1C',
  bannerBackground: '#FEF3C7',
  bannerText: '#78350F',
  toastBackground: '#0F172A',
  topGlow: '#DBE2F4',
  bottomGlow: '#F8F0DA',
  cardShadow: '0 2px 8px rgba(15, 23, 42, 0.05)',
  floatingShadow: '0 10px 28px rgba(15, 23, 42, 0.16)',
  tones: {
    neutral: { foreground: '#475569', background: '#ECF0F5' },
    info: { foreground: '#1E3A8A', background: '#E7EFFE' },
    success: { foreground: '#047152', background: '#E1F0EB' },
    warning: { foreground: '#92400E', background: '#FBEEDB' },
    danger: { foreground: '#B91C1C', background: '#F8E6E6' },
    violet: { foreground: '#7E22CE', background: '#F1E7FA' },
  } satisfies Record<Tone, TonePalette>,
};

export type ThemeColors = typeof LIGHT_COLORS;

export const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  page: '#040814',
  card: '#0D1730',
  inset: '#16234A',
  textPrimary: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textTertiary: '#93A3BC',
  border: 'rgba(148, 163, 184, 0.17)',
  controlBorder: '#64748B',
  controlTrack: '#334468',
  chartBar: '#4763AD',
  chartBarNegative: '#A85563',
  primaryGradient: ['#FDE68A', '#F5C451', '#E5A82E'],
  primary: '#F5C451',
  onPrimary: '#040814',
  link: '#93C5FD',
  success: '#6EE7B7',
  warning: '#FCD34D',
  danger: '#FCA5A5',
  bannerBackground: '#33290F',
  bannerText: '#FDE68A',
  toastBackground: '#24345F',
  topGlow: '#0B1738',
  bottomGlow: '#211C17',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  floatingShadow: '0 10px 28px rgba(0, 0, 0, 0.5)',
  tones: {
    neutral: { foreground: '#CBD5E1', background: '#1E2B4D' },
    info: { foreground: '#93C5FD', background: '#172A55' },
    success: { foreground: '#6EE7B7', background: '#17343F' },
    warning: { foreground: '#FCD34D', background: '#2E3033' },
    danger: { foreground: '#FCA5A5', background: '#2F2840' },
    violet: { foreground: '#D8B4FE', background: '#2A2650' },
  },
};

/** The names of the single colours, as opposed to gradients and tones. */
export type ColorName = {
  [Name in keyof ThemeColors]: ThemeColors[Name] extends string ? Name : never;
}[keyof ThemeColors];

export function getSingleColors(
  colors: ThemeColors,
): Record<ColorName, string> {
  return Object.fromEntries(
    Object.entries(colors).filter(([, value]) => typeof value === 'string'),
  ) as Record<ColorName, string>;
}
