import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 37, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  reading: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 25, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Headings scale less than small text, as the system fonts do, so that a word still fits on one line. */
export const maxFontScales = {
  heading: 1.4,
  headline: 1.7,
  text: 2,
  tabLabel: 1.25,
  inlineIcon: 1.5,
} as const;
