import type { TextStyle } from 'react-native';

/** Android does not select a linked font by `fontWeight`, so each weight is a family of its own. */
export const FONT_FAMILIES = {
  400: 'Poppins-Regular',
  500: 'Poppins-Medium',
  600: 'Poppins-SemiBold',
  700: 'Poppins-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: {
    fontFamily: FONT_FAMILIES[700],
    fontSize: 26,
    lineHeight: 33,
    letterSpacing: -0.3,
  },
  headline: { fontFamily: FONT_FAMILIES[600], fontSize: 20, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILIES[600], fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES[400], fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: FONT_FAMILIES[400], fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES[400], fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES[400], fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: FONT_FAMILIES[600],
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

/** It has no line height, which would push the text of an iOS input off centre. The input's frame shows the focus. */
export const INPUT_TEXT_STYLE: TextStyle = {
  fontFamily: TEXT_STYLES.body.fontFamily,
  fontSize: TEXT_STYLES.body.fontSize,
  includeFontPadding: false,
  paddingVertical: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
