import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '../../database/runTransaction';
import type { ChangeCounts, ImportBatch } from '../import.types';
import type { ImportOptions } from '../importOptions.schema';
import { CONTENT_TABLES, type ContentTable, type PublishedRecord } from './contentTables';
import { planChanges } from './planChanges';

const MAX_UNGUARDED_REMOVAL_COUNT = 5;

function assertNoMassDeletion(removalCount: number, totalCount: number, recordsName: string): void {
  if (removalCount > MAX_UNGUARDED_REMOVAL_COUNT && removalCount > totalCount / 2) {
    throw new Error(
      `The import would remove ${removalCount} of the source's ${totalCount} ${recordsName}; pass --allow-mass-deletion if that is intended`,
    );
  }
}

function assertNoDeletionByTruncation({ isTruncated }: ImportBatch, removalCount: number): void {
  if (isTruncated && removalCount > 0) {
    throw new Error(
      `The source may be truncated, and lacks ${removalCount} of its upcoming events; if it is complete, end it with a line break or pass --allow-mass-deletion`,
    );
  }
}

/** Inserts the new `records`, updates those that differ, and returns how many it wrote. */
async function upsertRecords(
  client: PoolClient,
  table: ContentTable,
  source: string,
  records: object[],
): Promise<number> {
  const columns = Object.entries(table.columns);
  const definitions = columns.map(([property, [, type]]) => `"${property}" ${type}`).join(', ');
  const listColumns = (prefix: string): string =>
    columns.map(([, [name]]) => `${prefix}${name}`).join(', ');
  // The statement starts after the lock is taken, so updated_at increases in commit order.
  const { rowCount } = await client.query(
    `INSERT INTO ${table.name} AS published (source, updated_at, id, ${listColumns('')})
     SELECT $1, statement_timestamp(), incoming.*
     FROM json_to_recordset($2) AS incoming (id text, ${definitions})
     ON CONFLICT (id) DO UPDATE
     SET (updated_at, ${listColumns('')}) = (excluded.updated_at, ${listColumns('excluded.')})
     WHERE (${listColumns('published.')}) IS DISTINCT FROM (${listColumns('excluded.')})`,
    [source, JSON.stringify(records)],
  );
  return rowCount ?? 0;
}

/** Replaces the records of one source with `batch` in one transaction. */
export function storeBatch(
  pool: Pool,
  batch: ImportBatch,
  { kind, source, allowMassDeletion }: ImportOptions,
): Promise<ChangeCounts> {
  const table = CONTENT_TABLES[kind];
  return runTransaction(pool, async (client) => {
    // Serializes the imports of one kind. Readers are not blocked.
    await client.query('SELECT FROM content_revisions WHERE kind = $1 FOR UPDATE', [kind]);
    const { rows } = await client.query<PublishedRecord>(table.publishedRecordsQuery, [source]);
    const { recordsToWrite, idsToRemove, guardedRemovalCount } = planChanges(rows, batch);
    if (!allowMassDeletion) {
      assertNoDeletionByTruncation(batch, guardedRemovalCount);
      const guardedCount = rows.filter((record) => record.isGuarded).length;
      assertNoMassDeletion(guardedRemovalCount, guardedCount, table.guardedRecordsName);
    }

    await client.query(`DELETE FROM ${table.name} WHERE id = ANY($1)`, [idsToRemove]);
    const writtenCount = await upsertRecords(client, table, source, recordsToWrite);
    if (writtenCount + idsToRemove.length > 0) {
      await client.query('UPDATE content_revisions SET revision = revision + 1 WHERE kind = $1', [
        kind,
      ]);
    }
    await client.query(
      `INSERT INTO sources (kind, name, last_imported_at) VALUES ($1, $2, statement_timestamp())
       ON CONFLICT (kind, name) DO UPDATE SET last_imported_at = excluded.last_imported_at`,
      [kind, source],
    );

    const publishedIds = new Set(rows.map((record) => record.id));
    const added = recordsToWrite.filter((record) => !publishedIds.has(record.id)).length;
    const changed = writtenCount - added;
    const removed = idsToRemove.length;
    return { added, changed, removed, unchanged: rows.length - changed - removed };
  });
}
