import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import { DAY_MS } from '../../durations';
import { InvalidRowError, quoteValue } from '../values/invalidRowError';
import { formatInstant, getLocalDate, type WallTime } from '../values/timeZones';
import type { CalendarContext, CalendarEntry, CalendarTime } from './calendar.types';
import { createTime, findProperties, getTimes, parseCalendarTime } from './calendarProperties';

/** Formats `timestamp` as iCalendar does, such as `20270301T080000Z`. */
function formatCalendarInstant(timestamp: number): string {
  return formatInstant(timestamp).replace(/[-:]/g, '');
}

/** Expands on the local clock, presented to the library as UTC, so that any zone works. */
function listWallTimes(rule: string, start: WallTime, context: CalendarContext): WallTime[] {
  try {
    const rruleString = `DTSTART:${formatCalendarInstant(start)}\nRRULE:${rule}`;
    return new RRuleTemporal({ rruleString, includeDtstart: true })
      .between(new Date(context.windowStart), new Date(context.windowEnd), true)
      .map((dateTime) => dateTime.epochMilliseconds);
  } catch (error) {
    throw new InvalidRowError(`Invalid RRULE ${quoteValue(rule)}: ${(error as Error).message}`);
  }
}

function expandRule(rule: unknown, start: CalendarTime, context: CalendarContext): CalendarTime[] {
  const { until: untilText, ...ruleParts } = rule as { until?: string };
  let lastTimestamp = Infinity;
  if (untilText) {
    const until = parseCalendarTime('UNTIL', untilText, start.zone);
    lastTimestamp = until.isAllDay
      ? until.zone.getTimestamp(until.wallTime + DAY_MS) - 1
      : until.timestamp;
  }
  return listWallTimes(ICAL.Recur.fromData(ruleParts).toString(), start.wallTime, context)
    .map((wallTime) => createTime(wallTime, start.zone, start.isAllDay))
    .filter(({ timestamp }) => timestamp <= lastTimestamp);
}

function moveToDate({ wallTime, zone, isAllDay }: CalendarTime, date: WallTime): CalendarTime {
  return createTime(date + (wallTime % DAY_MS), zone, isAllDay);
}

/**
 * Identifies an instance by its original local date, so that a new time for the whole series keeps
 * the ids. A further instance on that date, as in an hourly rule, is identified by its instant.
 */
export function createRecurrenceId(originalStart: CalendarTime, seriesStart: CalendarTime): string {
  const date = getLocalDate(originalStart.timestamp, seriesStart.zone);
  return originalStart.isAllDay ||
    moveToDate(seriesStart, date).timestamp === originalStart.timestamp
    ? formatInstant(date).slice(0, 'YYYY-MM-DD'.length)
    : formatCalendarInstant(originalStart.timestamp);
}

export function isRecurring(entry: CalendarEntry): boolean {
  return entry.properties.some(([name]) => name === 'rrule' || name === 'rdate');
}

/** Returns the distinct starts from DTSTART, RRULE and RDATE within the context's window. */
export function expandRecurrence(
  entry: CalendarEntry,
  start: CalendarTime,
  context: CalendarContext,
): CalendarTime[] {
  const starts = [
    start,
    ...getTimes(entry, 'rdate', context, start.zone).map((time) =>
      time.isAllDay ? moveToDate(start, time.wallTime) : time,
    ),
    ...findProperties(entry, 'rrule').flatMap(([, , , rule]) => expandRule(rule, start, context)),
  ].filter(({ wallTime }) => wallTime >= context.windowStart && wallTime < context.windowEnd);
  return [...new Map(starts.map((time) => [time.timestamp, time])).values()];
}
