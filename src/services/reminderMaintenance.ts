import { DAY_MS } from '@/src/constants/time';
import { isReminderDue } from '@/src/domain/reminders';
import type { Reminder } from '@/src/types/reminder.types';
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

/**
 * Makes the system's pending notifications match the stored ones. They differ after the process
 * was killed between the two writes, or after a phone-to-phone transfer.
 */
export function repairNotifications(runtime: Runtime): Promise<void> {
  const { notifier, remindersStore, notificationMutex } = runtime;
  return notificationMutex.runExclusive(async () => {
    const { reminders, eligibilityNotification } = remindersStore.getState();
    const storedIds = reminders
      .filter(({ state }) => state !== 'cancelled')
      .map(({ notificationId }) => notificationId);
    const pendingIds = await notifier.getPendingIds();

    for (const pendingId of pendingIds) {
      if (!storedIds.includes(pendingId) && pendingId !== eligibilityNotification?.notificationId) {
        await notifier.cancel(pendingId);
      }
    }
    if ((await notifier.getPermission()) !== 'granted') {
      return;
    }
    for (const reminder of getPendingReminders(runtime)) {
      if (!pendingIds.includes(reminder.notificationId)) {
        await replaceReminder(runtime, reminder, reminder.leadTimeHours);
      }
    }
  });
}

export function rescheduleReminders(runtime: Runtime): Promise<void> {
  return runtime.notificationMutex.runExclusive(async () => {
    for (const reminder of getPendingReminders(runtime)) {
      await replaceReminder(runtime, reminder, reminder.leadTimeHours);
    }
  });
}
