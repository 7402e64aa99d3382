import { EVENT_HEADERS, type EventField } from '../fields';
import type { ParsedSource } from '../import.types';
import { type ColumnIndexes, mapColumns } from '../rows/mapColumns';

/** A row that is not empty. `rowNumber` is the number that a spreadsheet shows for it. */
export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface Table extends ParsedSource<TableRow> {
  lacksFinalLineBreak?: boolean;
}

export interface HeaderRow extends TableRow {
  columnIndexes: ColumnIndexes<EventField>;
}

export const HEADER_SEARCH_ROW_COUNT = 30;

export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Returns the row that names the most fields. Titles and export details may precede it. */
export function findHeaderRow(rows: TableRow[], customHeaders: Record<string, string>): HeaderRow {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => ({ ...row, columnIndexes: mapColumns(row.cells, EVENT_HEADERS, customHeaders) }))
    .sort((left, right) => right.columnIndexes.size - left.columnIndexes.size);
  return candidates[0] ?? { rowNumber: 1, cells: [], columnIndexes: new Map() };
}
