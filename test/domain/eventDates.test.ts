import {
  countDaysUntil,
  createTooEarlyPredicate,
  getDateCategory,
  getDateRangeEndTime,
  getDonationDateForEvent,
} from '@/src/domain/eventDates';
import { createEventIndex } from '@/src/domain/eventIndex';
import { createEvent, NOW } from '@/test/support/fixtures';

const createIndexedEvent = (overrides) => createEventIndex([createEvent(overrides)]).events[0];

it.each([
  ['2027-01-07T22:00:00+01:00', 'today'],
  ['2027-01-08T23:59:00+01:00', 'today'],
  ['2027-01-09T00:00:00+01:00', 'week'],
  ['2027-01-15T23:59:00+01:00', 'week'],
  ['2027-01-16T00:00:00+01:00', 'month'],
  ['2027-02-07T23:59:00+01:00', 'month'],
  ['2027-02-08T00:00:00+01:00', 'later'],
])('categorizes a start at %s as "%s"', (startsAt, expectedCategory) => {
  expect(getDateCategory(countDaysUntil(Date.parse(startsAt), '2027-01-08'))).toBe(
    expectedCategory,
  );
});

it.each([
  ['Europe/Zurich', '2027-03-25'],
  ['America/Los_Angeles', '2027-11-03'],
  ['Pacific/Auckland', '2027-04-01'],
  ['America/Santiago', '2027-08-28'],
])(
  'ends the 7-day range where the day count changes, across daylight saving in %s',
  (timeZone, today) => {
    setTimeZone(timeZone);

    const endTime = getDateRangeEndTime(today, 7);

    expect([countDaysUntil(endTime - 1, today), countDaysUntil(endTime, today)]).toEqual([7, 8]);
  },
);

it.each([
  ['2027-01-31T23:30:00+13:00', 'Pacific/Auckland', true],
  ['2027-02-01T00:30:00+13:00', 'Pacific/Auckland', false],
  ['2027-01-31T20:00:00-08:00', 'America/Los_Angeles', true],
  ['2027-01-10T09:00:00+01:00', null, true],
  ['2027-03-10T09:00:00+01:00', null, false],
])('decides whether %s in %s is before 1 February', (startsAt, timeZone, expectedResult) => {
  expect(createTooEarlyPredicate('2027-02-01')(createIndexedEvent({ startsAt, timeZone }))).toBe(
    expectedResult,
  );
});

describe('getDonationDateForEvent', () => {
  it.each([
    ['America/Los_Angeles', '2027-01-05'],
    ['Unknown/Zone', '2027-01-06'],
  ])('with time zone %s returns %s', (timeZone, expectedDate) => {
    const event = createIndexedEvent({ startsAt: '2027-01-06T00:00:00Z', timeZone });

    expect(getDonationDateForEvent(event, NOW)).toBe(expectedDate);
  });

  it('returns today for a multi-day event in progress', () => {
    const event = createIndexedEvent({
      startsAt: '2027-01-05T08:00:00Z',
      endsAt: '2027-01-10T16:00:00Z',
    });

    expect(getDonationDateForEvent(event, NOW)).toBe('2027-01-08');
  });
});
