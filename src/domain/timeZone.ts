import { type CalendarDate, getLocalDate } from './calendarDate';

// Constructing an Intl.DateTimeFormat costs far more than calling it.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat | null>();

function createDateFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const fields = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    return new Intl.DateTimeFormat('en-US', { ...fields, timeZone });
  } catch {
    // The device's time zone database can be older than the server's.
    return null;
  }
}

function getDateFormat(timeZone: string): Intl.DateTimeFormat | null {
  if (!formatsByTimeZone.has(timeZone)) {
    formatsByTimeZone.set(timeZone, createDateFormat(timeZone));
  }
  return formatsByTimeZone.get(timeZone) ?? null;
}

/** Returns undefined, which Intl reads as the device's zone, for an absent or unknown zone. */
export function getSupportedTimeZone(timeZone: string | null | undefined): string | undefined {
  return timeZone && getDateFormat(timeZone) ? timeZone : undefined;
}

/** Uses the device's zone when `timeZone` is absent or unknown. */
export function getDateInTimeZone(
  timestamp: number,
  timeZone: string | null | undefined,
): CalendarDate {
  const dateFormat = timeZone ? getDateFormat(timeZone) : null;
  if (!dateFormat) {
    return getLocalDate(timestamp);
  }
  const [month, day, year] = dateFormat.format(timestamp).split('/');
  return `${year}-${month}-${day}`;
}
