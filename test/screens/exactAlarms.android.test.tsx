import { Platform } from 'react-native';
import { launchApp, resumeAppAt } from '@/test/support/appLifecycle';
import { createEvent } from '@/test/support/fixtures';
import { openSettingsRow, setReminderForEvent } from '@/test/support/userFlows';

it('schedules reminders again after the user returns from the exact alarm setting', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const device = await launchApp({ events: [createEvent()] });
  await setReminderForEvent();
  const [{ id: previousId, fireAt }] = device.notifier.pendingNotifications;

  await openSettingsRow(/^On-time reminders/);
  await resumeAppAt('2027-01-08T09:01:00Z');

  expect(device.links.openExactAlarmSettings).toHaveBeenCalled();
  expect(device.notifier.pendingNotifications).toMatchObject([
    { id: expect.not.stringMatching(previousId), fireAt },
  ]);
});
