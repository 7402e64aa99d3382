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

function areWithinInterval(left: CalendarDate, right: CalendarDate): boolean {
  return Math.abs(countDaysBetween(left, right)) < DONATION_INTERVAL_DAYS;
}

/** Returns the entered date, unless a Donation is shown as the last donation date. */
function getShownEnteredDate({ donations, enteredDate }: DonationHistory): CalendarDate | null {
  return enteredDate && donations.every(({ date }) => date < enteredDate) ? enteredDate : null;
}

/** True when `date` repeats the entered date, or is too close to it to be another donation. */
export function isEnteredDateCorrection(history: DonationHistory, date: CalendarDate): boolean {
  const shownDate = getShownEnteredDate(history);
  return shownDate ? areWithinInterval(shownDate, date) : date === history.enteredDate;
}

/** Returns the shown entered date when `date` may be its correction or an earlier donation. */
export function findAmbiguousEnteredDate(
  history: DonationHistory,
  date: CalendarDate,
): CalendarDate | null {
  const shownDate = getShownEnteredDate(history);
  return shownDate && date < shownDate && !areWithinInterval(shownDate, date) ? shownDate : null;
}

/** Unless `date` corrects it, the previous entered date is kept as a Donation with `identity`. */
export function replaceEnteredDate(
  history: DonationHistory,
  date: CalendarDate,
  identity: DonationIdentity,
): DonationHistory {
  const previousDate = history.enteredDate;
  const updatedHistory = { ...history, enteredDate: date };
  if (!previousDate || isEnteredDateCorrection(history, date)) {
    return updatedHistory;
  }
  return addDateAsDonation(updatedHistory, previousDate, identity);
}

/** Returns a date in `history` that is less than one interval before or after `date`. */
export function findConflictingDate(
  history: DonationHistory,
  date: CalendarDate,
): CalendarDate | null {
  return getDonationDates(history).find((otherDate) => areWithinInterval(otherDate, date)) ?? null;
}
