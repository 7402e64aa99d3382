import { INFO_CATEGORIES } from '@dropby/feed-schema';
import type { Pool, QueryConfig, QueryResultRow } from 'pg';
import type { ContentKind } from '../contentKinds';
import { runTransaction } from '../database/runTransaction';

interface ListRow {
  /** The record as the API serves it. */
  json: string;
  /** When the record last changed or became visible, in milliseconds since the epoch. */
  changedAt: number;
}

interface SourceStatus {
  kind: ContentKind;
  name: string;
  lastImportedAt: string;
}

function formatInstantSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"')`;
}

function formatChangedAtSql(expression: string): string {
  return `floor(extract(epoch FROM ${expression}) * 1000)::float8 AS "changedAt"`;
}

/** `$1` is the current time. */
export const EVENTS_SQL = `
  SELECT id, site_name AS "siteName", address, town, lat, lng,
    ${formatInstantSql('starts_at')} AS "startsAt", ${formatInstantSql('ends_at')} AS "endsAt",
    note, ${formatInstantSql('updated_at')} AS "updatedAt", time_zone AS "timeZone",
    booking_url AS "bookingUrl", nullif(is_location_approximate, false) AS "isLocationApproximate",
    ${formatChangedAtSql('updated_at')}
  FROM events WHERE ends_at >= $1::timestamptz - 7 * interval '24 hours'
  ORDER BY starts_at, id`;

/** `$1` is the current time. */
const NEWS_SQL = `
  SELECT id, title, summary, body_html AS "bodyHtml", image_url AS "imageUrl",
    ${formatInstantSql('published_at')} AS "publishedAt",
    ${formatChangedAtSql('greatest(updated_at, published_at)')}
  FROM news_items WHERE published_at <= $1
  ORDER BY published_at DESC, id LIMIT 100`;

/** `$1` lists the categories in display order. */
const INFO_SQL = `
  SELECT id, category, title, body_html AS "bodyHtml", sort_order AS "order",
    ${formatChangedAtSql('updated_at')}
  FROM info_articles ORDER BY array_position($1::text[], category), sort_order, id`;

const BATCH_SIZE = 250;
const OPTIONAL_FIELDS = ['timeZone', 'bookingUrl', 'isLocationApproximate'];

export function serializeRow({ changedAt, ...record }: QueryResultRow): ListRow {
  // JSON.stringify omits undefined, which keeps a national feed small.
  for (const field of OPTIONAL_FIELDS) {
    record[field] ??= undefined;
  }
  return { json: JSON.stringify(record), changedAt };
}

/** Passes the records of `kind` that are published at `now` to `onBatch`, in the API's order. */
export function readList(
  pool: Pool,
  kind: ContentKind,
  now: Date,
  onBatch: (rows: ListRow[]) => void,
): Promise<void> {
  const queries: Record<ContentKind, QueryConfig> = {
    events: { text: EVENTS_SQL, values: [now] },
    news: { text: NEWS_SQL, values: [now] },
    info: { text: INFO_SQL, values: [INFO_CATEGORIES] },
  };
  const { text, values } = queries[kind];
  // A cursor reads one snapshot, so a concurrent import is seen either entirely or not at all.
  return runTransaction(pool, async (client) => {
    await client.query(`DECLARE list CURSOR FOR ${text}`, values);
    let rows: QueryResultRow[];
    do {
      ({ rows } = await client.query(`FETCH ${BATCH_SIZE} FROM list`));
      onBatch(rows.map(serializeRow));
    } while (rows.length === BATCH_SIZE);
  });
}

export async function selectRevision(pool: Pool, kind: ContentKind): Promise<string> {
  const { rows } = await pool.query('SELECT revision FROM content_revisions WHERE kind = $1', [
    kind,
  ]);
  return rows[0].revision;
}

export async function selectSourceStatuses(pool: Pool): Promise<SourceStatus[]> {
  const { rows } = await pool.query<SourceStatus>(
    `SELECT kind, name, ${formatInstantSql('last_imported_at')} AS "lastImportedAt"
     FROM sources ORDER BY kind, name`,
  );
  return rows;
}
