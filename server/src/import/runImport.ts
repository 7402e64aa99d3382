import { formatErrorMessage } from '../formatErrorMessage';
import type { DatabaseAccess, ImportBatch } from './import.types';
import type { ImportOptions } from './importOptions.schema';
import { readBatch } from './readBatch';
import { storeBatch } from './storage/storeBatch';

export const EXIT_STATUS = { imported: 0, refused: 1, rowsSkipped: 2 } as const;

interface ImportEnvironment extends DatabaseAccess {
  /** Receives progress, problems and the summary, one line at a time. */
  log(line: string): void;
  /** When set, the import is a dry run that passes its records here instead of storing them. */
  printRecords?(records: object[]): void;
}

/** A source without any valid row has a systematic problem, such as a missing --time-zone. */
function assertSomeRowIsValid(batch: ImportBatch): void {
  const { records, skippedRows, cancelledIds = [], cancellations = [] } = batch;
  const hasValidRow =
    records.length > 0 ||
    cancelledIds.length > 0 ||
    cancellations.some(({ startTimestamp }) => startTimestamp !== undefined);
  const [firstRow] = skippedRows;
  if (firstRow && !hasValidRow) {
    throw new Error(`The source has no valid row; ${firstRow.label}: ${firstRow.problem}`);
  }
}

/** Imports one source and returns the exit status. Logs its name, never its location. */
export async function runImport(
  options: ImportOptions,
  { hasDatabase, runWithPool, log, printRecords }: ImportEnvironment,
): Promise<number> {
  const logMessage = (message: string): void =>
    log(`${options.source} (${options.kind}): ${message}`);
  try {
    logMessage('Reading the source');
    const batch = await readBatch(options, { hasDatabase, runWithPool });
    const problems = batch.skippedRows.map(({ label, problem }) => `Skipped ${label}: ${problem}`);
    // All instances of a recurring event have the same problem.
    new Set([...batch.notices, ...problems]).forEach((message) => logMessage(message));
    printRecords?.(batch.records);
    assertSomeRowIsValid(batch);

    const skippedCount = batch.skippedRows.length;
    if (printRecords) {
      logMessage(`Dry run: ${batch.records.length} valid, ${skippedCount} skipped`);
    } else {
      const { added, changed, removed, unchanged } = await runWithPool((pool) =>
        storeBatch(pool, batch, options),
      );
      logMessage(
        `${added} added, ${changed} changed, ${removed} removed, ${unchanged} unchanged, ${skippedCount} skipped`,
      );
    }
    return skippedCount > 0 ? EXIT_STATUS.rowsSkipped : EXIT_STATUS.imported;
  } catch (error) {
    logMessage(`Refused, nothing changed: ${formatErrorMessage(error)}`);
    return EXIT_STATUS.refused;
  }
}
