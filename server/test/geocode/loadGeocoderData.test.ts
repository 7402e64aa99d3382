import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { loadAddresses } from '../../src/geocode/load/loadAddresses';
import { loadGazetteer } from '../../src/geocode/load/loadGazetteer';
import { loadPostalCodes } from '../../src/geocode/load/loadPostalCodes';
import { createTestDatabase } from '../support/createTestDatabase';
import {
  ADDRESSES_TEXT,
  GAZETTEER_TEXT,
  loadText,
  POSTAL_CODES_TEXT,
} from '../support/geocoderData';

const { pool, deleteRows, selectRows } = await createTestDatabase();

beforeEach(() => deleteRows('towns', 'town_names', 'postal_codes', 'addresses'));

describe.each([
  { table: 'towns', load: loadGazetteer, text: GAZETTEER_TEXT, rowCount: 26 },
  { table: 'postal_codes', load: loadPostalCodes, text: POSTAL_CODES_TEXT, rowCount: 8 },
  { table: 'addresses', load: loadAddresses, text: ADDRESSES_TEXT, rowCount: 7 },
])('loading $table', ({ table, load, text, rowCount }) => {
  let cleanRows;

  beforeEach(async () => {
    await loadText(load, pool, text);
    cleanRows = await selectRows(table);
  });

  it('stores each row once when the file is loaded again', async () => {
    await loadText(load, pool, text);

    expect(await selectRows(table)).toHaveLength(rowCount);
  });

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF line endings', text.replaceAll('\n', '\r\n')],
    ['mixed line endings', text.replace('\n', '\r\n')],
    ['empty lines', `\n${text.replaceAll('\n', '\n\n')}`],
    ['UTF-16 encoding', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['decomposed accents', text.normalize('NFD')],
  ])('reads a file with %s like the clean one', async (_name, content) => {
    await deleteRows(table);

    await loadText(load, pool, content);

    expect(await selectRows(table)).toEqual(cleanRows);
  });

  it.each([
    ['an empty file', '', /has no|expected an OpenAddresses CSV header/],
    ['an HTML page', '<!doctype html>\n<title>Not found</title>', /GeoNames|OpenAddresses/],
    ['CR line endings', text.replaceAll('\n', '\r'), /expected LF or CRLF line endings/],
    ['an archive', gzipSync(text), /expected UTF-8 text/],
    ['a Latin-1 file', Buffer.from(text, 'latin1'), /expected UTF-8 text/],
    ['a truncated last row', `${text}\n12`, /Invalid row \d+: expected .*columns/],
  ])('refuses %s and keeps the loaded rows', async (_name, content, expectedMessage) => {
    await expect(loadText(load, pool, content, { shouldReplace: true })).rejects.toThrow(
      expectedMessage,
    );

    expect(await selectRows(table)).toEqual(cleanRows);
  });

  it('names a missing file', async () => {
    await expect(load(pool, { filePath: 'missing.txt' })).rejects.toThrow(
      'Cannot read missing.txt',
    );
  });
});

describe('loadGazetteer', () => {
  it('replaces the towns of the selected country only', async () => {
    await loadText(loadGazetteer, pool, GAZETTEER_TEXT, { countryCodes: ['CA', 'GB'] });

    await loadText(loadGazetteer, pool, GAZETTEER_TEXT.replaceAll('London', 'Londres'), {
      countryCodes: ['GB'],
    });

    expect((await selectRows('towns')).map((town) => town.name)).toEqual(['Londres', 'London']);
  });

  it('ignores features that are not towns', async () => {
    const textWithLake = GAZETTEER_TEXT.replace('\tP\tPPL\t', '\tH\tLK\t');

    expect(await loadText(loadGazetteer, pool, textWithLake)).toMatchObject({ recordCount: 25 });
  });

  it('refuses a country that the file lacks', async () => {
    await expect(
      loadText(loadGazetteer, pool, GAZETTEER_TEXT, { countryCodes: ['CH', 'FR'] }),
    ).rejects.toThrow('The file has no towns in country FR.');
  });

  it('refuses a postal code file', async () => {
    await expect(loadText(loadGazetteer, pool, POSTAL_CODES_TEXT)).rejects.toThrow(
      'columns of a GeoNames gazetteer file, received 12',
    );
  });
});

describe('loadPostalCodes', () => {
  it('names the row, field and value of an invalid position', async () => {
    await expect(
      loadText(loadPostalCodes, pool, POSTAL_CODES_TEXT.replace('47.4108', '474108')),
    ).rejects.toThrow('Invalid lat in row 2: expected a number from -90 to 90, received "474108"');
  });

  it('refuses a gazetteer file', async () => {
    await expect(loadText(loadPostalCodes, pool, GAZETTEER_TEXT)).rejects.toThrow(
      'columns of a GeoNames postal code file, received 19',
    );
  });
});

describe('loadAddresses', () => {
  it('reads a title row, semicolons and decimal commas', async () => {
    await loadText(loadAddresses, pool, 'Addresses, 2027\nStreet;Lat;Lon\nSchulweg;47,5;8,25\n');

    expect(await selectRows('addresses')).toMatchObject([
      { street: 'Schulweg', lat: 47.5, lng: 8.25 },
    ]);
  });

  it('reads whole numbers that were saved with a decimal point', async () => {
    await loadText(loadAddresses, pool, 'LON,LAT,NUMBER,STREET,POSTCODE\n8,47,3.0,Schulweg,8050.0');

    expect(await selectRows('addresses')).toMatchObject([
      { house_number: '3', postal_code_key: '8050' },
    ]);
  });

  it('skips and counts rows without a street or a position', async () => {
    const text = 'LON,LAT,STREET\n8,47,Schulweg\n8,47,\n,,Schulweg\n';

    expect(await loadText(loadAddresses, pool, text)).toMatchObject({
      recordCount: 1,
      skippedCount: 2,
    });
  });

  it.each([
    { shouldReplace: false, expectedRowCount: 8 },
    { shouldReplace: true, expectedRowCount: 1 },
  ])(
    'has $expectedRowCount rows with shouldReplace $shouldReplace',
    async ({ shouldReplace, expectedRowCount }) => {
      await loadText(loadAddresses, pool, ADDRESSES_TEXT);

      await loadText(loadAddresses, pool, 'LON,LAT,STREET\n8,47,Feldweg\n', { shouldReplace });

      expect(await selectRows('addresses')).toHaveLength(expectedRowCount);
    },
  );
});
