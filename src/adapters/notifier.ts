import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PermissionState } from '@/src/types/device.types';
import { type Notifier, PermissionDenied } from '@/src/types/notifier.types';
import { getPermissionState } from './permissionState';

const CHANNEL_ID = 'reminders';

/** Android 13 shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** An Android user can turn off one channel, which the app's permission does not reflect. */
async function isChannelBlocked(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionState> {
  if (Platform.OS === 'android' && (await isChannelBlocked())) {
    return 'blocked';
  }
  return getPermissionState(await Notifications.getPermissionsAsync());
}

function subscribeToTaps(listener: (notificationId: string) => void): () => void {
  let lastNotificationId: string | null = null;

  // The tap that launched the app can arrive through both paths.
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const notificationId = response?.notification.request.identifier;
    if (notificationId && notificationId !== lastNotificationId) {
      lastNotificationId = notificationId;
      Notifications.clearLastNotificationResponse();
      listener(notificationId);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    // Android shows no foreground banner without sound.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    subscribeToTaps,

    async requestPermission() {
      await createChannel();
      const permission = await getPermission();
      if (permission !== 'requestable') {
        return permission;
      }
      const request = { ios: { allowAlert: true, allowSound: true } };
      return getPermissionState(await Notifications.requestPermissionsAsync(request));
    },

    async schedule(fireAt, title, body) {
      await createChannel();
      // The library schedules without checking the permission.
      if ((await getPermission()) !== 'granted') {
        throw new PermissionDenied();
      }
      return Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true },
        // A trigger without `type` fires immediately.
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(notificationId) {
      await Notifications.cancelScheduledNotificationAsync(notificationId);
      await Notifications.dismissNotificationAsync(notificationId);
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
  };
}
