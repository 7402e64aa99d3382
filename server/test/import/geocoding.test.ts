import { beforeAll, describe, expect, it } from 'vitest';
import { loadGazetteer } from '../../src/geocode/load/loadGazetteer';
import { runCli } from '../support/commandLine';
import { createTestDatabase } from '../support/createTestDatabase';
import { loadText } from '../support/geocoderData';
import { writeTemporaryFile } from '../support/writeTemporaryFile';
import { createImporter } from './support/createImporter';
import { createCalendar, createCsv } from './support/sources';

const { url, pool, selectRows } = await createTestDatabase();
const { importContent } = createImporter(pool);

const NO_COORDINATES = { lat: '', lng: '' };
const GAZETTEER_LINES = [
  '1|Ulm|Ulm||48.39|9.98|P|PPL|DE||01||||120000||||',
  '2|Neustadt|Neustadt||49.35|8.13|P|PPL|DE||08||||20000||||',
  '3|Neustadt|Neustadt||54.1|10.81|P|PPL|DE||10||||15000||||',
  '4|Tanta|Tanta||30.79|31|P|PPL|EG||05||||400000||||',
];

beforeAll(() => loadText(loadGazetteer, pool, GAZETTEER_LINES.join('\n').replaceAll('|', '\t')));

it.each([NO_COORDINATES, { lat: '0', lng: '0' }])(
  'locates an event with %j at its town',
  async (row) => {
    await importContent(createCsv(row));

    expect(await selectRows('events')).toMatchObject([
      { lat: 48.39, lng: 9.98, is_location_approximate: true },
    ]);
  },
);

it('takes an empty town from the address', async () => {
  await importContent(createCsv({ ...NO_COORDINATES, town: '', address: 'Marktplatz 1, Ulm' }));

  expect(await selectRows('events')).toMatchObject([{ town: 'Ulm' }]);
});

it('takes an empty town from the coordinates', async () => {
  await importContent(createCsv({ town: '' }));

  expect(await selectRows('events')).toMatchObject([
    { town: 'Ulm', lat: 48.4, is_location_approximate: false },
  ]);
});

it("geocodes a relocated instance instead of taking its series' coordinates", async () => {
  const times = ['UID:a', 'DTSTART:20990302T090000Z', 'DURATION:PT4H'];
  const override = [...times, 'RECURRENCE-ID:20990302T090000Z', 'LOCATION:Library\\, Ulm'];
  const content = createCalendar(
    [[...times, 'RRULE:FREQ=DAILY;COUNT=1']],
    ['BEGIN:VEVENT', ...override, 'END:VEVENT'],
  );

  await importContent(content, { startDate: '2099-01-01' });

  expect(await selectRows('events')).toMatchObject([{ lat: 48.39, lng: 9.98 }]);
});

it.each([
  ['a misspelled town', { ...NO_COORDINATES, town: 'Ulmm' }, /Skipped row 2: .*town.*"Ulmm"/],
  ['an ambiguous town', { ...NO_COORDINATES, town: 'Neustadt' }, /Skipped row 2: .*"Neustadt"/],
  ['coordinates far from any town', { town: '', lat: '-40' }, /no loaded town is near -40, 9.99/],
])('reports %s', async (_, row, expectedMessage) => {
  expect((await importContent(createCsv(row))).log).toMatch(expectedMessage);
});

describe('swapped coordinates', () => {
  const SWAPPED = { lat: '9.99', lng: '48.4' };

  it('are reported by a dry run', async () => {
    const path = writeTemporaryFile(createCsv(SWAPPED));

    const { stderr } = await runCli(['import', 'events', path, '--dry-run', '--time-zone', 'UTC'], {
      DATABASE_URL: url,
    });

    expect(stderr).toContain(
      'Skipped row 2: Invalid lat and lng: 9.99, 48.4 is far from "Ulm", but 48.4, 9.99 is near it; swap them',
    );
  });

  it.each([
    ['one of several towns with its name', { town: 'Neustadt', lat: '10.8', lng: '54.1' }],
    ['the town in its address', { ...SWAPPED, town: '', address: 'Marktplatz 1, Ulm' }],
  ])('are reported for a row at %s', async (_, row) => {
    const { log } = await importContent(createCsv(row));

    expect(log).toContain('Skipped row 2: Invalid lat and lng');
  });

  it('leave the published position', async () => {
    await importContent(createCsv({ id: 'a' }));

    await importContent(createCsv({ id: 'a', ...SWAPPED }, { id: 'b' }));

    expect(await selectRows('events')).toMatchObject([
      { id: 'test.a', lat: 48.4, lng: 9.99 },
      { id: 'test.b' },
    ]);
  });

  it.each([
    ['an unknown town', 'Kleindorf', 9.99, 48.4],
    ['an unknown village with the name of a distant town', 'Ulm', 47.43, -111.51],
    ['a town that both orders are near', 'Tanta', 31, 30.79],
  ])('are not assumed for %s', async (_, town, lat, lng) => {
    await importContent(createCsv({ town, lat: String(lat), lng: String(lng) }));

    expect(await selectRows('events')).toMatchObject([{ lat, lng }]);
  });
});
