import type { Pool } from 'pg';

/** Text by field name. A field that is empty in the source is absent. */
export type FieldValues<Field extends string> = Partial<Record<Field, string>>;

/** The intermediate record that every parser returns. */
export interface SourceRow<Field extends string> {
  /** Locates the row in messages, such as `row 12`. */
  label: string;
  values: FieldValues<Field>;
  /** Set when the parser already found the row invalid. */
  problem?: string;
}

export interface ParsedSource<Row> {
  rows: Row[];
  /** Information for the operator that does not affect the exit status. */
  notices: string[];
  /** True when the source ends within its last row, so that further rows may be missing. */
  isTruncated?: boolean;
}

export interface SiteReference {
  siteName: string;
  town?: string;
}

/** An invalid row. `id`, or else `site`, identifies the published records that must stay. */
export interface SkippedRow {
  label: string;
  problem: string;
  id?: string;
  site?: SiteReference;
}

/** The properties of an event or article that storage decisions depend on. */
export interface ImportRecord {
  id: string;
  siteName?: string;
  town?: string;
  lat?: number;
  lng?: number;
  startsAt?: string;
  timeZone?: string | null;
}

/** A cancelled row without an id. */
export interface Cancellation {
  siteDayKey: string;
  /** Absent when the row has no valid hours. */
  startTimestamp?: number;
}

/** The validated content of one source. */
export interface ImportBatch<ContentRecord extends ImportRecord = ImportRecord> {
  records: ContentRecord[];
  skippedRows: SkippedRow[];
  notices: string[];
  /** True when the absence of a record does not show that it was deleted. */
  isTruncated?: boolean;
  /** Ids of the cancelled rows that have one. */
  cancelledIds?: string[];
  cancellations?: Cancellation[];
  /** Published news older than this timestamp stays, although the source no longer lists it. */
  retainBefore?: number;
}

export interface ChangeCounts {
  added: number;
  changed: number;
  removed: number;
  unchanged: number;
}

export interface DatabaseAccess {
  /** False without DATABASE_URL. A dry run then works as long as no row needs geocoding. */
  hasDatabase: boolean;
  runWithPool<Result>(
    callback: (pool: Pool, config: { defaultCountryCode: string | null }) => Promise<Result>,
  ): Promise<Result>;
}
