import { expect, it, onTestFinished } from 'vitest';
import { searchLocation } from '../../src/geocode/searchLocation';
import { runCli } from '../support/commandLine';
import { createTestDatabase } from '../support/createTestDatabase';
import { writeTemporaryFile } from '../support/writeTemporaryFile';
import { POSTAL_CODES_TEXT } from '../support/geocoderData';

const { url, pool } = await createTestDatabase();

it('finds the city of Valencia after import-gazetteer loads the packaged Spanish towns', async () => {
  await runCli(['import-gazetteer', '--country', 'es'], { DATABASE_URL: url });

  expect(await searchLocation(pool, 'Valencia', 'ES')).toEqual({
    lat: expect.closeTo(39.47),
    lng: expect.closeTo(-0.38),
    label: 'Valencia, Spain',
  });
});

it('prints progress during a long load', async () => {
  const rows = Array.from({ length: 25_001 }, (_, index) => `8,47,${index},"Mühlweg, Süd"`);

  const filePath = writeTemporaryFile(['LON,LAT,NUMBER,STREET', ...rows].join('\r\n'));

  const result = await runCli(['import-addresses', filePath], { DATABASE_URL: url });

  expect(result).toMatchObject({
    exitStatus: 0,
    stderr: 'Read 25000 addresses...\nLoaded 25001 addresses.\n',
  });
});

it('says to migrate when a table is missing', async () => {
  await pool.query('ALTER TABLE postal_codes RENAME TO renamed_postal_codes');
  onTestFinished(() => pool.query('ALTER TABLE renamed_postal_codes RENAME TO postal_codes'));

  const filePath = writeTemporaryFile(POSTAL_CODES_TEXT);

  const result = await runCli(['import-postal-codes', filePath], { DATABASE_URL: url });

  expect(result).toMatchObject({
    exitStatus: 1,
    stderr: expect.stringMatching(/^The database is not migrated .* migrate command first\.\n$/),
  });
});
