/** Each name is both a font's file name and its PostScript name. */
export const fonts = {
  regular: 'Cairo-Regular',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
};

// Both platforms clip glyphs if `lineHeight` is less than 1.5 times `fontSize`.
export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 48, lineHeight: 72},
  headline: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 42},
  title: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 30},
  heading: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 22},
  caption: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 22},
  small: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 20},
  footnote: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 20},
};

export type TextVariant = keyof typeof typography;
