import * as Location from 'expo-location';
import { MINUTE_MS } from '@/src/constants/time';
import type { LocationProvider, PermissionState } from '@/src/types/device.types';
import { getPermissionState } from './permissionState';

const MAXIMUM_POSITION_AGE_MS = 5 * MINUTE_MS;

async function isAccessApproximate(): Promise<boolean> {
  const { android, ios } = await Location.getForegroundPermissionsAsync();
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
}

async function getPermission(): Promise<PermissionState> {
  return getPermissionState(await Location.getForegroundPermissionsAsync());
}

export const locationProvider: LocationProvider = {
  getPermission,

  async requestPermission() {
    // With approximate access, Android answers each request with a prompt for precise access.
    if ((await getPermission()) === 'granted') {
      return 'granted';
    }
    return getPermissionState(await Location.requestForegroundPermissionsAsync());
  },

  async getPosition({ isUserInitiated }) {
    // With location services off, a request opens a system dialog on Android.
    if (!isUserInitiated && !(await Location.hasServicesEnabledAsync())) {
      throw new Error('Location services are disabled');
    }
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAXIMUM_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: isUserInitiated,
      }));
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      isApproximate: await isAccessApproximate(),
    };
  },
};
