import { expect, it } from 'vitest';
import { createCalendar, readContent, readProblems, readRecords } from './support/sources';

const OPTIONS = { startDate: '2027-03-01', defaultValues: { town: 'Ulm' } };
const FIRST_INSTANCE = ['DTSTART;TZID=Europe/Berlin:20270322T090000', 'DURATION:PT4H'];
const SERIES = ['UID:a', 'SUMMARY:Town Hall', ...FIRST_INSTANCE];
const TWO_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=2';
const SECOND_INSTANCE = ['UID:a', 'RECURRENCE-ID:20270329T070000Z'];
const MOVED_INSTANCE = [...SECOND_INSTANCE, 'DTSTART:20270330T120000Z', 'DURATION:PT2H'];

async function readStarts(events: string[][], options = OPTIONS) {
  return (await readRecords(createCalendar(events), options)).map((event) => event.startsAt);
}

it.each([
  TWO_WEEKS,
  'RRULE:FREQ=WEEKLY;UNTIL=20270329T070000Z',
  'RRULE:FREQ=WEEKLY;UNTIL=20270329T090000',
  'RRULE:FREQ=WEEKLY;UNTIL=20270329;BYDAY=MO;WKST=SU',
  'RDATE;TZID=Europe/Berlin:20270329T090000',
  'RDATE;VALUE=DATE:20270329',
])('keeps the local time across daylight saving with %s', async (line) => {
  expect(await readStarts([[...SERIES, line]])).toEqual([
    '2027-03-22T08:00:00Z',
    '2027-03-29T07:00:00Z',
  ]);
});

it('expands an endless rule over 365 days from --start-date', async () => {
  const options = { ...OPTIONS, startDate: '2030-01-01' };

  const starts = await readStarts([[...SERIES, 'RRULE:FREQ=DAILY']], options);

  expect([starts[0], starts.at(-1)]).toEqual(['2030-01-01T08:00:00Z', '2030-12-31T08:00:00Z']);
});

it('keeps the id of a moved instance', async () => {
  const content = createCalendar([MOVED_INSTANCE, [...SERIES, TWO_WEEKS]]);

  expect(await readRecords(content, OPTIONS)).toMatchObject([
    { id: 'test.a.2027-03-22', startsAt: '2027-03-22T08:00:00Z' },
    { id: 'test.a.2027-03-29', startsAt: '2027-03-30T12:00:00Z', siteName: 'Town Hall' },
  ]);
});

it('keeps the ids when the time of the whole series changes', async () => {
  const series = [
    'UID:a',
    'DTSTART;TZID=Europe/Berlin:20270322T003000',
    'DURATION:PT4H',
    TWO_WEEKS,
  ];

  expect(await readRecords(createCalendar([series]), OPTIONS)).toMatchObject([
    { id: 'test.a.2027-03-22' },
    { id: 'test.a.2027-03-29' },
  ]);
});

it('gives a second instance on one date its own id', async () => {
  const content = createCalendar([[...SERIES, 'RRULE:FREQ=DAILY;BYHOUR=9,14;COUNT=2']]);

  expect(await readRecords(content, OPTIONS)).toMatchObject([
    { id: 'test.a.2027-03-22' },
    { id: 'test.a.20270322T130000Z' },
  ]);
});

it('applies an override whose RECURRENCE-ID has no time', async () => {
  const override = MOVED_INSTANCE.with(1, 'RECURRENCE-ID;VALUE=DATE:20270329');

  expect(await readStarts([[...SERIES, TWO_WEEKS], override])).toEqual([
    '2027-03-22T08:00:00Z',
    '2027-03-30T12:00:00Z',
  ]);
});

it('does not apply an override to another series', async () => {
  const starts = await readStarts([MOVED_INSTANCE, ['UID:b', ...FIRST_INSTANCE, TWO_WEEKS]]);

  expect(starts).toContain('2027-03-29T07:00:00Z');
});

it.each([
  ['an EXDATE', [[...SERIES, TWO_WEEKS, 'EXDATE;TZID=Europe/Berlin:20270329T090000']]],
  ['an EXDATE without a time', [[...SERIES, TWO_WEEKS, 'EXDATE;VALUE=DATE:20270329']]],
  [
    'a cancelled override',
    [
      [...SERIES, TWO_WEEKS],
      [...SECOND_INSTANCE, 'STATUS:CANCELLED'],
    ],
  ],
])('cancels an instance with %s', async (_, events) => {
  expect(await readContent(createCalendar(events), OPTIONS)).toMatchObject({
    records: [{ id: 'test.a.2027-03-22' }],
    cancelledIds: ['test.a.2027-03-29'],
  });
});

it.each(['STATUS:CANCELLED', 'CLASS:PRIVATE'])(
  'omits the moved instances of a series with %s',
  async (line) => {
    const override = [...MOVED_INSTANCE, 'STATUS:CONFIRMED'];

    expect(await readStarts([[...SERIES, TWO_WEEKS, line], override])).toEqual([]);
  },
);

it('returns only the first instance of a rule that never yields', async () => {
  expect(await readStarts([[...SERIES, 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']])).toEqual([
    '2027-03-22T08:00:00Z',
  ]);
});

it.each([
  ['RRULE:FREQ=SECONDLY', 'Invalid RRULE "FREQ=SECONDLY"'],
  ['EXRULE:FREQ=MONTHLY', 'unsupported'],
])('reports %s', async (line, expectedProblem) => {
  expect(await readProblems(createCalendar([[...SERIES, line]]), OPTIONS)).toEqual([
    expect.stringContaining(expectedProblem),
  ]);
});

it('refuses rules that expand to more than 50,000 events', async () => {
  const events = Array(7).fill([...FIRST_INSTANCE, 'RRULE:FREQ=HOURLY']);

  await expect(readContent(createCalendar(events), OPTIONS)).rejects.toThrow('limit of 50,000');
});
