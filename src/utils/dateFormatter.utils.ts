import type { CalendarDate } from '@/src/domain/calendarDate';
import { getDateInTimeZone, getSupportedTimeZone } from '@/src/domain/timeZone';
import type { RegionalSettings } from '@/src/types/device.types';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  weekdayAndDate: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

interface EventTimes {
  startsAt: string;
  endsAt: string;
  timeZone?: string | null;
}

/** Event values are in the event's time zone, labelled when its clock differs from the device's. */
export interface DateFormatter {
  /** Uses the device's time zone. */
  formatTimestamp(timestamp: number, formatName: FormatName): string;
  /** "Fri 8 Jan, 09:00" in the device's time zone. */
  formatDateAndTime(timestamp: number): string;
  /** "8 January 2027" */
  formatCalendarDate(date: CalendarDate): string;
  formatEventDate(event: EventTimes, formatName: FormatName): string;
  /** "09:00 – 15:00" */
  formatEventHours(event: EventTimes): string;
  /** "Fri 8 Jan, 09:00 – 15:00" */
  formatEventPeriod(event: EventTimes): string;
  /** "Fri 8 Jan, 09:00" */
  formatEventStart(event: EventTimes): string;
}

function getClockOptions(uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) {
    return {};
  }
  return uses24HourClock ? { hour: '2-digit', hourCycle: 'h23' } : { hourCycle: 'h12' };
}

export function createDateFormatter(regionalSettings: RegionalSettings): DateFormatter {
  const { languageTag, uses24HourClock } = regionalSettings;
  const formatsByKey = new Map<string, Intl.DateTimeFormat>();

  function formatTimestamp(
    timestamp: number,
    formatName: FormatName,
    timeZone?: string | null,
  ): string {
    const key = `${formatName} ${timeZone ?? ''}`;
    let format = formatsByKey.get(key);
    if (!format) {
      format = new Intl.DateTimeFormat(languageTag, {
        ...FORMAT_OPTIONS[formatName],
        ...(formatName === 'time' && getClockOptions(uses24HourClock)),
        timeZone: getSupportedTimeZone(timeZone),
      });
      formatsByKey.set(key, format);
    }
    return format.format(timestamp);
  }

  function formatDateAndTime(timestamp: number, timeZone?: string | null): string {
    const date = formatTimestamp(timestamp, 'weekdayAndDate', timeZone);
    return `${date}, ${formatTimestamp(timestamp, 'time', timeZone)}`;
  }

  function formatTimeZoneSuffix({ startsAt, timeZone }: EventTimes): string {
    const startTime = Date.parse(startsAt);
    if (!timeZone || formatDateAndTime(startTime, timeZone) === formatDateAndTime(startTime)) {
      return '';
    }
    // The sign of a name such as Etc/GMT-1 is the opposite of its offset.
    const cityName = timeZone.startsWith('Etc/GMT') ? 'local' : timeZone.split('/').at(-1);
    return ` (${cityName?.replaceAll('_', ' ')} time)`;
  }

  function formatEventDate({ startsAt, timeZone }: EventTimes, formatName: FormatName): string {
    return formatTimestamp(Date.parse(startsAt), formatName, timeZone);
  }

  function formatEventHours(event: EventTimes): string {
    const { timeZone } = event;
    const startTime = Date.parse(event.startsAt);
    const endTime = Date.parse(event.endsAt);
    const isSingleDay =
      getDateInTimeZone(startTime, timeZone) === getDateInTimeZone(endTime - 1, timeZone);
    const start = formatTimestamp(startTime, 'time', timeZone);
    const end = isSingleDay
      ? formatTimestamp(endTime, 'time', timeZone)
      : formatDateAndTime(endTime, timeZone);
    // Within one day, only midnight to midnight has equal times.
    const hours = start === end ? 'All day' : `${start} – ${end}`;
    return hours + formatTimeZoneSuffix(event);
  }

  return {
    formatTimestamp,
    formatDateAndTime,
    formatEventDate,
    formatEventHours,
    formatCalendarDate: (date) => formatTimestamp(Date.parse(`${date}T12:00:00Z`), 'date', 'UTC'),
    formatEventPeriod: (event) =>
      `${formatEventDate(event, 'weekdayAndDate')}, ${formatEventHours(event)}`,
    formatEventStart: (event) =>
      formatDateAndTime(Date.parse(event.startsAt), event.timeZone) + formatTimeZoneSuffix(event),
  };
}
