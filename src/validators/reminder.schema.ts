import { instantSchema } from '@dropby/feed-schema';
import { z } from 'zod';

/** The event as the donor last knew it. A sync compares it with the feed. */
export const eventSummarySchema = z.object({
  eventId: z.string(),
  siteName: z.string(),
  address: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  timeZone: z.string().nullable(),
});

export const reminderSchema = eventSummarySchema.extend({
  id: z.string(),
  fireAt: instantSchema,
  notificationId: z.string(),
  state: z.enum(['scheduled', 'fired', 'cancelled']),
  leadTimeHours: z.number().positive(),
});

/** An event has at most one notice. */
export const noticeSchema = eventSummarySchema.extend({
  change: z.enum(['removed', 'relisted', 'rescheduled', 'relocated']),
  reminderState: reminderSchema.shape.state,
});

export const reminderDataSchema = z.object({
  /** At most one per event. */
  reminders: z.array(reminderSchema),
  notices: z.array(noticeSchema),
  eligibilityNotification: z
    .object({ notificationId: z.string(), fireAt: instantSchema })
    .nullable(),
  wasPermissionRequested: z.boolean(),
});
