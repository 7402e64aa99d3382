import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createApp } from '../../src/createApp';
import { createHttpServer } from '../../src/createHttpServer';

/** Starts the API for one test, with a manual clock and a recorded log. */
export function createTestApp(pool, overrides = {}) {
  let currentTime = Date.parse('2027-01-08T12:00:00Z');
  const logLines = [];
  const app = createApp({
    pool,
    logger: pino({ base: null }, { write: (line) => logLines.push(line) }),
    defaultCountryCode: null,
    trustProxy: 0,
    getCurrentTime: () => currentTime,
    ...overrides,
  });
  const server = createHttpServer(app).listen(0);
  onTestFinished(() => {
    server.close();
  });

  function advanceTime(milliseconds) {
    currentTime += milliseconds;
  }

  return { api: supertest(server), advanceTime, logLines };
}
