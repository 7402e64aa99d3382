import { useStore } from 'zustand';
import { isReminderPending } from '@/src/domain/reminders';
import type { Reminder } from '@/src/types/reminder.types';
import { useRuntime } from './useRuntime';
import { useNow } from './useTime';

/** Sorted by fire time. */
export function usePendingReminders(): Reminder[] {
  const { reminders } = useStore(useRuntime().remindersStore);
  const now = useNow();
  return reminders
    .filter((reminder) => isReminderPending(reminder, now))
    .sort((left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt));
}
