import { Command } from 'commander';
import { readSourcesFile } from '../import/readSourcesFile';
import { EXIT_STATUS, runImport } from '../import/runImport';
import { runWithPool } from './runWithPool';

export function createSyncCommand(): Command {
  return new Command('sync')
    .description('import every source of a sources file')
    .argument('<sources.json>', 'a JSON array with the options of each source')
    .action(async (path: string) => {
      const exitStatuses: number[] = [];
      for (const options of await readSourcesFile(path)) {
        exitStatuses.push(
          await runImport(options, { hasDatabase: true, runWithPool, log: console.error }),
        );
      }
      process.exitCode = exitStatuses.includes(EXIT_STATUS.refused)
        ? EXIT_STATUS.refused
        : Math.max(...exitStatuses);
    });
}
