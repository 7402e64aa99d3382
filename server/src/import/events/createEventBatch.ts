import type { DatabaseAccess, ImportBatch, ParsedSource, SkippedRow } from '../import.types';
import type { ImportOptions } from '../importOptions.schema';
import { assertRecordCount } from '../limits';
import { cleanRows } from '../rows/cleanRows';
import { removeDuplicateIds } from '../rows/removeDuplicateIds';
import { type DateOrder, inferDateOrder } from '../values/dates';
import { getRowProblem } from '../values/invalidRowError';
import { compareText } from '../values/text';
import { assignEventIds, getRowId } from './assignEventIds';
import type {
  EventDraft,
  EventRecord,
  EventRow,
  InvalidEventRow,
  LocatedDraft,
} from './event.types';
import { listCancellations } from './listCancellations';
import { isLocated, locateDrafts } from './locateDrafts';
import { parseStatus } from './parseStatus';
import { getSiteName } from './sites';
import { validateEventRow } from './validateEventRow';

interface ValidatedRows {
  drafts: EventDraft[];
  invalidRows: InvalidEventRow[];
  cancelledIds: string[];
}

function validateRows(
  rows: EventRow[],
  dateOrder: DateOrder,
  options: ImportOptions,
): ValidatedRows {
  const result: ValidatedRows = { drafts: [], invalidRows: [], cancelledIds: [] };
  for (const row of rows) {
    let isCancelled = false;
    try {
      const status = parseStatus(row);
      isCancelled = status === 'cancelled';
      // A cancelled row without an id needs its site and date to identify the event.
      const cancelledId = isCancelled ? getRowId(row, options.source) : undefined;
      if (cancelledId) {
        result.cancelledIds.push(cancelledId);
      } else if (status !== 'private') {
        result.drafts.push(validateEventRow(row, dateOrder, options.timeZone));
      }
    } catch (error) {
      result.invalidRows.push({ row, isCancelled, problem: getRowProblem(error) });
    }
  }
  return result;
}

function createSkippedRow({ row, problem }: InvalidEventRow, source: string): SkippedRow {
  const id = getRowId(row, source);
  const siteName = getSiteName(row);
  const site = !id && siteName ? { siteName, town: row.values.town } : undefined;
  return { label: row.label, problem, id, site };
}

/** Validates, geocodes and identifies the rows of an events source in any format. */
export async function createEventBatch(
  parsedSource: ParsedSource<EventRow>,
  options: ImportOptions,
  { hasDatabase, runWithPool }: DatabaseAccess,
): Promise<ImportBatch<EventRecord>> {
  const rows = cleanRows(parsedSource.rows, options.defaultValues);
  const dateOrder =
    options.dateOrder ?? inferDateOrder(rows, ['date', 'endDate', 'startsAt', 'endsAt']);
  const { drafts, invalidRows, cancelledIds } = validateRows(rows, dateOrder, options);
  assertRecordCount(drafts.reduce((count, draft) => count + draft.periods.length, 0));

  // A dry run without a database takes the coordinates of complete rows unchecked.
  const results =
    hasDatabase || !drafts.every(isLocated)
      ? await runWithPool((pool, config) => locateDrafts(drafts, pool, config.defaultCountryCode))
      : drafts;
  const locatedDrafts: LocatedDraft[] = [];
  for (const result of results) {
    if ('problem' in result) {
      invalidRows.push(result);
    } else {
      locatedDrafts.push(result);
    }
  }

  const { occurrences, notices } = assignEventIds(locatedDrafts, options.source);
  const cancelledRecords = occurrences
    .filter(({ isCancelled }) => isCancelled)
    .map(({ record }) => record);
  const { records, skippedRows } = removeDuplicateIds(
    occurrences.filter(({ isCancelled }) => !isCancelled),
  );
  const reportedRows = invalidRows.filter(({ row, isCancelled }) => !isCancelled && !row.isPast);
  // Nobody corrects a calendar's history, so it is mentioned only to explain an empty result.
  const historyNotices = invalidRows
    .filter(({ row }) => row.isPast && records.length === 0)
    .map(({ row, problem }) => `Ignored past ${row.label}: ${problem}`);
  return {
    records: records.sort(
      (left, right) => compareText(left.startsAt, right.startsAt) || compareText(left.id, right.id),
    ),
    skippedRows: [
      ...reportedRows.map((row) => createSkippedRow(row, options.source)),
      ...skippedRows,
    ],
    notices: [...parsedSource.notices, ...notices, ...historyNotices],
    isTruncated: parsedSource.isTruncated,
    cancelledIds,
    cancellations: listCancellations(cancelledRecords, invalidRows, dateOrder),
  };
}
