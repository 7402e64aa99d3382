import type { FieldHeaders } from '../fields';
import type { ParsedSource, SourceRow } from '../import.types';
import { assertRecordCount } from '../limits';
import { describeInvalidField } from '../values/invalidRowError';
import { checkColumns, mapColumns, readCells } from './mapColumns';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`The JSON is invalid or truncated: ${(error as SyntaxError).message}`);
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Reads an array in the API's shape. Property names are matched like a table's headers. */
export function parseJsonRows<Field extends string>(
  items: unknown,
  fieldHeaders: FieldHeaders<Field>,
  customHeaders: Record<string, string>,
): ParsedSource<SourceRow<Field>> {
  if (!Array.isArray(items)) {
    throw new Error('Invalid JSON source: expected an array of records, received an object');
  }
  if (items.length === 0) {
    return { rows: [], notices: [] };
  }
  assertRecordCount(items.length);
  const propertyNames = new Set(items.filter(isObject).flatMap(Object.keys));
  // The import sets updatedAt itself.
  propertyNames.delete('updatedAt');
  const headers = [...propertyNames];
  const columnIndexes = mapColumns(headers, fieldHeaders, customHeaders);
  const notices = checkColumns(headers, columnIndexes, customHeaders);

  const rows = items.map((item: unknown, index): SourceRow<Field> => {
    const label = `row ${index + 1}`;
    if (!isObject(item)) {
      return { label, values: {}, problem: describeInvalidField('row', 'an object', String(item)) };
    }
    let problem: string | undefined;
    const values = readCells(columnIndexes, (columnIndex) => {
      const header = headers[columnIndex] ?? '';
      const value = item[header] ?? '';
      if (isObject(value)) {
        problem = describeInvalidField(header, 'text or a number', JSON.stringify(value));
        return undefined;
      }
      return String(value);
    });
    return { label, values, problem };
  });
  return { rows, notices };
}
