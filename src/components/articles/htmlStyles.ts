import type { MixedStyleDeclaration, MixedStyleRecord } from 'react-native-render-html';
import { SPACING } from '@/src/theme/metrics';
import type { Palette } from '@/src/theme/palette';
import { FONT_FAMILIES, TEXT_STYLES } from '@/src/theme/typography';

// The font family carries the weight and slant, so the user agent's values are reset.
const BOLD = { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' } as const;
const ITALIC = { fontFamily: FONT_FAMILIES.italic, fontStyle: 'normal' } as const;
const BLOCK = { marginTop: 0, marginBottom: SPACING.lg };
const HEADING = { ...BOLD, marginTop: SPACING.sm, marginBottom: SPACING.sm };
const MINOR_HEADING = { ...HEADING, fontSize: TEXT_STYLES.article.fontSize };
const LIST = { ...BLOCK, paddingLeft: SPACING.xxl };

export function createBaseStyle(palette: Palette): MixedStyleDeclaration {
  return { ...TEXT_STYLES.article, color: palette.textPrimary };
}

export function createTagStyles(palette: Palette): MixedStyleRecord {
  return {
    p: BLOCK,
    h1: { ...HEADING, ...TEXT_STYLES.title },
    h2: { ...HEADING, ...TEXT_STYLES.title },
    h3: { ...HEADING, ...TEXT_STYLES.heading },
    h4: MINOR_HEADING,
    h5: MINOR_HEADING,
    h6: MINOR_HEADING,
    strong: BOLD,
    b: BOLD,
    em: ITALIC,
    i: ITALIC,
    a: { color: palette.tones.accent.text, textDecorationColor: palette.tones.accent.text },
    ul: LIST,
    ol: LIST,
    li: { marginBottom: SPACING.xs, paddingLeft: SPACING.xs },
    blockquote: {
      ...BLOCK,
      ...ITALIC,
      marginLeft: 0,
      marginRight: 0,
      paddingTop: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      backgroundColor: palette.accentDecoration,
      borderLeftColor: palette.accent,
      borderLeftWidth: 3,
    },
    figure: { margin: 0 },
    figcaption: { ...BLOCK, ...TEXT_STYLES.caption, color: palette.textSecondary },
    hr: { ...BLOCK, backgroundColor: palette.tones.neutral.border },
  };
}
