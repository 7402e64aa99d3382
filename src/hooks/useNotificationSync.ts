import { useEffect } from 'react';
import { useStore } from 'zustand';
import { syncEligibilityNotification } from '@/src/services/eligibilityNotification';
import { repairNotifications, updateReminderStates } from '@/src/services/reminderMaintenance';
import { runInBackground } from '@/src/utils/background.utils';
import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

/** Keeps the system's notifications consistent with the stored data. */
export function useNotificationSync(): void {
  const runtime = useRuntime();
  const history = useStore(runtime.donationsStore);
  const { now, regionalSettings, isNotificationPermissionGranted } = useStore(runtime.deviceStore);
  const { sex, notificationsAllowed, notifyWhenEligible } = useSettings();

  useEffect(() => {
    if (isNotificationPermissionGranted !== null) {
      runInBackground('repair notifications', repairNotifications(runtime));
    }
  }, [runtime, isNotificationPermissionGranted]);

  useEffect(() => {
    runInBackground('update reminder states', updateReminderStates(runtime));
  }, [runtime, now]);

  useEffect(() => {
    runInBackground('sync eligibility notification', syncEligibilityNotification(runtime));
  }, [
    runtime,
    history,
    sex,
    notificationsAllowed,
    notifyWhenEligible,
    regionalSettings,
    isNotificationPermissionGranted,
  ]);
}
