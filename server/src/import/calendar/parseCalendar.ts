import ICAL from 'ical.js';
import { DAY_MS } from '../../durations';
import type { EventRow } from '../events/event.types';
import { groupBy } from '../../groupBy';
import type { ParsedSource } from '../import.types';
import type { ImportOptions } from '../importOptions.schema';
import { assertRecordCount } from '../limits';
import { memoize } from '../memoize';
import { quoteValue } from '../values/invalidRowError';
import { getIanaZone, getStartOfDay } from '../values/timeZones';
import type { CalendarContext, CalendarEntry } from './calendar.types';
import { getText } from './calendarProperties';
import { mapProperties } from './readEntryValues';
import { readSeries } from './readSeries';
import { resolveCalendarZone } from './resolveCalendarZone';

const WINDOW_DAYS = 365;
const DEFAULT_PAST_DAYS = 7;
// A TZID such as CEST without a VTIMEZONE is read in --time-zone.
const ZONE_ABBREVIATION = /^[A-Z]{3,5}$/;
// Spaces before a folded line's continuation are part of the value.
const TRAILING_SPACES = /(?<![ \t])[ \t]+(?=\n[^ \t])/g;

/** A file may contain several calendars. */
function parseComponents(text: string): ICAL.Component[] {
  if (!/\nEND:VCALENDAR$/i.test(text)) {
    throw new Error('The calendar is truncated: it does not end with END:VCALENDAR');
  }
  assertRecordCount(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
  try {
    const jCal = ICAL.parse(text.replace(TRAILING_SPACES, ''));
    const components: unknown[][] = typeof jCal[0] === 'string' ? [jCal] : jCal;
    return components.map((component) => new ICAL.Component(component));
  } catch (error) {
    throw new Error(`The calendar is invalid: ${(error as Error).message}`);
  }
}

function readEntries(calendar: ICAL.Component): CalendarEntry[] {
  return calendar.getAllSubcomponents('vevent').map((component, index) => {
    const summary = String(component.getFirstPropertyValue('summary') ?? '').trim();
    return {
      label: `event ${index + 1} ${quoteValue(summary)}`,
      properties: component.toJSON()[1],
    };
  });
}

function createContext(
  calendar: ICAL.Component,
  entries: CalendarEntry[],
  options: ImportOptions,
): CalendarContext {
  const optionZone = options.timeZone ? getIanaZone(options.timeZone) : undefined;
  const resolveZone = memoize(
    (zoneId: string) =>
      resolveCalendarZone(zoneId, calendar) ??
      (ZONE_ABBREVIATION.test(zoneId) ? optionZone : undefined),
  );
  const calendarZoneId = String(calendar.getFirstPropertyValue('x-wr-timezone') ?? '').trim();
  const windowStart = options.startDate
    ? Date.parse(options.startDate)
    : getStartOfDay(Date.now()) - DEFAULT_PAST_DAYS * DAY_MS;
  return {
    resolveZone,
    defaultZone: optionZone ?? resolveZone(calendarZoneId),
    windowStart,
    windowEnd: windowStart + WINDOW_DAYS * DAY_MS,
    propertyNames: mapProperties(options.columns, entries),
  };
}

export function parseCalendar(text: string, options: ImportOptions): ParsedSource<EventRow> {
  const rows: EventRow[] = [];
  for (const calendar of parseComponents(text.trim())) {
    const entries = readEntries(calendar);
    const context = createContext(calendar, entries, options);
    // An entry without a UID is a series of its own.
    for (const series of groupBy(entries, (entry) => getText(entry, 'uid') || entry).values()) {
      const seriesRows = readSeries(series, context);
      assertRecordCount(rows.length + seriesRows.length);
      rows.push(...seriesRows);
    }
  }
  return { rows, notices: [] };
}
