import { expect, it } from 'vitest';
import { runCli } from '../support/commandLine';
import { createTestDatabase } from '../support/createTestDatabase';
import { writeTemporaryFile } from '../support/writeTemporaryFile';
import { insertEvents } from '../support/insertContent';
import { startApi, startLoad } from './faultHelpers';

const { url, pool } = await createTestDatabase();

async function importEvents(eventCount, note) {
  const events = Array.from({ length: eventCount }, (_, index) => ({
    id: `drive-${index}`,
    siteName: `Hall ${index}`,
    address: '1 Main St',
    town: 'Springfield',
    lat: 39.8,
    lng: -89.65,
    startsAt: '2099-06-12T09:00:00Z',
    endsAt: '2099-06-12T15:00:00Z',
    note,
  }));
  const filePath = writeTemporaryFile(JSON.stringify(events));

  const result = await runCli(['import', 'events', filePath, '--source', 'north'], {
    DATABASE_URL: url,
  });
  expect(result.exitStatus, result.stderr).toBe(0);
}

async function summarizeEvents(response) {
  const events = await response.json();
  return `${events.length} ${[...new Set(events.map((event) => event.note))]}`;
}

it('serves either the whole old list or the whole new one during an import', async () => {
  await importEvents(1000, 'old');
  const { origin } = await startApi(url);
  const load = startLoad([`${origin}/events`], summarizeEvents);
  await load.waitForResponses(10);

  await importEvents(900, 'new');

  await expect.poll(() => [...load.results]).toContain('900 new');
  expect([...load.results]).toEqual(['1000 old', '900 new']);
});

it('gives the same ETag on instances that started before and after a change', async () => {
  const fetchEtag = async ({ origin }) =>
    (await fetch(`${origin}/events`, { method: 'HEAD' })).headers.get('ETag');
  const earlierApi = await startApi(url);
  const previousEtag = await fetchEtag(earlierApi);

  await insertEvents(pool, [{ id: 'first' }, { id: 'second' }]);
  const etag = await fetchEtag(await startApi(url));

  expect(etag).not.toBe(previousEtag);
  await expect.poll(() => fetchEtag(earlierApi)).toBe(etag);
});
