import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DropShape } from '@/src/components/brand/DropShape';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';
import { usePalette } from '@/src/theme/usePalette';

/** The placeholder shows without a URL, while the image loads, and when it fails. */
export function CoverImage({ url, height }: { url?: string | null; height: number }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden testID="cover-placeholder" style={[styles.placeholder, { height }]}>
      <View style={[styles.circle, styles.leftCircle]} />
      <View style={[styles.circle, styles.rightCircle]} />
      <DropShape height={48} fill={palette.tones.accent.border} />
      {url ? (
        <Image
          testID="cover-image"
          source={url}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentDecoration,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    backgroundColor: palette.accentDecoration,
    borderRadius: RADII.full,
  },
  leftCircle: { left: -30, bottom: -60, width: 130 },
  rightCircle: { right: -40, top: -70, width: 170 },
}));
