import type { DonationHistory, DonationIdentity } from '@/src/types/donation.types';
import type { StoredSettings } from '@/src/types/settings.types';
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

/** Values in `current` win, except that favourite sites are combined. */
export function mergeSettings(current: StoredSettings, backup: StoredSettings): StoredSettings {
  const mergedSettings = { ...backup, ...current };
  if (current.favouriteSiteKeys && backup.favouriteSiteKeys) {
    const siteKeys = new Set([...current.favouriteSiteKeys, ...backup.favouriteSiteKeys]);
    mergedSettings.favouriteSiteKeys = [...siteKeys];
  }
  return mergedSettings;
}
