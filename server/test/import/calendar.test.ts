import { describe, expect, it } from 'vitest';
import { createCalendar, readContent, readProblems, readRecords } from './support/sources';

const OPTIONS = { timeZone: undefined, startDate: '2027-03-01', defaultValues: { town: 'Ulm' } };
const EVENT = ['UID:a', 'SUMMARY:Town Hall', 'DTSTART:20270702T090000Z', 'DURATION:PT4H'];

describe('fields', () => {
  it('maps the standard properties and no personal address', async () => {
    const content = createCalendar([
      [
        ...EVENT,
        'LOCATION:1 High St\\, rear',
        'DESCRIPTION:Bring ID.\\nAsk <desk@blood.example>',
        'URL:https://blood.example/book',
        'ORGANIZER:mailto:organizer@blood.example',
        'ATTENDEE:mailto:attendee@blood.example',
      ],
    ]);

    expect(await readRecords(content, OPTIONS)).toEqual([
      {
        id: 'test.a',
        siteName: 'Town Hall',
        address: '1 High St, rear',
        town: 'Ulm',
        lat: 48.4,
        lng: 9.99,
        startsAt: '2027-07-02T09:00:00Z',
        endsAt: '2027-07-02T13:00:00Z',
        note: 'Bring ID.\nAsk <desk@blood.example>',
        bookingUrl: 'https://blood.example/book',
        isLocationApproximate: false,
      },
    ]);
  });

  it('ignores spaces at the end of a line, except before its continuation', async () => {
    const lines = [...EVENT, 'RRULE:FREQ=WEEKLY;COUNT=1;BYDAY=FR ', 'DESCRIPTION:Bring ', ' ID'];

    expect(await readRecords(createCalendar([lines]), OPTIONS)).toMatchObject([
      { note: 'Bring ID' },
    ]);
  });

  it('converts an HTML description to text', async () => {
    const description = 'DESCRIPTION:<b>Bring ID</b><br><a href="https://blood.example">Book</a>';

    expect(await readRecords(createCalendar([[...EVENT, description]]), OPTIONS)).toMatchObject([
      { note: 'Bring ID\nBook (https://blood.example)' },
    ]);
  });

  it.each([
    'Join with Google Meet: https://meet.example/abc\\nOr dial: 555 PIN: 123#',
    '-::~:~::~:~::-\\nPIN: 123#\\n-::~:~::~:~::-',
    `${'_'.repeat(80)}\\nMicrosoft Teams meeting\\nPasscode: abc`,
  ])('omits the online meeting %j from the note', async (details) => {
    const content = createCalendar([[...EVENT, `DESCRIPTION:Bring ID\\n\\n${details}`]]);

    expect(await readRecords(content, OPTIONS)).toMatchObject([{ note: 'Bring ID' }]);
  });

  it('omits an online meeting from the address', async () => {
    const content = createCalendar([[...EVENT, 'LOCATION:1 High St\\; Microsoft Teams Meeting']]);

    expect(await readRecords(content, OPTIONS)).toMatchObject([{ address: '1 High St' }]);
  });

  it('maps another property with --column', async () => {
    const content = createCalendar([[...EVENT, 'LOCATION:Library']]);
    const options = { ...OPTIONS, columns: { siteName: 'LOCATION' } };

    expect(await readRecords(content, options)).toMatchObject([{ siteName: 'Library' }]);
  });

  it('refuses to map the organizer', async () => {
    const options = { ...OPTIONS, columns: { note: 'ORGANIZER' } };

    await expect(readContent(createCalendar([EVENT]), options)).rejects.toThrow('never published');
  });

  it.each(['STATUS:CANCELLED', 'CLASS:PRIVATE', 'CLASS:CONFIDENTIAL'])('omits %s', async (line) => {
    expect(await readContent(createCalendar([[...EVENT, line]]), OPTIONS)).toMatchObject({
      records: [],
      skippedRows: [],
    });
  });

  it('keeps the highest SEQUENCE', async () => {
    const content = createCalendar([
      [...EVENT, 'SEQUENCE:10', 'DESCRIPTION:New'],
      [...EVENT, 'SEQUENCE:9', 'DESCRIPTION:Old'],
    ]);

    expect(await readRecords(content, OPTIONS)).toMatchObject([{ note: 'New' }]);
  });

  it('does not report an invalid event from before --start-date', async () => {
    const content = createCalendar([EVENT, ['UID:old', 'DTSTART:20200101T090000Z']]);

    expect(await readProblems(content, OPTIONS)).toEqual([]);
  });

  it('gives only a notice for a past invalid event when no other event is left', async () => {
    const content = createCalendar([['UID:old', 'DTSTART:20200101T090000Z']]);

    expect(await readContent(content, OPTIONS)).toMatchObject({
      skippedRows: [],
      notices: [expect.stringMatching(/^Ignored past event 1 .*Invalid endsAt/)],
    });
  });
});

describe('times', () => {
  it.each([
    ['Europe/London', 'Europe/London', '2027-07-02T08:00:00Z'],
    ['W. Europe Standard Time', 'Europe/Berlin', '2027-07-02T07:00:00Z'],
    ['(UTC-06:00) Central Time (US & Canada)', 'America/Chicago', '2027-07-02T14:00:00Z'],
    ['(GMT+09:00) Osaka, Sapporo, Tokyo', 'Asia/Tokyo', '2027-07-02T00:00:00Z'],
  ])('resolves the TZID %s without a VTIMEZONE', async (zoneId, timeZone, startsAt) => {
    const content = createCalendar([[`DTSTART;TZID="${zoneId}":20270702T090000`, 'DURATION:PT1H']]);

    expect(await readRecords(content, OPTIONS)).toMatchObject([{ timeZone, startsAt }]);
  });

  it('uses the VTIMEZONE of a custom zone', async () => {
    const content = createCalendar(
      [['DTSTART;TZID=Custom:20270702T090000', 'DURATION:PT1H']],
      [
        'BEGIN:VTIMEZONE\r\nTZID:Custom\r\nBEGIN:STANDARD\r\nDTSTART:16010101T000000',
        'TZOFFSETFROM:+0530\r\nTZOFFSETTO:+0530\r\nEND:STANDARD\r\nEND:VTIMEZONE',
      ],
    );

    expect(await readRecords(content, OPTIONS)).toMatchObject([
      { startsAt: '2027-07-02T03:30:00Z' },
    ]);
  });

  it.each(['DTSTART;VALUE=DATE:20270328', 'DTSTART:20270328'])(
    'reads %s as a whole day in the zone of the calendar',
    async (line) => {
      const content = createCalendar([[line]], ['X-WR-TIMEZONE:Europe/Berlin']);

      expect(await readRecords(content, OPTIONS)).toMatchObject([
        { startsAt: '2027-03-27T23:00:00Z', endsAt: '2027-03-28T22:00:00Z' },
      ]);
    },
  );

  it.each([
    ['DTSTART:20270702T090000', '--time-zone'],
    ['DTSTART;TZID=Head office:20270702T090000', 'Invalid TZID'],
    ['DTSTART:20270631T090000Z', 'Invalid DTSTART'],
    ['DTSTART:20270702T090000Z', 'expected an end after the start'],
  ])('reports an event with only %s', async (line, expectedProblem) => {
    expect(await readProblems(createCalendar([[line]]), OPTIONS)).toEqual([
      expect.stringContaining(expectedProblem),
    ]);
  });
});
