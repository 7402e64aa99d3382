import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Palette, Tone } from '@/src/theme/palette';
import { TEXT_STYLES, type TextVariant } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';

export type ForegroundColor = 'primary' | 'secondary' | 'tertiary' | 'onAccent' | Tone;

// Above this size, one word of a title no longer fits on a 320 dp screen.
const MAXIMUM_SCALED_FONT_SIZE = 44;

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  switch (color) {
    case 'primary':
      return palette.textPrimary;
    case 'secondary':
      return palette.textSecondary;
    case 'tertiary':
      return palette.textTertiary;
    case 'onAccent':
      return palette.textOnAccent;
    default:
      return palette.tones[color].text;
  }
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_SCALED_FONT_SIZE / textStyle.fontSize}
      style={[
        textStyle,
        { color: getForegroundColor(palette, color), flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
