import { useStore } from 'zustand';
import { NOTIFICATIONS_DENIED_TEXT } from '@/src/constants/permissionTexts';
import { confirmDestructiveAction } from '@/src/services/confirmDestructiveAction';
import { requestNotificationPermission } from '@/src/services/notificationPermission';
import { disableNotifications } from '@/src/services/reminders';
import { offerSystemSettings } from '@/src/services/systemSettings';
import type { StoredSettings } from '@/src/types/settings.types';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { useAsyncAction } from './useAsyncAction';
import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

interface NotificationSettings {
  areNotificationsOn: boolean;
  isEligibilityNotificationOn: boolean;
  toggleNotifications(isOn: boolean): void;
  toggleEligibilityNotification(isOn: boolean): void;
}

export function useNotificationSettings(): NotificationSettings {
  const runtime = useRuntime();
  const { settingsStore, deviceStore, dialog } = runtime;
  const { notificationsAllowed, notifyWhenEligible } = useSettings();
  const isGranted = useStore(deviceStore, (state) => state.isNotificationPermissionGranted);

  /** The choice is stored first, so it applies once the user allows it in the system settings. */
  async function enableNotifications(changes: StoredSettings): Promise<void> {
    await settingsStore.saveSettings({ ...changes, notificationsAllowed: true });
    if (!(await requestNotificationPermission(runtime))) {
      await offerSystemSettings(runtime, NOTIFICATIONS_DENIED_TEXT);
    }
  }

  async function confirmAndDisable(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(dialog, {
      title: 'Turn off notifications?',
      message: 'This cancels all your reminders.',
      confirmLabel: 'Turn off',
    });
    if (isConfirmed) {
      await disableNotifications(runtime);
    }
  }

  return {
    areNotificationsOn: notificationsAllowed && isGranted !== false,
    isEligibilityNotificationOn: notificationsAllowed && notifyWhenEligible && isGranted === true,
    toggleNotifications: useAsyncAction(
      (isOn: boolean) => (isOn ? enableNotifications({}) : confirmAndDisable()),
      showSaveFailure,
    ).run,
    toggleEligibilityNotification: useAsyncAction(
      (isOn: boolean) =>
        isOn
          ? enableNotifications({ notifyWhenEligible: true })
          : settingsStore.saveSettings({ notifyWhenEligible: false }),
      showSaveFailure,
    ).run,
  };
}
