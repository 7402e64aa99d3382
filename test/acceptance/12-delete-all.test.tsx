import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { readStoredData } from '@/test/support/createTestDevice';
import { createEvent, createHistory } from '@/test/support/fixtures';
import { openSettingsRow, setReminderForEvent } from '@/test/support/userFlows';

let device;

beforeEach(async () => {
  const history = createHistory(['2026-02-01', '2026-05-01', '2026-08-01']);
  device = await launchApp({ events: [createEvent()], history });
  await setReminderForEvent();
});

it('removes the history and the notifications and shows onboarding', async () => {
  await openSettingsRow('Delete all my data');

  expect(readStoredData(device, 'donations')).toBeUndefined();
  expect(device.notifier.pendingNotifications).toEqual([]);
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('deletes nothing without confirmation', async () => {
  device.dialog.requestConfirmation.mockResolvedValue(false);

  await openSettingsRow('Delete all my data');

  expect(readStoredData(device, 'donations').donations).toHaveLength(3);
  expect(device.notifier.pendingNotifications).toHaveLength(1);
});
