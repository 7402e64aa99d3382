import type { Coordinates } from '@dropby/feed-schema';

const EARTH_RADIUS_KM = 6371;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The position that distances are measured from. */
export interface Origin extends Coordinates {
  /** Null for the device position. */
  label: string | null;
  isApproximate?: boolean;
}

/** Returns the haversine distance. */
export function getDistanceKm(start: Coordinates, end: Coordinates): number {
  const latitudeSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosineProduct * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
