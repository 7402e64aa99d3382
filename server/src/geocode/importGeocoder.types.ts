import type { Coordinates } from '@dropby/feed-schema';

export interface EventLocationQuery {
  /** Free text, which may include the postcode and town, as an iCalendar LOCATION does. */
  address: string | null;
  postalCode: string | null;
  town: string | null;
}

export type EventLocationResult =
  | ({ status: 'resolved'; town: string; isApproximate: boolean } & Coordinates)
  /** `reason` names the value and, for an ambiguous town, the candidates. */
  | { status: 'unresolved'; reason: string };

/** Geocoding for the import: exact name matches only. Results are in input order. */
export interface ImportGeocoder {
  locateEvents(queries: EventLocationQuery[]): Promise<EventLocationResult[]>;
  /** Null for a position that has no loaded town nearby. */
  findNearestTowns(positions: Coordinates[]): Promise<(string | null)[]>;
}
