import type { Runtime } from './runtime';

export async function refreshNotificationPermission(runtime: Runtime): Promise<void> {
  const permission = await runtime.notifier.getPermission();
  // Android reports `requestable` before the first prompt, but also after a refusal or revocation.
  const isUndetermined =
    permission === 'requestable' && !runtime.remindersStore.getState().wasPermissionRequested;
  runtime.deviceStore.setState({
    isNotificationPermissionGranted: isUndetermined ? null : permission === 'granted',
  });
}

/** Resolves with true when the permission is granted. */
export async function requestNotificationPermission(runtime: Runtime): Promise<boolean> {
  await runtime.remindersStore.updateState((data) => ({ ...data, wasPermissionRequested: true }));
  const isGranted = (await runtime.notifier.requestPermission()) === 'granted';
  runtime.deviceStore.setState({ isNotificationPermissionGranted: isGranted });
  return isGranted;
}
