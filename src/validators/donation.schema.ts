import { instantSchema } from '@dropby/feed-schema';
import { z } from 'zod';

export const MAXIMUM_EARLIER_DONATION_COUNT = 999;

export const donationSchema = z.object({
  id: z.string().min(1),
  date: z.iso.date(),
  eventId: z.string().nullable(),
  /** Empty when the site is unknown. */
  siteName: z.string(),
  note: z.string().nullable(),
  createdAt: instantSchema,
});

export const donationHistorySchema = z.object({
  donations: z.array(donationSchema),
  /** The "Last donation date" entered in Settings or onboarding. */
  enteredDate: z.iso.date().nullable(),
  /** Donations without a date. They count toward milestones, never toward eligibility. */
  earlierDonationCount: z.int().min(0).max(MAXIMUM_EARLIER_DONATION_COUNT).nullable(),
});
