import type { z } from 'zod';
import type { settingsSchema } from '@/src/validators/settings.schema';

export type Settings = z.infer<typeof settingsSchema>;
export type StoredSettings = Partial<Settings>;
export type Sex = Settings['sex'];
export type ThemePreference = Settings['theme'];

export type EventFilters = Pick<
  Settings,
  'filterDistanceKm' | 'filterDays' | 'filterEligibleOnly' | 'filterFavouritesOnly'
>;
