import type { Coordinates } from '@dropby/feed-schema';

const KILOMETERS_PER_DEGREE = 111.2;

/** Equirectangular approximation, sufficient for the distances within and between towns. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.lat * Math.PI) / 180);
  return (
    KILOMETERS_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale)
  );
}

export function findNearest<Position extends Coordinates>(
  origin: Coordinates,
  positions: Position[],
  maxDistanceKm = Infinity,
): Position | undefined {
  return positions
    .filter((position) => getDistanceKm(origin, position) <= maxDistanceKm)
    .sort((left, right) => getDistanceKm(origin, left) - getDistanceKm(origin, right))[0];
}
