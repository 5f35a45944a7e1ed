import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
} as const;

const { regular, medium, bold } = FONT_FAMILY;

export const TYPOGRAPHY = {
  figure: { fontFamily: bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
