import type { z } from 'zod';
import type { donationHistorySchema, donationSchema } from '@/src/validators/donation.schema';

export type Donation = z.infer<typeof donationSchema>;
export type DonationHistory = z.infer<typeof donationHistorySchema>;

/** The generated fields of a new Donation. */
export type DonationIdentity = Pick<Donation, 'id' | 'createdAt'>;
