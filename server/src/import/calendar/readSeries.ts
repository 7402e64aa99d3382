import { DAY_MS } from '../../durations';
import type { EventRow } from '../events/event.types';
import { groupBy } from '../../groupBy';
import { getRowProblem, InvalidRowError, rejectField } from '../values/invalidRowError';
import { formatInstant, getStartOfDay } from '../values/timeZones';
import type { CalendarContext, CalendarEntry, CalendarTime } from './calendar.types';
import { type EventDuration, getDuration, getText, getTimes } from './calendarProperties';
import { createRecurrenceId, expandRecurrence, isRecurring } from './expandRecurrence';
import { readEntryValues } from './readEntryValues';

function selectLatestRevisions(entries: CalendarEntry[]): CalendarEntry[] {
  const revisions = groupBy(entries, (entry) => Number(getText(entry, 'sequence')) || 0);
  return revisions.get(Math.max(...revisions.keys())) ?? [];
}

function assertSupportedRecurrence({ properties }: CalendarEntry): void {
  if (properties.some(([name, { range }]) => name === 'exrule' || range)) {
    throw new InvalidRowError('Invalid recurrence: EXRULE and RANGE=THISANDFUTURE are unsupported');
  }
}

function addTimes(
  row: EventRow,
  start: CalendarTime,
  { days, exactMs }: EventDuration,
  context: CalendarContext,
): EventRow {
  const endTimestamp = start.zone.getTimestamp(start.wallTime + days * DAY_MS) + exactMs;
  const times = {
    startsAt: formatInstant(start.timestamp),
    endsAt: formatInstant(endTimestamp),
    timeZone: start.zone.ianaName ?? context.defaultZone?.ianaName,
  };
  const isPast = Math.max(start.timestamp, endTimestamp) < context.windowStart;
  return { ...row, values: { ...times, ...row.values }, isPast };
}

/** Returns a single event, or the instances of a recurring one. An EXDATE cancels its instance. */
function readMainEntry(entry: CalendarEntry, context: CalendarContext): EventRow[] {
  const [start = rejectField('DTSTART', 'a date-time')] = getTimes(entry, 'dtstart', context);
  const duration = getDuration(entry, start, context);
  const { label } = entry;
  const values = readEntryValues(entry, context);
  if (!isRecurring(entry)) {
    return [addTimes({ label, values }, start, duration, context)];
  }
  const exclusions = getTimes(entry, 'exdate', context, start.zone);
  const excludedTimestamps = new Set(exclusions.map((time) => time.timestamp));
  const excludedDates = new Set(
    exclusions.filter((time) => time.isAllDay).map((time) => time.wallTime),
  );
  return expandRecurrence(entry, start, context).map((time) => {
    const isExcluded =
      excludedTimestamps.has(time.timestamp) || excludedDates.has(getStartOfDay(time.wallTime));
    const row = {
      label,
      values: isExcluded ? { ...values, isCancelled: 'true' } : values,
      recurrenceId: createRecurrenceId(time, start),
    };
    return addTimes(row, time, duration, context);
  });
}

/** An override inherits the fields that it omits, except the coordinates of another address. */
function inheritValues(
  { lat, lng, ...seriesValues }: EventRow['values'],
  overrideValues: EventRow['values'],
): EventRow['values'] {
  const values = { ...seriesValues, ...overrideValues };
  return values.address === seriesValues.address ? { lat, lng, ...values } : values;
}

/** Reads the entries that replace one instance each. */
function readOverrides(
  overrides: CalendarEntry[],
  mainEntry: CalendarEntry | undefined,
  context: CalendarContext,
): EventRow[] {
  const seriesStart = mainEntry && getTimes(mainEntry, 'dtstart', context)[0];
  const getOriginalStart = (entry: CalendarEntry): CalendarTime => {
    const [time] = getTimes(entry, 'recurrence-id', context, seriesStart?.zone);
    return time ?? rejectField('RECURRENCE-ID', 'a date-time');
  };
  const revisionGroups = groupBy(overrides, (entry) => getOriginalStart(entry).timestamp);
  return [...revisionGroups.values()].flatMap(selectLatestRevisions).map((entry) => {
    const originalStart = getOriginalStart(entry);
    const seriesValues = mainEntry ? readEntryValues(mainEntry, context) : {};
    const row = {
      label: entry.label,
      values: inheritValues(seriesValues, readEntryValues(entry, context)),
      recurrenceId: createRecurrenceId(originalStart, seriesStart ?? originalStart),
    };
    try {
      const [start = originalStart] = getTimes(entry, 'dtstart', context);
      return addTimes(row, start, getDuration(entry, start, context), context);
    } catch (error) {
      return { ...row, problem: getRowProblem(error) };
    }
  });
}

/** Returns the rows of the `entries` that share one UID. */
export function readSeries(
  entries: [CalendarEntry, ...CalendarEntry[]],
  context: CalendarContext,
): EventRow[] {
  const overrides = entries.filter((entry) => getText(entry, 'recurrence-id'));
  const mainEntries = selectLatestRevisions(
    entries.filter((entry) => !getText(entry, 'recurrence-id')),
  );
  try {
    entries.forEach(assertSupportedRecurrence);
    const overrideRows = readOverrides(overrides, mainEntries[0], context);
    const overriddenIds = new Set(overrideRows.map((row) => row.recurrenceId));
    return mainEntries
      .flatMap((entry) => readMainEntry(entry, context))
      .filter((row) => !overriddenIds.has(row.recurrenceId))
      .concat(overrideRows.filter((row) => !row.isPast));
  } catch (error) {
    const entry = mainEntries[0] ?? entries[0];
    const values = readEntryValues(entry, context);
    return [{ label: entry.label, values, problem: getRowProblem(error) }];
  }
}
