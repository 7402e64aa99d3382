import type { z } from 'zod';
import type {
  eventSummarySchema,
  noticeSchema,
  reminderDataSchema,
  reminderSchema,
} from '@/src/validators/reminder.schema';

export type EventSummary = z.infer<typeof eventSummarySchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type ReminderData = z.infer<typeof reminderDataSchema>;
