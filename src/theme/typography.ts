import type { TextStyle } from 'react-native';

/** PostScript names. Each file is one weight, so styles must not set `fontWeight`. */
export const fonts = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  extraBold: 'Geist-ExtraBold',
  mono: 'GeistMono-Medium',
} as const;

export const MAX_FONT_SCALE = 2;
/** A header is pinned, so its text scales less than body text. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const typography = {
  display: {
    fontFamily: fonts.semiBold,
    fontSize: 68,
    lineHeight: 76,
    letterSpacing: -2,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
