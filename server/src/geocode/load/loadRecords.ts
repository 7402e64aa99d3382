import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '../../database/runTransaction';

type GeocoderTable = 'towns' | 'town_names' | 'postal_codes' | 'addresses';

/** The rows that one record of a file adds to each table, with column names as keys. */
export interface LoadRecord {
  /** When set, the load replaces all previous rows of this country. */
  countryCode?: string;
  rows: Partial<Record<GeocoderTable, object[]>>;
}

export interface LoadSummary {
  recordCount: number;
  skippedCount: number;
  countryCodes: string[];
}

export type ProgressListener = (recordCount: number) => void;

interface LoadOptions {
  tables: GeocoderTable[];
  /** Null stands for a valid row that lacks the data for geocoding. */
  records: AsyncIterable<LoadRecord | null>;
  recordName: string;
  requiredCountryCodes?: string[];
  shouldDeleteAllRows?: boolean;
  onProgress?: ProgressListener;
}

const BATCH_SIZE = 5000;

async function insertBatch(
  client: PoolClient,
  tables: GeocoderTable[],
  batch: LoadRecord[],
): Promise<void> {
  for (const table of tables) {
    await client.query(
      `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)
       ON CONFLICT DO NOTHING`,
      [JSON.stringify(batch.flatMap((record) => record.rows[table] ?? []))],
    );
  }
}

async function writeRecords(client: PoolClient, options: LoadOptions): Promise<LoadSummary> {
  const summary: LoadSummary = { recordCount: 0, skippedCount: 0, countryCodes: [] };
  const batch: LoadRecord[] = [];
  for await (const record of options.records) {
    if (!record) {
      summary.skippedCount += 1;
      continue;
    }
    if (record.countryCode && !summary.countryCodes.includes(record.countryCode)) {
      summary.countryCodes.push(record.countryCode);
      for (const table of options.tables) {
        await client.query(`DELETE FROM ${table} WHERE country_code = $1`, [record.countryCode]);
      }
    }
    summary.recordCount += 1;
    batch.push(record);
    if (batch.length === BATCH_SIZE) {
      await insertBatch(client, options.tables, batch.splice(0));
      options.onProgress?.(summary.recordCount);
    }
  }
  await insertBatch(client, options.tables, batch);
  return summary;
}

/** Writes `records` in one transaction. Searches see the previous rows until it commits. */
export function loadRecords(pool: Pool, options: LoadOptions): Promise<LoadSummary> {
  const { tables, recordName, requiredCountryCodes = [] } = options;
  return runTransaction(pool, async (client) => {
    // Makes a concurrent load wait; readers are not blocked.
    await client.query(`LOCK TABLE ${tables.join(', ')} IN SHARE ROW EXCLUSIVE MODE`);
    if (options.shouldDeleteAllRows) {
      await client.query(tables.map((table) => `DELETE FROM ${table}`).join('; '));
    }
    const summary = await writeRecords(client, options);
    const missingCode = requiredCountryCodes.find((code) => !summary.countryCodes.includes(code));
    if (missingCode) {
      throw new Error(`The file has no ${recordName} in country ${missingCode}.`);
    }
    if (summary.recordCount === 0) {
      throw new Error(`The file has no ${recordName}.`);
    }
    await client.query(`ANALYZE ${tables.join(', ')}`);
    return summary;
  });
}
