import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { MINUTE_MS } from '@/src/constants/time';
import { refreshDevicePosition } from '@/src/services/location';
import { refreshNotificationPermission } from '@/src/services/notificationPermission';
import type { Runtime } from '@/src/services/runtime';
import { runInBackground } from '@/src/utils/background.utils';
import { useRuntime } from './useRuntime';

/** Reads the values that the user can change in the system settings. */
function refreshSystemValues(runtime: Runtime): void {
  const regionalSettings = runtime.systemPreferences.getRegionalSettings();
  if (!shallow(regionalSettings, runtime.deviceStore.getState().regionalSettings)) {
    runtime.deviceStore.setState({ regionalSettings });
  }
  runInBackground('refresh position', refreshDevicePosition(runtime));
  runInBackground('refresh notification permission', refreshNotificationPermission(runtime));
}

/** Follows the clock, the app's foreground state and the network. */
export function useDeviceUpdates(): void {
  const runtime = useRuntime();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function updateTime(): void {
      const now = runtime.clock.getTime();
      runtime.deviceStore.setState({ now });
      clearTimeout(timer);
      timer = setTimeout(updateTime, MINUTE_MS - (now % MINUTE_MS));
    }

    updateTime();
    refreshSystemValues(runtime);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        updateTime();
        refreshSystemValues(runtime);
      }
      focusManager.setFocused(appState === 'active');
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [runtime]);

  useEffect(
    () =>
      runtime.networkMonitor.subscribeToConnectivity((isOnline) =>
        onlineManager.setOnline(isOnline),
      ),
    [runtime],
  );
}
