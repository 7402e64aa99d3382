import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { flushPendingWork, launchApp, relaunchApp } from '@/test/support/appLifecycle';
import { createEvent, createHistory } from '@/test/support/fixtures';
import { pressButton } from '@/test/support/userActions';
import { openEventDetails } from '@/test/support/userFlows';

async function launchDetails(eventOverrides, options) {
  const device = await launchApp({ events: [createEvent(eventOverrides)], ...options });
  await openEventDetails();
  return device;
}

async function openLink(device, url) {
  const [reportUrl] = device.links.subscribeToUrls.mock.lastCall;
  act(() => reportUrl(url));
  await flushPendingWork();
}

it('shows the address, date, hours, note and mini map', async () => {
  await launchDetails({ note: 'Use the side door.' });

  for (const text of [
    '1 Main St, Zürich',
    /^Sunday,? 10 January 2027$/,
    '09:00 – 15:00',
    'Use the side door.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('img', { name: 'Map showing City Hall' })).toBeOnTheScreen();
});

it('notes an approximate location on the mini map', async () => {
  await launchDetails({ isLocationApproximate: true });

  expect(screen.getByText(/The marker shows the general area/)).toBeOnTheScreen();
});

it('shares the event without a distance', async () => {
  const device = await launchDetails();

  await pressButton('Share');

  expect(device.shareSheet.shareText).toHaveBeenCalledWith(
    'Give blood at City Hall\nSun 10 Jan, 09:00 – 15:00\n1 Main St, Zürich\n\n' +
      'Find a blood drive near you with DropBy. Drop by. Give blood.\nhttps://example.org/app',
  );
});

it('opens the maps app with the percent-encoded address', async () => {
  const device = await launchDetails({ address: 'A&B St #2' });

  await pressButton('Route');

  const prefix = Platform.select({
    ios: 'maps://?daddr=',
    android: 'https://www.google.com/maps/dir/?api=1&destination=',
  });
  expect(device.links.openUrl).toHaveBeenCalledWith(`${prefix}A%26B%20St%20%232%2C%20Z%C3%BCrich`);
});

it('reports that no maps app can open the route', async () => {
  const device = await launchDetails();
  device.links.openUrl.mockRejectedValue(new Error('No handler'));

  await pressButton('Route');

  expect(screen.getByText('We couldn’t open that')).toBeOnTheScreen();
});

it('opens the booking link', async () => {
  const device = await launchDetails({ bookingUrl: 'https://example.org/book' });

  await pressButton('Book an appointment');

  expect(device.links.openUrl).toHaveBeenCalledWith('https://example.org/book');
});

it('has no booking link without a booking URL', async () => {
  await launchDetails();

  expect(screen.queryByText('Book an appointment')).toBeNull();
});

it('opens the calendar dialog with the event', async () => {
  const device = await launchDetails({ timeZone: 'Europe/Zurich', note: 'Bring ID.' });

  await pressButton('Add to calendar');

  expect(device.calendar.openEntryDialog).toHaveBeenCalledWith({
    title: 'Give blood at City Hall',
    location: '1 Main St, Zürich',
    notes: 'Bring ID.',
    startDate: new Date('2027-01-10T08:00:00Z'),
    endDate: new Date('2027-01-10T14:00:00Z'),
    timeZone: 'Europe/Zurich',
  });
});

it('warns when the drive is before the next eligible date', async () => {
  await launchDetails({}, { history: createHistory(['2026-12-01']) });

  expect(screen.getByText('You may donate again from 26 January 2027.')).toBeOnTheScreen();
});

it('opens another date of the same site', async () => {
  const laterEvent = createEvent({
    id: 'later',
    siteName: 'CITY HALL',
    town: 'Zurich',
    startsAt: '2027-02-14T08:00:00Z',
  });
  await launchDetails({}, { events: [createEvent(), laterEvent] });

  await pressButton(/14 February 2027/);

  expect(screen.getByText('In 37 days')).toBeOnTheScreen();
});

it.each([false, true])(
  'opens from a deep link when isFreshInstall is %s',
  async (isFreshInstall) => {
    const device = await launchApp({ events: [createEvent()], isFreshInstall });

    await openLink(device, 'dropby://events/city-hall');

    expect(screen.getByRole('heading', { name: 'City Hall' })).toBeOnTheScreen();
  },
);

it('explains a deep link to an unknown event', async () => {
  const device = await launchApp();

  await openLink(device, 'dropby://events/unknown');

  expect(screen.getByText('This event isn’t listed')).toBeOnTheScreen();
});

it('waits for the running sync before it reports a linked event as unknown', async () => {
  const device = await launchApp();
  device.server.delayMs = 5000;
  await relaunchApp(device);

  await openLink(device, 'dropby://events/new');

  expect(screen.getByRole('progressbar', { name: 'Loading the events' })).toBeOnTheScreen();
});

it('closes an open sheet when a deep link arrives', async () => {
  const device = await launchApp({ events: [createEvent()] });
  await pressButton('Filters');

  await openLink(device, 'dropby://events/city-hall');

  expect(screen.queryByText('Apply', { includeHiddenElements: true })).toBeNull();
});

it('offers the system settings when calendar access is denied', async () => {
  const device = await launchDetails();
  device.calendar.openEntryDialog.mockResolvedValue('permissionDenied');

  await pressButton('Add to calendar');

  expect(device.links.openSystemSettings).toHaveBeenCalled();
});
