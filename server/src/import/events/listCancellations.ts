import type { Cancellation } from '../import.types';
import { type DateOrder, parseLeadingDate } from '../values/dates';
import type { EventRecord, EventRow, InvalidEventRow } from './event.types';
import { getRecordSiteDayKey, getSiteDayKey, getSiteName } from './sites';

function parseCancellation(row: EventRow, dateOrder: DateOrder): Cancellation | undefined {
  const { date, startsAt, town } = row.values;
  const siteName = getSiteName(row);
  const parsedDate = parseLeadingDate(date ?? startsAt ?? '', dateOrder);
  return siteName && parsedDate
    ? { siteDayKey: getSiteDayKey({ siteName, town }, parsedDate.date) }
    : undefined;
}

/** Includes the cancelled `invalidRows`, because staff clear or overwrite the hours to cancel. */
export function listCancellations(
  cancelledRecords: EventRecord[],
  invalidRows: InvalidEventRow[],
  dateOrder: DateOrder,
): Cancellation[] {
  return [
    ...cancelledRecords.map((record) => ({
      siteDayKey: getRecordSiteDayKey(record),
      startTimestamp: Date.parse(record.startsAt),
    })),
    ...invalidRows
      .filter(({ isCancelled }) => isCancelled)
      .flatMap(({ row }) => parseCancellation(row, dateOrder) ?? []),
  ];
}
