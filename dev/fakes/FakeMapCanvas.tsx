import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Touchable } from '@/src/components/ui/Touchable';
import { RADIANS_PER_DEGREE } from '@/src/domain/distance';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { MINIMUM_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';
import type { MapCanvasProps } from '@/src/types/map.types';

/** Projects the app's pins onto a plain background. It has no tiles and no gestures. */
export function FakeMapCanvas({
  camera,
  pins,
  onLoaded,
  onRegionChange,
  onBackgroundPress,
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 390, height: 780 });
  const lngScale = Math.cos(camera.lat * RADIANS_PER_DEGREE);
  const dpPerLatDegree = Math.min(height / camera.latSpan, width / (camera.lngSpan * lngScale));
  const dpPerLngDegree = dpPerLatDegree * lngScale;

  const reportRegion = useEffectEvent(() => {
    onLoaded?.();
    onRegionChange?.({
      ...camera,
      latSpan: height / dpPerLatDegree,
      lngSpan: width / dpPerLngDegree,
    });
  });
  useEffect(() => reportRegion(), [camera, width, height]);

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onBackgroundPress} />
      <AppText variant="caption" color="tertiary" style={styles.caption}>
        Preview map
      </AppText>
      {pins.map(({ key, lat, lng, label, icon, anchor, onPress }) => (
        <Touchable
          key={key}
          label={label}
          style={[
            styles.pin,
            {
              left: (width - MINIMUM_TOUCH_SIZE) / 2 + (lng - camera.lng) * dpPerLngDegree,
              top:
                height / 2 -
                (lat - camera.lat) * dpPerLatDegree -
                MINIMUM_TOUCH_SIZE * (anchor === 'bottom' ? 1 : 0.5),
            },
          ]}
          onPress={() => onPress?.()}
        >
          {icon}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: palette.isDark ? '#1A1A1C' : '#E3E8E2' },
  caption: { position: 'absolute', left: SPACING.md, bottom: SPACING.sm },
  pin: { position: 'absolute', alignItems: 'center' },
}));
