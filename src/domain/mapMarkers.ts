import type { Coordinates } from '@dropby/feed-schema';
import Supercluster from 'supercluster';
import type { EventPosition, IndexedEvent } from './eventIndex';
import type { MapRegion } from './mapRegion';

export const MAXIMUM_MARKER_COUNT = 150;

const TILE_SIZE_DP = 256;
const CLUSTER_RADIUS_DP = 44;
const MAXIMUM_ZOOM = 20;
/** Markers slightly outside the viewport are included, so that none is cut off at its edge. */
const VIEWPORT_MARGIN_FACTOR = 1.4;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];

export interface MarkerSummary {
  eventCount: number;
  earliestEvent: IndexedEvent;
}

export interface MapMarker extends Coordinates, MarkerSummary {
  /** Returns more than one position for a cluster. */
  getPositions(): EventPosition[];
}

/** `events` must be sorted by start time. */
export function groupEventsByPosition(events: IndexedEvent[]): EventPosition[] {
  const positions = new Map<number, EventPosition>();
  for (const indexedEvent of events) {
    const { event, positionIndex } = indexedEvent;
    const position = positions.get(positionIndex);
    if (position) {
      position.events.push(indexedEvent);
    } else {
      const { lat, lng } = event;
      positions.set(positionIndex, { lat, lng, positionIndex, events: [indexedEvent] });
    }
  }
  return [...positions.values()];
}

function summarizePosition({ events }: EventPosition): MarkerSummary {
  return { eventCount: events.length, earliestEvent: events[0]! };
}

function addToSummary(summary: MarkerSummary, added: MarkerSummary): void {
  summary.eventCount += added.eventCount;
  if (added.earliestEvent.startTime < summary.earliestEvent.startTime) {
    summary.earliestEvent = added.earliestEvent;
  }
}

function getZoom(region: MapRegion, viewportWidth: number): number {
  const zoom = Math.floor(Math.log2((360 / region.lngSpan) * (viewportWidth / TILE_SIZE_DP)));
  return Math.max(0, Math.min(zoom, MAXIMUM_ZOOM));
}

function selectVisiblePositions(positions: EventPosition[], region: MapRegion): EventPosition[] {
  const latRadius = (region.latSpan * VIEWPORT_MARGIN_FACTOR) / 2;
  const lngRadius = (region.lngSpan * VIEWPORT_MARGIN_FACTOR) / 2;
  return positions.filter(({ lat, lng }) => {
    const lngDifference = Math.abs(lng - region.lng);
    // The shorter way can cross the antimeridian.
    const isLngVisible = lngDifference <= lngRadius || 360 - lngDifference <= lngRadius;
    return isLngVisible && Math.abs(lat - region.lat) <= latRadius;
  });
}

/** Clusters one zoom level only: all levels together cost about 20 times as much. */
function clusterPositions(positions: EventPosition[], zoom: number): MapMarker[] {
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
    map: summarizePosition,
    reduce: addToSummary,
  });
  index.load(
    positions.map((position) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [position.lng, position.lat] },
      properties: position,
    })),
  );
  return index.getClusters(WORLD_BOUNDS, zoom).map(({ geometry, properties }) => {
    if (!('cluster_id' in properties)) {
      const { lat, lng } = properties;
      return { lat, lng, ...summarizePosition(properties), getPositions: () => [properties] };
    }
    const [lng, lat] = geometry.coordinates as [number, number];
    const { eventCount, earliestEvent, cluster_id: clusterId } = properties;
    const getPositions = (): EventPosition[] =>
      index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties);
    return { lat, lng, eventCount, earliestEvent, getPositions };
  });
}

/** Returns at most `MAXIMUM_MARKER_COUNT` markers, which cover every position in `region`. */
export function selectMarkers(
  positions: EventPosition[],
  region: MapRegion,
  viewportWidth: number,
): MapMarker[] {
  const visiblePositions = selectVisiblePositions(positions, region);
  let zoom = getZoom(region, viewportWidth);
  let markers = clusterPositions(visiblePositions, zoom);
  while (markers.length > MAXIMUM_MARKER_COUNT) {
    zoom -= 1;
    markers = clusterPositions(visiblePositions, zoom);
  }
  return markers;
}
