// Steps shared by the reminder operations. The caller holds `notificationMutex`.

import { getFireTime } from '@/src/domain/reminders';
import type { EventSummary, Notice, Reminder } from '@/src/types/reminder.types';
import { createDateFormatter } from '@/src/utils/dateFormatter.utils';
import type { Runtime } from './runtime';

function upsertByEventId<Item extends EventSummary>(items: Item[], item: Item): Item[] {
  return [...items.filter(({ eventId }) => eventId !== item.eventId), item];
}

/** Stores `reminder` as its event's only Reminder, with a notice when `change` is given. */
export function storeReminder(
  { remindersStore }: Runtime,
  reminder: Reminder,
  change?: Notice['change'],
): Promise<void> {
  const { eventId, siteName, address, startsAt, endsAt, timeZone, state } = reminder;
  const summary = { eventId, siteName, address, startsAt, endsAt, timeZone };
  return remindersStore.updateState((data) => ({
    ...data,
    reminders: upsertByEventId(data.reminders, reminder),
    notices: change
      ? upsertByEventId(data.notices, { ...summary, change, reminderState: state })
      : data.notices,
  }));
}

/** Schedules the new notification first, so that a failure leaves the previous one in place. */
export async function replaceReminder(
  runtime: Runtime,
  summary: EventSummary,
  leadTimeHours: number,
  change?: Notice['change'],
): Promise<void> {
  const { notifier, remindersStore, deviceStore } = runtime;
  const { reminders } = remindersStore.getState();
  const previousReminder = reminders.find(({ eventId }) => eventId === summary.eventId);
  const dateFormatter = createDateFormatter(deviceStore.getState().regionalSettings);
  const fireAt = new Date(getFireTime(summary.startsAt, leadTimeHours));

  // Android can deliver late, so the text has the absolute start time.
  const notificationId = await notifier.schedule(
    fireAt,
    `Blood drive at ${summary.siteName}`,
    `Starts ${dateFormatter.formatEventStart(summary)} at ${summary.address}`,
  );
  const reminder: Reminder = {
    ...summary,
    id: runtime.createId(),
    fireAt: fireAt.toISOString(),
    notificationId,
    state: 'scheduled',
    leadTimeHours,
  };
  try {
    await storeReminder(runtime, reminder, change);
  } catch (error) {
    await notifier.cancel(notificationId);
    throw error;
  }
  if (previousReminder) {
    await notifier.cancel(previousReminder.notificationId);
  }
}

/** Cancels first, so that a failed write cannot leave an outdated notification pending. */
export async function deactivateReminder(
  runtime: Runtime,
  reminder: Reminder,
  change?: Notice['change'],
): Promise<void> {
  await runtime.notifier.cancel(reminder.notificationId);
  await storeReminder(runtime, { ...reminder, state: 'cancelled' }, change);
}
