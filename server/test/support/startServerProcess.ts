import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import serverPackage from '../../package.json';

export interface ServerProcess {
  origin: string;
  child: ChildProcess;
  /** Sends SIGTERM and returns the exit code. */
  stop(): Promise<number | null>;
}

const MAIN_URL = new URL('../../src/main.ts', import.meta.url);
const HEAP_FLAGS = serverPackage.scripts.start.match(/--max-\S+/g) ?? [];
const LISTENING_LOG_ENTRY = /"port":(\d+),"msg":"Listening"/;

/** Starts the API, or the script at `scriptUrl`, on a free loopback port with its log in a file. */
export async function startServerProcess(
  environment: Record<string, string>,
  scriptUrl: URL = MAIN_URL,
): Promise<ServerProcess> {
  const logDirectory = await mkdtemp(path.join(tmpdir(), 'dropby-server-'));
  const logPath = path.join(logDirectory, 'server.log');
  const logFile = await open(logPath, 'a');
  const nodeFlags = [...(scriptUrl === MAIN_URL ? HEAP_FLAGS : []), '--import', 'tsx'];
  const child = spawn(process.execPath, [...nodeFlags, fileURLToPath(scriptUrl.href)], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  async function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    await exit;
    await rm(logDirectory, { recursive: true, force: true });
    return child.exitCode;
  }

  while (child.exitCode === null && child.signalCode === null) {
    const port = LISTENING_LOG_ENTRY.exec(await readFile(logPath, 'utf8'))?.[1];
    if (port) {
      return { origin: `http://127.0.0.1:${port}`, child, stop };
    }
    await sleep(50);
  }
  const log = await readFile(logPath, 'utf8');
  throw new Error(`Server exited with code ${await stop()}: ${log.trim()}`);
}
