import type { ContentKind } from '../../contentKinds';

export interface PublishedRecord {
  id: string;
  /** True when the deletion guard counts the record. */
  isGuarded: boolean;
  siteName?: string;
  town?: string;
  lat?: number;
  lng?: number;
  startsAt?: Date;
  timeZone?: string | null;
  publishedAt?: Date;
}

export interface ContentTable {
  name: string;
  /** The column name and type of each record property, except `id`. */
  columns: Record<string, [name: string, type: string]>;
  /** Selects the PublishedRecord rows of the source $1. */
  publishedRecordsQuery: string;
  /** Names the records that the deletion guard counts. */
  guardedRecordsName: string;
}

export const CONTENT_TABLES: Record<ContentKind, ContentTable> = {
  events: {
    name: 'events',
    columns: {
      siteName: ['site_name', 'text'],
      address: ['address', 'text'],
      town: ['town', 'text'],
      lat: ['lat', 'double precision'],
      lng: ['lng', 'double precision'],
      startsAt: ['starts_at', 'timestamptz'],
      endsAt: ['ends_at', 'timestamptz'],
      note: ['note', 'text'],
      timeZone: ['time_zone', 'text'],
      bookingUrl: ['booking_url', 'text'],
      isLocationApproximate: ['is_location_approximate', 'boolean'],
    },
    publishedRecordsQuery: `
      SELECT id, ends_at > now() AS "isGuarded", site_name AS "siteName", town, lat, lng,
        starts_at AS "startsAt", time_zone AS "timeZone"
      FROM events WHERE source = $1 ORDER BY starts_at`,
    guardedRecordsName: 'upcoming events',
  },
  news: {
    name: 'news_items',
    columns: {
      title: ['title', 'text'],
      summary: ['summary', 'text'],
      bodyHtml: ['body_html', 'text'],
      imageUrl: ['image_url', 'text'],
      publishedAt: ['published_at', 'timestamptz'],
    },
    publishedRecordsQuery: `
      SELECT id, true AS "isGuarded", published_at AS "publishedAt"
      FROM news_items WHERE source = $1`,
    guardedRecordsName: 'articles',
  },
  info: {
    name: 'info_articles',
    columns: {
      category: ['category', 'text'],
      title: ['title', 'text'],
      bodyHtml: ['body_html', 'text'],
      order: ['sort_order', 'integer'],
    },
    publishedRecordsQuery: 'SELECT id, true AS "isGuarded" FROM info_articles WHERE source = $1',
    guardedRecordsName: 'articles',
  },
};
