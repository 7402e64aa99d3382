import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { pino } from 'pino';
import { closeServer } from './closeServer';
import { loadConfig } from './config';
import { createApp } from './createApp';
import { createHttpServer } from './createHttpServer';
import { createPool } from './database/createPool';
import { formatErrorMessage } from './formatErrorMessage';

// Together below the app's 10 s request timeout.
const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function runServer(): Promise<void> {
  const { databaseUrl, host, port, defaultCountryCode, trustProxy } = loadConfig();
  const logger = pino(pino.destination({ sync: false }));
  const pool = createPool(databaseUrl, {
    connectionTimeoutMs: CONNECTION_TIMEOUT_MS,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    shouldReusePlans: true,
  });
  const app = createApp({ pool, logger, defaultCountryCode, trustProxy, getCurrentTime: Date.now });
  const server = createHttpServer(app);
  const shutdownSignal = waitForShutdownSignal();

  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
  });
  logger.info({ host, port: (server.address() as AddressInfo).port }, 'Listening');

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  await closeServer(server, SHUTDOWN_TIMEOUT_MS);
  await pool.end();
}

try {
  await runServer();
} catch (error) {
  console.error(formatErrorMessage(error));
  process.exit(1);
}
