import type { Pool } from 'pg';
import type { LoadSummary, ProgressListener } from '../geocode/load/loadRecords';
import { runWithPool } from './runWithPool';

const PROGRESS_INTERVAL = 25_000;

/** Runs `load` and prints its progress and summary on stderr. */
export async function runGeocoderLoad(
  recordName: string,
  load: (pool: Pool, onProgress: ProgressListener) => Promise<LoadSummary>,
): Promise<void> {
  function printProgress(recordCount: number): void {
    if (recordCount % PROGRESS_INTERVAL === 0) {
      console.error(`Read ${recordCount} ${recordName}...`);
    }
  }

  const summary = await runWithPool((pool) => load(pool, printProgress));
  console.error(`Loaded ${summary.recordCount} ${recordName}.`);
  if (summary.skippedCount > 0) {
    console.error(
      `Rows skipped because they have no name or no position: ${summary.skippedCount}.`,
    );
  }
}
