import type { DonationEvent } from '@dropby/feed-schema';
import { getFireTime, isReminderPending, summarizeEvent } from '@/src/domain/reminders';
import { PermissionDenied } from '@/src/types/notifier.types';
import type { Reminder } from '@/src/types/reminder.types';
import { requestNotificationPermission } from './notificationPermission';
import { deactivateReminder, replaceReminder } from './reminderNotifications';
import type { Runtime } from './runtime';

// iOS keeps 64 pending notifications. The eligibility notification and a replacement need two.
export const MAXIMUM_REMINDER_COUNT = 60;

export type ReminderRefusal = 'tooLate' | 'permissionDenied' | 'disabled' | 'limitReached';

export function getPendingReminders({ remindersStore, clock }: Runtime): Reminder[] {
  const now = clock.getTime();
  return remindersStore.getState().reminders.filter((reminder) => isReminderPending(reminder, now));
}

function findRefusal(
  runtime: Runtime,
  event: DonationEvent,
  leadTimeHours: number,
): ReminderRefusal | null {
  if (getFireTime(event.startsAt, leadTimeHours) <= runtime.clock.getTime()) {
    return 'tooLate';
  }
  if (!runtime.settingsStore.getSettings().notificationsAllowed) {
    return 'disabled';
  }
  const otherReminders = getPendingReminders(runtime).filter(({ eventId }) => eventId !== event.id);
  return otherReminders.length >= MAXIMUM_REMINDER_COUNT ? 'limitReached' : null;
}

/** Replaces the event's Reminder. A refusal leaves the previous one in place. */
export function scheduleReminder(
  runtime: Runtime,
  event: DonationEvent,
  leadTimeHours: number,
): Promise<'scheduled' | ReminderRefusal> {
  return runtime.notificationMutex.runExclusive(async () => {
    if (!findRefusal(runtime, event, leadTimeHours)) {
      await requestNotificationPermission(runtime);
    }
    // Evaluated again because the fire time can pass while the permission prompt is open.
    const refusal = findRefusal(runtime, event, leadTimeHours);
    if (refusal) {
      return refusal;
    }
    try {
      await replaceReminder(runtime, summarizeEvent(event), leadTimeHours);
      await dismissNotice(runtime, event.id);
      return 'scheduled';
    } catch (error) {
      if (error instanceof PermissionDenied) {
        return 'permissionDenied';
      }
      throw error;
    }
  });
}

/** Also removes the notice, which would let a later sync schedule the Reminder again. */
async function cancelReminderPermanently(runtime: Runtime, reminder: Reminder): Promise<void> {
  await dismissNotice(runtime, reminder.eventId);
  await deactivateReminder(runtime, reminder);
}

export function cancelReminder(runtime: Runtime, eventId: string): Promise<void> {
  return runtime.notificationMutex.runExclusive(async () => {
    const reminder = getPendingReminders(runtime).find((pending) => pending.eventId === eventId);
    if (reminder) {
      await cancelReminderPermanently(runtime, reminder);
    }
  });
}

export function disableNotifications(runtime: Runtime): Promise<void> {
  return runtime.notificationMutex.runExclusive(async () => {
    const { reminders } = runtime.remindersStore.getState();
    for (const reminder of reminders.filter(({ state }) => state !== 'fired')) {
      await cancelReminderPermanently(runtime, reminder);
    }
    await runtime.settingsStore.saveSettings({ notificationsAllowed: false });
  });
}

export function dismissNotice({ remindersStore }: Runtime, eventId: string): Promise<void> {
  return remindersStore.updateState((data) => ({
    ...data,
    notices: data.notices.filter((notice) => notice.eventId !== eventId),
  }));
}
