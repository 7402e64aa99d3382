import type { Pool } from 'pg';
import { z } from 'zod';
import { createSearchKey } from '../searchKeys';
import {
  type LoadRecord,
  loadRecords,
  type LoadSummary,
  type ProgressListener,
} from './loadRecords';
import {
  countryCodeSchema,
  latitudeSchema,
  longitudeSchema,
  parseRow,
  textSchema,
} from './parseRow';
import { readGeoNamesRows } from './readRows';

const LATITUDE_INDEX = 9;
const FORMAT = { name: 'GeoNames postal code file', columnCount: 12, usedColumnCount: 11 };

const postalCodeSchema = z.object({
  countryCode: countryCodeSchema,
  postalCode: textSchema.min(1, 'expected a postal code'),
  name: textSchema,
  regionName: textSchema,
  regionCode: textSchema,
  subregionName: textSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
});

async function* readPostalCodes(filePath: string): AsyncGenerator<LoadRecord | null> {
  for await (const { rowNumber, cells } of readGeoNamesRows(filePath, FORMAT)) {
    const [countryCode, postalCode, name, regionName, regionCode, subregionName] = cells;
    const [lat, lng] = cells.slice(LATITUDE_INDEX);
    if (!lat && !lng) {
      yield null;
      continue;
    }
    const entry = parseRow(
      postalCodeSchema,
      { countryCode, postalCode, name, regionName, regionCode, subregionName, lat, lng },
      rowNumber,
    );
    const row = {
      // French business codes end in "CEDEX" and an office number.
      postal_code_key: createSearchKey(entry.postalCode.replace(/ CEDEX.*/, '')),
      postal_code: entry.postalCode,
      name_key: createSearchKey(entry.name),
      name: entry.name,
      country_code: entry.countryCode,
      region_code: entry.regionCode,
      region_name: entry.regionName,
      subregion_name: entry.subregionName,
      lat: entry.lat,
      lng: entry.lng,
    };
    yield entry.name ? { countryCode: entry.countryCode, rows: { postal_codes: [row] } } : null;
  }
}

/** Replaces the postal codes of each country in the file. Other countries keep theirs. */
export function loadPostalCodes(
  pool: Pool,
  options: { filePath: string; onProgress?: ProgressListener },
): Promise<LoadSummary> {
  return loadRecords(pool, {
    tables: ['postal_codes'],
    records: readPostalCodes(options.filePath),
    recordName: 'postal codes',
    onProgress: options.onProgress,
  });
}
