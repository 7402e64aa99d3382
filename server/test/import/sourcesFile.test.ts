import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { readSourcesFile } from '../../src/import/readSourcesFile';
import { writeTemporaryFile } from '../support/writeTemporaryFile';
import { readContent } from './support/sources';

const EXAMPLES_DIRECTORY = join(import.meta.dirname, '../../../docs/examples');
const TEMPLATE_PATH = join(EXAMPLES_DIRECTORY, 'events-template.csv');
const ENTRY = { kind: 'events', source: 'drives', location: 'drives.csv' };

it('resolves the relative location in the documented example against that file', async () => {
  const sources = await readSourcesFile(join(EXAMPLES_DIRECTORY, 'sources.json'));

  expect(sources.map((source) => source.location)).toContain(TEMPLATE_PATH);
});

it('reads every row and column of the documented CSV template', async () => {
  expect(await readContent(readFileSync(TEMPLATE_PATH))).toMatchObject({
    records: [{ id: 'test.101' }, { id: 'test.102' }, { id: 'test.102.2' }],
    cancelledIds: ['test.103'],
    skippedRows: [],
    notices: [],
  });
});

it.each([
  [{ sources: [] }, 'expected an array of sources'],
  [[], 'expected at least one source'],
  [[ENTRY, ENTRY], 'entry 2, source: expected a unique name among the events sources'],
  [[{ ...ENTRY, timezone: 'UTC' }], 'entry 1: Unrecognized key: "timezone"'],
  [[{ ...ENTRY, kind: 'drives' }], 'kind: expected events, news or info, received "drives"'],
  [[{ ...ENTRY, source: 'a.b' }], /source: expected a name .* received "a.b"/],
  [[{ ...ENTRY, encoding: 'ansi' }], /encoding: .* received "ansi"/],
  [[{ ...ENTRY, startDate: '2027-02-30' }], /startDate: .* received "2027-02-30"/],
  [[{ ...ENTRY, columns: { city: 'Ort' } }], /columns: expected one of the fields .* "city"/],
])('refuses %j', async (sources, expectedMessage) => {
  const path = writeTemporaryFile(JSON.stringify(sources));

  await expect(readSourcesFile(path)).rejects.toThrow(expectedMessage);
});

it('does not quote the text around a syntax error', async () => {
  const path = writeTemporaryFile('[{ "location": "https://calendar.example/?key=secret" },]');

  await expect(readSourcesFile(path)).rejects.toThrow(/Unexpected token '\]'$/);
});
