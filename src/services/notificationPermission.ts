import type { Runtime } from './runtime';

export async function refreshNotificationPermission(runtime: Runtime): Promise<void> {
  const permission = await runtime.notifier.getPermission();
  // Android reports `requestable` both before the first prompt and after one refusal.
  if (
    permission !== 'requestable' ||
    runtime.deviceStore.getState().isNotificationPermissionGranted
  ) {
    runtime.deviceStore.setState({ isNotificationPermissionGranted: permission === 'granted' });
  }
}

/** Resolves with true when the permission is granted. */
export async function requestNotificationPermission(runtime: Runtime): Promise<boolean> {
  const isGranted = (await runtime.notifier.requestPermission()) === 'granted';
  runtime.deviceStore.setState({ isNotificationPermissionGranted: isGranted });
  return isGranted;
}
