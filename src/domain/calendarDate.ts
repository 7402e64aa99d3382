import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A `YYYY-MM-DD` string. Its string order is its chronological order. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: number | Date): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns the timestamp of `hour` o'clock on `date` in the device's time zone. */
export function getLocalTimestamp(date: CalendarDate, hour: number): number {
  return dayjs(date).hour(hour).valueOf();
}

export function sortDistinctDatesDescending(dates: CalendarDate[]): CalendarDate[] {
  return [...new Set(dates)].sort().reverse();
}
