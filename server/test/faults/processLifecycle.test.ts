import { once } from 'node:events';
import { get } from 'node:http';
import { createServer } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { runTransaction } from '../../src/database/runTransaction';
import { createTestDatabase } from '../support/createTestDatabase';
import { insertEvents } from '../support/insertContent';
import { startServerProcess } from '../support/startServerProcess';
import { fetchStatus, startApi } from './faultHelpers';

const { url, pool } = await createTestDatabase();

async function beginShutdown(api) {
  api.child.kill('SIGTERM');
  await expect
    .poll(() => fetchStatus(`${api.origin}/info`).catch((error) => error.cause?.code))
    .toBe('ECONNREFUSED');
}

async function countBlockedQueries() {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

it('finishes a request that waits for PostgreSQL after SIGTERM', async () => {
  const api = await startApi(url);
  let pendingStatus;

  await runTransaction(pool, async (client) => {
    await client.query('LOCK TABLE sources');
    pendingStatus = fetchStatus(`${api.origin}/health`);
    await expect.poll(countBlockedQueries).toBe(1);
    await beginShutdown(api);
  });

  expect(await pendingStatus).toBe(200);
  await expect.poll(() => api.child.exitCode).toBe(0);
});

it('finishes a slow download after SIGTERM', async () => {
  // 20 MB exceed the socket buffers, so most of the body is unsent when the signal arrives.
  await insertEvents(pool, Array(200).fill({ note: 'x'.repeat(100_000) }));
  const api = await startApi(url);
  const [unreadResponse] = await once(get(`${api.origin}/events`), 'response');

  await beginShutdown(api);

  expect(await json(unreadResponse)).toHaveLength(200);
});

it('exits with a message that names PORT when the port is in use', async () => {
  const otherServer = createServer().listen(0, '127.0.0.1');
  await once(otherServer, 'listening');
  onTestFinished(() => once(otherServer.close(), 'close'));
  const PORT = String(otherServer.address().port);

  await expect(startServerProcess({ DATABASE_URL: url, PORT })).rejects.toThrow(
    `Server exited with code 1: Cannot listen on HOST 127.0.0.1 and PORT ${PORT}`,
  );
});
