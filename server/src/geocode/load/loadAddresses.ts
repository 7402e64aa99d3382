import type { Pool } from 'pg';
import { z } from 'zod';
import { removeZeroFraction } from '../../numberText';
import { createSearchKey } from '../searchKeys';
import { createStreetKey } from '../streets';
import {
  type LoadRecord,
  loadRecords,
  type LoadSummary,
  type ProgressListener,
} from './loadRecords';
import { latitudeSchema, longitudeSchema, parseRow, textSchema } from './parseRow';
import { type FileRow, readRows } from './readRows';

interface AddressOptions {
  filePath: string;
  /** Deletes all previously loaded addresses. */
  shouldReplace?: boolean;
  onProgress?: ProgressListener;
}

const REQUIRED_COLUMN_NAMES = ['LON', 'LAT', 'STREET'];
const MAX_HEADER_ROW_NUMBER = 10;

const codeSchema = textSchema.overwrite(removeZeroFraction);

const addressSchema = z.object({
  LON: longitudeSchema,
  LAT: latitudeSchema,
  STREET: textSchema,
  NUMBER: codeSchema.default(''),
  CITY: textSchema.default(''),
  POSTCODE: codeSchema.default(''),
});

/** Reads the delimiter from the header, because a title above it misleads the parser's guess. */
function findDelimiter(text: string): string {
  return /\b(?:lon|lat)["\s]*?([,;\t|])/i.exec(text)?.[1] ?? ',';
}

function parseHeader(cells: string[]): string[] | null {
  const columnNames = cells.map((cell) => createSearchKey(cell).toUpperCase());
  return REQUIRED_COLUMN_NAMES.every((name) => columnNames.includes(name)) ? columnNames : null;
}

function createRecord({ rowNumber, cells }: FileRow, columnNames: string[]): LoadRecord | null {
  if (cells.length < columnNames.length || cells.slice(columnNames.length).some(Boolean)) {
    throw new Error(
      `Invalid row ${rowNumber}: expected ${columnNames.length} columns, received ${cells.length}`,
    );
  }
  const fields = Object.fromEntries(columnNames.map((name, index) => [name, cells[index]]));
  if (!fields.STREET || (!fields.LAT && !fields.LON)) {
    return null;
  }
  const address = parseRow(addressSchema, fields, rowNumber);
  const row = {
    street_key: createStreetKey(address.STREET),
    street: address.STREET,
    // A range such as "10-12" is found by its first number.
    house_number_key: createSearchKey(address.NUMBER.replace(/\s*[-–/]\s*\d.*/, '')),
    house_number: address.NUMBER,
    town_key: createSearchKey(address.CITY),
    postal_code_key: createSearchKey(address.POSTCODE),
    lat: address.LAT,
    lng: address.LON,
  };
  return { rows: { addresses: [row] } };
}

async function* readAddresses(filePath: string): AsyncGenerator<LoadRecord | null> {
  let columnNames: string[] | null = null;
  for await (const row of readRows(filePath, { delimiter: findDelimiter })) {
    if (columnNames) {
      yield createRecord(row, columnNames);
    } else if (row.rowNumber <= MAX_HEADER_ROW_NUMBER) {
      columnNames = parseHeader(row.cells);
    } else {
      break;
    }
  }
  if (!columnNames) {
    throw new Error(
      `Invalid file: expected an OpenAddresses CSV header with ${REQUIRED_COLUMN_NAMES.join(', ')} in the first ${MAX_HEADER_ROW_NUMBER} rows`,
    );
  }
}

/** Adds the file's addresses. A file names no country, so nothing is replaced by default. */
export function loadAddresses(pool: Pool, options: AddressOptions): Promise<LoadSummary> {
  return loadRecords(pool, {
    tables: ['addresses'],
    records: readAddresses(options.filePath),
    recordName: 'addresses',
    shouldDeleteAllRows: options.shouldReplace,
    onProgress: options.onProgress,
  });
}
