import type { EventFilters, Settings } from '@/src/types/settings.types';

export const DEFAULT_FILTERS: EventFilters = {
  filterDistanceKm: null,
  filterDays: null,
  filterEligibleOnly: false,
  filterFavouritesOnly: false,
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_FILTERS,
  sex: 'unstated',
  sortBy: 'date',
  origin: null,
  favouriteSiteKeys: [],
  notificationsAllowed: true,
  notifyWhenEligible: false,
  theme: 'system',
  isOnboardingComplete: false,
};
