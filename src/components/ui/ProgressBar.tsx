import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';

/** Decorative: adjacent text states the value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: { backgroundColor: palette.border, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: 8, backgroundColor: palette.accent, borderRadius: RADII.full },
}));
