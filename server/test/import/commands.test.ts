import { donationEventSchema } from '@dropby/feed-schema';
import { expect, it } from 'vitest';
import { startServerProcess } from '../support/startServerProcess';
import { runCli } from '../support/commandLine';
import { createTestDatabase } from '../support/createTestDatabase';
import { writeTemporaryFile } from '../support/writeTemporaryFile';
import { createImporter } from './support/createImporter';
import { startSourceServer } from './support/startSourceServer';
import { createCsv, createSiteRows } from './support/sources';

const { url, pool, selectRows } = await createTestDatabase();
const { importContent } = createImporter(pool);

function runSync(sources: object[]) {
  return runCli(['sync', writeTemporaryFile(JSON.stringify(sources))], { DATABASE_URL: url });
}

it('prints a dry run without a database, whatever the time zone of the host', async () => {
  const path = writeTemporaryFile('Ort;Lat;Date;Zeit\nUlm;48,4;02/03/2099;9-13');
  const flags =
    '--dry-run --time-zone Europe/Berlin --date-order DMY --column town=Ort --column hours=Zeit --default-value lng=9.99';

  const { stdout, exitStatus } = await runCli(['import', 'events', path, ...flags.split(' ')], {
    TZ: 'Pacific/Auckland',
  });

  expect(exitStatus).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject([
    { town: 'Ulm', lng: 9.99, startsAt: '2099-03-02T08:00:00Z' },
  ]);
});

it('requires --source without --dry-run', async () => {
  expect(await runCli(['import', 'events', 'drives.csv'])).toEqual({
    exitStatus: 1,
    stdout: '',
    stderr: expect.stringMatching(/^Invalid --source: .* received no value\n$/),
  });
});

it('continues a sync after a failing source', async () => {
  const location = writeTemporaryFile(createCsv({}));

  await runSync([
    { kind: 'events', source: 'north', location: 'missing.csv' },
    { kind: 'events', source: 'south', location, timeZone: 'UTC' },
  ]);

  expect(await selectRows('sources')).toMatchObject([{ kind: 'events', name: 'south' }]);
});

it('reports a failing source by its name instead of its URL', async () => {
  const origin = await startSourceServer((_, response) => response.writeHead(404).end());

  const result = await runSync([{ kind: 'events', source: 'north', location: `${origin}/secret` }]);

  expect(result).toEqual({
    exitStatus: 1,
    stdout: '',
    stderr:
      'north (events): Reading the source\n' +
      'north (events): Refused, nothing changed: The download failed with HTTP status 404\n',
  });
});

/** Uses a new API process, so that no cached response hides a change. */
async function fetchEvents() {
  const server = await startServerProcess({ DATABASE_URL: url });
  try {
    const response = await fetch(`${server.origin}/events`);
    const events = donationEventSchema.array().parse(await response.json());
    return { etag: response.headers.get('ETag'), eventCount: events.length };
  } finally {
    await server.stop();
  }
}

it('leaves the ETag of the API unchanged after a second import', async () => {
  await importContent(createCsv(...createSiteRows(3)));
  const { etag } = await fetchEvents();

  await importContent(createCsv(...createSiteRows(3).reverse()));

  expect(await fetchEvents()).toEqual({ etag: String(etag), eventCount: 3 });
});
