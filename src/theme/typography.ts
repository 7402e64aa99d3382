import type { TextStyle } from 'react-native';

// Each weight is its own family: Android ignores a runtime-loaded font that has `fontWeight` set.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -1.5 },
  screenTitle: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 20, letterSpacing: 0.2 },
  cardTitle: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  article: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
  metadata: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  pill: { fontFamily: bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.5 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
