import { groupBy } from '../../groupBy';
import { appendIdSuffix, createBaseId } from '../recordIds';
import { compareText } from '../values/text';
import { formatInstant } from '../values/timeZones';
import type { EventPeriod, EventRecord, EventRow, LocatedDraft } from './event.types';
import { getSiteDayKey, getSiteName } from './sites';

/** One period of one row. */
interface Occurrence {
  row: EventRow;
  isCancelled: boolean;
  period: EventPeriod;
  record: EventRecord;
}

/** Returns the id that the source gives `row`, if any. */
export function getRowId({ values, recurrenceId }: EventRow, source: string): string | undefined {
  if (values.id === undefined) {
    return undefined;
  }
  const baseId = createBaseId(source, values.id);
  return recurrenceId ? appendIdSuffix(baseId, recurrenceId) : baseId;
}

/** A record whose row has no id gets the base id of its site and local date. */
function createOccurrences(draft: LocatedDraft, source: string): Occurrence[] {
  const { row, town, isCancelled } = draft;
  const siteName = getSiteName(row) ?? town;
  const rowId = getRowId(row, source);

  return draft.periods.map((period, periodIndex) => {
    const id = rowId ?? createBaseId(source, getSiteDayKey({ siteName, town }, period.localDate));
    const record: EventRecord = {
      id: rowId && periodIndex > 0 ? appendIdSuffix(id, periodIndex + 1) : id,
      siteName,
      address: row.values.address ?? siteName,
      town,
      lat: draft.coordinates.lat,
      lng: draft.coordinates.lng,
      startsAt: formatInstant(period.startTimestamp),
      endsAt: formatInstant(period.endTimestamp),
      note: row.values.note ?? null,
      timeZone: draft.timeZone,
      bookingUrl: draft.bookingUrl,
      isLocationApproximate: draft.isLocationApproximate,
    };
    return { row, isCancelled, period, record };
  });
}

/** Orders by start. Among equal starts, the occurrence to keep is first, whatever the row order. */
function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return (
    left.period.startTimestamp - right.period.startTimestamp ||
    Number(left.isCancelled) - Number(right.isCancelled) ||
    right.period.endTimestamp - left.period.endTimestamp ||
    compareText(JSON.stringify(left.record), JSON.stringify(right.record))
  );
}

/**
 * Creates the records of `drafts`. Those without an id are numbered by start within their site
 * and day. Cancelled ones are numbered too, so that the others keep their ids.
 */
export function assignEventIds(
  drafts: LocatedDraft[],
  source: string,
): { occurrences: Occurrence[]; notices: string[] } {
  const candidates = drafts.flatMap((draft) => createOccurrences(draft, source));
  const occurrences = candidates.filter(({ row }) => row.values.id);
  const candidatesWithoutId = candidates.filter(({ row }) => !row.values.id);
  const notices: string[] = [];

  groupBy(candidatesWithoutId, ({ record }) => record.id).forEach((dayCandidates, baseId) => {
    let previous: Occurrence | undefined;
    let occurrenceCount = 0;
    for (const candidate of dayCandidates.sort(compareOccurrences)) {
      if (previous?.period.startTimestamp === candidate.period.startTimestamp) {
        notices.push(
          `Merged ${candidate.row.label} into ${previous.row.label}: same site, town and start`,
        );
        continue;
      }
      occurrenceCount += 1;
      candidate.record.id = appendIdSuffix(baseId, occurrenceCount);
      occurrences.push(candidate);
      previous = candidate;
    }
  });
  return { occurrences, notices };
}
