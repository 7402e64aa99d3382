import type { DonationEvent } from '@dropby/feed-schema';
import { detectEventChange, getFireTime, summarizeEvent } from '@/src/domain/reminders';
import type { Notice, Reminder } from '@/src/types/reminder.types';
import { deactivateReminder, replaceReminder, storeReminder } from './reminderNotifications';
import type { Runtime } from './runtime';

/** `reminder` already has the event's current values. */
async function applyChange(
  runtime: Runtime,
  reminder: Reminder,
  change: Notice['change'],
): Promise<void> {
  const { startsAt, leadTimeHours, state } = reminder;
  const isTooLate = getFireTime(startsAt, leadTimeHours) <= runtime.clock.getTime();
  const { notificationsAllowed } = runtime.settingsStore.getSettings();

  if (change === 'relocated' && isTooLate && state !== 'cancelled') {
    await storeReminder(runtime, { ...reminder, state: 'fired' }, change);
  } else if (change === 'removed' || isTooLate || !notificationsAllowed) {
    await deactivateReminder(runtime, reminder, change);
  } else {
    // When rescheduling fails, the outdated notification must not fire. The notice reports that.
    await replaceReminder(runtime, reminder, leadTimeHours, change).catch(() =>
      deactivateReminder(runtime, reminder, change),
    );
  }
}

async function reconcileReminder(
  runtime: Runtime,
  reminder: Reminder,
  events: DonationEvent[],
): Promise<void> {
  const isSameEvent = ({ eventId }: { eventId: string | null }): boolean =>
    eventId === reminder.eventId;
  const notice = runtime.remindersStore.getState().notices.find(isSameEvent);
  const hasDonated = runtime.donationsStore.getState().donations.some(isSameEvent);
  // A Reminder that a sync cancelled follows its event until the donor dismisses the notice.
  if (hasDonated || (reminder.state === 'cancelled' && !notice)) {
    return;
  }

  const event = events.find(({ id }) => id === reminder.eventId);
  const summary = event ? summarizeEvent(event) : null;
  const wasListed = notice?.change !== 'removed';
  const change = detectEventChange(
    { previous: reminder, wasListed, current: summary },
    runtime.clock.getTime(),
  );
  const updatedReminder = { ...reminder, ...summary };
  if (change) {
    await applyChange(runtime, updatedReminder, change);
  } else if (updatedReminder.endsAt !== reminder.endsAt) {
    // The stored end decides later whether a missing event was removed or simply ended.
    await storeReminder(runtime, updatedReminder);
  }
}

/**
 * `events` must come from a successful sync. Fired Reminders are included, because their donor
 * still plans to attend. One failure does not stop the other Reminders.
 */
export function reconcileReminders(runtime: Runtime, events: DonationEvent[]): Promise<void> {
  return runtime.notificationMutex.runExclusive(async () => {
    const errors: unknown[] = [];
    for (const reminder of runtime.remindersStore.getState().reminders) {
      await reconcileReminder(runtime, reminder, events).catch((error) => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  });
}
