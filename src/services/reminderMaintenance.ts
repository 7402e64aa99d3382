import { DAY_MS } from '@/src/constants/time';
import { isReminderDue } from '@/src/domain/reminders';
import type { Reminder } from '@/src/types/reminder.types';
import { rescheduleEligibilityNotification } from './eligibilityNotification';
import { replaceReminder } from './reminderNotifications';
import { getPendingReminders } from './reminders';
import type { Runtime } from './runtime';

const RETENTION_PERIOD_MS = 30 * DAY_MS;

/** Marks due Reminders as fired and removes those whose event ended over 30 days ago. */
export function updateReminderStates(runtime: Runtime): Promise<void> {
  const { remindersStore, clock, notificationMutex } = runtime;
  return notificationMutex.runExclusive(async () => {
    const now = clock.getTime();
    const isExpired = (reminder: Reminder): boolean =>
      Date.parse(reminder.endsAt) < now - RETENTION_PERIOD_MS;
    const { reminders } = remindersStore.getState();
    if (!reminders.some((reminder) => isReminderDue(reminder, now) || isExpired(reminder))) {
      return;
    }
    await remindersStore.updateState((data) => ({
      ...data,
      reminders: data.reminders
        .filter((reminder) => !isExpired(reminder))
        .map((reminder) =>
          isReminderDue(reminder, now) ? { ...reminder, state: 'fired' } : reminder,
        ),
    }));
  });
}

/** These remain when the process is killed between scheduling and storing. */
async function cancelUnreferencedNotifications({
  notifier,
  remindersStore,
}: Runtime): Promise<void> {
  const { reminders, eligibilityNotification } = remindersStore.getState();
  const storedIds = reminders
    .filter(({ state }) => state !== 'cancelled')
    .map(({ notificationId }) => notificationId);
  for (const pendingId of await notifier.getPendingIds()) {
    if (!storedIds.includes(pendingId) && pendingId !== eligibilityNotification?.notificationId) {
      await notifier.cancel(pendingId);
    }
  }
}

/**
 * Schedules every stored notification again, even one that is reported as pending. Android drops
 * alarms on a force stop or when exact alarms are revoked, and expo-notifications still lists them.
 */
export function repairNotifications(runtime: Runtime): Promise<void> {
  return runtime.notificationMutex.runExclusive(async () => {
    await cancelUnreferencedNotifications(runtime);
    if ((await runtime.notifier.getPermission()) === 'granted') {
      for (const reminder of getPendingReminders(runtime)) {
        await replaceReminder(runtime, reminder, reminder.leadTimeHours);
      }
      await rescheduleEligibilityNotification(runtime);
    }
  });
}
