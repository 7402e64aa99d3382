import type { FieldHeaders } from '../fields';
import type { FieldValues } from '../import.types';
import { quoteValue } from '../values/invalidRowError';
import { normalizeName } from '../values/text';

/** The column index of each field that the source has. */
export type ColumnIndexes<Field extends string> = Map<Field, number>;

/** A header of symbols only, such as `#`, has no normalized name. */
function normalizeHeader(header: string): string {
  return normalizeName(header) || header.trim();
}

/** Matches `headers` to fields. `customHeaders` holds the --column options. */
export function mapColumns<Field extends string>(
  headers: string[],
  fieldHeaders: FieldHeaders<Field>,
  customHeaders: Record<string, string>,
): ColumnIndexes<Field> {
  const names = headers.map(normalizeHeader);
  const columnIndexes: ColumnIndexes<Field> = new Map();
  const customNames = Object.values(customHeaders).map(normalizeHeader);
  for (const field of Object.keys(fieldHeaders) as Field[]) {
    const customHeader = customHeaders[field];
    const acceptedNames = customHeader
      ? [normalizeHeader(customHeader)]
      : fieldHeaders[field].map(normalizeHeader).filter((name) => !customNames.includes(name));
    const matchingName = acceptedNames.find((name) => names.includes(name));
    if (matchingName) {
      columnIndexes.set(field, names.indexOf(matchingName));
    }
  }
  return columnIndexes;
}

export function formatHeaders(headers: string[]): string {
  const maxCount = 30;
  return headers.filter(normalizeHeader).slice(0, maxCount).map(quoteValue).join(', ');
}

/** Throws for a missing --column header or a repeated header. Returns a notice of unused ones. */
export function checkColumns<Field extends string>(
  headers: string[],
  columnIndexes: ColumnIndexes<Field>,
  customHeaders: Record<string, string>,
): string[] {
  for (const [field, header] of Object.entries(customHeaders)) {
    if (!columnIndexes.has(field as Field)) {
      throw new Error(
        `Invalid --column ${field}: expected one of ${formatHeaders(headers)}, received "${header}"`,
      );
    }
  }
  const names = headers.map(normalizeHeader);
  const usedIndexes = new Set(columnIndexes.values());
  const repeatedHeaders = headers.filter(
    (header, index) => usedIndexes.has(index) && names.includes(normalizeHeader(header), index + 1),
  );
  if (repeatedHeaders.length > 0) {
    throw new Error(`Several columns have the same header: ${formatHeaders(repeatedHeaders)}`);
  }
  const ignoredHeaders = formatHeaders(headers.filter((_, index) => !usedIndexes.has(index)));
  return ignoredHeaders ? [`Ignored columns: ${ignoredHeaders}`] : [];
}

export function readCells<Field extends string>(
  columnIndexes: ColumnIndexes<Field>,
  getCell: (columnIndex: number) => string | undefined,
): FieldValues<Field> {
  const values: FieldValues<Field> = {};
  columnIndexes.forEach((columnIndex, field) => {
    values[field] = getCell(columnIndex);
  });
  return values;
}
