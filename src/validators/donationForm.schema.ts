import { z } from 'zod';
import type { CalendarDate } from '@/src/domain/calendarDate';
import { MAXIMUM_EARLIER_DONATION_COUNT } from './donation.schema';

const MAXIMUM_TEXT_LENGTH = 1000;

export interface DonationFormValues {
  date: CalendarDate;
  eventId: string | null;
  siteName: string;
  note: string;
}

const textSchema = z
  .string()
  .trim()
  .max(MAXIMUM_TEXT_LENGTH, `Use at most ${MAXIMUM_TEXT_LENGTH} characters`);

export function createDonationDateSchema(today: CalendarDate): z.ZodType<string, string> {
  return z.iso
    .date('Choose a date')
    .refine((date) => date <= today, 'Date cannot be in the future');
}

export function createDonationFormSchema(
  today: CalendarDate,
): z.ZodType<DonationFormValues, DonationFormValues> {
  return z.object({
    date: createDonationDateSchema(today),
    eventId: z.string().nullable(),
    siteName: textSchema,
    note: textSchema,
  });
}

export const earlierDonationsFormSchema = z.object({
  count: z
    .string()
    .trim()
    .refine(
      (text) => /^\d*$/.test(text) && Number(text) <= MAXIMUM_EARLIER_DONATION_COUNT,
      `Enter a whole number from 0 to ${MAXIMUM_EARLIER_DONATION_COUNT}`,
    ),
});

export type EarlierDonationsFormValues = z.infer<typeof earlierDonationsFormSchema>;
