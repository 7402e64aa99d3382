import type { DonationEvent, InfoArticle, NewsItem } from '@dropby/feed-schema';
import type { Pool } from 'pg';

type WithUpdatedAt<Content> = Partial<Content & { updatedAt: string }>;

const TABLE_NAMES = { events: 'events', news: 'news_items', info: 'info_articles' };

function getColumnName(field: string): string {
  return field === 'order' ? 'sort_order' : field.replace(/[A-Z]/g, '_$&').toLowerCase();
}

/** Inserts `records` and increments the revision in one statement, as an import does. */
async function insertRecords(
  pool: Pool,
  kind: keyof typeof TABLE_NAMES,
  defaults: object,
  records: object[],
): Promise<void> {
  const rows = records.map((record, index) => {
    const sharedDefaults = {
      id: `${kind}-${index}`,
      source: 'test',
      updatedAt: '2027-01-01T00:00:00Z',
    };
    const fields = Object.entries({ ...sharedDefaults, ...defaults, ...record });
    return Object.fromEntries(fields.map(([field, value]) => [getColumnName(field), value]));
  });
  const table = TABLE_NAMES[kind];
  await pool.query(
    `WITH inserted AS (INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1))
     UPDATE content_revisions SET revision = revision + 1 WHERE kind = $2`,
    [JSON.stringify(rows), kind],
  );
}

export function insertEvents(pool: Pool, events: Partial<DonationEvent>[]): Promise<void> {
  const defaults = {
    siteName: 'City Hall',
    address: '1 Main St',
    town: 'Springfield',
    lat: 39.8,
    lng: -89.65,
    startsAt: '2099-06-12T09:00:00Z',
    endsAt: '2099-06-12T15:00:00Z',
    isLocationApproximate: false,
  };
  return insertRecords(pool, 'events', defaults, events);
}

export function insertNewsItems(pool: Pool, items: WithUpdatedAt<NewsItem>[]): Promise<void> {
  const defaults = {
    title: 'Winter appeal',
    summary: 'Stocks are low.',
    bodyHtml: '<p>Please donate.</p>',
    publishedAt: '2027-01-01T00:00:00Z',
  };
  return insertRecords(pool, 'news', defaults, items);
}

export function insertInfoArticles(
  pool: Pool,
  articles: WithUpdatedAt<InfoArticle>[],
): Promise<void> {
  const defaults = {
    category: 'before',
    title: 'Eat first',
    bodyHtml: '<p>Have a meal.</p>',
    order: 1,
  };
  return insertRecords(pool, 'info', defaults, articles);
}
