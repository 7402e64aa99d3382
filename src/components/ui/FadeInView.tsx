import type { ReactElement, ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useTransitionValue } from '@/src/hooks/useTransitionValue';

interface FadeInViewProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades and rises when it mounts. A new `key` repeats the transition. */
export function FadeInView({ style, children }: FadeInViewProps): ReactElement {
  const opacity = useTransitionValue(1, 350);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [14, 0] });
  return (
    <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
