import { repairNotifications, updateReminderStates } from '@/src/services/reminderMaintenance';
import { scheduleReminder } from '@/src/services/reminders';
import { getPendingFireTimes } from '@/test/support/createTestDevice';
import { createTestRuntime } from '@/test/support/createTestRuntime';
import { createEvent } from '@/test/support/fixtures';

const event = createEvent({ startsAt: '2027-01-10T08:00:00Z' });

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('scheduleReminder', () => {
  it('names the site, the absolute start and the address', async () => {
    await scheduleReminder(runtime, event, 24);

    expect(runtime.notifier.pendingNotifications).toMatchObject([
      { title: 'Blood drive at City Hall', body: 'Starts Sun 10 Jan, 09:00 at 1 Main St, Zürich' },
    ]);
  });

  it('refuses a fire time equal to now', async () => {
    jest.setSystemTime(Date.parse('2027-01-09T08:00:00Z'));

    expect(await scheduleReminder(runtime, event, 24)).toBe('tooLate');
  });

  it('refuses a fire time that passes during the permission prompt', async () => {
    runtime.notifier.requestPermission = async () => {
      jest.setSystemTime(Date.parse('2027-01-09T08:00:01Z'));
      return 'granted';
    };

    expect(await scheduleReminder(runtime, event, 24)).toBe('tooLate');
  });

  it('keeps the previous notification when storing the replacement fails', async () => {
    await scheduleReminder(runtime, event, 24);
    runtime.storage.shouldFailWrite = () => true;

    await expect(scheduleReminder(runtime, event, 1)).rejects.toThrow('Cannot write');

    expect(getPendingFireTimes(runtime)).toEqual(['2027-01-09T08:00:00.000Z']);
  });

  it('refuses the 61st reminder', async () => {
    for (let index = 0; index < 60; index += 1) {
      await scheduleReminder(runtime, { ...event, id: `${index}` }, 24);
    }

    expect(await scheduleReminder(runtime, event, 24)).toBe('limitReached');
  });
});

describe('with a scheduled reminder', () => {
  beforeEach(() => scheduleReminder(runtime, event, 24));

  it('marks it as fired once its time has passed', async () => {
    jest.setSystemTime(Date.parse('2027-01-09T08:00:00Z'));

    await updateReminderStates(runtime);

    expect(runtime.remindersStore.getState().reminders).toMatchObject([{ state: 'fired' }]);
  });

  it('removes it 30 days after the event', async () => {
    jest.setSystemTime(Date.parse('2027-02-10T00:00:00Z'));

    await updateReminderStates(runtime);

    expect(runtime.remindersStore.getState().reminders).toEqual([]);
  });

  it('schedules it again when the system has lost the notification', async () => {
    runtime.notifier.pendingNotifications = [];

    await repairNotifications(runtime);

    expect(getPendingFireTimes(runtime)).toEqual(['2027-01-09T08:00:00.000Z']);
  });

  it('cancels a notification that no Reminder refers to', async () => {
    await runtime.notifier.schedule(new Date('2027-01-20T08:00:00Z'), 'Unreferenced', '');

    await repairNotifications(runtime);

    expect(getPendingFireTimes(runtime)).toEqual(['2027-01-09T08:00:00.000Z']);
  });
});
