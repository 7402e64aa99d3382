import { beforeAll, describe, expect, it } from 'vitest';
import { createImportGeocoder } from '../../src/geocode/createImportGeocoder';
import { createTestDatabase } from '../support/createTestDatabase';
import { loadGeocoderData } from '../support/geocoderData';

const { pool } = await createTestDatabase();
const EMPTY_QUERY = { address: null, postalCode: null, town: null };

beforeAll(() => loadGeocoderData(pool));

async function locateEvent(query, defaultCountryCode = null) {
  const geocoder = createImportGeocoder(pool, defaultCountryCode);
  const [result] = await geocoder.locateEvents([{ ...EMPTY_QUERY, ...query }]);
  return result;
}

describe('locateEvents', () => {
  it('locates a town approximately', async () => {
    expect(await locateEvent({ address: 'Sports hall', town: 'WINTERTHUR' })).toEqual({
      status: 'resolved',
      town: 'Winterthur',
      lat: 47.5,
      lng: 8.72,
      isApproximate: true,
    });
  });

  it('locates a loaded address exactly', async () => {
    expect(await locateEvent({ address: 'Marienplatz 8', town: 'Munich' })).toMatchObject({
      lat: 48.1371,
      lng: 11.5751,
      isApproximate: false,
    });
  });

  it.each([
    { address: 'Festhalle, Saal 2, Schulstraße 4, 74235 Erlenbach' },
    { address: 'Festhalle\nSchulstraße 4\nD-74235 Erlenbach\nDeutschland' },
    { address: 'Schulstraße 4, 74235 Erlenbach', town: 'Erlenbach' },
    { postalCode: '74235', town: 'Erlenbach' },
    { postalCode: '74235', town: 'Unlisted hamlet' },
    { postalCode: '74235', address: 'Festhalle' },
  ])('locates %j by its postal code', async (query) => {
    expect(await locateEvent(query)).toEqual({
      status: 'resolved',
      town: 'Erlenbach',
      lat: 49.1725,
      lng: 9.2683,
      isApproximate: true,
    });
  });

  it('keeps the name that the text uses for the town', async () => {
    expect(await locateEvent({ address: 'Olympiapark, München' })).toMatchObject({
      town: 'München',
    });
  });

  it.each([
    ['El Boalo', 40.72],
    ['Cabrera, La', 40.86],
  ])('accepts the article in "%s"', async (town, expectedLatitude) => {
    expect(await locateEvent({ town })).toMatchObject({ lat: expectedLatitude });
  });

  it("prefers a town's own name to a smaller town's alternate name", async () => {
    expect(await locateEvent({ town: 'Valdemorillo' })).toMatchObject({ lat: 40.5 });
  });

  it("does not take the province after a town for the province's capital", async () => {
    expect(
      await locateEvent({ address: 'Calle Mayor 1, 03501 Benidorm, Alicante, España' }),
    ).toMatchObject({ town: 'Benidorm' });
  });

  it('lists the candidates of an ambiguous town', async () => {
    expect(await locateEvent({ town: 'Baden' })).toEqual({
      status: 'unresolved',
      reason: expect.stringContaining(
        '"Baden" is ambiguous (Baden, Lower Austria, AT; Baden, Aargau, CH)',
      ),
    });
  });

  it('accepts a listed candidate as the town', async () => {
    expect(await locateEvent({ town: 'Baden, Aargau, CH' })).toMatchObject({ lat: 47.47 });
  });

  it('considers only the default country', async () => {
    expect(await locateEvent({ town: 'Baden' }, 'CH')).toMatchObject({ lat: 47.47 });
  });

  it('reports a postal code that contradicts the town', async () => {
    expect(await locateEvent({ postalCode: '74235', town: 'Munich' })).toEqual({
      status: 'unresolved',
      reason: 'postal code "74235" is not in or near Munich, Bavaria, DE',
    });
  });

  it('uses the town when it has two distant streets of that name', async () => {
    expect(await locateEvent({ address: 'Schulweg 3', town: 'Zürich' })).toMatchObject({
      lat: 47.37,
      isApproximate: true,
    });
  });

  it('selects between streets of one name by postal code', async () => {
    expect(await locateEvent({ address: 'Schulweg 3, 8050 Zürich' })).toMatchObject({
      lat: 47.4112,
      isApproximate: false,
    });
  });

  it.each([
    { town: 'Wintertur' },
    { town: 'Unlisted village, Madrid' },
    { town: 'Unlisted village', address: 'Hotel, Madrid' },
    { address: 'Avenida de Madrid' },
    { address: 'Rathaus' },
    {},
  ])('makes no guess for %j', async (query) => {
    expect(await locateEvent(query)).toMatchObject({ status: 'unresolved' });
  });

  it('returns results in input order', async () => {
    const queries = ['Vienna', 'Nowhere', 'Madrid'].map((town) => ({ ...EMPTY_QUERY, town }));

    const results = await createImportGeocoder(pool, null).locateEvents(queries);

    expect(results.map((result) => result.town)).toEqual(['Vienna', undefined, 'Madrid']);
  });
});

describe('findNearestTowns', () => {
  const { findNearestTowns } = createImportGeocoder(pool, null);

  it('returns the town instead of a nearer district', async () => {
    expect(await findNearestTowns([{ lat: 47.372, lng: 8.545 }])).toEqual(['Zürich']);
  });

  it('returns null at the index of a position far from any town', async () => {
    const positions = [
      { lat: 0, lng: 0 },
      { lat: 40.4, lng: -3.7 },
    ];

    expect(await findNearestTowns(positions)).toEqual([null, 'Madrid']);
  });
});
