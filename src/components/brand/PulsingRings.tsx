import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';

const PULSE_DURATION_MS = 1800;

export function PulsingRings({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const steps = [1.08, 1].map((toValue) =>
      Animated.timing(scale, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [scale, isMotionReduced]);

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[styles.ring, styles.outerRing, { transform: [{ scale }] }]} />
      <Animated.View style={[styles.ring, styles.innerRing, { transform: [{ scale }] }]} />
      <View style={[styles.ring, styles.disc]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { height: 190, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: palette.tones.accent.border,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  outerRing: { width: 176, opacity: 0.45 },
  innerRing: { width: 134, opacity: 0.7 },
  disc: { width: 96, backgroundColor: palette.tones.accent.surface },
}));
