import { describe, expect, it } from 'vitest';
import { createCsv, readContent, readProblems, readRecords } from './support/sources';

describe('dates', () => {
  it.each([
    '2027/03/15',
    '15.03.2027',
    '15/3/27',
    '3/15/2027',
    '15-Mar-27',
    'Monday, 15th March 2027',
    'March 15, 2027',
    '2027-03-15 00:00:00',
  ])('reads %s', async (date) => {
    expect(await readRecords(createCsv({ date }))).toMatchObject([
      { startsAt: '2027-03-15T08:00:00Z' },
    ]);
  });

  it.each([
    '2027-02-30',
    'Monday 16 March 2027',
    '46461',
    '15 March',
    'March 1-15',
    '27-03-15',
    '2027-03-14T23:00:00Z',
  ])('reports %s', async (date) => {
    expect(await readProblems(createCsv({ date }))).toEqual([
      `row 2: Invalid date: expected an existing date such as 2027-03-31 or Wed 31 March 2027, received "${date}"`,
    ]);
  });

  it('takes the order of day and month from another row', async () => {
    const records = await readRecords(createCsv({ date: '02/03/2027' }, { date: '02/15/2027' }));

    expect(records[0]).toMatchObject({ startsAt: '2027-02-03T08:00:00Z' });
  });

  it('takes the order of day and month from --date-order', async () => {
    expect(
      await readRecords(createCsv({ date: '02/03/2027' }), { dateOrder: 'DMY' }),
    ).toMatchObject([{ startsAt: '2027-03-02T08:00:00Z' }]);
  });

  it.each([
    ['an ambiguous', ['02/03/2027']],
    ['an inconsistent', ['15/03/2027', '03/16/2027']],
  ])('refuses %s order of day and month', async (_, dates) => {
    const content = createCsv(...dates.map((date) => ({ date })));

    await expect(readContent(content)).rejects.toThrow(/row 2.*--date-order/);
  });
});

describe('hours', () => {
  it.each([
    ['9-13', '09:00', '13:00'],
    ['9.30 – 12.15', '09:30', '12:15'],
    ['9h30 à 12h', '09:30', '12:00'],
    ['09:00 a14:25', '09:00', '14:25'],
    ['0900-1300', '09:00', '13:00'],
    ['9:00 AM to 1:30 p.m.', '09:00', '13:30'],
    ['10am-12 noon', '10:00', '12:00'],
    ['9-5pm', '09:00', '17:00'],
    ['12-4pm', '12:00', '16:00'],
    ['2-6pm', '14:00', '18:00'],
    ['01:30 - 05:00 PM', '13:30', '17:00'],
    ['09:00 - 01:00 PM', '09:00', '13:00'],
    ['05:00-18:00', '05:00', '18:00'],
    ['6:00-19:00', '06:00', '19:00'],
    ['6:30-14:00', '06:30', '14:00'],
  ])('reads %s', async (hours, expectedStart, expectedEnd) => {
    expect(await readRecords(createCsv({ hours }), { timeZone: 'UTC' })).toMatchObject([
      { startsAt: `2099-03-02T${expectedStart}:00Z`, endsAt: `2099-03-02T${expectedEnd}:00Z` },
    ]);
  });

  it.each([
    '9-5',
    '2:00-6:00',
    '2:00-18:00',
    '6-9',
    '8-9pm',
    '06:00 - 08:00 PM',
    '10-13, 7-9',
    '09:00-12:00, 01:00-05:00',
    '10:00-14;30',
    '9-13 TBC',
    '9:00-25:00',
    '22:00-02:00',
  ])('reports %s instead of guessing', async (hours) => {
    expect(await readProblems(createCsv({ hours }))).toEqual([
      expect.stringMatching(`^row 2: Invalid hours: .*received "${hours}"$`),
    ]);
  });

  it('reads two ranges as two events', async () => {
    expect(await readRecords(createCsv({ id: '7', hours: '15-19 and 9-12' }))).toMatchObject([
      { id: 'test.7', startsAt: '2099-03-02T08:00:00Z', endsAt: '2099-03-02T11:00:00Z' },
      { id: 'test.7.2', startsAt: '2099-03-02T14:00:00Z', endsAt: '2099-03-02T18:00:00Z' },
    ]);
  });

  it.each(['20:00-24:00', '20:00-00:00', '8pm-midnight'])('ends %s at midnight', async (hours) => {
    expect(await readRecords(createCsv({ hours }))).toMatchObject([
      { endsAt: '2099-03-02T23:00:00Z' },
    ]);
  });
});

describe('start and end', () => {
  it.each([
    { date: '2027-04-03', start: '1:00 PM', end: '19:00' },
    { start: '2027-04-03 13:00', end: '19:00' },
    { start: '2027-04-03T13:00:00CET', end: '2027-04-03T19:00:00CET' },
    { start: '2027-04-03 11:00 UTC', end: '2027-04-03T17:00:00.000Z' },
    { start: '2027-04-03T07:00-04:00', end: '13:00' },
    { date: '2027-04-03 13:00', 'end date': '2027-04-03 19:00' },
  ])('reads %j', async (row) => {
    expect(await readRecords(createCsv({ date: '', hours: '', ...row }))).toMatchObject([
      { startsAt: '2027-04-03T11:00:00Z', endsAt: '2027-04-03T17:00:00Z' },
    ]);
  });

  it.each([
    ['2027-03-28', '2027-03-28T00:00:00Z', '2027-03-28T07:00:00Z'],
    ['2027-10-31', '2027-10-30T23:00:00Z', '2027-10-31T08:00:00Z'],
  ])('uses both offsets of the transition day %s', async (date, startsAt, endsAt) => {
    expect(await readRecords(createCsv({ date, hours: '01:00-09:00' }))).toMatchObject([
      { startsAt, endsAt },
    ]);
  });

  it('prefers the time zone column to --time-zone', async () => {
    expect(await readRecords(createCsv({ 'time zone': 'asia/tokyo' }))).toMatchObject([
      { startsAt: '2099-03-02T00:00:00Z', timeZone: 'Asia/Tokyo' },
    ]);
  });

  it('reports a local time without any zone', async () => {
    expect(await readProblems(createCsv({}), { timeZone: undefined })).toEqual([
      expect.stringContaining('"09:00-13:00" has no UTC offset; pass --time-zone'),
    ]);
  });
});
