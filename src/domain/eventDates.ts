import { DAY_MS } from '@/src/constants/time';
import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getLocalDate,
  getLocalTimestamp,
} from './calendarDate';
import type { IndexedEvent } from './eventIndex';
import { getDateInTimeZone } from './timeZone';

/** `week` is 1 to 7 days away, `month` 8 to 30. */
export type DateCategory = 'today' | 'week' | 'month' | 'later';

/** Counts calendar days in the device's time zone. An event in progress is 0 days away. */
export function countDaysUntil(startTime: number, today: CalendarDate): number {
  return Math.max(0, countDaysBetween(today, getLocalDate(startTime)));
}

/** Returns the first timestamp for which `countDaysUntil` exceeds `dayCount`. */
export function getDateRangeEndTime(today: CalendarDate, dayCount: number): number {
  return getLocalTimestamp(addDays(today, dayCount + 1), 0);
}

export function getDateCategory(dayCount: number): DateCategory {
  if (dayCount === 0) {
    return 'today';
  }
  if (dayCount <= 7) {
    return 'week';
  }
  return dayCount <= 30 ? 'month' : 'later';
}

/** Returns a predicate: does the event start, in its own time zone, before `deferralEndDate`? */
export function createTooEarlyPredicate(
  deferralEndDate: CalendarDate | null,
): (candidate: { event: { timeZone?: string | null }; startTime: number }) => boolean {
  if (!deferralEndDate) {
    return () => false;
  }
  const utcMidnight = Date.parse(deferralEndDate);
  return ({ event, startTime }) => {
    // UTC offsets are under one day, so only starts within one day need the slow conversion.
    if (Math.abs(startTime - utcMidnight) > DAY_MS) {
      return startTime < utcMidnight;
    }
    return getDateInTimeZone(startTime, event.timeZone) < deferralEndDate;
  };
}

/** Returns the event's date in its time zone; for a multi-day event, the day nearest to `now`. */
export function getDonationDateForEvent(indexedEvent: IndexedEvent, now: number): CalendarDate {
  const { event, startTime, endTime } = indexedEvent;
  return getDateInTimeZone(Math.max(startTime, Math.min(now, endTime - 1)), event.timeZone);
}

export function isEventOnDate(
  { event, startTime, endTime }: IndexedEvent,
  date: CalendarDate,
): boolean {
  const firstDate = getDateInTimeZone(startTime, event.timeZone);
  const lastDate = getDateInTimeZone(endTime - 1, event.timeZone);
  return firstDate <= date && date <= lastDate;
}
