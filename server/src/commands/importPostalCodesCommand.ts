import { Command } from 'commander';
import { loadPostalCodes } from '../geocode/load/loadPostalCodes';
import { runGeocoderLoad } from './runGeocoderLoad';

export function createImportPostalCodesCommand(): Command {
  return new Command('import-postal-codes')
    .description('load postal codes for the geocoder, replacing those of the same countries')
    .argument('<file>', 'GeoNames postal code file')
    .action((filePath: string) =>
      runGeocoderLoad('postal codes', (pool, onProgress) =>
        loadPostalCodes(pool, { filePath, onProgress }),
      ),
    );
}
