import type { Coordinates } from '@dropby/feed-schema';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance';

/** A centre and the spans around it, in degrees. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

const WORLD_REGION: MapRegion = { lat: 20, lng: 0, latSpan: 120, lngSpan: 180 };
const MAXIMUM_MAP_LATITUDE = 85;
const MAXIMUM_LNG_SPAN = 359;
const PADDING_FACTOR = 1.4;
/** Controls cover the top and the bottom of the map. */
const VERTICAL_PADDING_FACTOR = 2.4;
const DEFAULT_RADIUS_KM = 10;

/** Google Maps rejects bounds beyond the poles and wraps a span of 360 degrees to 0. */
function clampRegion({ lat, lng, latSpan, lngSpan }: MapRegion): MapRegion {
  const maximumLatSpan = Math.max(1, 2 * (MAXIMUM_MAP_LATITUDE - Math.abs(lat)));
  return {
    lat,
    lng,
    latSpan: Math.min(latSpan, maximumLatSpan),
    lngSpan: Math.min(lngSpan, MAXIMUM_LNG_SPAN),
  };
}

export function getRegionAround({ lat, lng }: Coordinates, radiusKm: number): MapRegion {
  const latSpan = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return clampRegion({ lat, lng, latSpan, lngSpan: latSpan / Math.cos(lat * RADIANS_PER_DEGREE) });
}

function getRange(values: number[]): { centre: number; span: number } {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const maximum = values.reduce((left, right) => Math.max(left, right));
  return { centre: (minimum + maximum) / 2, span: maximum - minimum };
}

export function fitRegion(positions: Coordinates[], minimumRadiusKm: number): MapRegion {
  if (positions.length === 0) {
    return WORLD_REGION;
  }
  const latRange = getRange(positions.map(({ lat }) => lat));
  const lngRange = getRange(positions.map(({ lng }) => lng));
  const centre = { lat: latRange.centre, lng: lngRange.centre };
  const minimumRegion = getRegionAround(centre, minimumRadiusKm);
  return clampRegion({
    ...centre,
    latSpan: Math.max(latRange.span * VERTICAL_PADDING_FACTOR, minimumRegion.latSpan),
    lngSpan: Math.max(lngRange.span * PADDING_FACTOR, minimumRegion.lngSpan),
  });
}

/**
 * Centres on `origin` and shows `distanceLimitKm`, or else at least the nearest position.
 * Without an origin, it shows all `positions`.
 */
export function getOverviewRegion(
  positions: Coordinates[],
  origin: Coordinates | null,
  distanceLimitKm: number | null,
): MapRegion {
  if (!origin) {
    return fitRegion(positions, DEFAULT_RADIUS_KM);
  }
  if (distanceLimitKm !== null || positions.length === 0) {
    return getRegionAround(origin, distanceLimitKm ?? DEFAULT_RADIUS_KM);
  }
  const nearestKm = positions.reduce(
    (minimumKm, position) => Math.min(minimumKm, getDistanceKm(origin, position)),
    Infinity,
  );
  return getRegionAround(origin, Math.max(DEFAULT_RADIUS_KM, nearestKm * PADDING_FACTOR));
}
