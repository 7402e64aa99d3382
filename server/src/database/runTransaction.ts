import type { Pool, PoolClient } from 'pg';

/** Commits when `callback` resolves, and rolls back and rethrows when it rejects. */
export async function runTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isClientBroken = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // A failed ROLLBACK must not hide the original error. Closing the connection also rolls back.
    await client.query('ROLLBACK').catch(() => {
      isClientBroken = true;
    });
    throw error;
  } finally {
    client.release(isClientBroken);
  }
}
