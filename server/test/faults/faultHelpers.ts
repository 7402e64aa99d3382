import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { startServerProcess } from '../support/startServerProcess';

const CLIENTS_PER_URL = 2;
const REQUEST_INTERVAL_MS = 10;

/** Starts an API process that stops when the test ends. */
export async function startApi(databaseUrl) {
  const api = await startServerProcess({ DATABASE_URL: databaseUrl });
  onTestFinished(api.stop);
  return api;
}

export async function fetchStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}

/** Requests `urls` continuously. `results` collects the distinct values of `summarizeResponse`. */
export function startLoad(urls, summarizeResponse) {
  const results = new Set();
  let responseCount = 0;
  let isRunning = true;

  async function runClient(url) {
    while (isRunning) {
      results.add(await fetch(url).then(summarizeResponse).catch(String));
      responseCount += 1;
      await sleep(REQUEST_INTERVAL_MS);
    }
  }

  const clients = urls.flatMap((url) =>
    Array.from({ length: CLIENTS_PER_URL }, () => runClient(url)),
  );

  async function waitForResponses(count) {
    const expectedCount = responseCount + count;
    await expect.poll(() => responseCount).toBeGreaterThanOrEqual(expectedCount);
  }

  onTestFinished(async () => {
    isRunning = false;
    await Promise.all(clients);
  });
  return { results, waitForResponses };
}
