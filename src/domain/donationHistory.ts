import { DONATION_INTERVAL_DAYS } from '@/src/constants/donationRules';
import type { Donation, DonationHistory, DonationIdentity } from '@/src/types/donation.types';
import { type CalendarDate, countDaysBetween, sortDistinctDatesDescending } from './calendarDate';

export interface HistoryEntry {
  date: CalendarDate;
  /** Null for the entered date. */
  donation: Donation | null;
}

/** Returns the Donations and the entered date, newest first. */
export function getHistoryEntries({ donations, enteredDate }: DonationHistory): HistoryEntry[] {
  const entries: HistoryEntry[] = donations.map((donation) => ({ date: donation.date, donation }));
  if (enteredDate) {
    entries.push({ date: enteredDate, donation: null });
  }
  return entries.sort((left, right) => Date.parse(right.date) - Date.parse(left.date));
}

/** Returns the distinct dates of the Donations and the entered date, newest first. */
export function getDonationDates({ donations, enteredDate }: DonationHistory): CalendarDate[] {
  const dates = donations.map((donation) => donation.date);
  return sortDistinctDatesDescending(enteredDate ? [...dates, enteredDate] : dates);
}

export function removeDonation(history: DonationHistory, donationId: string): DonationHistory {
  return { ...history, donations: history.donations.filter(({ id }) => id !== donationId) };
}

export function upsertDonation(history: DonationHistory, donation: Donation): DonationHistory {
  return { ...history, donations: [...removeDonation(history, donation.id).donations, donation] };
}

/** Adds a Donation without a site, unless a Donation on `date` exists. */
export function addDateAsDonation(
  history: DonationHistory,
  date: CalendarDate,
  identity: DonationIdentity,
): DonationHistory {
  if (history.donations.some((donation) => donation.date === date)) {
    return history;
  }
  return upsertDonation(history, { ...identity, date, eventId: null, siteName: '', note: null });
}

/**
 * The previous entered date is dropped only when `date` corrects it. It is kept, as a Donation
 * with `identity`, when `date` is at least one interval later, or when a newer Donation was the
 * value shown to the user.
 */
export function replaceEnteredDate(
  history: DonationHistory,
  date: CalendarDate,
  identity: DonationIdentity,
): DonationHistory {
  const previousDate = history.enteredDate;
  const updatedHistory = { ...history, enteredDate: date };
  if (!previousDate || previousDate === date) {
    return updatedHistory;
  }
  const wasShown = getDonationDates(history)[0] === previousDate;
  const isCorrection = wasShown && countDaysBetween(previousDate, date) < DONATION_INTERVAL_DAYS;
  return isCorrection ? updatedHistory : addDateAsDonation(updatedHistory, previousDate, identity);
}

/** Returns a date in `history` that is less than one interval before or after `date`. */
export function findConflictingDate(
  history: DonationHistory,
  date: CalendarDate,
): CalendarDate | null {
  const conflictingDate = getDonationDates(history).find(
    (otherDate) => Math.abs(countDaysBetween(otherDate, date)) < DONATION_INTERVAL_DAYS,
  );
  return conflictingDate ?? null;
}
