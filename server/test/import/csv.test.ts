import { describe, expect, it } from 'vitest';
import { createCsv, CSV_HEADER, readContent, readProblems, readRecords } from './support/sources';

const ROW = 'Café Süd,Ulm,48.4,9.99,2099-03-02,09:00-13:00';
const CLEAN_CSV = `${CSV_HEADER}\n${ROW}\n`;
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';');
const EXPECTED_EVENT = {
  id: expect.stringMatching(/^test\.[0-9a-f]{20}\.1$/),
  siteName: 'Café Süd',
  address: 'Café Süd',
  town: 'Ulm',
  lat: 48.4,
  lng: 9.99,
  startsAt: '2099-03-02T08:00:00Z',
  endsAt: '2099-03-02T12:00:00Z',
  note: null,
  timeZone: 'Europe/Berlin',
  isLocationApproximate: false,
};

describe('files as people save them', () => {
  it.each([
    ['commas', CLEAN_CSV],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', SEMICOLON_CSV.replaceAll('.', ',')],
    ['a sep= line', `sep=;\n${SEMICOLON_CSV}`],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
    ['mixed line ends', `${CSV_HEADER}\r\n\n${ROW}\r`],
    ['a title above the header', `Drives, spring, final\nDate;today\n\n${SEMICOLON_CSV}`],
    ['empty rows', `${CSV_HEADER}\n,,,,,\n  \n${ROW}\n\n`],
    ['header synonyms', `SITE_NAME, City ,Latitude,lon,Event date,Opening Hours\n${ROW}`],
    ['spaces before quotes', `${CSV_HEADER}\n"${ROW.replaceAll(',', '", "')}"`],
    ['trailing separators', `${CSV_HEADER}\n${ROW},`],
    ['decomposed accents', CLEAN_CSV.normalize('NFD')],
    ['a no-break space and a NUL', CLEAN_CSV.replace(' Süd', '\u00a0Süd\0')],
  ])('reads a file with %s', async (_, content) => {
    expect(await readRecords(content)).toEqual([EXPECTED_EVENT]);
  });

  it('decodes with --encoding', async () => {
    const content = Buffer.from(createCsv({ note: 'Parking 2 \x80' }), 'latin1');

    expect(await readRecords(content, { encoding: 'windows-1252' })).toMatchObject([
      { note: 'Parking 2 €' },
    ]);
  });

  it.each([
    ['an undeclared encoding', Buffer.from(CLEAN_CSV, 'latin1'), /Line 2 .*--encoding/],
    ['an unclosed quote', `${CLEAN_CSV}"${ROW}`, /invalid or truncated in row 3/],
    ['no known header', 'Service unavailable', /known headers.*"Service unavailable"/],
    ['no time column', 'Venue,Town,Datum\nHall,Ulm,2099-03-02', /"Datum"; .*--column/],
    ['no location column', 'Venue,Date,Hours\nHall,2099-03-02,9-13', /expected town, or/],
    ['a repeated header', `${CSV_HEADER},Hours\n${ROW},14-18`, /same header: "Hours"/],
    ['more than 50,000 rows', CLEAN_CSV + 'a\n'.repeat(50_000), /limit of 50,000 events/],
  ])('refuses a file with %s', async (_, content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(expectedMessage);
  });

  it('skips a row whose cells an unquoted separator shifted', async () => {
    const content = `${CSV_HEADER},Address,Note\n${ROW},1 High St,\n${ROW},2 High St, rear,`;

    expect(await readProblems(content)).toEqual([
      expect.stringContaining('row 3: Invalid row: expected 8 cells, received 9'),
    ]);
  });
});

describe('a file that ends within its last row', () => {
  const HEADER_AND_ROW =
    'Venue,Town,Date,Hours,Lat,Lng,Note,Status\nHall,Ulm,2099-03-02,9-13,48.4,9.99,,';
  const SHORT_ROW = 'Library,Ulm,2099-03-03,9-13,48.4,9.9';

  it('reports the row instead of reading a shortened value', async () => {
    expect(await readProblems(`${HEADER_AND_ROW}\n${SHORT_ROW}`)).toEqual([
      'row 3: Invalid row: the file ends before cell 8 and may be truncated; if it is complete, end it with a line break',
    ]);
  });

  it.each([
    ['the last row has all cells', HEADER_AND_ROW],
    ['a line break follows the short row', `${HEADER_AND_ROW}\n${SHORT_ROW}\n`],
    ['another row is as short', `${HEADER_AND_ROW}\n${SHORT_ROW}\n${SHORT_ROW}`],
  ])('is not assumed when %s', async (_, content) => {
    expect(await readProblems(content)).toEqual([]);
  });
});

