import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CustomRendererProps, TBlock } from 'react-native-render-html';
import { RADII, SPACING } from '@/src/theme/metrics';
import { isHttpUrl } from '@/src/utils/url.utils';

/** Renders an `img` with expo-image, whose disk cache keeps it available offline. */
export function HtmlImage({ tnode }: CustomRendererProps<TBlock>): ReactElement | null {
  const { src = '', alt, width, height } = tnode.attributes;
  const [size, setSize] = useState({ width: Number(width) || 1600, height: Number(height) || 900 });
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed || !isHttpUrl(src)) {
    return null;
  }
  return (
    <Image
      source={src}
      accessible={Boolean(alt)}
      accessibilityLabel={alt}
      contentFit="contain"
      style={[styles.image, { maxWidth: size.width, aspectRatio: size.width / size.height }]}
      onLoad={({ source }) => setSize(source)}
      onError={() => setHasFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', alignSelf: 'center', marginBottom: SPACING.lg, borderRadius: RADII.tile },
});
