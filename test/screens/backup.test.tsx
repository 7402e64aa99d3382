import { act, screen } from '@testing-library/react-native';
import backup from '@/test/fixtures/backup-v1.json';
import { launchApp } from '@/test/support/appLifecycle';
import { getPendingFireTimes, readStoredData } from '@/test/support/createTestDevice';
import { createHistory } from '@/test/support/fixtures';
import { openTab, pressButton } from '@/test/support/userActions';
import { chooseBackupFile, exportBackup, openSettingsRow } from '@/test/support/userFlows';

const backupText = JSON.stringify(backup, null, 2);

it('restores the same history, settings and next date after "Delete all my data"', async () => {
  const device = await launchApp({ history: backup.history, settings: backup.settings });
  await openSettingsRow('Backup and restore');
  const exportedText = await exportBackup(device);
  await pressButton('Go back');
  await pressButton('Delete all my data');

  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton(/^Restore a backup/);
  await chooseBackupFile(device, exportedText);
  await pressButton('Restore');
  await pressButton('Go back');
  await pressButton('Continue');
  await openTab('Settings');

  expect(readStoredData(device, 'donations')).toEqual(backup.history);
  expect(readStoredData(device, 'settings')).toEqual({
    ...backup.settings,
    isOnboardingComplete: true,
  });
  expect(screen.getByText('You may donate again from 26 January 2027')).toBeOnTheScreen();
});

describe('on a phone with its own history', () => {
  const history = createHistory(['2025-01-01']);
  let device;

  beforeEach(async () => {
    device = await launchApp({ history });
    await openSettingsRow('Backup and restore');
  });

  it('previews what a backup adds', async () => {
    await chooseBackupFile(device, backupText);

    expect(screen.getByText('3 donations will be added')).toBeOnTheScreen();
  });

  it('names a donation that has another date in the backup', async () => {
    const donations = [{ ...history.donations[0], date: '2026-12-20' }];

    await chooseBackupFile(
      device,
      JSON.stringify({ ...backup, history: { ...history, donations } }),
    );

    expect(screen.getByText('Check your donation of 1 January 2025')).toBeOnTheScreen();
    expect(screen.getByText(/^The backup has it on 20 December 2026/)).toBeOnTheScreen();
  });

  it('closes the preview when a link opens another screen', async () => {
    await chooseBackupFile(device, backupText);

    await act(async () => device.links.subscribeToUrls.mock.lastCall[0]('dropby://events/1'));

    expect(screen.queryByText('Restore this backup?', { includeHiddenElements: true })).toBeNull();
  });

  it('schedules the restored eligibility notification', async () => {
    await chooseBackupFile(device, backupText);

    await pressButton('Restore');

    expect(getPendingFireTimes(device)).toEqual(['2027-01-26T08:00:00.000Z']);
  });

  it('changes nothing on Cancel', async () => {
    await chooseBackupFile(device, backupText);

    await pressButton('Cancel');

    expect(readStoredData(device, 'donations')).toEqual(history);
  });

  it('adds nothing when restoring twice', async () => {
    await chooseBackupFile(device, backupText);
    await pressButton('Restore');
    const restoredHistory = readStoredData(device, 'donations');

    await chooseBackupFile(device, backupText);
    await pressButton('Restore');

    expect(readStoredData(device, 'donations')).toEqual(restoredHistory);
  });

  it('accepts a file saved with a byte order mark and CRLF', async () => {
    await chooseBackupFile(device, `\uFEFF${backupText.replaceAll('\n', '\r\n')}`);

    expect(screen.getByText('3 donations will be added')).toBeOnTheScreen();
  });

  it.each([
    ['another JSON file', 'This isn’t a DropBy backup', '{"name":"other"}'],
    ['an empty file', 'This isn’t a DropBy backup', ''],
    ['a truncated backup', 'This backup is damaged', backupText.slice(0, 300)],
    [
      'an impossible date',
      'This backup is damaged',
      backupText.replace('2026-12-01', '2026-13-01'),
    ],
    ['a wrong encoding', 'This backup is damaged', Buffer.from(backupText, 'latin1').toString()],
    [
      'a newer version',
      'This backup is from a newer version',
      JSON.stringify({ ...backup, version: 2 }),
    ],
    ['a file over 5 MB', 'This file is too large', backupText.padEnd(5_000_001)],
  ])('refuses %s with "%s"', async (_description, expectedMessage, text) => {
    await chooseBackupFile(device, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readStoredData(device, 'donations')).toEqual(history);
  });
});
