import { launchApp } from '@/test/support/appLifecycle';
import { BERN, createEvent, WINTERTHUR } from '@/test/support/fixtures';
import {
  getListedEventNames,
  openTab,
  pressButton,
  selectOption,
} from '@/test/support/userActions';

it('lists only events within 25 km and 7 days, earliest first', async () => {
  await launchApp({
    events: [
      createEvent({ siteName: 'Near, day 7', startsAt: '2027-01-15T08:00:00Z' }),
      createEvent({ siteName: 'Near, day 8', startsAt: '2027-01-16T08:00:00Z' }),
      createEvent({ siteName: 'Far, day 1', startsAt: '2027-01-09T08:00:00Z', ...BERN }),
      createEvent({ siteName: '19 km, day 2', startsAt: '2027-01-10T08:00:00Z', ...WINTERTHUR }),
    ],
  });
  await pressButton('Filters');
  await selectOption('25 km');
  await selectOption('7 days');
  await pressButton('Apply');

  await openTab('List');

  expect(getListedEventNames()).toEqual(['19 km, day 2', 'Near, day 7']);
});
