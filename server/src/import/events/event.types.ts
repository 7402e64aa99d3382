import type { Coordinates, DonationEvent } from '@dropby/feed-schema';
import type { EventField } from '../fields';
import type { SourceRow } from '../import.types';
import type { WallTime } from '../values/timeZones';

export type EventRecord = Omit<DonationEvent, 'updatedAt'>;

export interface EventRow extends SourceRow<EventField> {
  /** Identifies an instance of a recurring event, usually by its original date: `2027-03-01`. */
  recurrenceId?: string;
  /** True for a calendar entry that was over before --start-date. */
  isPast?: boolean;
}

export interface EventPeriod {
  startTimestamp: number;
  endTimestamp: number;
  localDate: WallTime;
}

/** A validated row. The geocoder supplies `town` and `coordinates` where they are absent. */
export interface EventDraft {
  row: EventRow;
  isCancelled: boolean;
  /** Ordered by start. */
  periods: EventPeriod[];
  town?: string;
  coordinates?: Coordinates;
  isLocationApproximate: boolean;
  timeZone?: string;
  bookingUrl?: string;
}

export interface LocatedDraft extends EventDraft {
  town: string;
  coordinates: Coordinates;
}

export interface InvalidEventRow {
  row: EventRow;
  isCancelled: boolean;
  problem: string;
}
