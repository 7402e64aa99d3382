import { expect, it } from 'vitest';
import { createCsv, readContent, readProblems, readRecords } from './support/sources';

async function readIds(content: string, overrides = {}) {
  return (await readRecords(content, overrides)).map((record) => record.id);
}

// Reminders on phones store these ids, so a change of the hash is a breaking change.
const TOWN_HALL_ID = 'test.2762469af7e433496d0a';

it.each([
  ['as written', {}],
  ['at another hour', { hours: '00:30-18:00' }],
  ['in another letter case and spacing', { venue: ' TOWN  HALL ' }],
  [
    'with a start in UTC on the day before',
    { start: '2099-03-01T23:30Z', end: '2099-03-02T05:00Z' },
  ],
])('derives the id from the site, town and local date of a row %s', async (_, row) => {
  expect(await readIds(createCsv(row))).toEqual([`${TOWN_HALL_ID}.1`]);
});

it('keeps the id of the afternoon when the morning is cancelled', async () => {
  const content = createCsv({ status: 'cancelled' }, { hours: '14-18' });

  expect(await readIds(content)).toEqual([`${TOWN_HALL_ID}.2`]);
});

it('merges rows with the same site, town and start, keeping the latest end', async () => {
  const content = createCsv({ hours: '9-12' }, { hours: '9-16' }, { hours: '9-13' });

  expect(await readRecords(content)).toMatchObject([{ endsAt: '2099-03-02T15:00:00Z' }]);
});

it('returns the same records in any row order', async () => {
  const rows = [{ note: 'B' }, { note: 'A' }, { hours: '14-18' }, { venue: 'Library' }];

  expect(await readRecords(createCsv(...rows.toReversed()))).toEqual(
    await readRecords(createCsv(...rows)),
  );
});

it('hashes an id that a link could not contain', async () => {
  expect(await readIds(createCsv({ id: 'a/b?c.d' }))).toEqual([
    expect.stringMatching(/^test\.[0-9a-f]{20}$/),
  ]);
});

it('keeps one of two identical rows with one id', async () => {
  expect(await readContent(createCsv({ id: '7' }, { id: '7' }))).toMatchObject({
    records: [{ id: 'test.7' }],
    skippedRows: [],
  });
});

it('skips different rows with one id', async () => {
  expect(await readProblems(createCsv({ id: '7' }, { id: '7', venue: 'Library' }))).toEqual([
    'row 2: Invalid id: expected a unique value, received "7"',
    'row 3: Invalid id: expected a unique value, received "7"',
  ]);
});
