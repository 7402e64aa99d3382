import { removeZeroFraction } from '../../numberText';
import type { FieldValues, SourceRow } from '../import.types';
import { cleanText, collapseWhitespace } from '../values/text';

function cleanField(field: string, value: string): string {
  const text = cleanText(value);
  switch (field) {
    case 'note':
    case 'bodyHtml':
      return text;
    case 'address':
      return collapseWhitespace(text.replace(/,? ?\n+/g, ', '));
    case 'id':
    case 'postalCode':
      return removeZeroFraction(collapseWhitespace(text));
    default:
      return collapseWhitespace(text);
  }
}

function cleanValues(
  values: FieldValues<string>,
  defaultValues: FieldValues<string>,
): FieldValues<string> {
  const cleanedValues = { ...defaultValues };
  for (const field in values) {
    cleanedValues[field] = cleanField(field, values[field] ?? '') || defaultValues[field];
  }
  return cleanedValues;
}

/** Cleans the text of `rows`, and takes `defaultValues` for their absent and empty fields. */
export function cleanRows<Row extends SourceRow<string>>(
  rows: Row[],
  defaultValues: FieldValues<string>,
): Row[] {
  const cleanedDefaultValues = cleanValues(defaultValues, {});
  return rows.map((row) => ({ ...row, values: cleanValues(row.values, cleanedDefaultValues) }));
}
