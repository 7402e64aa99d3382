import { DAY_MS } from '../../durations';
import type { EventField } from '../fields';
import type { FieldValues } from '../import.types';
import type { DateOrder } from '../values/dates';
import { describeMissingZone, getTimestamp, parseDateTime } from '../values/dateTimes';
import { InvalidRowError, quoteValue, rejectField } from '../values/invalidRowError';
import { getLocalDate, type TimeZone, type WallTime } from '../values/timeZones';
import { type ClockTime, parseTimeRanges, resolveStartTime } from '../values/times';
import type { EventPeriod } from './event.types';

/** The start or end of an event as written. `field` and `text` are for error messages. */
interface Boundary {
  field: EventField;
  text?: string;
  date: WallTime;
  time: ClockTime;
}

type EventValues = FieldValues<EventField>;

const EXPECTED_DATE = 'an existing date such as 2027-03-31 or Wed 31 March 2027';
const EXPECTED_TIME = 'a time such as 14:30 or 2027-03-31 14:30';

function parseDateField(values: EventValues, field: EventField, dateOrder: DateOrder): WallTime {
  const { date, time } = parseDateTime(values[field], dateOrder);
  // Exporters append midnight to a date. Any other time may mean a shift to another zone and day.
  return date === undefined || time?.timeOfDay
    ? rejectField(field, EXPECTED_DATE, values[field])
    : date;
}

function parseBoundary(
  values: EventValues,
  field: EventField,
  dateOrder: DateOrder,
  getDefaultDate: (time: ClockTime) => WallTime,
): Boundary {
  const text = values[field];
  const { date, time = rejectField(field, EXPECTED_TIME, text) } = parseDateTime(text, dateOrder);
  return { field, text, date: date ?? getDefaultDate(time), time };
}

/** An end at 00:00 without a date of its own is the midnight that follows the start. */
function getEndDate(startDate: WallTime, endTime: ClockTime): WallTime {
  return endTime.timeOfDay === 0 ? startDate + DAY_MS : startDate;
}

function convertBoundary({ field, text, date, time }: Boundary, zone?: TimeZone): number {
  const timestamp = getTimestamp(date, time, zone);
  if (timestamp === undefined) {
    throw new InvalidRowError(describeMissingZone(field, text));
  }
  return timestamp;
}

function createPeriod(start: Boundary, end: Boundary, zone?: TimeZone): EventPeriod {
  const startTime =
    resolveStartTime({ start: start.time, end: end.time }) ??
    rejectField(
      start.field,
      'a start with am or pm, or 24-hour times such as 06:00-20:00',
      start.text,
    );
  const endTime = { offset: startTime.offset, ...end.time };
  const startTimestamp = convertBoundary({ ...start, time: startTime }, zone);
  const endTimestamp = convertBoundary({ ...end, time: endTime }, zone);
  if (endTimestamp <= startTimestamp) {
    const startText = start.field === end.field ? '' : ` ${quoteValue(start.text ?? '')}`;
    rejectField(end.field, `an end after the start${startText}`, end.text);
  }
  const localDate = zone ? getLocalDate(startTimestamp, zone) : start.date;
  return { startTimestamp, endTimestamp, localDate };
}

function parseHours(values: EventValues, dateOrder: DateOrder, zone?: TimeZone): EventPeriod[] {
  const date = parseDateField(values, 'date', dateOrder);
  if (values.endDate && parseDateField(values, 'endDate', dateOrder) !== date) {
    rejectField('endDate', 'one row for each day that has these hours', values.endDate);
  }
  const boundary = { field: 'hours', text: values.hours, date } as const;
  const ranges =
    parseTimeRanges(values.hours ?? '') ??
    rejectField('hours', 'time ranges such as 09:00-13:30', values.hours);
  return ranges
    .map(({ start, end }) =>
      createPeriod(
        { ...boundary, time: start },
        { ...boundary, date: getEndDate(date, end), time: end },
        zone,
      ),
    )
    .sort(
      (left, right) =>
        left.startTimestamp - right.startTimestamp || right.endTimestamp - left.endTimestamp,
    )
    .filter((period, index, all) => period.startTimestamp !== all[index - 1]?.startTimestamp);
}

/** Reads a row's start and end, or its date and hours. Returns the periods ordered by start. */
export function parsePeriods(
  values: EventValues,
  dateOrder: DateOrder,
  zone?: TimeZone,
): EventPeriod[] {
  const hasTimeFields = Boolean(values.startsAt ?? values.endsAt);
  if (!hasTimeFields && (values.hours || (values.date && !values.endDate))) {
    return parseHours(values, dateOrder, zone);
  }
  // Columns named "Start date" and "End date" may contain the times too.
  const usesDateFields = !hasTimeFields && Boolean(values.endDate);
  const start = parseBoundary(values, usesDateFields ? 'date' : 'startsAt', dateOrder, () =>
    parseDateField(values, 'date', dateOrder),
  );
  const end = parseBoundary(values, usesDateFields ? 'endDate' : 'endsAt', dateOrder, (time) =>
    values.endDate ? parseDateField(values, 'endDate', dateOrder) : getEndDate(start.date, time),
  );
  return [createPeriod(start, end, zone)];
}
