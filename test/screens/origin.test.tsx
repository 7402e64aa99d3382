import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, relaunchApp } from '@/test/support/appLifecycle';
import { BERN, createEvent } from '@/test/support/fixtures';
import { getListedEventNames, openTab, pressButton } from '@/test/support/userActions';
import { searchTown } from '@/test/support/userFlows';

const events = [createEvent(), createEvent({ siteName: 'Bern Library', ...BERN })];

async function launchList(options) {
  const device = await launchApp({ events, settings: { filterDistanceKm: 25 }, ...options });
  await openTab('List');
  return device;
}

it('ignores a stored distance limit without an origin', async () => {
  await launchList({ position: null });

  expect(getListedEventNames()).toEqual(['City Hall', 'Bern Library']);
});

it('disables the distance sort and shows a hint without an origin', async () => {
  await launchList({ position: null });

  expect(screen.getByRole('radio', { name: 'By distance' })).toBeDisabled();
  expect(screen.getByText(/to sort and filter by distance/)).toBeOnTheScreen();
});

it('disables the distance filter and shows a hint without an origin', async () => {
  await launchList({ position: null });

  await pressButton('Filters');

  expect(screen.getByRole('radio', { name: '25 km' })).toBeDisabled();
  expect(screen.getByText(/location to filter by distance/)).toBeOnTheScreen();
});

it('prefers a town searched since launch to the device position', async () => {
  await launchList();

  await searchTown(' Bern ');

  expect(getListedEventNames()).toEqual(['Bern Library']);
  expect(screen.getByText('From Bern, Switzerland · 25 km')).toBeOnTheScreen();
});

it.each([
  ['the device position', undefined, /^From your location/],
  ['the stored town without one', null, /^From Bern/],
])('after a relaunch uses %s', async (_description, position, expectedText) => {
  const device = await launchList({ position });
  await searchTown('Bern');

  await relaunchApp(device);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('accepts an origin at latitude and longitude 0', async () => {
  await launchList({
    position: null,
    events: [createEvent(), createEvent({ siteName: 'Ship', lat: 0, lng: 0.1 })],
  });

  await searchTown('Equator');

  expect(getListedEventNames()).toEqual(['Ship']);
});

it('says when no town matches', async () => {
  await launchList();

  await searchTown('Xyzzy');

  expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t find “Xyzzy”/);
});

it('says when the town search is offline', async () => {
  const device = await launchList();
  device.server.isUnreachable = true;

  await searchTown('Bern');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
});

it('reports a position request that never resolves', async () => {
  const { locationProvider } = await launchList({ position: null });
  locationProvider.position = BERN;
  locationProvider.getPosition.mockReturnValue(new Promise(() => {}));

  await pressButton('My location');
  await advanceTime(15_000);

  expect(screen.getByText('We couldn’t find your location')).toBeOnTheScreen();
});

it('offers the system settings when location is blocked', async () => {
  const device = await launchList({ position: null });

  await pressButton('My location');

  expect(device.links.openSystemSettings).toHaveBeenCalled();
});
