import { Temporal } from 'temporal-polyfill';
import { DAY_MS } from '../../durations';
import { memoize } from '../memoize';

/** A local date and time, as milliseconds since 1970-01-01 00:00 on the same clock. */
export type WallTime = number;

export interface TimeZone {
  /** Absent for a zone that only a calendar's VTIMEZONE defines. */
  ianaName?: string;
  getTimestamp(wallTime: WallTime): number;
}

export const UTC_ZONE: TimeZone = { getTimestamp: (wallTime) => wallTime };

export function getStartOfDay(wallTime: WallTime): WallTime {
  return Math.floor(wallTime / DAY_MS) * DAY_MS;
}

export const formatInstant = memoize((timestamp: number): string =>
  new Date(timestamp).toISOString().replace('.000Z', 'Z'),
);

/** Returns the IANA spelling of `name`. Excludes abbreviations: ICU reads BST as Bangladesh. */
export const findIanaName = memoize((name: string): string | undefined => {
  if (!/^(UTC|[a-z]+\/[\w/+-]+)$/i.test(name)) {
    return undefined;
  }
  try {
    return Temporal.Now.zonedDateTimeISO(name).timeZoneId;
  } catch {
    return undefined;
  }
});

export const getIanaZone = memoize((name: string): TimeZone => {
  const getOffset = memoize((wallTime: WallTime): number => {
    const dateTime = Temporal.PlainDateTime.from(new Date(wallTime).toISOString().slice(0, -1));
    return wallTime - dateTime.toZonedDateTime(name).epochMilliseconds;
  });
  return {
    ianaName: findIanaName(name),
    // Temporal is too slow to call for each row, so a day without a transition uses one offset.
    getTimestamp: (wallTime) => {
      const startOfDay = getStartOfDay(wallTime);
      const hasTransition = getOffset(startOfDay) !== getOffset(startOfDay + DAY_MS);
      return wallTime - getOffset(hasTransition ? wallTime : startOfDay);
    },
  };
});

/** Returns the local date of `timestamp`, which is within one day of its date in UTC. */
export function getLocalDate(timestamp: number, zone: TimeZone): WallTime {
  const utcDate = getStartOfDay(timestamp);
  if (timestamp < zone.getTimestamp(utcDate)) {
    return utcDate - DAY_MS;
  }
  return timestamp < zone.getTimestamp(utcDate + DAY_MS) ? utcDate : utcDate + DAY_MS;
}
