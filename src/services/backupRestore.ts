import {
  type DateConflict,
  findDateConflicts,
  mergeHistories,
  mergeSettings,
} from '@/src/domain/backupMerge';
import { getLocalDate } from '@/src/domain/calendarDate';
import { getDonationDates, getHistoryEntries } from '@/src/domain/donationHistory';
import { type Eligibility, getEligibility } from '@/src/domain/eligibility';
import { applyDefaultSettings } from '@/src/store/settings.store';
import type { Backup } from '@/src/validators/backup.schema';
import { createDonationIdentity } from './donations';
import { requestNotificationPermission } from './notificationPermission';
import { getPendingReminders } from './reminders';
import type { Runtime } from './runtime';

export interface RestorePreview {
  backup: Backup;
  backupDonationCount: number;
  addedDonationCount: number;
  dateConflicts: DateConflict[];
  /** The donor's eligibility after the restore. */
  eligibility: Eligibility;
}

export function previewRestore(runtime: Runtime, backup: Backup): RestorePreview {
  const history = runtime.donationsStore.getState();
  const mergedHistory = mergeHistories(history, backup.history, createDonationIdentity(runtime));
  const mergedSettings = mergeSettings(runtime.settingsStore.getState(), backup.settings);
  return {
    backup,
    backupDonationCount: getHistoryEntries(backup.history).length,
    addedDonationCount: getHistoryEntries(mergedHistory).length - getHistoryEntries(history).length,
    dateConflicts: findDateConflicts(history, backup.history),
    eligibility: getEligibility(
      getDonationDates(mergedHistory),
      applyDefaultSettings(mergedSettings).sex,
      getLocalDate(runtime.clock.getTime()),
    ),
  };
}

/** Idempotent, so the user can repeat it after a failed write. */
export async function restoreBackup(runtime: Runtime, backup: Backup): Promise<void> {
  await runtime.donationsStore.updateState((history) =>
    mergeHistories(history, backup.history, createDonationIdentity(runtime)),
  );
  // A pending Reminder counts as having allowed notifications on this phone.
  const impliedSettings = getPendingReminders(runtime).length > 0 && { notificationsAllowed: true };
  await runtime.settingsStore.updateState((settings) =>
    mergeSettings({ ...impliedSettings, ...settings }, backup.settings),
  );

  // A new phone has not been asked for the permission that the restored opt-in needs.
  const { notificationsAllowed, notifyWhenEligible } = runtime.settingsStore.getSettings();
  if (notificationsAllowed && notifyWhenEligible) {
    await requestNotificationPermission(runtime);
  }
}
