import type { PermissionState } from '@/src/types/device.types';
import { type Notifier, PermissionDenied } from '@/src/types/notifier.types';

export interface FakeNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

export interface FakeNotifier extends Notifier {
  pendingNotifications: FakeNotification[];
  permission: PermissionState;
  /** The user's answer to the system prompt. */
  promptResult: PermissionState;
  /** Without a subscriber, the tap is the one that launches the app. */
  tapNotification(notificationId: string): void;
}

/** Records notifications in memory and delivers none. */
export function createFakeNotifier(createId: () => string): FakeNotifier {
  let tapListener: ((notificationId: string) => void) | null = null;
  let launchNotificationId: string | null = null;

  const notifier: FakeNotifier = {
    pendingNotifications: [],
    permission: 'requestable',
    promptResult: 'granted',

    async schedule(fireAt, title, body) {
      if (notifier.permission !== 'granted') {
        throw new PermissionDenied();
      }
      const id = createId();
      notifier.pendingNotifications.push({ id, fireAt, title, body });
      return id;
    },
    async cancel(notificationId) {
      notifier.pendingNotifications = notifier.pendingNotifications.filter(
        ({ id }) => id !== notificationId,
      );
    },
    async cancelAll() {
      notifier.pendingNotifications = [];
    },
    getPendingIds: async () => notifier.pendingNotifications.map(({ id }) => id),
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'requestable') {
        notifier.permission = notifier.promptResult;
      }
      return notifier.permission;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchNotificationId) {
        listener(launchNotificationId);
        launchNotificationId = null;
      }
      return () => {
        tapListener = null;
      };
    },
    tapNotification(notificationId) {
      if (tapListener) {
        tapListener(notificationId);
      } else {
        launchNotificationId = notificationId;
      }
    },
  };
  return notifier;
}
