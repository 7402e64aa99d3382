import { launchApp } from '@/test/support/appLifecycle';
import { getPendingFireTimes, readStoredData } from '@/test/support/createTestDevice';
import { createEvent } from '@/test/support/fixtures';
import { openEventDetails, setReminder } from '@/test/support/userFlows';

it('schedules a 1-day reminder for 24 hours before the start', async () => {
  const device = await launchApp({ events: [createEvent({ startsAt: '2027-01-10T09:00:00Z' })] });
  await openEventDetails();

  await setReminder('1 day');

  expect(getPendingFireTimes(device)).toEqual(['2027-01-09T09:00:00.000Z']);
  expect(readStoredData(device, 'reminders').reminders).toMatchObject([
    { eventId: 'city-hall', state: 'scheduled' },
  ]);
});
