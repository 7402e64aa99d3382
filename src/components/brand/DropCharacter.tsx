import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTransitionValue } from '@/src/hooks/useTransitionValue';
import { DROP_HEIGHT, DROP_PATH, DROP_VIEW_BOX, DROP_WIDTH } from '@/src/theme/shapes';
import { usePalette } from '@/src/theme/usePalette';

export type Expression = 'curious' | 'happy' | 'sympathetic';

const FACE_PATHS: Record<Expression, string> = {
  curious: 'M15.5 32.5q2.5 1.8 5 0',
  happy: 'M10.5 27q2-3 4 0M21.5 27q2-3 4 0M13 31q5 6.5 10 0',
  sympathetic: 'M10 23l3.5-1.4M26 23l-3.5-1.4M15.8 33q2.2 0.9 4.4 0',
};

interface DropLayerProps {
  expression: Expression;
  bodyColor: string;
  faceColor: string;
}

function DropLayer({ expression, bodyColor, faceColor }: DropLayerProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox={DROP_VIEW_BOX}>
      <Path d={DROP_PATH} fill={bodyColor} stroke={palette.accent} strokeLinejoin="round" />
      <Path
        d={FACE_PATHS[expression]}
        fill="none"
        stroke={faceColor}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      {expression !== 'happy' && (
        <G fill={faceColor}>
          <Circle cx={12.5} cy={26.5} r={1.6} />
          <Circle cx={23.5} cy={26.5} r={1.6} />
        </G>
      )}
    </Svg>
  );
}

interface DropCharacterProps {
  expression: Expression;
  /** From 0 (empty) to 1 (full). */
  fillFraction: number;
  height: number;
}

export function DropCharacter({
  expression,
  fillFraction,
  height,
}: DropCharacterProps): ReactElement {
  const palette = usePalette();
  const level = useTransitionValue(fillFraction, 600);
  // The clip moves down and its content moves up by the same distance, which reveals the filled
  // layer from the bottom using only transforms, as the native driver requires.
  const clipOffset = level.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const contentOffset = level.interpolate({ inputRange: [0, 1], outputRange: [-height, 0] });
  return (
    <View
      aria-hidden
      testID={`drop-character-${expression}`}
      style={[styles.character, { height, width: (height * DROP_WIDTH) / DROP_HEIGHT }]}
    >
      <DropLayer
        expression={expression}
        bodyColor={palette.surface}
        faceColor={palette.textPrimary}
      />
      <Animated.View style={[styles.clip, { transform: [{ translateY: clipOffset }] }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { transform: [{ translateY: contentOffset }] }]}
        >
          <DropLayer
            expression={expression}
            bodyColor={palette.accent}
            faceColor={palette.textOnAccent}
          />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  character: { alignSelf: 'center', overflow: 'hidden' },
  clip: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
