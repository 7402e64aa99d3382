import type { PermissionState } from '@/src/types/device.types';

/** Ignores `status`, which Android 13 reports as `denied` before the first notification prompt. */
export function getPermissionState(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'requestable' : 'blocked';
}
