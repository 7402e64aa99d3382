import { STORAGE_KEYS } from '@/src/constants/storage';
import type { ReminderData } from '@/src/types/reminder.types';
import type { KeyValueStorage } from '@/src/types/storage.types';
import { reminderDataSchema } from '@/src/validators/reminder.schema';
import { createPersistentStore, type PersistentStore } from './createPersistentStore';

export type RemindersStore = PersistentStore<ReminderData>;

export function createRemindersStore(storage: KeyValueStorage): RemindersStore {
  return createPersistentStore({
    storage,
    key: STORAGE_KEYS.reminders,
    schema: reminderDataSchema,
    initialState: {
      reminders: [],
      notices: [],
      eligibilityNotification: null,
      wasPermissionRequested: false,
    },
  });
}
