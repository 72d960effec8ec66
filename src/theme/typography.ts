import type { TextStyle } from 'react-native';

/** PostScript names. Never set `fontWeight`: at 700 or more, Android selects the system font. */
export const fontFamilies = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const;

const { medium, bold, extraBold } = fontFamilies;

export const textStyles = {
  counter: { fontFamily: extraBold, fontSize: 104, lineHeight: 120, letterSpacing: -3 },
  score: { fontFamily: extraBold, fontSize: 64, lineHeight: 76, letterSpacing: -2 },
  figure: { fontFamily: extraBold, fontSize: 44, lineHeight: 54, letterSpacing: -1.5 },
  title: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  amount: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  subtitle: { fontFamily: extraBold, fontSize: 24, lineHeight: 31, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: medium, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: bold, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Limits on the system text size, for text whose container cannot grow with it. */
export const maxFontScales = {
  /** A large number. */
  numeral: 1.1,
  /** Text in a tile, a dial or the counter. */
  tile: 1.2,
  /** Text in a button, a badge or a bar that does not scroll. */
  control: 1.4,
} as const;

/** Display sizes are large already, so the system text size scales them less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = textStyles[variant];
  if (fontSize >= textStyles.figure.fontSize) return maxFontScales.numeral;
  return fontSize >= textStyles.subtitle.fontSize ? 1.5 : 2;
}
