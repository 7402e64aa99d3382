import { beforeAll, describe, expect, it } from 'vitest';
import { searchLocation } from '../../src/geocode/searchLocation';
import { createTestDatabase } from '../support/createTestDatabase';
import { loadGeocoderData } from '../support/geocoderData';
import { insertEvents } from '../support/insertContent';

const { pool } = await createTestDatabase();

beforeAll(() => loadGeocoderData(pool));

async function findLabel(text, defaultCountryCode = null) {
  return (await searchLocation(pool, text, defaultCountryCode))?.label;
}

describe('town names', () => {
  it.each(['Zürich', ' ZURICH ', 'Zuerich', 'Zu\u0308rich', 'Zurigo', 'Цюрих'])(
    'finds Zürich by "%s"',
    async (text) => {
      expect(await searchLocation(pool, text, null)).toEqual({
        lat: 47.37,
        lng: 8.55,
        label: 'Zürich, Switzerland',
      });
    },
  );

  it.each(['St. Gallen', 'St.Gallen', 'saint-gallen'])(
    'finds Sankt Gallen by "%s"',
    async (text) => {
      expect(await findLabel(text)).toBe('Sankt Gallen, Switzerland');
    },
  );

  it('prefers the larger of two towns with one name', async () => {
    expect(await findLabel('Baden')).toBe('Baden, Lower Austria, Austria');
  });

  it('prefers a smaller town in the default country', async () => {
    expect(await findLabel('Baden', 'CH')).toBe('Baden, Aargau, Switzerland');
  });

  it.each([
    ['Springfield, IL', 'Springfield, Illinois, United States'],
    ['springfield illinois usa', 'Springfield, Illinois, United States'],
    ['Baden, Schweiz', 'Baden, Aargau, Switzerland'],
    ['London, Ontario', 'London, Ontario, Canada'],
    ['London, ON N6A 4L9', 'London, Ontario, Canada'],
    ['London, ON, Canada', 'London, Ontario, Canada'],
    ['München, Bayern', 'Munich, Bavaria, Germany'],
  ])('reads the region or country in "%s"', async (text, expectedLabel) => {
    expect(await findLabel(text)).toBe(expectedLabel);
  });

  it('does not take a region code for a village of that name', async () => {
    expect(await findLabel('London, ON', 'CA')).toBe('London, Ontario, Canada');
  });

  it('finds a city of the default country before an unknown district', async () => {
    expect(await findLabel('Zürich Oerlikon', 'CH')).toBe('Zürich, Switzerland');
  });

  it('finds a village that only the postal code file lists', async () => {
    expect(await findLabel('Barmelweid')).toBe('Barmelweid, Switzerland');
  });

  it.each(['Wint', 'Wintertur', 'Vinterthur', 'Wintrethur', 'Wintertuhrr', 'Wintertur ZH'])(
    'finds Winterthur by the prefix or near spelling "%s"',
    async (text) => {
      expect(await findLabel(text)).toBe('Winterthur, Zurich, Switzerland');
    },
  );
});

describe('postal codes', () => {
  it.each(['8050', 'CH-8050', '8050 Zurigo', 'Zürich 8050'])('locates "%s"', async (text) => {
    expect(await searchLocation(pool, text, null)).toEqual({
      lat: 47.4108,
      lng: 8.5446,
      label: '8050 Zürich, Switzerland',
    });
  });

  it.each(['SW1A 1AA', 'sw1a1aa'])('finds the area of the British code "%s"', async (text) => {
    expect(await findLabel(text)).toBe('SW1A Westminster, United Kingdom');
  });

  it('selects the named one of the villages that share a code', async () => {
    expect(await findLabel('01945 Kroppen')).toBe('01945 Kroppen, Germany');
  });

  it('prefers the named town to the same code in another country', async () => {
    expect(await findLabel('1010 Wien', 'CH')).toBe('Vienna, Austria');
  });
});

describe('streets', () => {
  it.each([
    'Bahnhofstrasse 12a, Zürich',
    'bahnhofstr. 12 A zurich',
    'Bahnhofstraße 12a 8001 Zürich',
    'Zürich, Bahnhofstrasse 12a',
  ])('locates the house at "%s"', async (text) => {
    expect(await searchLocation(pool, text, null)).toEqual({
      lat: 47.3702,
      lng: 8.5392,
      label: 'Bahnhofstrasse 12a, Zürich',
    });
  });

  it('finds an address without a town in the town beside it', async () => {
    expect(await findLabel('100 Main St, Springfield, IL')).toBe('100 Main Street, Springfield');
  });

  it('labels an unknown house number with the street only', async () => {
    expect(await findLabel('Bahnhofstrasse 55, Zürich')).toBe('Bahnhofstrasse, Zürich');
  });

  it('returns the town when only a neighbouring town has the street', async () => {
    expect(await findLabel('Bahnhofstrasse 1, Winterthur')).toBe('Winterthur, Zurich, Switzerland');
  });

  const eventSite = { address: 'Turnerstrasse 1', town: 'Winterthur', lat: 47.501, lng: 8.725 };

  it("finds a street by an event's address", async () => {
    await insertEvents(pool, [eventSite]);

    expect(await searchLocation(pool, 'Turnerstr. 7, Winterthur', null)).toEqual({
      lat: 47.501,
      lng: 8.725,
      label: 'Turnerstrasse 1, Winterthur',
    });
  });

  it('ignores the address of an event with an approximate location', async () => {
    await insertEvents(pool, [{ ...eventSite, isLocationApproximate: true }]);

    expect(await findLabel('Turnerstr. 7, Winterthur')).toBe('Winterthur, Zurich, Switzerland');
  });
});

it.each([
  'qwertzuiop',
  '?!',
  '%',
  'Z_r_c_',
  "'; DROP TABLE towns; --",
  '9999999',
  'donate',
  'Wein',
  'zwrykh',
  'where can I give blood',
  'Calle de Madrid',
  '1500 Broadway',
  '8001 Main St',
  'AT-8001',
  'Madrid, Germany',
  '1 Main St, Nowhereville, USA',
])('returns no guess for "%s"', async (text) => {
  expect(await searchLocation(pool, text, 'CH')).toBeNull();
});
