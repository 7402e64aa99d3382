import { useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { getDistanceKm, type Origin } from '@/src/domain/distance';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import { selectEvents, type SelectionContext } from '@/src/domain/eventSelection';
import { selectMarkers, groupEventsByPosition, type MapMarker } from '@/src/domain/mapMarkers';
import { fitRegion, getOverviewRegion, type MapRegion } from '@/src/domain/mapRegion';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import { useAndroidBackButton } from './useAndroidBackButton';
import { useEventSelection } from './useEventSelection';
import { type MapCamera, useMapCamera } from './useMapCamera';
import { useRuntime } from './useRuntime';

/** Zooming would not usefully separate a cluster this small, so a tap lists its events. */
const SAME_VENUE_RADIUS_KM = 0.1;

interface EventMapState extends Pick<MapCamera, 'camera' | 'setVisibleRegion'> {
  context: SelectionContext;
  origin: Origin | null;
  hasEvents: boolean;
  markers: MapMarker[];
  selectedEvents: IndexedEvent[];
  selectMarker(marker: MapMarker): void;
  clearSelection(): void;
}

export function useEventMap(): EventMapState {
  const { context, filters, origin } = useEventSelection();
  const originRevision = useStore(useRuntime().locationStore, (state) => state.originRevision);
  const { width } = useWindowDimensions();
  const [selection, setSelection] = useState<{ camera: MapRegion; eventIds: Set<string> } | null>(
    null,
  );

  const events = useMemo(() => selectEvents(context, filters, 'date'), [context, filters]);
  const positions = useMemo(() => groupEventsByPosition(events), [events]);
  const hasEvents = events.length > 0;

  // A sync or an updated device position must not move a map that already shows events.
  const overviewKey = JSON.stringify([
    originRevision,
    origin !== null,
    origin?.label,
    filters,
    hasEvents,
  ]);
  const { camera, visibleRegion, moveCamera, setVisibleRegion } = useMapCamera(overviewKey, () =>
    getOverviewRegion(positions, origin, filters.filterDistanceKm),
  );
  const markers = useMemo(
    () => selectMarkers(positions, visibleRegion, width),
    [positions, visibleRegion, width],
  );
  // The selection ends when the app moves the map elsewhere.
  const selectedIds = selection?.camera === camera ? selection.eventIds : null;
  const selectedEvents = useMemo(
    () => (selectedIds ? events.filter(({ event }) => selectedIds.has(event.id)) : []),
    [events, selectedIds],
  );

  function clearSelection(): void {
    Keyboard.dismiss();
    setSelection(null);
  }

  function selectMarker(marker: MapMarker): void {
    triggerHaptic('light');
    clearSelection();
    const markerPositions = marker.getPositions();
    if (
      markerPositions.some((position) => getDistanceKm(marker, position) > SAME_VENUE_RADIUS_KM)
    ) {
      moveCamera(fitRegion(markerPositions, 2 * SAME_VENUE_RADIUS_KM));
      return;
    }
    const markerEvents = markerPositions.flatMap((position) => position.events);
    setSelection({ camera, eventIds: new Set(markerEvents.map(({ event }) => event.id)) });
  }

  useAndroidBackButton(selectedEvents.length > 0 ? clearSelection : null);

  return {
    context,
    origin,
    camera,
    hasEvents,
    markers,
    selectedEvents,
    setVisibleRegion,
    selectMarker,
    clearSelection,
  };
}
