import type { ContentKind } from '../contentKinds';

/** The accepted headers of each field, in order of precedence. */
export type FieldHeaders<Field extends string> = Record<Field, string[]>;

function defineHeaders<Field extends string>(lists: Record<Field, string>): FieldHeaders<Field> {
  const entries = Object.entries<string>(lists).map(([field, list]) => [field, list.split(', ')]);
  return Object.fromEntries(entries);
}

export const EVENT_HEADERS = defineHeaders({
  id: 'id, event id, drive id, session id, uid',
  siteName:
    'site name, site, venue, venue name, location name, place, centre, center, name, event name, drive name, title, subject, event, location',
  address: 'address, street address, street, address 1, address line 1, location',
  postalCode: 'postal code, postcode, zip code, zip',
  town: 'town, city, town/city, city/town, locality, municipality, village, suburb',
  lat: 'lat, latitude',
  lng: 'lng, lon, long, longitude',
  date: 'date, start date, event date, drive date, session date, day',
  endDate: 'end date',
  startsAt: 'starts at, start time, start, starts, start date time, begin, begins, opens, from',
  endsAt: 'ends at, end time, end, ends, end date time, finish time, finish, closes, until, to',
  hours: 'hours, opening hours, opening times, times, time',
  timeZone: 'time zone, tz',
  note: 'note, notes, description, details',
  bookingUrl: 'booking url, booking link, appointment url, appointment link, url, link',
  isLocationApproximate: 'is location approximate',
  status: 'status, event status',
  isCancelled: 'is cancelled, cancelled, canceled',
  isPrivate: 'is private, private',
});

export const ARTICLE_HEADERS = defineHeaders({
  id: 'id',
  title: 'title',
  summary: 'summary',
  bodyHtml: 'body html',
  imageUrl: 'image url',
  publishedAt: 'published at',
  category: 'category',
  order: 'order',
});

export type EventField = keyof typeof EVENT_HEADERS;
export type ArticleField = keyof typeof ARTICLE_HEADERS;

export function getFieldNames(kind: ContentKind): string[] {
  return Object.keys(kind === 'events' ? EVENT_HEADERS : ARTICLE_HEADERS);
}
