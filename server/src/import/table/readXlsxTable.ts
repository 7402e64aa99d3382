import { unzipSync } from 'fflate';
import readWorkbook, { type Sheet } from 'read-excel-file/node';
import type { ParsedSource } from '../import.types';
import { assertSourceSize } from '../limits';
import { quoteValue } from '../values/invalidRowError';
import { findHeaderRow, hasContent, type TableRow } from './findHeaderRow';

// A time without a date is stored on day zero, which is in 1899 or 1904.
const LAST_EPOCH_YEAR = 1904;
const MIN_HEADER_FIELD_COUNT = 2;

/** Sums the sizes in the archive's directory without extracting a file. */
function getUncompressedSize(bytes: Buffer): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      byteCount += originalSize;
      return false;
    },
  });
  return byteCount;
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertSourceSize(getUncompressedSize(bytes), 'its uncompressed size');
    return await readWorkbook(bytes);
  } catch (error) {
    throw new Error(`The xlsx workbook cannot be read: ${(error as Error).message}`);
  }
}

/** Returns a cell as CSV would hold it. The UTC fields of a Date are the cell's local time. */
function formatCell(cell: unknown): string {
  if (!(cell instanceof Date) || Number.isNaN(cell.getTime())) {
    return String(cell ?? '');
  }
  // Times are fractions of a day, so 00:30 may be read as 00:29:59.999.
  const roundedDate = new Date(Math.round(cell.getTime() / 1000) * 1000);
  const [date = '', time = ''] = roundedDate.toISOString().split(/[T.]/);
  if (roundedDate.getUTCFullYear() <= LAST_EPOCH_YEAR) {
    // A leading zero would assert a 24-hour time, although a typed 2:00 may lack its "pm".
    return time.replace(/^0/, '');
  }
  return time === '00:00:00' ? date : `${date} ${time}`;
}

/** Reads the first worksheet that has a header row. */
export async function readXlsxTable(
  bytes: Buffer,
  customHeaders: Record<string, string>,
): Promise<ParsedSource<TableRow>> {
  const sheets = (await readSheets(bytes))
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(formatCell) }))
        .filter((row) => hasContent(row.cells)),
    }))
    .filter((sheet) => sheet.rows.length > 0);
  const selectedSheet =
    sheets.find(
      ({ rows }) => findHeaderRow(rows, customHeaders).columnIndexes.size >= MIN_HEADER_FIELD_COUNT,
    ) ?? sheets[0];
  return {
    rows: selectedSheet?.rows ?? [],
    notices: sheets
      .filter((sheet) => sheet !== selectedSheet)
      .map((sheet) => `Ignored worksheet: ${quoteValue(sheet.name)}`),
  };
}
