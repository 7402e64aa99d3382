import type { DonationEvent } from '@dropby/feed-schema';
import { HOUR_MS } from '@/src/constants/time';
import type { EventSummary, Notice, Reminder } from '@/src/types/reminder.types';
import { getFullAddress } from './site';

export function getFireTime(startsAt: string, leadTimeHours: number): number {
  return Date.parse(startsAt) - leadTimeHours * HOUR_MS;
}

export function isReminderPending(reminder: Reminder, now: number): boolean {
  return reminder.state === 'scheduled' && Date.parse(reminder.fireAt) > now;
}

/** True when the notification's time has passed but the stored state is still `scheduled`. */
export function isReminderDue(reminder: Reminder, now: number): boolean {
  return reminder.state === 'scheduled' && !isReminderPending(reminder, now);
}

export function summarizeEvent(event: DonationEvent): EventSummary {
  return {
    eventId: event.id,
    siteName: event.siteName,
    address: getFullAddress(event),
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    timeZone: event.timeZone ?? null,
  };
}

interface EventComparison {
  previous: EventSummary;
  /** False when an earlier sync has already reported the event as removed. */
  wasListed: boolean;
  /** Null when the feed does not have the event. */
  current: EventSummary | null;
}

/** Returns the change that the donor must be told about. */
export function detectEventChange(
  { previous, wasListed, current }: EventComparison,
  now: number,
): Notice['change'] | null {
  const hasEnded = (summary: EventSummary): boolean => Date.parse(summary.endsAt) <= now;
  if (hasEnded(previous) && (!current || hasEnded(current))) {
    return null;
  }
  if (!current) {
    return wasListed ? 'removed' : null;
  }
  if (!wasListed) {
    return 'relisted';
  }
  if (Date.parse(current.startsAt) !== Date.parse(previous.startsAt)) {
    return 'rescheduled';
  }
  const isSameSite = current.siteName === previous.siteName && current.address === previous.address;
  return isSameSite ? null : 'relocated';
}
