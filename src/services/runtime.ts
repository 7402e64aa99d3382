import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createQueryClient } from '@/src/config/query.config';
import { createDeviceStore, type DeviceStore } from '@/src/store/device.store';
import { createDonationsStore, type DonationsStore } from '@/src/store/donations.store';
import { createFeedCache, type FeedCache } from '@/src/store/feedCache';
import { createLocationStore, type LocationStore } from '@/src/store/location.store';
import { createRemindersStore, type RemindersStore } from '@/src/store/reminders.store';
import { createSettingsStore, type SettingsStore } from '@/src/store/settings.store';
import type { AppDependencies } from '@/src/types/dependencies.types';

/** The injected dependencies and the state of one running app. Services take it first. */
export interface Runtime extends AppDependencies {
  donationsStore: DonationsStore;
  remindersStore: RemindersStore;
  settingsStore: SettingsStore;
  locationStore: LocationStore;
  deviceStore: DeviceStore;
  feedCache: FeedCache;
  queryClient: QueryClient;
  /** Held by each operation that changes both the system's notifications and `remindersStore`. */
  notificationMutex: Mutex;
}

export function createRuntime(dependencies: AppDependencies): Runtime {
  const { storage, clock, systemPreferences } = dependencies;
  return {
    ...dependencies,
    donationsStore: createDonationsStore(storage),
    remindersStore: createRemindersStore(storage),
    settingsStore: createSettingsStore(storage),
    locationStore: createLocationStore(),
    deviceStore: createDeviceStore(clock.getTime(), systemPreferences.getRegionalSettings()),
    feedCache: createFeedCache(storage),
    queryClient: createQueryClient(),
    notificationMutex: new Mutex(),
  };
}
