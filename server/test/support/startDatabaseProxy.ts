import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Puts a loopback TCP proxy in front of PostgreSQL, so that one test can interrupt it. */
export async function startDatabaseProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  url.host = `127.0.0.1:${port}`;

  /** Closes all connections and refuses new ones, as a stopped server does. */
  async function stop() {
    sockets.forEach((socket) => socket.destroy());
    await new Promise((resolve) => server.close(resolve));
  }

  async function restart() {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  /** Keeps the open connections but forwards nothing, as a network partition does. */
  function pause() {
    sockets.forEach((socket) => socket.unpipe());
  }

  onTestFinished(stop);
  return { databaseUrl: url.toString(), stop, restart, pause };
}
