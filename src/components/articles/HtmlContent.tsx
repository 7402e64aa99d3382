import { memo, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { RenderHTML, type RenderHTMLProps } from 'react-native-render-html';
import { SPACING } from '@/src/theme/metrics';
import { FONT_FAMILIES, TEXT_STYLES } from '@/src/theme/typography';
import { usePalette } from '@/src/theme/usePalette';
import { HtmlImage } from './HtmlImage';
import { createBaseStyle, createTagStyles } from './htmlStyles';

const RENDER_OPTIONS: Omit<RenderHTMLProps, 'source'> = {
  // The library sets the next three through `defaultProps`, which React 19 ignores.
  enableUserAgentStyles: true,
  enableCSSInlineProcessing: true,
  emSize: TEXT_STYLES.article.fontSize,
  // The publisher's colours, fonts and sizes would break the theme.
  allowedStyles: ['textAlign', 'textDecorationLine'],
  ignoredDomTags: [
    'script',
    'noscript',
    'style',
    'iframe',
    'object',
    'embed',
    'audio',
    'video',
    'svg',
    'form',
  ],
  systemFonts: Object.values(FONT_FAMILIES),
  renderers: { img: HtmlImage },
};

interface HtmlContentProps {
  html: string;
  onLinkPress(url: string): void;
}

export const HtmlContent = memo(function HtmlContent({
  html,
  onLinkPress,
}: HtmlContentProps): ReactElement {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  // The renderer rebuilds its engine whenever one of these objects changes.
  const props = useMemo(
    (): RenderHTMLProps => ({
      source: { html },
      baseStyle: createBaseStyle(palette),
      tagsStyles: createTagStyles(palette),
      renderersProps: { a: { onPress: (_event, url) => onLinkPress(url) } },
    }),
    [html, palette, onLinkPress],
  );
  return <RenderHTML {...RENDER_OPTIONS} {...props} contentWidth={width - 2 * SPACING.xl} />;
});
