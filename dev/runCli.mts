import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const CLI_PATH = fileURLToPath(new URL('../server/src/cli.ts', import.meta.url));

/** Runs the server's command line. Rejects with its stderr on a non-zero exit status. */
export async function runCli(databaseUrl: string, cliArguments: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', CLI_PATH, ...cliArguments], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

/** Replaces the records of the source "sample". */
export async function importSampleRecords(
  databaseUrl: string,
  kind: 'events' | 'news' | 'info',
  records: unknown[],
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'dropby-sample-'));
  try {
    const filePath = join(directory, `${kind}.json`);
    await writeFile(filePath, JSON.stringify(records));
    await runCli(databaseUrl, [
      'import',
      kind,
      filePath,
      '--source',
      'sample',
      '--allow-mass-deletion',
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
}
