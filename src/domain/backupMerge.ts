import type { DonationHistory, DonationIdentity } from '@/src/types/donation.types';
import type { StoredSettings } from '@/src/types/settings.types';
import type { CalendarDate } from './calendarDate';
import { addDateAsDonation } from './donationHistory';

/**
 * Adds the Donations of `backup` whose id and date are both absent from `current`. When the
 * entered dates differ, the one in `backup` becomes a Donation with `identity`.
 */
export function mergeHistories(
  current: DonationHistory,
  backup: DonationHistory,
  identity: DonationIdentity,
): DonationHistory {
  const currentIds = new Set(current.donations.map(({ id }) => id));
  const currentDates = new Set(current.donations.map(({ date }) => date));
  const missingDonations = backup.donations.filter(
    ({ id, date }) => !currentIds.has(id) && !currentDates.has(date),
  );
  const mergedHistory = {
    donations: [...current.donations, ...missingDonations],
    enteredDate: current.enteredDate ?? backup.enteredDate,
    earlierDonationCount: current.earlierDonationCount ?? backup.earlierDonationCount,
  };
  if (backup.enteredDate && backup.enteredDate !== mergedHistory.enteredDate) {
    return addDateAsDonation(mergedHistory, backup.enteredDate, identity);
  }
  return mergedHistory;
}

export interface DateConflict {
  donationId: string;
  currentDate: CalendarDate;
  backupDate: CalendarDate;
}

/** Returns the Donations that are in both histories with different dates. */
export function findDateConflicts(
  current: DonationHistory,
  backup: DonationHistory,
): DateConflict[] {
  const backupDates = new Map(backup.donations.map(({ id, date }) => [id, date]));
  return current.donations
    .map(({ id, date }) => ({
      donationId: id,
      currentDate: date,
      backupDate: backupDates.get(id) ?? date,
    }))
    .filter(({ currentDate, backupDate }) => currentDate !== backupDate);
}

/** Values in `current` win, except that favourite sites are combined. */
export function mergeSettings(current: StoredSettings, backup: StoredSettings): StoredSettings {
  const mergedSettings = { ...backup, ...current };
  if (current.favouriteSiteKeys && backup.favouriteSiteKeys) {
    const siteKeys = new Set([...current.favouriteSiteKeys, ...backup.favouriteSiteKeys]);
    mergedSettings.favouriteSiteKeys = [...siteKeys];
  }
  return mergedSettings;
}
