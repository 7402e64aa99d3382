import type { Coordinates } from '@dropby/feed-schema';
import { DAY_MS } from '@/src/constants/time';
import { getDistanceKm } from './distance';
import type { EventIndex, IndexedEvent } from './eventIndex';

const RECENT_PERIOD_MS = 7 * DAY_MS;
const NEARBY_DISTANCE_KM = 50;
const MAXIMUM_SUGGESTION_COUNT = 20;

/** Returns nearby events of the last 7 days that have started: nearest first, then newest. */
export function findRecentEvents(
  index: EventIndex,
  origin: Coordinates | null,
  now: number,
): IndexedEvent[] {
  return index.events
    .filter(({ startTime, endTime }) => startTime <= now && endTime >= now - RECENT_PERIOD_MS)
    .map((recent) => ({ recent, distanceKm: origin ? getDistanceKm(origin, recent.event) : 0 }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_DISTANCE_KM)
    .sort(
      (left, right) =>
        left.distanceKm - right.distanceKm || right.recent.startTime - left.recent.startTime,
    )
    .slice(0, MAXIMUM_SUGGESTION_COUNT)
    .map(({ recent }) => recent);
}

/** Returns the other events at the site of `current` that have not ended. */
export function findOtherSiteEvents(
  index: EventIndex,
  current: IndexedEvent,
  now: number,
): IndexedEvent[] {
  return index.events.filter(
    (other) => other.siteKey === current.siteKey && other !== current && other.endTime > now,
  );
}
