import { importOptionsSchema } from '../../../src/import/importOptions.schema';
import { readBatch } from '../../../src/import/readBatch';
import { writeTemporaryFile } from '../../support/writeTemporaryFile';

export const CSV_HEADER = 'Venue,Town,Lat,Lng,Date,Hours';

export function createOptions(location: string, overrides = {}) {
  const defaults = { kind: 'events', source: 'test', timeZone: 'Europe/Berlin' };
  return importOptionsSchema.parse({ ...defaults, location, ...overrides });
}

/** Reads `content` as a dry run does, without a database. */
export function readContent(content: string | Buffer, overrides = {}) {
  return readBatch(createOptions(writeTemporaryFile(content), overrides), {
    hasDatabase: false,
    runWithPool: () => Promise.reject(new Error('Unexpected database access')),
  });
}

export async function readRecords(content: string | Buffer, overrides = {}) {
  return (await readContent(content, overrides)).records;
}

export async function readProblems(content: string | Buffer, overrides = {}) {
  const { skippedRows } = await readContent(content, overrides);
  return skippedRows.map(({ label, problem }) => `${label}: ${problem}`);
}

/** Returns a CSV file with one row for each object. The objects override a valid row. */
export function createCsv(...rows: Record<string, string>[]) {
  const defaults = {
    venue: 'Town Hall',
    town: 'Ulm',
    lat: '48.4',
    lng: '9.99',
    date: '2099-03-02',
    hours: '09:00-13:00',
  };
  const completeRows: Record<string, string>[] = rows.map((row) => ({ ...defaults, ...row }));
  const headers = [...new Set([defaults, ...rows].flatMap(Object.keys))];
  const lines = completeRows.map((row) => headers.map((header) => `"${row[header] ?? ''}"`));
  return [headers, ...lines].join('\n');
}

/** Returns `createCsv` rows for `siteCount` different sites. */
export function createSiteRows(siteCount: number, overrides = {}) {
  return Array.from({ length: siteCount }, (_, index) => ({
    venue: `Site ${index}`,
    ...overrides,
  }));
}

/** Returns a calendar with one located VEVENT for each list of content lines. */
export function createCalendar(events: string[][], calendarLines: string[] = []) {
  const eventLines = events.flatMap((lines) => [
    'BEGIN:VEVENT',
    'GEO:48.4;9.99',
    ...lines,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', ...calendarLines, ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

export function createRss(...items: string[]) {
  return `<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/"
    xmlns:media="http://search.yahoo.com/mrss/"><channel><title>News</title>
    <link>https://blood.example/</link>${items.map((item) => `<item>${item}</item>`).join('')}
    </channel></rss>`;
}

export function createRssItem(title: string, day = 5) {
  return `<guid>${title}</guid><title>${title}</title><pubDate>${day} Jan 2027 09:00:00 GMT</pubDate>`;
}
