import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  changeAppState,
  flushPendingWork,
  launchApp,
  launchOnDevice,
  relaunchApp,
} from '@/test/support/appLifecycle';
import { getPendingFireTimes } from '@/test/support/createTestDevice';
import { createEvent } from '@/test/support/fixtures';
import { openTab, pressButton, pullToRefresh, toggleSwitch } from '@/test/support/userActions';
import {
  addDonation,
  openEventDetails,
  openSettingsRow,
  setReminder,
  setReminderForEvent,
} from '@/test/support/userFlows';

let device;

beforeEach(async () => {
  device = await launchApp({ events: [createEvent({ startsAt: '2027-01-10T08:00:00Z' })] });
});

it('leaves one notification after three lead times are tapped quickly', async () => {
  await openEventDetails();
  await pressButton('Reminder');

  screen.getAllByRole('radio', { name: /before/ }).forEach((option) => fireEvent.press(option));
  await flushPendingWork();

  expect(getPendingFireTimes(device)).toEqual(['2027-01-10T07:00:00.000Z']);
});

describe('a reminder whose permission prompt is refused', () => {
  beforeEach(async () => {
    device.notifier.promptResult = 'requestable';
    await openEventDetails();
    await setReminder();
  });

  it('shows an explanation', () => {
    expect(screen.getByText('Notifications are off for DropBy')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    await pressButton('Open settings');

    expect(device.links.openSystemSettings).toHaveBeenCalled();
  });

  it('leaves the toggle off after a relaunch', async () => {
    await relaunchApp(device);
    await openTab('Settings');

    expect(screen.getByRole('switch', { name: 'Allow notifications' })).not.toBeChecked();
  });
});

it('offers to turn notifications back on for a reminder', async () => {
  await openTab('Settings');
  await toggleSwitch('Allow notifications');
  await openEventDetails();
  await setReminder();

  await pressButton('Turn on');

  expect(getPendingFireTimes(device)).toEqual(['2027-01-09T08:00:00.000Z']);
});

it('shows the toggle as off once the system denies the permission', async () => {
  await openTab('Settings');
  expect(screen.getByRole('switch', { name: 'Allow notifications' })).toBeChecked();

  device.notifier.permission = 'blocked';
  await changeAppState('active');

  expect(screen.getByRole('switch', { name: 'Allow notifications' })).not.toBeChecked();
});

describe('a scheduled reminder', () => {
  beforeEach(() => setReminderForEvent());

  it('is scheduled again at launch, although it is reported as pending', async () => {
    const [{ id: previousId, fireAt }] = device.notifier.pendingNotifications;

    await relaunchApp(device);

    expect(device.notifier.pendingNotifications).toMatchObject([
      { id: expect.not.stringMatching(previousId), fireAt },
    ]);
  });

  it('is cancelled from Settings', async () => {
    await openSettingsRow('Cancel reminder for City Hall');

    expect(getPendingFireTimes(device)).toEqual([]);
  });

  it('is cancelled from the reminder sheet', async () => {
    await openEventDetails();
    await pressButton('Reminder');

    await pressButton('Cancel reminder');

    expect(getPendingFireTimes(device)).toEqual([]);
  });

  it('is marked in Settings once its drive is before the next eligible date', async () => {
    await addDonation('2027-01-07');
    await pressButton('Close');

    expect(screen.getByText('City Hall · Before your next eligible date')).toBeOnTheScreen();
  });

  it('stays when turning notifications off is not confirmed', async () => {
    device.dialog.requestConfirmation.mockResolvedValue(false);
    await openTab('Settings');

    await toggleSwitch('Allow notifications');

    expect(getPendingFireTimes(device)).toHaveLength(1);
  });

  it('is cancelled when notifications are turned off', async () => {
    await openTab('Settings');

    await toggleSwitch('Allow notifications');

    expect(getPendingFireTimes(device)).toEqual([]);
  });

  it.each([{ status: 500 }, { rawBody: '' }, { isUnreachable: true }])(
    'survives a sync that fails with %j',
    async (failure) => {
      Object.assign(device.server, { events: [], ...failure });

      await pullToRefresh('events');

      expect(getPendingFireTimes(device)).toEqual(['2027-01-09T08:00:00.000Z']);
    },
  );

  it('moves with its drive and leaves a notice', async () => {
    device.server.events = [createEvent({ startsAt: '2027-01-12T13:00:00Z' })];

    await pullToRefresh('events');

    expect(getPendingFireTimes(device)).toEqual(['2027-01-11T13:00:00.000Z']);
    expect(
      screen.getByText(
        'City Hall starts Tue 12 Jan, 14:00 at 1 Main St, Zürich. We updated your reminder.',
      ),
    ).toBeOnTheScreen();
  });

  it('is cancelled when its drive is no longer listed', async () => {
    device.server.events = [];

    await pullToRefresh('events');

    expect(getPendingFireTimes(device)).toEqual([]);
  });

  it('keeps its notice across launches until it is dismissed', async () => {
    device.server.events = [];
    await pullToRefresh('events');
    await relaunchApp(device);

    await pressButton('Dismiss: Your drive is no longer listed');
    await relaunchApp(device);

    expect(screen.queryByText(/no longer listed/)).toBeNull();
  });

  it('opens Event details when it is tapped', async () => {
    act(() => device.notifier.tapNotification(device.notifier.pendingNotifications[0].id));
    await flushPendingWork();

    expect(screen.getByRole('heading', { name: 'City Hall' })).toBeOnTheScreen();
  });

  it('opens Event details when its tap launches the app', async () => {
    screen.unmount();
    jest.setSystemTime(Date.parse('2027-01-09T08:05:00Z'));
    device.notifier.tapNotification(device.notifier.pendingNotifications.pop().id);

    await launchOnDevice(device);

    expect(screen.getByRole('heading', { name: 'City Hall' })).toBeOnTheScreen();
  });
});
