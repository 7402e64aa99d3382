import { instantSchema } from '@dropby/feed-schema';
import { z } from 'zod';
import { donationHistorySchema } from './donation.schema';
import { storedSettingsSchema } from './settings.schema';

export const BACKUP_FORMAT = 'dropby-backup';
export const BACKUP_FORMAT_VERSION = 1;

/** The part of the file that is the same in every format version. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
});

export const backupSchema = backupHeaderSchema.extend({
  version: z.literal(BACKUP_FORMAT_VERSION),
  exportedAt: instantSchema,
  history: donationHistorySchema.refine(
    ({ donations }) => new Set(donations.map(({ id }) => id)).size === donations.length,
    'Donation ids must be unique',
  ),
  settings: storedSettingsSchema.omit({ isOnboardingComplete: true }),
});

export type Backup = z.infer<typeof backupSchema>;
