import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { applyMigrations } from '../server/src/database/applyMigrations';
import { getDatabaseUrl, replaceDatabaseName } from './databaseUrl.mts';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs `sql` in the `postgres` maintenance database of the development server. */
export async function queryMaintenanceDatabase(
  sql: string,
  parameters: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(getDatabaseUrl(), 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}" ` +
        `(${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

/** Creates an empty, migrated database for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `dropby_temporary_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await queryMaintenanceDatabase(`CREATE DATABASE ${databaseName}`);
  await applyMigrations(url);
  return {
    url,
    drop: async () => {
      await queryMaintenanceDatabase(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
