import pg from 'pg';
import { applyMigrations } from '../server/src/database/applyMigrations';
import { importSampleRecords, runCli } from './runCli.mts';
import { createSampleEvents } from './sampleContent/events.mts';
import { SAMPLE_INFO_ARTICLES } from './sampleContent/info.mts';
import { createSampleNews } from './sampleContent/news.mts';
import { SAMPLE_COUNTRY_CODE } from './sampleContent/sites.mts';
import { queryMaintenanceDatabase } from './temporaryDatabase.mts';

/** Creates the database named in `databaseUrl` unless it exists, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryMaintenanceDatabase(
    'SELECT FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await queryMaintenanceDatabase(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
  await applyMigrations(databaseUrl);
}

export async function importSampleContent(
  databaseUrl: string,
  imageBaseUrl: string,
): Promise<void> {
  const now = new Date();
  await Promise.all([
    runCli(databaseUrl, ['import-gazetteer', '--country', SAMPLE_COUNTRY_CODE]),
    importSampleRecords(databaseUrl, 'events', createSampleEvents(now)),
    importSampleRecords(databaseUrl, 'news', createSampleNews(now, imageBaseUrl)),
    importSampleRecords(databaseUrl, 'info', SAMPLE_INFO_ARTICLES),
  ]);
}
