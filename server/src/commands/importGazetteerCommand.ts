import { Command, InvalidArgumentError } from 'commander';
import { isCountryCode } from '../geocode/countries';
import { loadGazetteer } from '../geocode/load/loadGazetteer';
import { runGeocoderLoad } from './runGeocoderLoad';

function collectCountryCode(value: string, previousCodes: string[] = []): string[] {
  const countryCode = value.toUpperCase();
  if (!isCountryCode(countryCode)) {
    throw new InvalidArgumentError('Expected an ISO 3166-1 alpha-2 code such as GB.');
  }
  return [...previousCodes, countryCode];
}

export function createImportGazetteerCommand(): Command {
  return new Command('import-gazetteer')
    .description('load towns for the geocoder, replacing those of the same countries')
    .argument('[file]', 'GeoNames gazetteer file (default: the packaged world list)')
    .option('--country <code>', 'load only this country; repeatable', collectCountryCode)
    .action((filePath: string | undefined, options: { country?: string[] }) =>
      runGeocoderLoad('towns', (pool, onProgress) =>
        loadGazetteer(pool, { filePath, countryCodes: options.country, onProgress }),
      ),
    );
}
