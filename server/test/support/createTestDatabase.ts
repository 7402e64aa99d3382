import { afterAll, beforeEach } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/temporaryDatabase.mts';
import { createPool } from '../../src/database/createPool';

/** Creates a migrated database for one test file. Its content is deleted before each test. */
export async function createTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const pool = createPool(url);
  afterAll(async () => {
    await pool.end();
    await drop();
  });

  async function deleteRows(...tables) {
    await pool.query(tables.map((table) => `DELETE FROM ${table}`).join('; '));
  }

  async function selectRows(table) {
    return (await pool.query(`SELECT * FROM ${table} ORDER BY ${table}`)).rows;
  }

  beforeEach(() => deleteRows('events', 'news_items', 'info_articles', 'sources'));
  return { url, pool, deleteRows, selectRows };
}
