// The package root's createEventInCalendarAsync always throws.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { DeviceCalendar } from '@/src/types/device.types';

/** From iOS 17 and on Android, the system dialog needs no permission. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const calendar: DeviceCalendar = {
  async openEntryDialog(entry) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'permissionDenied';
    }
    await createEventInCalendarAsync(entry);
    return 'opened';
  },
};
