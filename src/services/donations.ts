import type { CalendarDate } from '@/src/domain/calendarDate';
import { replaceEnteredDate, upsertDonation } from '@/src/domain/donationHistory';
import { findNewMilestone } from '@/src/domain/impact';
import type { Donation, DonationIdentity } from '@/src/types/donation.types';
import type { Runtime } from './runtime';

export function createDonationIdentity({ createId, clock }: Runtime): DonationIdentity {
  return { id: createId(), createdAt: new Date(clock.getTime()).toISOString() };
}

/** Adds `donation`, or replaces the Donation with its id. */
export async function saveDonation(
  { donationsStore }: Runtime,
  donation: Donation,
): Promise<{ newMilestone: number | null }> {
  const previousHistory = donationsStore.getState();
  await donationsStore.updateState((history) => upsertDonation(history, donation));
  return { newMilestone: findNewMilestone(previousHistory, donationsStore.getState()) };
}

export function saveEnteredDate(runtime: Runtime, date: CalendarDate): Promise<void> {
  return runtime.donationsStore.updateState((history) =>
    replaceEnteredDate(history, date, createDonationIdentity(runtime)),
  );
}

/** Unlike `saveEnteredDate`, it never keeps the previous date. Null removes the entered date. */
export function overwriteEnteredDate(
  { donationsStore }: Runtime,
  enteredDate: CalendarDate | null,
): Promise<void> {
  return donationsStore.updateState((history) => ({ ...history, enteredDate }));
}
