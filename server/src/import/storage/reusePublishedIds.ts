import { groupBy } from '../../groupBy';
import { getRecordSiteDayKey } from '../events/sites';
import type { ImportRecord } from '../import.types';
import { getBaseId, hasIdIndex } from '../recordIds';
import type { PublishedRecord } from './contentTables';

/** A group is the events of one site and day, or of one row. */
function getGroupId({ id }: { id: string }): string {
  return hasIdIndex(id) ? getBaseId(id) : id;
}

function getStartTimestamp({ startsAt }: ImportRecord | PublishedRecord): number {
  return new Date(startsAt ?? 0).getTime();
}

function createPositionAndStartKey(record: ImportRecord | PublishedRecord): string {
  return `${record.lat},${record.lng},${getStartTimestamp(record)}`;
}

/** After its site was renamed, an event has the id of the old name but the group of the new one. */
function groupPublishedRecords(
  publishedRecords: PublishedRecord[],
  groups: Map<string, [ImportRecord, ...ImportRecord[]]>,
): Map<string, PublishedRecord[]> {
  const groupIdsBySiteDay = new Map(
    [...groups]
      .filter(([, group]) => group.every(({ id }) => hasIdIndex(id)))
      .map(([groupId, [record]]) => [getRecordSiteDayKey(record), groupId]),
  );
  return groupBy(publishedRecords, (record) => {
    const groupId = getGroupId(record);
    return hasIdIndex(record.id) && !groups.has(groupId)
      ? (groupIdsBySiteDay.get(getRecordSiteDayKey(record)) ?? groupId)
      : groupId;
  });
}

function assignGroupIds(
  records: ImportRecord[],
  published: PublishedRecord[],
  reservedIds: Set<string>,
): ImportRecord[] {
  const idsByStart = new Map(published.map((record) => [getStartTimestamp(record), record.id]));
  const matchedIds = records.map((record) => idsByStart.get(getStartTimestamp(record)));
  // A record with a new start takes a remaining published id first, so a changed hour keeps its id.
  const candidates = [...published.filter(({ id }) => !reservedIds.has(id)), ...records];
  const usedIds = new Set(matchedIds);
  const unusedIds = [...new Set(candidates.map(({ id }) => id))].filter((id) => !usedIds.has(id));
  return records.map((record, index) => ({
    ...record,
    id: matchedIds[index] ?? unusedIds.shift() ?? record.id,
  }));
}

/**
 * Donors' reminders refer to ids, so an event keeps its published id where the derived one changes:
 * when another event of its day is added or deleted, or its site or town is spelled differently.
 * `reservedIds` belong to cancelled or skipped rows, and are not handed to another event.
 */
export function reusePublishedIds(
  records: ImportRecord[],
  publishedRecords: PublishedRecord[],
  reservedIds: Set<string>,
): ImportRecord[] {
  if (publishedRecords.length === 0) {
    return records;
  }
  const groups = groupBy(records, getGroupId);
  const publishedGroups = groupPublishedRecords(publishedRecords, groups);
  const unlistedRecords = groupBy(
    [...publishedGroups]
      .flatMap(([groupId, group]) => (groups.has(groupId) ? [] : group))
      .filter(({ id }) => hasIdIndex(id) && !reservedIds.has(id)),
    createPositionAndStartKey,
  );

  function takeRenamedRecord(record: ImportRecord): PublishedRecord[] {
    const candidates = unlistedRecords.get(createPositionAndStartKey(record)) ?? [];
    // Sites that are located at their town's centre share a position.
    const sameNameIndex = candidates.findIndex(({ siteName }) => siteName === record.siteName);
    return hasIdIndex(record.id) ? candidates.splice(Math.max(sameNameIndex, 0), 1) : [];
  }

  return [...groups].flatMap(([groupId, group]) => {
    const published = publishedGroups.get(groupId) ?? [];
    const renamed = group.length > published.length ? group.flatMap(takeRenamedRecord) : [];
    return assignGroupIds(group, [...renamed, ...published], reservedIds);
  });
}
