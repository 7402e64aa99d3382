const MAX_SOURCE_MEGABYTES = 50;

const MAX_RECORD_COUNT = 50_000;
export const DOWNLOAD_TIMEOUT_MS = 30_000;

export function assertSourceSize(byteCount: number, description = 'The source'): void {
  if (byteCount > MAX_SOURCE_MEGABYTES * 1_000_000) {
    throw new Error(`${description} exceeds the limit of ${MAX_SOURCE_MEGABYTES} MB`);
  }
}

export function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) {
    const limit = MAX_RECORD_COUNT.toLocaleString('en-US');
    throw new Error(`The source exceeds the limit of ${limit} events or articles`);
  }
}
