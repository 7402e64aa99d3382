import type { ComponentType, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MapLegend } from '@/src/components/events/MapLegend';
import { createEventPin, createOriginPin } from '@/src/components/events/mapPins';
import { MarkerCard } from '@/src/components/events/MarkerCard';
import { IconButton } from '@/src/components/ui/IconButton';
import { TabScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Row } from '@/src/components/ui/Stack';
import { useEventMap } from '@/src/hooks/useEventMap';
import { useLocateDevice } from '@/src/hooks/useLocateDevice';
import { useMapLoadTimeout } from '@/src/hooks/useMapLoadTimeout';
import { useOpenEvent } from '@/src/hooks/useOpenEvent';
import { useEventMapStyles } from '@/src/styles/useEventMapStyles';
import type { FeedState } from '@/src/types/feed.types';
import type { MapCanvasProps } from '@/src/types/map.types';
import { MapControls } from './MapControls';
import { MapFallback } from './MapFallback';

interface EventMapProps {
  MapCanvas: ComponentType<MapCanvasProps>;
  feed: FeedState;
}

export function EventMap({ MapCanvas, feed }: EventMapProps): ReactElement {
  const map = useEventMap();
  const { hasTimedOut, cancelTimeout } = useMapLoadTimeout();
  const locateDevice = useLocateDevice();
  const openEvent = useOpenEvent();
  const styles = useEventMapStyles();
  const { context, origin, selectedEvents } = map;
  const eventPins = map.markers.map((marker) =>
    createEventPin(marker, context.today, () => map.selectMarker(marker)),
  );

  function renderBottomOverlay(): ReactElement {
    if (selectedEvents.length > 0) {
      return (
        <MarkerCard
          events={selectedEvents}
          origin={origin}
          context={context}
          onEventPress={openEvent}
          onClose={map.clearSelection}
        />
      );
    }
    if (hasTimedOut) {
      return (
        <View style={[styles.panel, styles.bottomPanel]}>
          <ScrollView>
            <MapFallback onDismiss={cancelTimeout} />
          </ScrollView>
        </View>
      );
    }
    return (
      <Row style={styles.buttons}>
        <MapLegend />
        <IconButton
          variant="floating"
          icon="locate"
          label="My location"
          isPending={locateDevice.isPending}
          onPress={locateDevice.run}
        />
      </Row>
    );
  }

  return (
    <TabScreenContainer>
      <View style={StyleSheet.absoluteFill}>
        <MapCanvas
          camera={map.camera}
          pins={origin ? [createOriginPin(origin), ...eventPins] : eventPins}
          isInteractive
          onRegionChange={map.setVisibleRegion}
          onLoaded={cancelTimeout}
          onBackgroundPress={map.clearSelection}
        />
      </View>
      <View style={styles.overlay}>
        <MapControls feed={feed} hasEvents={map.hasEvents} />
        {renderBottomOverlay()}
      </View>
    </TabScreenContainer>
  );
}
