import type { TimeZone, WallTime } from '../values/timeZones';

/** A property in jCal (RFC 7265), the output of ICAL.parse. */
export type CalendarProperty = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];

/** One VEVENT. */
export interface CalendarEntry {
  label: string;
  properties: CalendarProperty[];
}

export interface CalendarTime {
  wallTime: WallTime;
  zone: TimeZone;
  timestamp: number;
  isAllDay: boolean;
}

export interface CalendarContext {
  resolveZone(zoneId: string): TimeZone | undefined;
  /** The zone of floating and all-day times. */
  defaultZone?: TimeZone;
  /** The days over which recurrences are expanded. `windowEnd` is exclusive. */
  windowStart: WallTime;
  windowEnd: WallTime;
  /** The lower-case name of the property that supplies each text field. */
  propertyNames: Record<string, string>;
}
