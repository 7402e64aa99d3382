import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '@/src/adapters/notifier';
import { PermissionDenied } from '@/src/types/notifier.types';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => 'notification-1'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const FIRE_AT = new Date('2027-01-09T08:00:00Z');

beforeEach(() => {
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

it('schedules with a date trigger on the reminders channel', async () => {
  await createNotifier().schedule(FIRE_AT, 'Title', 'Body');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
  });
});

it('throws PermissionDenied instead of scheduling without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  await expect(createNotifier().schedule(FIRE_AT, 'Title', 'Body')).rejects.toThrow(
    PermissionDenied,
  );

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('creates the Android channel before it prompts', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  let channelIdsAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await createNotifier().requestPermission();

  expect(channelIdsAtPrompt).toEqual(Platform.select({ android: ['reminders'], ios: [] }));
});

it('reports a blocked permission without prompting', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createNotifier().requestPermission()).toBe('blocked');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a channel that the user turned off on Android as a blocked permission', async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await createNotifier().getPermission()).toBe(
    Platform.select({ android: 'blocked', ios: 'granted' }),
  );
});

it('shows notifications while the app is in the foreground', async () => {
  createNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

it('removes one notification, pending or delivered, in cancel', async () => {
  await createNotifier().cancel('notification-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('notification-1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('notification-1');
});

it('removes pending and delivered notifications in cancelAll', async () => {
  await createNotifier().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the launching tap once and clears it', () => {
  const response = { notification: { request: { identifier: 'notification-1' } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([['notification-1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
