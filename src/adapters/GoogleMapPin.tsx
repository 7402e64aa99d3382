import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type MapMarker, Marker } from 'react-native-maps';
import type { MapPin } from '@/src/types/map.types';

const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };

/** The SVG icon has no "drawn" callback, so it is rasterized repeatedly for this long. */
const RASTERIZATION_PERIOD_MS = 700;

export function GoogleMapPin({
  pin,
  isMapReady,
}: {
  pin: MapPin;
  isMapReady: boolean;
}): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    if (!isMapReady) {
      return;
    }
    const timer = setTimeout(() => setIsDrawn(true), RASTERIZATION_PERIOD_MS);
    return () => clearTimeout(timer);
  }, [isMapReady]);

  function handlePress(): void {
    if (pin.onPress) {
      // A press opens a callout with `title`, which would repeat the marker card.
      markerRef.current?.hideCallout();
      pin.onPress();
    }
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={ANCHORS[pin.anchor]}
      // Android's screen reader reads `title` and ignores `accessibilityLabel`.
      title={pin.label}
      accessibilityLabel={pin.label}
      tracksViewChanges={!isDrawn}
      onPress={handlePress}
    >
      {pin.icon}
    </Marker>
  );
}
