import { type ComponentType, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/src/components/ui/Card';
import { IconLabel } from '@/src/components/ui/IconLabel';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import { getRegionAround } from '@/src/domain/mapRegion';
import { useToday } from '@/src/hooks/useTime';
import { SPACING } from '@/src/theme/metrics';
import type { MapCanvasProps } from '@/src/types/map.types';
import { createEventPin } from './mapPins';

const STREET_RADIUS_KM = 0.3;
const TOWN_RADIUS_KM = 2;

interface MiniMapProps {
  MapCanvas: ComponentType<MapCanvasProps>;
  indexedEvent: IndexedEvent;
}

export function MiniMap({ MapCanvas, indexedEvent }: MiniMapProps): ReactElement {
  const { lat, lng, siteName, isLocationApproximate } = indexedEvent.event;
  const radiusKm = isLocationApproximate ? TOWN_RADIUS_KM : STREET_RADIUS_KM;
  const camera = useMemo(() => getRegionAround({ lat, lng }, radiusKm), [lat, lng, radiusKm]);
  const pin = createEventPin({ lat, lng, eventCount: 1, earliestEvent: indexedEvent }, useToday());
  return (
    <Card isPadded={false}>
      <View accessible role="img" aria-label={`Map showing ${siteName}`} style={styles.map}>
        <MapCanvas camera={camera} pins={[pin]} isInteractive={false} />
      </View>
      {isLocationApproximate && (
        <View style={styles.note}>
          <IconLabel
            icon="information-circle-outline"
            text="The marker shows the general area. Follow the address to get there."
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, pointerEvents: 'none' },
  note: { padding: SPACING.md },
});
