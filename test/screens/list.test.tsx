import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp } from '@/test/support/appLifecycle';
import { readStoredData } from '@/test/support/createTestDevice';
import {
  BERN,
  createCurrentEvent,
  createEvent,
  createHistory,
  WINTERTHUR,
} from '@/test/support/fixtures';
import {
  getListedEventNames,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '@/test/support/userActions';
import { openEventDetails } from '@/test/support/userFlows';

const events = [
  createEvent({ siteName: 'Library', startsAt: '2027-01-09T08:00:00Z', ...BERN }),
  createEvent({ siteName: 'City Hall', startsAt: '2027-01-20T08:00:00Z' }),
  createEvent({ siteName: 'School', startsAt: '2027-01-26T08:00:00Z', ...WINTERTHUR }),
];
/** The next eligible date is 26 January. */
const history = createHistory(['2026-12-01']);

async function launchList(options) {
  const device = await launchApp({ events, ...options });
  await openTab('List');
  return device;
}

it('shows name, town, distance, date and time in a row', async () => {
  await launchList();

  expect(screen.getByRole('button', { name: /^Library/ })).toHaveTextContent(
    /Library.*Zürich · 95 km.*9 Jan, 09:00 – 15:00.*Tomorrow/,
  );
});

it('says "about" for an approximate location', async () => {
  await launchList({ events: [createEvent({ ...WINTERTHUR, isLocationApproximate: true })] });

  expect(screen.getByText('Zürich · about 19 km')).toBeOnTheScreen();
});

it('sorts by distance', async () => {
  await launchList();

  await selectOption('By distance');

  expect(getListedEventNames()).toEqual(['City Hall', 'School', 'Library']);
});

it('hides an event when it ends', async () => {
  await launchList({ events: [createCurrentEvent({ endsAt: '2027-01-08T09:01:00Z' })] });
  expect(getListedEventNames()).toEqual(['City Hall']);

  await advanceTime(60_000);

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

it('counts an event that started yesterday as today', async () => {
  const overnightEvent = createEvent({
    siteName: 'Arena',
    startsAt: '2027-01-07T20:00:00Z',
    endsAt: '2027-01-08T12:00:00Z',
  });

  await launchList({ events: [...events, overnightEvent], settings: { filterDays: 0 } });

  expect(getListedEventNames()).toEqual(['Arena']);
});

it('counts the matching events before the filters are applied', async () => {
  const device = await launchList();
  await pressButton('Filters');

  await selectOption('25 km');

  expect(screen.getByText('2 matching events')).toBeOnTheScreen();
  expect(readStoredData(device, 'settings').filterDistanceKm).toBeUndefined();
});

it('clears every filter from the empty state', async () => {
  const settings = {
    filterDays: 0,
    filterDistanceKm: 5,
    filterEligibleOnly: true,
    filterFavouritesOnly: true,
  };
  await launchList({ history, settings });
  expect(screen.getByText('No events match your filters')).toBeOnTheScreen();

  await pressButton('Reset filters');

  expect(getListedEventNames()).toHaveLength(3);
});

it('turns both donor filters off with Reset in the sheet', async () => {
  await launchList({ settings: { filterEligibleOnly: true, filterFavouritesOnly: true } });
  await pressButton('Filters');

  await pressButton('Reset');

  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

it('marks the rows before the next eligible date', async () => {
  await launchList({ history });

  expect(screen.getAllByText('Before your next eligible date')).toHaveLength(2);
});

it('filters by "Only when I can donate", including the eligible date itself', async () => {
  await launchList({ history });
  await pressButton('Filters');

  await toggleSwitch('Only when I can donate');
  await pressButton('Apply');

  expect(getListedEventNames()).toEqual(['School']);
});

it('filters by favourite sites', async () => {
  await launchList();
  await openEventDetails('Library');
  await pressButton('Favourite site');
  await pressButton('Go back');
  await pressButton('Filters');

  await toggleSwitch('Favourite sites');
  await pressButton('Apply');

  expect(getListedEventNames()).toEqual(['Library']);
});
