import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { createEvent } from '@/test/support/fixtures';
import { openEventDetails, setReminder } from '@/test/support/userFlows';

it('refuses a 1-hour reminder for an event that starts in 30 minutes', async () => {
  const device = await launchApp({ events: [createEvent({ startsAt: '2027-01-08T09:30:00Z' })] });
  await openEventDetails();

  await setReminder('1 hour');

  expect(screen.getByText('Too late for this reminder')).toBeOnTheScreen();
  expect(device.notifier.pendingNotifications).toEqual([]);
});
