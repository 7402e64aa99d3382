import type { Coordinates, DonationEvent } from '@dropby/feed-schema';
import { getSiteKey } from './site';

/** An event with the values that filters compare, computed once per feed. */
export interface IndexedEvent {
  event: DonationEvent;
  startTime: number;
  endTime: number;
  siteKey: string;
  /** Index into `EventIndex.positions`. */
  positionIndex: number;
}

export interface EventPosition extends Coordinates {
  positionIndex: number;
  /** Sorted by start time. */
  events: IndexedEvent[];
}

export interface EventIndex {
  /** Sorted by start time. */
  events: IndexedEvent[];
  positions: EventPosition[];
}

/** Normalizing is the slowest step, and consecutive events at a position rarely differ in name. */
function getSiteKeyAtPosition(event: DonationEvent, position: EventPosition): string {
  const previous = position.events.at(-1);
  const isSameSite =
    previous?.event.siteName === event.siteName && previous.event.town === event.town;
  return isSameSite ? previous.siteKey : getSiteKey(event);
}

export function createEventIndex(feedEvents: DonationEvent[]): EventIndex {
  const positionsByKey = new Map<string, EventPosition>();

  function getPosition({ lat, lng }: Coordinates): EventPosition {
    const key = `${lat},${lng}`;
    let position = positionsByKey.get(key);
    if (!position) {
      position = { lat, lng, positionIndex: positionsByKey.size, events: [] };
      positionsByKey.set(key, position);
    }
    return position;
  }

  const events = feedEvents
    .map((event) => ({ event, startTime: Date.parse(event.startsAt) }))
    .sort((left, right) => left.startTime - right.startTime)
    .map(({ event, startTime }) => {
      const position = getPosition(event);
      const indexedEvent = {
        event,
        startTime,
        endTime: Date.parse(event.endsAt),
        siteKey: getSiteKeyAtPosition(event, position),
        positionIndex: position.positionIndex,
      };
      position.events.push(indexedEvent);
      return indexedEvent;
    });

  return { events, positions: [...positionsByKey.values()] };
}

export function findEvent(index: EventIndex, eventId: string): IndexedEvent | null {
  return index.events.find(({ event }) => event.id === eventId) ?? null;
}

/**
 * Returns the latest end time at or before `now`, or 0. It separates ended from upcoming events
 * exactly as `now` does, but changes only when an event ends.
 */
export function getLatestEndTime(index: EventIndex, now: number): number {
  let latestEndTime = 0;
  for (const { startTime, endTime } of index.events) {
    if (startTime > now) {
      break;
    }
    if (endTime <= now && endTime > latestEndTime) {
      latestEndTime = endTime;
    }
  }
  return latestEndTime;
}
