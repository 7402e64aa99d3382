import type { EventRow } from '../events/event.types';
import type { EventField } from '../fields';
import type { ParsedSource } from '../import.types';
import type { ImportOptions } from '../importOptions.schema';
import { assertRecordCount } from '../limits';
import { checkColumns, formatHeaders, readCells } from '../rows/mapColumns';
import {
  findHeaderRow,
  hasContent,
  type HeaderRow,
  type Table,
  type TableRow,
} from './findHeaderRow';

const TIME_FIELD_SETS: EventField[][] = [
  ['startsAt', 'endsAt'],
  ['date', 'hours'],
  ['date', 'endDate'],
];
const LOCATION_FIELD_SETS: EventField[][] = [['town'], ['postalCode'], ['address'], ['lat', 'lng']];

function assertRequiredColumns(header: HeaderRow, options: ImportOptions): void {
  const hasField = (field: EventField): boolean =>
    header.columnIndexes.has(field) || field in options.defaultValues;
  for (const fieldSets of [TIME_FIELD_SETS, LOCATION_FIELD_SETS]) {
    if (!fieldSets.some((fields) => fields.every(hasField))) {
      const expected = fieldSets.map((fields) => fields.join(' and ')).join(', or ');
      const received = formatHeaders(header.cells) || 'no header';
      throw new Error(
        `Missing columns in row ${header.rowNumber}: expected ${expected}, received ${received}; map a header with --column field=header`,
      );
    }
  }
}

/** Some tools omit the empty cells at the end of a row, so other rows must not be as short. */
function isLastRowShortest(rows: TableRow[]): boolean {
  const lastCellCount = rows.at(-1)?.cells.length ?? 0;
  return rows.slice(0, -1).every(({ cells }) => cells.length > lastCellCount);
}

/** Maps the cells of a CSV file or worksheet to fields. */
export function parseEventTable(table: Table, options: ImportOptions): ParsedSource<EventRow> {
  const header = findHeaderRow(table.rows, options.columns);
  const columnNotices = checkColumns(header.cells, header.columnIndexes, options.columns);
  assertRequiredColumns(header, options);
  const dataRows = table.rows.filter((row) => row.rowNumber > header.rowNumber);
  assertRecordCount(dataRows.length);

  // An unquoted separator shifts the cells after it, so even an empty extra cell is suspect,
  // unless the exporter ends every row with one.
  const columnCount = header.cells.length;
  const hasTrailingSeparators = dataRows.every(
    ({ cells }) => cells.length > columnCount && !hasContent(cells.slice(columnCount)),
  );
  const rows = dataRows.map(({ rowNumber, cells }) => ({
    label: `row ${rowNumber}`,
    values: readCells(header.columnIndexes, (columnIndex) => cells[columnIndex]),
    problem:
      cells.length > columnCount && !hasTrailingSeparators
        ? `Invalid row: expected ${columnCount} cells, received ${cells.length}; quote values that contain the separator`
        : undefined,
  }));
  const notices = [...table.notices, ...columnNotices];

  // The missing line break alone is no sign of truncation, because Google Sheets writes none.
  const lastRow = rows.at(-1);
  if (lastRow && table.lacksFinalLineBreak && isLastRowShortest([header, ...dataRows])) {
    lastRow.problem = `Invalid row: the file ends before cell ${columnCount} and may be truncated; if it is complete, end it with a line break`;
    return { rows, notices, isTruncated: true };
  }
  return { rows, notices };
}
