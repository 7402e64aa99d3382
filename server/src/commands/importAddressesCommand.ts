import { Command } from 'commander';
import { loadAddresses } from '../geocode/load/loadAddresses';
import { runGeocoderLoad } from './runGeocoderLoad';

export function createImportAddressesCommand(): Command {
  return new Command('import-addresses')
    .description('add street addresses for the geocoder')
    .argument('<file>', 'OpenAddresses CSV file')
    .option('--replace', 'delete all previously loaded addresses')
    .action((filePath: string, options: { replace?: boolean }) =>
      runGeocoderLoad('addresses', (pool, onProgress) =>
        loadAddresses(pool, { filePath, shouldReplace: options.replace, onProgress }),
      ),
    );
}
