import { loadConfig } from '../server/src/config';

const LOCAL_DATABASE_URL = 'postgres://127.0.0.1:5432/dropby_development';

/** Returns the validated `DATABASE_URL`, or the development database on a local server. */
export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE_URL;
  return loadConfig({ DATABASE_URL: databaseUrl, PGUSER: process.env.PGUSER }).databaseUrl;
}

/** Returns the URL of the database `databaseName` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.toString();
}
