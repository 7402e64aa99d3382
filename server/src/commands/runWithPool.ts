import type { Pool } from 'pg';
import { type Config, loadConfig } from '../config';
import { createPool } from '../database/createPool';

/** Runs a command's `callback` with a pool for DATABASE_URL, and closes the pool afterwards. */
export async function runWithPool<Result>(
  callback: (pool: Pool, config: Config) => Promise<Result>,
): Promise<Result> {
  const config = loadConfig();
  const pool = createPool(config.databaseUrl);
  try {
    return await callback(pool, config);
  } finally {
    await pool.end();
  }
}
