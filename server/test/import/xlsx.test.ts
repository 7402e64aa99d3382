import { zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readContent, readProblems, readRecords } from './support/sources';

const HEADER = ['Venue', 'Town', 'Lat', 'Lng', 'Date', 'Start', 'End'];
const SITE = ['Town Hall', 'Ulm', 48.4, 9.99];
const TEXT_ROW = [...SITE, '2027-03-02', '10:20', '13:10'];
const EXPECTED_TIMES = { startsAt: '2027-03-02T09:20:00Z', endsAt: '2027-03-02T12:10:00Z' };

const createDateCell = (text: string) => ({ value: new Date(text), format: 'm/d/yy h:mm' });
const createTimeCell = (minutes: number) => ({ value: minutes / 1440, format: 'h:mm' });

it.each([
  ['text cells', TEXT_ROW],
  [
    'date and time cells',
    [...SITE, createDateCell('2027-03-02'), createTimeCell(620), createTimeCell(789.99999)],
  ],
  [
    'date-time cells',
    [...SITE, null, createDateCell('2027-03-02T10:20Z'), createDateCell('2027-03-02T13:10Z')],
  ],
])('reads %s as local times', async (_, row) => {
  const workbook = await writeXlsxFile([HEADER, row]).toBuffer();

  expect(await readRecords(workbook)).toMatchObject([EXPECTED_TIMES]);
});

it('reports time cells that were typed as 2:00 and 6:00 without "pm"', async () => {
  const row = [...SITE, '2027-03-02', createTimeCell(120), createTimeCell(360)];

  expect(await readProblems(await writeXlsxFile([HEADER, row]).toBuffer())).toEqual([
    expect.stringContaining('expected a start with am or pm'),
  ]);
});

it('reports the row number that the spreadsheet shows', async () => {
  const workbook = await writeXlsxFile([
    [],
    ['Drives'],
    HEADER,
    [],
    TEXT_ROW,
    ['Total'],
  ]).toBuffer();

  expect(await readProblems(workbook)).toEqual([expect.stringMatching(/^row 6: /)]);
});

it('reads the first worksheet with a header and names the others', async () => {
  const workbook = await writeXlsxFile([
    { sheet: 'Help', data: [['Fill in one row for each drive']] },
    { sheet: 'Drives', data: [HEADER, TEXT_ROW] },
  ]).toBuffer();

  expect(await readContent(workbook)).toMatchObject({
    records: [EXPECTED_TIMES],
    notices: ['Ignored worksheet: "Help"'],
  });
});

it('refuses a truncated workbook', async () => {
  const workbook = await writeXlsxFile([HEADER, TEXT_ROW]).toBuffer();

  await expect(readContent(workbook.subarray(0, -200))).rejects.toThrow('workbook cannot be read');
});

it('refuses a workbook that expands to more than 50 MB', async () => {
  const archive = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(50_000_001) }, { level: 1 });

  await expect(readContent(Buffer.from(archive))).rejects.toThrow('limit of 50 MB');
});
