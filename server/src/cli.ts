import { Command } from 'commander';
import { createImportAddressesCommand } from './commands/importAddressesCommand';
import { createImportCommand } from './commands/importCommand';
import { createImportGazetteerCommand } from './commands/importGazetteerCommand';
import { createImportPostalCodesCommand } from './commands/importPostalCodesCommand';
import { createMigrateCommand } from './commands/migrateCommand';
import { createSyncCommand } from './commands/syncCommand';
import { formatErrorMessage } from './formatErrorMessage';

const program = new Command('dropby')
  .description('Manages the DropBy database at DATABASE_URL.')
  .addCommand(createMigrateCommand())
  .addCommand(createImportCommand())
  .addCommand(createSyncCommand())
  .addCommand(createImportGazetteerCommand())
  .addCommand(createImportPostalCodesCommand())
  .addCommand(createImportAddressesCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(formatErrorMessage(error));
  process.exitCode = 1;
}
