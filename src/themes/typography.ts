import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android resolves an asset font by file name. */
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, medium, bold } = fontFamilies;

export const typography = {
  timer: {
    fontFamily: bold,
    fontSize: 58,
    lineHeight: 64,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontFamily: bold,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: bold,
    fontSize: 19,
    lineHeight: 25,
    letterSpacing: -0.2,
  },
  buttonLarge: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: bold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** These variants grow less, so that a time or a long word still fits a width of 320 points. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  timer: 1.1,
  display: 1.3,
  title: 1.3,
  headline: 1.5,
  heading: 1.7,
  badge: 1.7,
};

/** Text in these regions grows less, because they neither scroll nor wrap. */
export const regionFontScales = {
  tabBar: 1.2,
  screenHeader: 1.3,
  monthGrid: 1.15,
} as const;
