import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../support/createTestDatabase';
import { createImporter } from './support/createImporter';
import {
  createCalendar,
  createCsv,
  createRss,
  createRssItem,
  createSiteRows,
} from './support/sources';

const { pool, selectRows } = await createTestDatabase();
const { importContent } = createImporter(pool);

describe('replacing a source', () => {
  it('counts each kind of change', async () => {
    await importContent(createCsv({ id: 'same' }, { id: 'edited' }, { id: 'deleted' }));

    const result = await importContent(
      createCsv({ id: 'same' }, { id: 'edited', note: 'A' }, { id: 'new' }, { id: 'x', lat: '?' }),
    );

    expect(result).toEqual({
      exitStatus: 2,
      log: expect.stringContaining('1 added, 1 changed, 1 removed, 1 unchanged, 1 skipped'),
    });
  });

  it('changes no record or revision when the rows are reordered', async () => {
    const selectState = () => Promise.all([selectRows('events'), selectRows('content_revisions')]);
    await importContent(createCsv(...createSiteRows(3)));
    const expectedState = await selectState();

    await importContent(createCsv(...createSiteRows(3).reverse()));

    expect(await selectState()).toEqual(expectedState);
  });

  it('advances updated_at of changed records only', async () => {
    await importContent(createCsv({ id: 'a' }, { id: 'b' }));

    await importContent(createCsv({ id: 'a', note: "'); --" }, { id: 'b' }));

    const [changedEvent, unchangedEvent] = await selectRows('events');
    expect(changedEvent.updated_at.getTime()).toBeGreaterThan(unchangedEvent.updated_at.getTime());
  });

  it('increments the revision when it only removes a record', async () => {
    await importContent(createCsv({ id: 'a' }, { id: 'b' }));
    const [previous] = await selectRows('content_revisions');

    await importContent(createCsv({ id: 'a' }));

    const [current] = await selectRows('content_revisions');
    expect(current.revision - previous.revision).toBe(1);
  });

  it('leaves the records of another source with the same ids', async () => {
    await importContent(createCsv({ id: '1' }, { id: '2' }), { source: 'north' });

    await importContent(createCsv({ id: '1' }), { source: 'south' });

    expect((await selectRows('events')).map(({ id }) => id)).toEqual([
      'north.1',
      'north.2',
      'south.1',
    ]);
  });

  it('stores exactly one of several concurrent imports', async () => {
    const towns = ['Ulm', 'Bonn', 'Kiel', 'Jena'];

    await Promise.all(
      towns.map((town) =>
        importContent(createCsv(...createSiteRows(200, { town })), { allowMassDeletion: true }),
      ),
    );

    const storedTowns = (await selectRows('events')).map(({ town }) => town);
    expect(storedTowns).toEqual(Array(200).fill(storedTowns[0]));
  });

  it('keeps news older than the feed and removes a withdrawn item', async () => {
    const items = ['Old', 'Kept', 'Withdrawn'].map((title, index) =>
      createRssItem(title, index + 1),
    );
    await importContent(createRss(...items), { kind: 'news' });

    await importContent(createRss(items[1]), { kind: 'news' });

    expect(await selectRows('news_items')).toMatchObject([{ title: 'Kept' }, { title: 'Old' }]);
  });
});

describe('the events of one site and day', () => {
  const createRows = (...ranges: string[]) => createCsv(...ranges.map((hours) => ({ hours })));
  const createRowWithId = (...ranges: string[]) => createCsv({ id: '7', hours: ranges.join() });

  async function selectAfternoonId() {
    const { rows } = await pool.query(`SELECT id FROM events WHERE ends_at = '2099-03-02T17:00Z'`);
    return rows[0].id;
  }

  describe.each([
    ['rows without an id', createRows],
    ['one row with an id', createRowWithId],
  ])('in %s', (_, createContent) => {
    it.each([
      ['the morning is deleted', ['9-12', '14-18'], ['14-18']],
      ['a morning is added', ['14-18'], ['9-12', '14-18']],
      ['its start changes', ['9-12', '14-18'], ['9-12', '15-18']],
    ])('keep the id of the afternoon when %s', async (_, previousRanges, ranges) => {
      await importContent(createContent(...previousRanges));
      const expectedId = await selectAfternoonId();

      await importContent(createContent(...ranges));

      expect(await selectAfternoonId()).toBe(expectedId);
    });

    it('do not change in the import that follows an added morning', async () => {
      await importContent(createContent('14-18'));
      await importContent(createContent('9-12', '14-18'));

      const { log } = await importContent(createContent('9-12', '14-18'));

      expect(log).toContain('0 added, 0 changed, 0 removed, 2 unchanged');
    });
  });

  it('keep the id of a moved afternoon beside a morning that was added and cancelled', async () => {
    await importContent(createRows('14-18'));
    const expectedId = await selectAfternoonId();
    await importContent(createRows('9-12', '14-18'));

    await importContent(createCsv({ hours: '9-12', status: 'cancelled' }, { hours: '15-18' }));

    expect(await selectAfternoonId()).toBe(expectedId);
  });
});

