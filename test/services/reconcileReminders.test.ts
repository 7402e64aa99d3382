import { saveDonation } from '@/src/services/donations';
import { reconcileReminders } from '@/src/services/reconcileReminders';
import { updateReminderStates } from '@/src/services/reminderMaintenance';
import { cancelReminder, disableNotifications, scheduleReminder } from '@/src/services/reminders';
import { deleteUserData } from '@/src/services/userData';
import { getPendingFireTimes } from '@/test/support/createTestDevice';
import { createTestRuntime } from '@/test/support/createTestRuntime';
import { createDonation, createEvent } from '@/test/support/fixtures';

const event = createEvent({ startsAt: '2027-01-10T08:00:00Z' });
const postponedEvent = createEvent({ startsAt: '2027-01-17T13:00:00Z' });

let runtime;

const getNotices = () => runtime.remindersStore.getState().notices;

beforeEach(async () => {
  runtime = await createTestRuntime();
  await scheduleReminder(runtime, event, 24);
});

it('changes nothing for the same instant in another notation', async () => {
  const previousState = runtime.remindersStore.getState();

  await reconcileReminders(runtime, [{ ...event, startsAt: '2027-01-10T09:00:00+01:00' }]);

  expect(runtime.remindersStore.getState()).toBe(previousState);
});

it('cancels the reminder when the new start makes it too late', async () => {
  await reconcileReminders(runtime, [createEvent({ startsAt: '2027-01-08T15:00:00Z' })]);

  expect(getPendingFireTimes(runtime)).toEqual([]);
  expect(getNotices()).toMatchObject([{ change: 'rescheduled', reminderState: 'cancelled' }]);
});

it('updates the text when the address changes', async () => {
  await reconcileReminders(runtime, [{ ...event, address: '9 Side St' }]);

  expect(runtime.notifier.pendingNotifications).toMatchObject([
    { body: expect.stringContaining('9 Side St') },
  ]);
  expect(getNotices()).toMatchObject([{ change: 'relocated', reminderState: 'scheduled' }]);
});

it('leaves no notice for an event that simply ended', async () => {
  jest.setSystemTime(Date.parse('2027-01-20T08:00:00Z'));

  await reconcileReminders(runtime, []);

  expect(getNotices()).toEqual([]);
});

it('schedules a fired reminder again when its event is postponed', async () => {
  jest.setSystemTime(Date.parse('2027-01-09T12:00:00Z'));
  await updateReminderStates(runtime);

  await reconcileReminders(runtime, [postponedEvent]);

  expect(getPendingFireTimes(runtime)).toEqual(['2027-01-16T13:00:00.000Z']);
});

it('does not restore a reminder that the donor cancelled', async () => {
  await cancelReminder(runtime, event.id);

  await reconcileReminders(runtime, [postponedEvent]);

  expect(getPendingFireTimes(runtime)).toEqual([]);
});

it('cancels the outdated notification when the permission has been revoked', async () => {
  runtime.notifier.permission = 'blocked';

  await reconcileReminders(runtime, [postponedEvent]);

  expect(getPendingFireTimes(runtime)).toEqual([]);
  expect(getNotices()).toMatchObject([{ change: 'rescheduled', reminderState: 'cancelled' }]);
});

it('leaves nothing behind when the data is deleted during reconciliation', async () => {
  await Promise.all([reconcileReminders(runtime, [postponedEvent]), deleteUserData(runtime)]);

  expect(getPendingFireTimes(runtime)).toEqual([]);
  expect(await runtime.storage.getAllKeys()).toEqual([]);
});

it('restores a reminder that a sync cancelled when its event moves again', async () => {
  await reconcileReminders(runtime, [createEvent({ startsAt: '2027-01-08T15:00:00Z' })]);

  await reconcileReminders(runtime, [postponedEvent]);

  expect(getNotices()).toMatchObject([
    { startsAt: '2027-01-17T13:00:00Z', reminderState: 'scheduled' },
  ]);
});

it('restores the reminder of an event that is listed again', async () => {
  await reconcileReminders(runtime, []);

  await reconcileReminders(runtime, [event]);

  expect(getPendingFireTimes(runtime)).toEqual(['2027-01-09T08:00:00.000Z']);
  expect(getNotices()).toMatchObject([{ change: 'relisted' }]);
});

it('does not restore a reminder that the donor cancelled after a notice', async () => {
  await reconcileReminders(runtime, [postponedEvent]);
  await cancelReminder(runtime, event.id);

  await reconcileReminders(runtime, [event]);

  expect(getPendingFireTimes(runtime)).toEqual([]);
});

it('does not restore a reminder after notifications were turned off and on', async () => {
  await reconcileReminders(runtime, []);
  await disableNotifications(runtime);
  await runtime.settingsStore.saveSettings({ notificationsAllowed: true });

  await reconcileReminders(runtime, [event]);

  expect(getPendingFireTimes(runtime)).toEqual([]);
});

it('cancels the notification of every removed event when storage writes fail', async () => {
  await scheduleReminder(runtime, { ...event, id: 'second' }, 24);
  runtime.storage.shouldFailWrite = () => true;

  await expect(reconcileReminders(runtime, [])).rejects.toThrow('Cannot write');

  expect(getPendingFireTimes(runtime)).toEqual([]);
});

it('removes the notice when the donor sets a new reminder', async () => {
  await reconcileReminders(runtime, [postponedEvent]);

  await scheduleReminder(runtime, postponedEvent, 3);

  expect(getNotices()).toEqual([]);
});

it('schedules nothing while notifications are off', async () => {
  await runtime.settingsStore.saveSettings({ notificationsAllowed: false });

  await reconcileReminders(runtime, [postponedEvent]);

  expect(getPendingFireTimes(runtime)).toEqual([]);
});

it('ignores an event at which the donor has donated', async () => {
  jest.setSystemTime(Date.parse('2027-01-10T10:00:00Z'));
  await saveDonation(runtime, createDonation('2027-01-10', { eventId: event.id }));

  await reconcileReminders(runtime, [postponedEvent]);

  expect(getNotices()).toEqual([]);
});
