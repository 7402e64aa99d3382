import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, launchOnDevice, relaunchApp } from '@/test/support/appLifecycle';
import { createTestDevice } from '@/test/support/createTestDevice';
import { BERN, createEvent } from '@/test/support/fixtures';
import { getListedEventNames, getTab, pressButton } from '@/test/support/userActions';
import { searchTown } from '@/test/support/userFlows';

const bernEvent = createEvent({ siteName: 'Bern Library', ...BERN });

function launchWithMap(MapCanvas) {
  return launchOnDevice({ ...createTestDevice({ events: [createEvent()] }), MapCanvas });
}

it('lists all events of a position on its marker card', async () => {
  await launchApp({
    events: [createEvent({ siteName: 'Annex', startsAt: '2027-02-20T08:00:00Z' }), createEvent()],
  });

  await pressButton('2 events. First: City Hall, In 2 days');

  expect(getListedEventNames()).toEqual(['City Hall', 'Annex']);
});

it('opens Event details from the marker card', async () => {
  await launchApp({ events: [createEvent()] });
  await pressButton('City Hall, In 2 days');

  await pressButton(/^City Hall.*10 Jan, 09:00 – 15:00/);

  expect(screen.getByRole('heading', { name: 'City Hall' })).toBeOnTheScreen();
});

it('closes the marker card after a town search', async () => {
  await launchApp({ events: [createEvent()] });
  await pressButton('City Hall, In 2 days');

  await searchTown('Bern');

  expect(getListedEventNames()).toEqual([]);
});

it('zooms into a tapped cluster', async () => {
  await launchApp({ events: [createEvent(), createEvent({ siteName: 'School', lat: 47.38 })] });

  await pressButton(/^2 events/);

  expect(screen.getAllByRole('button', { name: /^(City Hall|School), In 2 days/ })).toHaveLength(2);
});

it('opens fitted to the events without an origin', async () => {
  await launchApp({ events: [createEvent(), bernEvent], position: null });

  expect(screen.getAllByRole('button', { name: /In 2 days$/ })).toHaveLength(2);
});

it('shows the nearest synced event when every cached event has ended', async () => {
  const device = await launchApp({ events: [createEvent()] });
  jest.setSystemTime(Date.parse('2027-03-08T09:00:00Z'));
  device.server.events = [
    createEvent({ siteName: 'Bern Library', ...BERN, startsAt: '2027-03-10T08:00:00Z' }),
  ];

  await relaunchApp(device);

  expect(screen.getByRole('button', { name: /^Bern Library/ })).toBeOnTheScreen();
});

it('moves to a searched town', async () => {
  await launchApp({ events: [createEvent(), bernEvent] });

  await searchTown('Bern');

  expect(screen.getByRole('button', { name: /In 2 days$/ })).toHaveAccessibleName(/^Bern Library/);
});

it('returns to the device position with My location', async () => {
  await launchApp({ events: [createEvent(), bernEvent] });
  await searchTown('Bern');

  await pressButton('My location');

  expect(screen.getByRole('button', { name: /In 2 days$/ })).toHaveAccessibleName(/^City Hall/);
});

it('explains the colours in the legend', async () => {
  await launchApp();

  await pressButton('Legend');

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(
    'Legend. Red: Today. Orange: In 1–7 days. Blue: In 8–30 days. Grey: Later',
  );
});

it('updates the markers at midnight', async () => {
  jest.setSystemTime(Date.parse('2027-01-09T23:59:00+01:00'));
  await launchApp({ events: [createEvent()] });

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'City Hall, Today' })).toBeOnTheScreen();
});

it('points to List in a build without a Maps key', async () => {
  await launchWithMap(null);

  await pressButton('Open the list');

  expect(getListedEventNames()).toEqual(['City Hall']);
});

describe('a map that never reports loaded', () => {
  beforeEach(async () => {
    await launchWithMap(() => null);
    await advanceTime(12_000);
  });

  it('shows the fallback', () => {
    expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
  });

  it('lets the user dismiss the fallback', async () => {
    await pressButton('Show the map anyway');

    expect(screen.queryByText('The map isn’t available')).toBeNull();
  });
});

it('shows no fallback over a map that has loaded', async () => {
  await launchApp();

  await advanceTime(30_000);

  expect(screen.queryByText('The map isn’t available')).toBeNull();
});

it('recovers from a render error through the error boundary', async () => {
  console.error.mockImplementation(() => {});
  const MapCanvas = jest.fn(() => {
    throw new Error('Render failure');
  });
  await launchWithMap(MapCanvas);
  MapCanvas.mockReturnValue(null);

  await pressButton('Try again');

  expect(getTab('Map')).toBeSelected();
});
