import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import type { ContentKind } from '../contentKinds';
import { readList } from '../queries/content';
import { createListEncoder, type EncodedList } from './createListEncoder';

/** One list at one content revision. */
export interface ListSnapshot {
  fullList: EncodedList;
  /** Returns the records that changed after `since`, in milliseconds since the epoch. */
  getChangedList(since: number): Promise<EncodedList>;
}

interface RecordMetadata {
  changedAt: number;
  byteCount: number;
}

const MAX_CHANGED_LISTS_BYTES = 8_000_000;

function isChangedAfter(changedAt: number, since: number): boolean {
  // updatedAt is served in whole seconds, and a record has not changed after its own updatedAt.
  return changedAt > since && Math.floor(changedAt / 1000) * 1000 !== since;
}

/** Cuts the records that changed at or after `minChangedAt` out of `fullList`. */
async function filterList(
  fullList: EncodedList,
  records: RecordMetadata[],
  minChangedAt: number,
): Promise<EncodedList> {
  const body = await fullList.getPlainBody();
  const elements: string[] = [];
  let offset = '['.length;
  for (const { changedAt, byteCount } of records) {
    if (changedAt >= minChangedAt) {
      elements.push(body.toString('utf8', offset, offset + byteCount));
    }
    offset += byteCount + ','.length;
  }
  const encoder = createListEncoder();
  encoder.append(elements);
  return encoder.finish();
}

export async function loadListSnapshot(
  pool: Pool,
  kind: ContentKind,
  now: Date,
): Promise<ListSnapshot> {
  const encoder = createListEncoder();
  const records: RecordMetadata[] = [];
  await readList(pool, kind, now, (rows) => {
    encoder.append(rows.map((row) => row.json));
    records.push(
      ...rows.map(({ changedAt, json }) => ({ changedAt, byteCount: Buffer.byteLength(json) })),
    );
  });
  const fullList = await encoder.finish();

  // Each import has one change time, and all values of `since` between two have the same result.
  const changeTimes = Float64Array.from(new Set(records.map((record) => record.changedAt))).sort();
  const changedLists = new LRUCache<number, EncodedList>({
    maxSize: MAX_CHANGED_LISTS_BYTES,
    sizeCalculation: (list) => list.plainByteCount,
    ignoreFetchAbort: true,
    fetchMethod: (minChangedAt) => filterList(fullList, records, minChangedAt),
  });

  async function getChangedList(since: number): Promise<EncodedList> {
    const minChangedAt = changeTimes.find((time) => isChangedAfter(time, since)) ?? Infinity;
    return minChangedAt === changeTimes[0] ? fullList : changedLists.forceFetch(minChangedAt);
  }

  return { fullList, getChangedList };
}
