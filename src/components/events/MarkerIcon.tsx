import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { DateCategory } from '@/src/domain/eventDates';
import { MARKER_INNER_OUTLINE, MARKER_OUTER_OUTLINE } from '@/src/theme/markers';
import { MINIMUM_TOUCH_SIZE, RADII } from '@/src/theme/metrics';
import { FONT_FAMILIES } from '@/src/theme/typography';
import { DropMarker } from './DropMarker';

const MAXIMUM_SHOWN_COUNT = 999;

interface MarkerIconProps {
  category: DateCategory;
  eventCount: number;
}

/** Has a fixed size and is never collapsed, because Android rasterizes it. */
export const MarkerIcon = memo(function MarkerIcon({
  category,
  eventCount,
}: MarkerIconProps): ReactElement {
  return (
    <View collapsable={false} style={styles.marker}>
      <DropMarker category={category} />
      {eventCount > 1 && (
        <View style={styles.badge}>
          <Text allowFontScaling={false} style={styles.count}>
            {eventCount > MAXIMUM_SHOWN_COUNT ? `${MAXIMUM_SHOWN_COUNT}+` : eventCount}
          </Text>
        </View>
      )}
    </View>
  );
});

export function OriginIcon(): ReactElement {
  return <View collapsable={false} style={styles.origin} />;
}

const outlinedDisc = {
  backgroundColor: MARKER_OUTER_OUTLINE,
  borderColor: MARKER_INNER_OUTLINE,
  borderRadius: RADII.full,
};

const styles = StyleSheet.create({
  marker: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  badge: {
    ...outlinedDisc,
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 3,
    borderWidth: 1.5,
  },
  count: {
    color: MARKER_INNER_OUTLINE,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 17,
    textAlign: 'center',
  },
  origin: { ...outlinedDisc, width: 18, height: 18, borderWidth: 4 },
});