describe('a renamed site', () => {
  it.each([{ venue: 'Tow Hall' }, { town: 'Ulmm' }])('keeps its id with %j', async (row) => {
    await importContent(createCsv({}));

    const { log } = await importContent(createCsv(row));

    expect(log).toContain('0 added, 1 changed, 0 removed');
  });

  it.each([{ hours: '10-14' }, { lat: '48.401' }])(
    'keeps its id through a later change to %j',
    async (row) => {
      await importContent(createCsv({ venue: 'Tow Hall' }));
      const [{ id: expectedId }] = await selectRows('events');
      await importContent(createCsv({}));

      await importContent(createCsv(row));

      expect(await selectRows('events')).toMatchObject([{ id: expectedId }]);
    },
  );

  it.each([
    ['another position', [{ venue: 'Library', lat: '48.5' }]],
    ['an id of its own', [{ venue: 'Library', id: '7' }]],
    ['a cancelled predecessor', [{ venue: 'Library' }, { status: 'cancelled' }]],
  ])('is a new event when it has %s', async (_, rows) => {
    await importContent(createCsv({}));

    const { log } = await importContent(createCsv(...rows));

    expect(log).toContain('1 added, 0 changed, 1 removed');
  });

  it('does not take the id of a skipped row at its position', async () => {
    await importContent(createCsv({}));

    const { log } = await importContent(createCsv({ hours: '9-' }, { venue: 'Library' }));

    expect(log).toContain('1 added, 0 changed, 0 removed');
  });

  it('does not change in the next import when other renamed sites share its position', async () => {
    const renamedContent = createCsv(...[...'ABCDE'].map((venue) => ({ venue })));
    await importContent(createCsv(...createSiteRows(5)));
    await importContent(renamedContent);

    const { log } = await importContent(renamedContent);

    expect(log).toContain('0 added, 0 changed, 0 removed, 5 unchanged');
  });
});

describe('a typing error', () => {
  const AFTERNOON = { hours: '14-18' };

  it.each([
    ['in a row with an id', { id: 'a' }, { venue: 'Tow Hall', date: 'soon' }],
    ['in a row with an id and two ranges', { id: 'a', hours: '9-11 12-13' }, { hours: '9-' }],
    ['in the morning row of a site', {}, { hours: '9;00-13:00' }],
    ['in the date of a row without an id', { date: '2099-04-01' }, { date: '2099-04-41' }],
    ['that leaves a town unresolved', {}, { town: 'Ulmm', lat: '', lng: '' }],
  ])('%s leaves the published events', async (_, row, typingError) => {
    await importContent(createCsv(row, AFTERNOON));
    const expectedEvents = await selectRows('events');

    const { exitStatus } = await importContent(createCsv({ ...row, ...typingError }, AFTERNOON));

    expect(exitStatus).toBe(2);
    expect(await selectRows('events')).toEqual(expectedEvents);
  });

  it('does not retain an event that is cancelled in its site name', async () => {
    const nextDay = { date: '2099-03-03' };
    await importContent(createCsv({}, nextDay));

    await importContent(createCsv({ venue: 'Town Hall - cancelled' }, { ...nextDay, hours: '9-' }));

    expect(await selectRows('events')).toMatchObject([
      { starts_at: new Date('2099-03-03T08:00Z') },
    ]);
  });

  it('does not retain the events of a site with the same name in another town', async () => {
    await importContent(createCsv({}, { town: 'Bonn' }, { venue: 'Library' }));

    await importContent(createCsv({ hours: '?' }, { venue: 'Library' }));

    expect(await selectRows('events')).toMatchObject([{ town: 'Ulm' }, { town: 'Ulm' }]);
  });

  it('in a recurring event leaves all its instances', async () => {
    const options = { startDate: '2099-01-01', defaultValues: { town: 'Ulm' } };
    const single = ['UID:b', 'DTSTART:20990302T090000Z', 'DURATION:PT4H'];
    const series = ['UID:a', 'DTSTART:20990302T090000Z', 'RRULE:FREQ=DAILY;COUNT=3'];
    await importContent(createCalendar([single, [...series, 'DURATION:PT4H']]), options);

    const { log } = await importContent(
      createCalendar([single, [...series, 'DURATION:4']]),
      options,
    );

    expect(log).toContain('0 removed, 4 unchanged, 1 skipped');
  });
});
