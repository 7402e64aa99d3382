import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  flushPendingWork,
  launchApp,
  launchOnDevice,
  relaunchApp,
  resumeAppAt,
} from '@/test/support/appLifecycle';
import { createTestDevice } from '@/test/support/createTestDevice';
import { createEvent } from '@/test/support/fixtures';
import {
  getListedEventNames,
  openTab,
  pressButton,
  pressElement,
  pullToRefresh,
} from '@/test/support/userActions';

const events = [createEvent({ startsAt: '2027-01-30T08:00:00Z' })];
const updatedEvents = [createEvent({ siteName: 'School' })];

it('shows a skeleton during the first sync', async () => {
  const device = createTestDevice({ events });
  device.server.delayMs = 5000;

  await launchOnDevice(device);

  expect(screen.getByRole('progressbar', { name: 'Loading the events' })).toBeOnTheScreen();
});

it('recovers from a first launch offline through Retry', async () => {
  const device = createTestDevice({ events });
  device.server.isUnreachable = true;
  await launchOnDevice(device);
  await advanceTime(10_000);
  expect(screen.getByText('We couldn’t load the events')).toBeOnTheScreen();
  device.server.isUnreachable = false;

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /^City Hall/ })).toBeOnTheScreen();
});

describe('after a successful sync', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({ events });
    await openTab('List');
  });

  it('shows the cache on two offline launches in a row, days later', async () => {
    device.server.isUnreachable = true;
    for (const instant of ['2027-01-12T09:00:00Z', '2027-01-20T09:00:00Z']) {
      jest.setSystemTime(Date.parse(instant));
      await relaunchApp(device);
    }
    await openTab('List');

    expect(getListedEventNames()).toEqual(['City Hall']);
    expect(screen.getByText('Offline – updated 8 Jan at 10:00')).toBeOnTheScreen();
  });

  it.each([
    ['a 500', { status: 500 }],
    ['a 403', { status: 403 }],
    ['a 200 with an empty body', { rawBody: '' }],
    ['a 200 with HTML', { rawBody: '<html><body>Sign in to Wi-Fi</body></html>' }],
    ['a 200 with truncated JSON', { rawBody: '[{"id":"a","siteN' }],
    ['a 200 with an object', { rawBody: '{}' }],
    ['a 200 with invalid events', { rawBody: '[{"id":"a"}]' }],
  ])('keeps the stored cache after %s', async (_description, failure) => {
    Object.assign(device.server, failure);
    await pullToRefresh('events');

    await relaunchApp(device);

    expect(screen.getByRole('button', { name: /^City Hall/ })).toBeOnTheScreen();
    expect(screen.getByText('Offline – updated at 10:00')).toBeOnTheScreen();
  });

  it('times out after 10 s', async () => {
    device.server.delayMs = 60_000;
    await pullToRefresh('events');

    await advanceTime(9800);
    expect(screen.queryByText(/^Offline/)).toBeNull();
    await advanceTime(200);

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });

  it('syncs again through the Retry button of the toast', async () => {
    device.server.isUnreachable = true;
    await pullToRefresh('events');
    Object.assign(device.server, { isUnreachable: false, events: updatedEvents });

    await pressElement(within(screen.getByTestId('toast')).getByRole('button', { name: 'Retry' }));

    expect(getListedEventNames()).toEqual(['School']);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  it.each([
    ['2027-01-08T09:01:00Z', ['City Hall']],
    ['2027-01-08T09:06:00Z', ['School']],
  ])('syncs on resume only when stale: at %s lists %j', async (instant, expectedNames) => {
    device.server.events = updatedEvents;

    await resumeAppAt(instant);

    expect(getListedEventNames()).toEqual(expectedNames);
  });

  it('syncs on reconnect', async () => {
    const [reportConnectivity] = device.networkMonitor.subscribeToConnectivity.mock.lastCall;
    device.server.events = updatedEvents;

    reportConnectivity(false);
    reportConnectivity(true);
    await flushPendingWork();

    expect(getListedEventNames()).toEqual(['School']);
  });

  it('ignores unknown fields', async () => {
    device.server.events = [createEvent({ siteName: 'School', capacity: 40 })];

    await pullToRefresh('events');

    expect(getListedEventNames()).toEqual(['School']);
  });
});
