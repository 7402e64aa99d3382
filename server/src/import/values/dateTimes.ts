import { type DateOrder, parseLeadingDate } from './dates';
import { quoteValue } from './invalidRowError';
import type { TimeZone, WallTime } from './timeZones';
import { type ClockTime, parseClockTime } from './times';

/** A date, a time or both. */
interface DateTimeParts {
  date?: WallTime;
  time?: ClockTime;
}

const DATE_TIME_SEPARATOR = /^(T|,? (at )?)/i;

/** Returns neither a date nor a time unless all of `text` is read. */
export function parseDateTime(text: string | undefined, dateOrder: DateOrder): DateTimeParts {
  if (text === undefined) {
    return {};
  }
  const { date, remainder } = parseLeadingDate(text, dateOrder) ?? { remainder: text };
  if (remainder === '') {
    return { date };
  }
  const time = parseClockTime(remainder.replace(DATE_TIME_SEPARATOR, ''));
  return time ? { date, time } : {};
}

/** Returns undefined when `time` has no offset and there is no `zone`. */
export function getTimestamp(date: WallTime, time: ClockTime, zone?: TimeZone): number | undefined {
  const wallTime = date + time.timeOfDay;
  return time.offset === undefined ? zone?.getTimestamp(wallTime) : wallTime - time.offset;
}

export function describeMissingZone(field: string, text = ''): string {
  return `Invalid ${field}: ${quoteValue(text)} has no UTC offset; pass --time-zone, such as --time-zone Europe/London`;
}
