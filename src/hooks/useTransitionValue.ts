import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Animates from 0 to `targetValue` and follows its changes. With reduced motion it jumps. */
export function useTransitionValue(targetValue: number, durationMs: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : 0));

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(targetValue);
      return;
    }
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, durationMs, isMotionReduced]);

  return value;
}
