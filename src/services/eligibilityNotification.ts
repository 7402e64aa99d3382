import { APP_NAME } from '@/src/constants/brand';
import { getLocalTimestamp } from '@/src/domain/calendarDate';
import { getDonationDates } from '@/src/domain/donationHistory';
import { getNextEligibleDate } from '@/src/domain/eligibility';
import type { ReminderData } from '@/src/types/reminder.types';
import type { Runtime } from './runtime';

const NOTIFICATION_HOUR = 9;

/** Returns null when no notification is expected. */
function getExpectedFireAt({ donationsStore, settingsStore }: Runtime): Date | null {
  const { sex, notificationsAllowed, notifyWhenEligible } = settingsStore.getSettings();
  const nextEligibleDate = getNextEligibleDate(getDonationDates(donationsStore.getState()), sex);
  if (!notificationsAllowed || !notifyWhenEligible || !nextEligibleDate) {
    return null;
  }
  return new Date(getLocalTimestamp(nextEligibleDate, NOTIFICATION_HOUR));
}

function storeNotification(
  { remindersStore }: Runtime,
  eligibilityNotification: ReminderData['eligibilityNotification'],
): Promise<void> {
  return remindersStore.updateState((data) => ({ ...data, eligibilityNotification }));
}

async function scheduleNotification(runtime: Runtime, fireAt: Date): Promise<void> {
  const notificationId = await runtime.notifier.schedule(
    fireAt,
    'You may donate again',
    `Your waiting time is over. Open ${APP_NAME} to find a blood drive near you.`,
  );
  try {
    await storeNotification(runtime, { notificationId, fireAt: fireAt.toISOString() });
  } catch (error) {
    await runtime.notifier.cancel(notificationId);
    throw error;
  }
}

/** The caller holds `notificationMutex`. */
export async function rescheduleEligibilityNotification(runtime: Runtime): Promise<void> {
  const stored = runtime.remindersStore.getState().eligibilityNotification;
  if (stored && Date.parse(stored.fireAt) > runtime.clock.getTime()) {
    await scheduleNotification(runtime, new Date(stored.fireAt));
    await runtime.notifier.cancel(stored.notificationId);
  }
}

/** Keeps at most one notification pending, for the morning of the next eligible date. */
export function syncEligibilityNotification(runtime: Runtime): Promise<void> {
  const { notifier, remindersStore, clock, notificationMutex } = runtime;
  return notificationMutex.runExclusive(async () => {
    const fireAt = getExpectedFireAt(runtime);
    const stored = remindersStore.getState().eligibilityNotification;
    if (stored) {
      const isPending = (await notifier.getPendingIds()).includes(stored.notificationId);
      if (isPending && stored.fireAt === fireAt?.toISOString()) {
        return;
      }
      // Cancelled first: a notification on a date that is too early is worse than none.
      await notifier.cancel(stored.notificationId);
      await storeNotification(runtime, null);
    }
    const isFuture = fireAt !== null && fireAt.getTime() > clock.getTime();
    if (isFuture && (await notifier.getPermission()) === 'granted') {
      await scheduleNotification(runtime, fireAt);
    }
  });
}
