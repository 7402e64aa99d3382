import { geocodeResultSchema } from '@dropby/feed-schema';
import { z } from 'zod';

export const settingsSchema = z.object({
  sex: z.enum(['female', 'male', 'unstated']),
  filterDistanceKm: z.int().positive().nullable(),
  filterDays: z.int().nonnegative().nullable(),
  filterEligibleOnly: z.boolean(),
  filterFavouritesOnly: z.boolean(),
  sortBy: z.enum(['date', 'distance']),
  /** The last town search result. The device position is never stored. */
  origin: geocodeResultSchema.nullable(),
  favouriteSiteKeys: z.array(z.string()),
  notificationsAllowed: z.boolean(),
  notifyWhenEligible: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  isOnboardingComplete: z.boolean(),
});

/** Only the values that the donor has set are stored, so that a restore can fill the others. */
export const storedSettingsSchema = settingsSchema.partial();
