import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const CLI_PATH = join(import.meta.dirname, '../../src/cli.ts');

export function startCli(cliArguments: string[], environment: NodeJS.ProcessEnv) {
  return spawn(process.execPath, ['--import', 'tsx', CLI_PATH, ...cliArguments], {
    env: { ...process.env, DATABASE_URL: '', ...environment },
  });
}

export async function runCli(cliArguments: string[], environment = {}) {
  const child = startCli(cliArguments, environment);
  const [stdout, stderr, [exitStatus]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitStatus };
}
