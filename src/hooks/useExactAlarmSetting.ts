import { AppState, Platform } from 'react-native';
import { repairNotifications } from '@/src/services/reminderMaintenance';
import { runInBackground } from '@/src/utils/background.utils';
import { showLinkFailure } from '@/src/utils/failure.utils';
import { useRuntime } from './useRuntime';

/** Android 12 introduced the exact alarm permission. */
const EXACT_ALARM_API_LEVEL = 31;

/** Returns a function that opens the setting, or null on a system without it. */
export function useExactAlarmSetting(): (() => void) | null {
  const runtime = useRuntime();
  if (Platform.OS !== 'android' || Platform.Version < EXACT_ALARM_API_LEVEL) {
    return null;
  }
  return () => {
    // Whether an alarm is exact is decided when it is scheduled.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        subscription.remove();
        runInBackground('repair notifications', repairNotifications(runtime));
      }
    });
    runtime.links.openExactAlarmSettings().catch(showLinkFailure);
  };
}
