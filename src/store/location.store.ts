import type { GeocodeResult } from '@dropby/feed-schema';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DevicePosition } from '@/src/types/device.types';

/** In memory only. */
export interface LocationState {
  devicePosition: DevicePosition | null;
  /** The town searched since launch. It takes precedence over `devicePosition`. */
  searchedOrigin: GeocodeResult | null;
  /** Incremented whenever the user chooses an origin, which recentres the map. */
  originRevision: number;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(): LocationStore {
  return createStore<LocationState>(() => ({
    devicePosition: null,
    searchedOrigin: null,
    originRevision: 0,
  }));
}
