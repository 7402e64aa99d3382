import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../../groupBy';
import type { SkippedRow } from '../import.types';
import { describeInvalidField } from '../values/invalidRowError';

export interface RowRecord<ContentRecord> {
  row: { label: string; values: { id?: string } };
  record: ContentRecord;
}

/**
 * Keeps one of several identical records. Different records with one id are all skipped, because
 * choosing one would depend on the row order.
 */
export function removeDuplicateIds<ContentRecord extends { id: string }>(
  rowRecords: RowRecord<ContentRecord>[],
): { records: ContentRecord[]; skippedRows: SkippedRow[] } {
  const records: ContentRecord[] = [];
  const skippedRows: SkippedRow[] = [];
  groupBy(rowRecords, ({ record }) => record.id).forEach((group, id) => {
    const firstRecord = group[0].record;
    if (group.every(({ record }) => isDeepStrictEqual(record, firstRecord))) {
      records.push(firstRecord);
      return;
    }
    for (const { row } of group) {
      const problem = describeInvalidField('id', 'a unique value', row.values.id ?? id);
      skippedRows.push({ label: row.label, problem, id });
    }
  });
  return { records, skippedRows };
}
