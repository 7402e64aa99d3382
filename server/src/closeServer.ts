import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops listening and resolves when the requests in flight are answered, or after `timeoutMs`. */
export async function closeServer(server: Server, timeoutMs: number): Promise<void> {
  // server.close() leaves a busy keep-alive connection open, also after its response.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
