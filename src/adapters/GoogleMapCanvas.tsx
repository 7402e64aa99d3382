import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import type { MapRegion } from '@/src/domain/mapRegion';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from '@/src/theme/mapStyles';
import { usePalette } from '@/src/theme/usePalette';
import type { MapCanvasProps } from '@/src/types/map.types';
import { GoogleMapPin } from './GoogleMapPin';

const CAMERA_ANIMATION_MS = 400;

// On Android any `liteMode` value, even false, disables `userInterfaceStyle`.
const STATIC_MAP_PROPS = { liteMode: true, scrollEnabled: false, zoomEnabled: false };

function convertToNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function convertFromNativeRegion(region: Region): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // The delta is negative when the viewport crosses the antimeridian.
  const lngSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan };
}

export function GoogleMapCanvas(props: MapCanvasProps): ReactElement {
  const { camera, pins, isInteractive, onRegionChange, onLoaded, onBackgroundPress } = props;
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const appliedCameraRef = useRef(camera);
  const isMovePendingRef = useRef(false);
  const [initialRegion] = useState(() => convertToNativeRegion(camera));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && camera !== appliedCameraRef.current) {
      appliedCameraRef.current = camera;
      isMovePendingRef.current = true;
      // iOS plays its default animation for every duration except 0.
      const durationMs = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
      mapRef.current?.animateToRegion(convertToNativeRegion(camera), durationMs);
    }
  }, [isReady, camera, isMotionReduced]);

  // Android detaches the map of a hidden screen. On reattachment it restores the state that it
  // saved when it detached, and repeats `onMapReady`.
  function handleMapReady(): void {
    setIsReady(true);
    if (isMovePendingRef.current) {
      mapRef.current?.animateToRegion(convertToNativeRegion(camera), 0);
    }
  }

  function handleRegionChange(region: Region): void {
    isMovePendingRef.current = false;
    onRegionChange?.(convertFromNativeRegion(region));
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (nativeEvent.action !== 'marker-press') {
      onBackgroundPress?.();
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      customMapStyle={palette.isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      // Android reads this once and defaults to the system theme, so only the style sets colours.
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onMapLoaded={() => onLoaded?.()}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      {...(!isInteractive && STATIC_MAP_PROPS)}
    >
      {pins.map((pin) => (
        <GoogleMapPin key={pin.key} pin={pin} isMapReady={isReady} />
      ))}
    </MapView>
  );
}
