import ICAL from 'ical.js';
import { DAY_MS } from '../../durations';
import { describeMissingZone, parseDateTime } from '../values/dateTimes';
import { InvalidRowError, rejectField } from '../values/invalidRowError';
import { type TimeZone, UTC_ZONE, type WallTime } from '../values/timeZones';
import type {
  CalendarContext,
  CalendarEntry,
  CalendarProperty,
  CalendarTime,
} from './calendar.types';

/** In RFC 5545, days follow the local clock, and hours and minutes are exact. */
export interface EventDuration {
  days: number;
  exactMs: number;
}

export function findProperties(entry: CalendarEntry, name: string): CalendarProperty[] {
  return entry.properties.filter((property) => property[0] === name);
}

export function getText(entry: CalendarEntry, name: string): string | undefined {
  const value = entry.properties.find((property) => property[0] === name)?.[3];
  return value === undefined ? undefined : String(value).trim();
}

export function createTime(wallTime: WallTime, zone: TimeZone, isAllDay: boolean): CalendarTime {
  return { wallTime, zone, timestamp: zone.getTimestamp(wallTime), isAllDay };
}

/** Reads jCal text instead of ICAL.Time, which silently turns 30 February into 2 March. */
export function parseCalendarTime(
  field: string,
  text: string,
  localZone: TimeZone | undefined,
): CalendarTime {
  // ical.js appends "T::" to a date that lacks the VALUE=DATE parameter.
  const { date, time } = parseDateTime(text.replace(/T::$/, ''), 'DMY');
  if (date === undefined) {
    rejectField(field, 'a date or date-time', text);
  }
  const zone = time?.offset === 0 ? UTC_ZONE : localZone;
  if (!zone) {
    throw new InvalidRowError(describeMissingZone(field, text));
  }
  return createTime(date + (time?.timeOfDay ?? 0), zone, time === undefined);
}

/** Returns the values of all properties called `name`. */
export function getTimes(
  entry: CalendarEntry,
  name: string,
  context: CalendarContext,
  floatingZone: TimeZone | undefined = context.defaultZone,
): CalendarTime[] {
  return findProperties(entry, name).flatMap(([, { tzid }, , ...values]) => {
    const zone = tzid
      ? (context.resolveZone(tzid) ?? rejectField('TZID', 'an IANA or Windows time zone', tzid))
      : floatingZone;
    return values.map((value) => parseCalendarTime(name.toUpperCase(), String(value), zone));
  });
}

function parseDuration(text: string): EventDuration {
  try {
    const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text);
    const sign = isNegative ? -1 : 1;
    const exactMs = ((hours * 60 + minutes) * 60 + seconds) * 1000;
    return { days: sign * (weeks * 7 + days), exactMs: sign * exactMs };
  } catch {
    return rejectField('DURATION', 'a duration such as PT4H', text);
  }
}

export function getDuration(
  entry: CalendarEntry,
  start: CalendarTime,
  context: CalendarContext,
): EventDuration {
  const [end] = getTimes(entry, 'dtend', context, start.zone);
  if (end) {
    return start.isAllDay && end.isAllDay
      ? { days: (end.wallTime - start.wallTime) / DAY_MS, exactMs: 0 }
      : { days: 0, exactMs: end.timestamp - start.timestamp };
  }
  const durationText = getText(entry, 'duration');
  return durationText ? parseDuration(durationText) : { days: start.isAllDay ? 1 : 0, exactMs: 0 };
}
