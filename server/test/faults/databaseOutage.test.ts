import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createPool } from '../../src/database/createPool';
import { runTransaction } from '../../src/database/runTransaction';
import { createTestApp } from '../support/createTestApp';
import { createTestDatabase } from '../support/createTestDatabase';
import { insertEvents } from '../support/insertContent';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { fetchStatus, startApi, startLoad } from './faultHelpers';

// Longer than the revision check interval, so that each list has a failed refresh.
const OUTAGE_DURATION_MS = 1200;

const { url, pool } = await createTestDatabase();

beforeEach(() => insertEvents(pool, [{ id: 'before-outage' }]));

async function connectThroughProxy(poolOptions = {}) {
  const proxy = await startDatabaseProxy(url);
  const proxiedPool = createPool(proxy.databaseUrl, poolOptions);
  onTestFinished(() => proxy.stop().then(() => proxiedPool.end()));
  return { proxy, proxiedPool };
}

it('fails no list request while PostgreSQL stops and restarts, and then recovers', async () => {
  const proxy = await startDatabaseProxy(url);
  const { origin } = await startApi(proxy.databaseUrl);
  const paths = ['/events', '/news', '/info'];
  const urls = paths.map((path) => origin + path);
  await Promise.all(urls.map(fetchStatus));
  const load = startLoad(urls, (response) => response.json().then(() => response.status));
  await load.waitForResponses(30);

  await proxy.stop();
  await sleep(OUTAGE_DURATION_MS);
  await load.waitForResponses(30);
  await insertEvents(pool, [{ id: 'after-outage' }]);
  await proxy.restart();

  await expect.poll(async () => (await fetch(`${origin}/events`)).text()).toContain('after-outage');
  expect([...load.results]).toEqual([200]);
});

it.each([
  ['/health', 503],
  ['/geocode?q=Baden', 503],
  ['/events?since=2027-01-05T00:00:00Z', 200],
])('answers %s with %i while PostgreSQL is down', async (path, expectedStatus) => {
  const { proxy, proxiedPool } = await connectThroughProxy();
  const { api, advanceTime } = createTestApp(proxiedPool);
  await api.get('/events');

  await proxy.stop();
  advanceTime(60_000);

  expect((await api.get(path)).status).toBe(expectedStatus);
});

it('answers 503 until PostgreSQL is up when it starts during an outage', async () => {
  const { proxy, proxiedPool } = await connectThroughProxy();
  await proxy.stop();
  const { api, advanceTime } = createTestApp(proxiedPool);
  expect((await api.get('/events')).status).toBe(503);

  await proxy.restart();
  advanceTime(1000);

  expect((await api.get('/events')).body).toMatchObject([{ id: 'before-outage' }]);
});

it('serves the last list while PostgreSQL does not answer', async () => {
  const { proxy, proxiedPool } = await connectThroughProxy({ maxConnections: 1 });
  const { api, advanceTime } = createTestApp(proxiedPool);
  await api.get('/events');

  proxy.pause();
  await insertEvents(pool, [{ id: 'after-outage' }]);
  advanceTime(1000);

  expect((await api.get('/events')).body).toMatchObject([{ id: 'before-outage' }]);
});

it('rolls back a transaction whose connection is lost', async () => {
  const { proxy, proxiedPool } = await connectThroughProxy();

  const transaction = runTransaction(proxiedPool, async (client) => {
    await client.query('DELETE FROM events');
    await proxy.stop();
  });

  await expect(transaction).rejects.toThrow(/conn|EPIPE/i);
  expect((await pool.query('SELECT id FROM events')).rows).toEqual([{ id: 'before-outage' }]);
});