describe('columns', () => {
  it('maps a header with --column', async () => {
    const content = CLEAN_CSV.replace('Town', 'Ort');

    expect(await readRecords(content, { columns: { town: 'ort' } })).toEqual([EXPECTED_EVENT]);
  });

  it('refuses a --column header that the file lacks', async () => {
    await expect(readContent(CLEAN_CSV, { columns: { note: 'Hinweis' } })).rejects.toThrow(
      /Invalid --column note: .* received "Hinweis"/,
    );
  });

  it('prefers Venue to Name', async () => {
    expect(await readRecords(createCsv({ name: 'Team B' }))).toMatchObject([
      { siteName: 'Town Hall' },
    ]);
  });

  it('names the ignored columns', async () => {
    expect(await readContent(createCsv({ team: 'B' }))).toMatchObject({
      notices: ['Ignored columns: "team"'],
    });
  });

  it('applies --default-value to empty cells only', async () => {
    const content = createCsv({ id: '1', note: 'Own note' }, { id: '2' });

    expect(await readRecords(content, { defaultValues: { note: 'Bring ID' } })).toMatchObject([
      { note: 'Own note' },
      { note: 'Bring ID' },
    ]);
  });

  it.each([
    [{ venue: '', address: '1 High St' }, { siteName: '1 High St' }],
    [{ venue: '' }, { siteName: 'Ulm', address: 'Ulm' }],
    [{ address: '1 High St\nRear door' }, { address: '1 High St, Rear door' }],
    [{ id: '12.0' }, { id: 'test.12' }],
    [{ lng: '\u22121.5' }, { lng: -1.5 }],
    [{ link: 'www.blood.example/book' }, { bookingUrl: 'https://www.blood.example/book' }],
  ])('reads %j as %j', async (row, expected) => {
    expect(await readRecords(createCsv(row))).toMatchObject([expected]);
  });

  it.each([
    { status: 'Cancelled' },
    { status: 'Cancelled - snow' },
    { venue: 'Canceled: Town Hall' },
    { venue: 'Town Hall (POSTPONED)' },
    { venue: 'Town Hall — cancelled' },
    { venue: 'Town Hall - cancelled due to snow' },
    { venue: 'Town Hall (cancelled - snow)' },
    { venue: 'Town Hall CANCELLED' },
    { venue: 'YMCA CANCELLED' },
    { hours: 'cancelled' },
    { status: 'private' },
    { cancelled: 'x' },
    { private: 'True' },
  ])('does not publish a row with %j', async (row) => {
    expect(await readContent(createCsv(row))).toMatchObject({ records: [], skippedRows: [] });
  });

  it.each([
    'Postponed from 1 March: Town Hall',
    'Town Hall (postponed from 1 March)',
    'Town Hall - postponed (from 1 March)',
    'Town Hall (not cancelled)',
    'Town Hall NOT CANCELLED',
    'LIBRARY IF THE FAIR IS CANCELLED',
    'Library (Town Hall CANCELLED)',
    'Library if the fair is cancelled',
  ])('publishes the venue "%s"', async (venue) => {
    expect(await readRecords(createCsv({ venue }))).toMatchObject([{ siteName: venue }]);
  });

  it.each(['#N/A', '#REF!', '#NV', '#¿NOMBRE?'])(
    'reports the formula error %s',
    async (address) => {
      expect(await readProblems(createCsv({ address }))).toEqual([
        `row 2: Invalid address: expected a value instead of a formula's error, received "${address}"`,
      ]);
    },
  );

  it.each([
    [{ lat: '91' }, 'Invalid lat: expected a number from -90 to 90, received "91"'],
    [{ lng: '' }, 'Invalid lng: expected a number from -180 to 180, received no value'],
    [{ url: 'ftp://a' }, 'Invalid bookingUrl: expected an http or https URL, received "ftp://a"'],
    [
      { tz: 'BST' },
      'Invalid timeZone: expected an IANA name such as Europe/London, received "BST"',
    ],
    [
      { status: 'abgesagt' },
      'Invalid status: expected confirmed, cancelled, private or no value, received "abgesagt"',
    ],
  ])('reports the row, field and value of %j', async (row, expectedProblem) => {
    expect(await readProblems(createCsv({}, row))).toEqual([`row 3: ${expectedProblem}`]);
  });
});
