import type { LocationProvider, PermissionState } from '@/src/types/device.types';

const PERMISSION_KEY = 'preview/isLocationGranted';
const MANCHESTER_CENTRE = { lat: 53.4794, lng: -2.2453, isApproximate: false };

async function getPermission(): Promise<PermissionState> {
  return localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'requestable';
}

/** Reports a fixed position among the sample sites. A browser dialog replaces the system prompt. */
export const browserLocationProvider: LocationProvider = {
  getPermission,
  async requestPermission() {
    if (
      (await getPermission()) !== 'granted' &&
      window.confirm('Share a sample location in Manchester?')
    ) {
      localStorage.setItem(PERMISSION_KEY, 'true');
    }
    return getPermission();
  },
  getPosition: async () => MANCHESTER_CENTRE,
};
