import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startCli } from '../support/commandLine';
import { createTestDatabase } from '../support/createTestDatabase';
import { writeTemporaryFile } from '../support/writeTemporaryFile';
import { createImporter } from './support/createImporter';
import { startSourceServer } from './support/startSourceServer';
import { createCalendar, createCsv, createSiteRows } from './support/sources';

const { url, pool, selectRows } = await createTestDatabase();
const { importContent, importLocation } = createImporter(pool);

describe('the deletion guard', () => {
  it.each([
    [11, 5, 11],
    [12, 6, 6],
    [5, 0, 0],
  ])('with %i published and %i listed events leaves %i', async (published, listed, expected) => {
    await importContent(createCsv(...createSiteRows(published)));

    await importContent(createCsv(...createSiteRows(listed)));

    expect(await selectRows('events')).toHaveLength(expected);
  });

  it('is overridden by --allow-mass-deletion', async () => {
    await importContent(createCsv(...createSiteRows(10)));

    await importContent(createCsv(), { allowMassDeletion: true });

    expect(await selectRows('events')).toEqual([]);
  });

  it.each([{ status: 'cancelled' }, { status: 'cancelled', hours: '' }, { hours: 'CANCELLED' }])(
    'does not count events cancelled with %j',
    async (row) => {
      await importContent(createCsv(...createSiteRows(10)));

      const { log } = await importContent(createCsv(...createSiteRows(10, row)));

      expect(log).toContain('10 removed');
    },
  );

  it('does not count events cancelled in their site name', async () => {
    await importContent(createCsv(...createSiteRows(10)));
    const rows = createSiteRows(10).map(({ venue }) => ({ venue: `${venue} - cancelled` }));

    const { log } = await importContent(createCsv(...rows));

    expect(log).toContain('10 removed');
  });

  it('does not count cancelled events of renamed sites', async () => {
    await importContent(createCsv(...createSiteRows(10, { town: 'Ulmm' })));
    await importContent(createCsv(...createSiteRows(10)));

    const { log } = await importContent(createCsv(...createSiteRows(10, { status: 'cancelled' })));

    expect(log).toContain('10 removed');
  });

  it('counts events of sites that are cancelled on another day', async () => {
    await importContent(createCsv(...createSiteRows(10)));
    const rows = createSiteRows(10, { date: '2099-03-03', hours: 'cancelled' });

    const { log } = await importContent(createCsv(...rows));

    expect(log).toContain("would remove 10 of the source's 10 upcoming events");
  });

  it('does not count past events', async () => {
    await importContent(createCsv({}, ...createSiteRows(10, { date: '2020-03-02' })));

    const { log } = await importContent(createCsv({}));

    expect(log).toContain('10 removed');
  });

  it('applies to articles', async () => {
    const articles = [...'abcdef'].map((id) => ({ id, title: id, category: 'who' }));
    await importContent(JSON.stringify(articles), { kind: 'info' });

    expect(await importContent('[]', { kind: 'info' })).toEqual({
      exitStatus: 1,
      log: expect.stringContaining("6 of the source's 6 articles; pass --allow-mass-deletion"),
    });
  });
});

describe('a CSV file that ends within a row', () => {
  const COMPLETE_CSV = `${createCsv({})}\nLibrary,Ulm,48.4,9.99,2099-03-03,9-13\n`;
  const TRUNCATED_CSV = `${createCsv({})}\nLibr`;

  it('is refused when it would remove an upcoming event', async () => {
    await importContent(COMPLETE_CSV);

    expect(await importContent(TRUNCATED_CSV)).toEqual({
      exitStatus: 1,
      log: expect.stringContaining('may be truncated, and lacks 1 of its upcoming events'),
    });
  });

  it('removes the event with --allow-mass-deletion', async () => {
    await importContent(COMPLETE_CSV);

    await importContent(TRUNCATED_CSV, { allowMassDeletion: true });

    expect(await selectRows('events')).toMatchObject([{ site_name: 'Town Hall' }]);
  });
});

describe('published content and the time of the last import', () => {
  const selectState = () => Promise.all(['events', 'sources', 'content_revisions'].map(selectRows));

  async function publishEvent() {
    await importContent(createCsv({}));
    return selectState();
  }

  it.each([
    ['an empty file', ' \n', 'The source is empty'],
    ['truncated JSON', '[{"id":"a"},', 'JSON is invalid or truncated'],
    ['a truncated calendar', createCalendar([['UID:a']]).slice(0, -8), 'calendar is truncated'],
    ['a login page', '<!DOCTYPE html><html><form>Sign in</form></html>', 'login page'],
    ['a file without a valid row', '[{"message":"Try again"}]', 'no valid row'],
  ])('stay after %s', async (_, content, expectedMessage) => {
    const expectedState = await publishEvent();

    const result = await importContent(content);

    expect(result).toEqual({ exitStatus: 1, log: expect.stringContaining(expectedMessage) });
    expect(await selectState()).toEqual(expectedState);
  });

  it('stay after HTTP status 500', async () => {
    const expectedState = await publishEvent();
    const origin = await startSourceServer((_, response) => response.writeHead(500).end('[]'));

    const result = await importLocation(origin);

    expect(result).toEqual({ exitStatus: 1, log: expect.stringContaining('HTTP status 500') });
    expect(await selectState()).toEqual(expectedState);
  });

  it('stay after an import is killed between its writes and its commit', async () => {
    const expectedState = await publishEvent();
    // The import writes to sources last, so it waits here with its other changes made.
    const lockHolder = await pool.connect();
    onTestFinished(() => lockHolder.release(true));
    await lockHolder.query('BEGIN; LOCK TABLE sources');
    const path = writeTemporaryFile(createCsv(...createSiteRows(3)));
    const child = startCli(['import', 'events', path, '--source', 'test', '--time-zone', 'UTC'], {
      DATABASE_URL: url,
    });
    const blockedQuery =
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
    await expect.poll(async () => (await lockHolder.query(blockedQuery)).rowCount).toBe(1);

    child.kill('SIGKILL');
    await once(child, 'exit');
    await lockHolder.query('ROLLBACK');
    // Waits until the transaction of the killed import has ended.
    await lockHolder.query('SELECT FROM content_revisions FOR UPDATE');

    expect(await selectState()).toEqual(expectedState);
  });
});
