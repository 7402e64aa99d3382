import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RegionalSettings } from '@/src/types/device.types';

/** Device values that change while the app runs. useDeviceUpdates keeps them current. */
export interface DeviceState {
  /** Timestamp, updated each minute and on resume. */
  now: number;
  regionalSettings: RegionalSettings;
  /** Null until the user has answered the system prompt. */
  isNotificationPermissionGranted: boolean | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(now: number, regionalSettings: RegionalSettings): DeviceStore {
  return createStore<DeviceState>(() => ({
    now,
    regionalSettings,
    isNotificationPermissionGranted: null,
  }));
}
