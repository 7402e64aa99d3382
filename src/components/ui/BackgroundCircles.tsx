import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';

export function BackgroundCircles(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADII.full },
  topCircle: { top: -80, right: -60, width: 220, backgroundColor: palette.tones.accent.surface },
  bottomCircle: { bottom: 60, left: -60, width: 180, backgroundColor: palette.accentDecoration },
}));
