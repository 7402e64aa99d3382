import { createDateFormatter } from '@/src/utils/dateFormatter.utils';
import { createEvent } from '@/test/support/fixtures';

function formatPeriod(eventOverrides, regionalSettings) {
  const formatter = createDateFormatter({
    languageTag: 'en-GB',
    uses24HourClock: true,
    ...regionalSettings,
  });
  // ICU versions differ in the space before AM and in the comma after a weekday.
  return formatter.formatEventPeriod(createEvent(eventOverrides)).replace(/,?\s/g, ' ');
}

it.each([
  ['en-GB', true, 'Sun 10 Jan 09:00 – 15:00'],
  ['en-GB', false, 'Sun 10 Jan 9:00 am – 3:00 pm'],
  ['en-US', null, 'Sun Jan 10 9:00 AM – 3:00 PM'],
  ['en-US', true, 'Sun Jan 10 09:00 – 15:00'],
  ['de-DE', true, 'So. 10. Jan. 09:00 – 15:00'],
])('follows the locale %s and uses24HourClock %s', (languageTag, uses24HourClock, expectedText) => {
  expect(formatPeriod({}, { languageTag, uses24HourClock })).toBe(expectedText);
});

it('shows and labels the time zone of an event when its clock differs', () => {
  expect(formatPeriod({ timeZone: 'America/New_York' })).toBe(
    'Sun 10 Jan 03:00 – 09:00 (New York time)',
  );
});

it.each(['Europe/Madrid', 'Unknown/Zone'])(
  'shows device time without a label for %s',
  (timeZone) => {
    expect(formatPeriod({ timeZone })).toBe('Sun 10 Jan 09:00 – 15:00');
  },
);

it('names the end date of a multi-day event', () => {
  expect(formatPeriod({ endsAt: '2027-01-12T15:00:00Z' })).toBe(
    'Sun 10 Jan 09:00 – Tue 12 Jan 16:00',
  );
});

it('describes midnight to midnight as all day', () => {
  expect(formatPeriod({ startsAt: '2027-01-09T23:00:00Z', endsAt: '2027-01-10T23:00:00Z' })).toBe(
    'Sun 10 Jan All day',
  );
});

it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('keeps a calendar date in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(createDateFormatter({ languageTag: 'en-GB' }).formatCalendarDate('2027-03-05')).toBe(
    '5 March 2027',
  );
});
