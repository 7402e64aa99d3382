import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect({ port, host: 'localhost', autoSelectFamily: true });
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

/** Returns the port in the environment variable `variableName`, or `defaultPort`, if it is free. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName];
  const port = value ? Number(value) : defaultPort;
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(
      `Invalid ${variableName}: expected an integer from 1 to 65535, received "${value}"`,
    );
  }
  if (await isPortInUse(port)) {
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, or set ${variableName}.`,
    );
  }
  return port;
}

/** Its timer does not keep the process alive. */
export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
