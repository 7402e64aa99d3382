import { beforeAll, expect, it } from 'vitest';
import { loadGazetteer } from '../../src/geocode/load/loadGazetteer';
import { createTestDatabase } from '../support/createTestDatabase';
import { loadText } from '../support/geocoderData';
import { createImporter } from './support/createImporter';
import { createCalendar, createCsv } from './support/sources';

const { pool, selectRows } = await createTestDatabase();
const { importContent } = createImporter(pool);

const NO_COORDINATES = { lat: '', lng: '' };
const GAZETTEER_LINES = [
  '1|Ulm|Ulm||48.39|9.98|P|PPL|DE||01||||120000||||',
  '2|Neustadt|Neustadt||49.35|8.13|P|PPL|DE||08||||20000||||',
  '3|Neustadt|Neustadt||54.1|10.81|P|PPL|DE||10||||15000||||',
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
