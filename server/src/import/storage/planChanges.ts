import { groupBy } from '../../groupBy';
import type { ImportBatch, ImportRecord, SkippedRow } from '../import.types';
import { getRecordSiteDayKey, getSiteKey } from '../events/sites';
import { getBaseId } from '../recordIds';
import type { PublishedRecord } from './contentTables';
import { reusePublishedIds } from './reusePublishedIds';

interface ChangePlan {
  recordsToWrite: ImportRecord[];
  idsToRemove: string[];
  /** How many of the removals count toward the deletion guard. */
  guardedRemovalCount: number;
}

/** A base id in `ids` matches all instances of a series, or all time ranges of a row. */
function matchesId(ids: Set<string | undefined>, { id }: { id: string }): boolean {
  return ids.has(id) || ids.has(getBaseId(id));
}

/** When no record has the site and town of a row, the town may be the error, so it is ignored. */
function findRecordsAtSkippedSites(
  publishedRecords: PublishedRecord[],
  skippedRows: SkippedRow[],
): PublishedRecord[] {
  const sites = skippedRows.flatMap((row) => row.site ?? []);
  if (sites.length === 0) {
    return [];
  }
  const publishedKeys = new Set(
    publishedRecords.map(({ siteName = '', town }) => getSiteKey({ siteName, town })),
  );
  const skippedKeys = new Set(
    sites.map((site) =>
      getSiteKey(publishedKeys.has(getSiteKey(site)) ? site : { siteName: site.siteName }),
    ),
  );
  return publishedRecords.filter(
    ({ siteName = '', town }) =>
      skippedKeys.has(getSiteKey({ siteName, town })) || skippedKeys.has(getSiteKey({ siteName })),
  );
}

/** Decides which records of a source `batch` replaces, removes or leaves as they are. */
export function planChanges(publishedRecords: PublishedRecord[], batch: ImportBatch): ChangePlan {
  const { skippedRows, retainBefore = -Infinity } = batch;
  const cancellationsByDay = groupBy(batch.cancellations ?? [], ({ siteDayKey }) => siteDayKey);
  const cancelledRecords = publishedRecords.filter((record) =>
    cancellationsByDay
      .get(getRecordSiteDayKey(record))
      ?.some(({ startTimestamp }) => startTimestamp === record.startsAt?.getTime()),
  );
  const cancelledIds = new Set([
    ...(batch.cancelledIds ?? []),
    ...cancelledRecords.map(({ id }) => id),
  ]);
  const recordsAtSkippedSites = findRecordsAtSkippedSites(publishedRecords, skippedRows);
  const reservedIds = new Set([...cancelledIds, ...recordsAtSkippedSites.map(({ id }) => id)]);
  const records = reusePublishedIds(batch.records, publishedRecords, reservedIds);
  const incomingIds = new Set(records.map((record) => record.id));
  const skippedIds = new Set(skippedRows.map((row) => row.id));

  // A day that lacks the event of a skipped row stays as published, so that no other event of
  // that day takes its id.
  const retainedDayIds = new Set(
    recordsAtSkippedSites
      .filter((record) => !incomingIds.has(record.id) && !matchesId(cancelledIds, record))
      .map((record) => getBaseId(record.id)),
  );
  const isRetained = (record: PublishedRecord): boolean =>
    matchesId(skippedIds, record) ||
    matchesId(retainedDayIds, record) ||
    (record.publishedAt !== undefined && record.publishedAt.getTime() < retainBefore);

  const removedRecords = publishedRecords.filter(
    (record) => !incomingIds.has(record.id) && !isRetained(record),
  );
  // A cancellation without a start explains any removal on its day.
  const isCancelled = (record: PublishedRecord): boolean =>
    matchesId(cancelledIds, record) || cancellationsByDay.has(getRecordSiteDayKey(record));
  return {
    recordsToWrite: records.filter((record) => !matchesId(retainedDayIds, record)),
    idsToRemove: removedRecords.map((record) => record.id),
    guardedRemovalCount: removedRecords.filter((record) => record.isGuarded && !isCancelled(record))
      .length,
  };
}
