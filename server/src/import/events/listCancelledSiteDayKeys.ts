import { type DateOrder, parseLeadingDate } from '../values/dates';
import type { EventRecord, EventRow, InvalidEventRow } from './event.types';
import { getRecordSiteDayKey, getSiteDayKey, getSiteName } from './sites';

function getRowSiteDayKey(row: EventRow, dateOrder: DateOrder): string | undefined {
  const { date, startsAt, town } = row.values;
  const siteName = getSiteName(row);
  const parsedDate = parseLeadingDate(date ?? startsAt ?? '', dateOrder);
  return siteName && parsedDate && getSiteDayKey({ siteName, town }, parsedDate.date);
}

/** Includes the cancelled `invalidRows`, because staff clear or overwrite the hours to cancel. */
export function listCancelledSiteDayKeys(
  cancelledRecords: EventRecord[],
  invalidRows: InvalidEventRow[],
  dateOrder: DateOrder,
): string[] {
  return [
    ...cancelledRecords.map(getRecordSiteDayKey),
    ...invalidRows
      .filter(({ isCancelled }) => isCancelled)
      .flatMap(({ row }) => getRowSiteDayKey(row, dateOrder) ?? []),
  ];
}
