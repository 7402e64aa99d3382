import { screen } from '@testing-library/react-native';
import { launchApp, launchOnDevice, relaunchApp } from '@/test/support/appLifecycle';
import { createTestDevice, readStoredData } from '@/test/support/createTestDevice';
import { createEvent, createHistory } from '@/test/support/fixtures';
import { openTab, pressButton } from '@/test/support/userActions';
import { addDonation } from '@/test/support/userFlows';

const history = createHistory(['2026-12-01']);

function launchWithStoredHistory(storedValue) {
  const device = createTestDevice();
  device.storage.writeValue('dropby/donations', storedValue);
  return launchOnDevice(device);
}

it('reports unreadable history and does not overwrite it', async () => {
  const device = await launchWithStoredHistory('{"version":1,"da');

  await pressButton('Retry');

  expect(screen.getByText('We couldn’t read your saved data')).toBeOnTheScreen();
  expect(device.storage.readValue('dropby/donations')).toBe('{"version":1,"da');
});

it('asks for an update when the history has a newer format', async () => {
  await launchWithStoredHistory('{"version":2,"data":{}}');

  expect(screen.getByText(/saved by a newer version of DropBy/)).toBeOnTheScreen();
});

it('starts over after unreadable data is deleted', async () => {
  await launchWithStoredHistory('unreadable');

  await pressButton('Delete all my data');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('loads the history on Retry after a temporary read failure', async () => {
  const device = createTestDevice({ history });
  device.storage.shouldFailRead = () => true;
  await launchOnDevice(device);
  device.storage.shouldFailRead = () => false;

  await pressButton('Retry');
  await openTab('Settings');

  expect(screen.getByText('You may donate again from 26 January 2027')).toBeOnTheScreen();
});

it('opens 20,000 events offline within the Android limits and still saves a donation', async () => {
  const events = Array.from({ length: 20_000 }, (_, index) =>
    createEvent({
      id: `${index}`,
      siteName: `Site ${index % 5000}`,
      lat: 45 + (index % 5000) / 1000,
      note: 'n'.repeat(100),
    }),
  );
  const device = await launchApp({ events });
  expect(device.storage.getByteCount()).toBeGreaterThan(6_000_000);
  device.server.isUnreachable = true;

  await relaunchApp(device);
  await openTab('List');
  expect(screen.getByText('20000 events')).toBeOnTheScreen();
  await addDonation('2027-01-07');

  expect(readStoredData(device, 'donations').donations).toHaveLength(1);
});

it('discards a half-written cache without touching personal data', async () => {
  const device = await launchApp({ events: [createEvent()], history });
  device.storage.writeValue('dropby/cache/events/chunks/1/0', '[{"id":"city');
  device.server.isUnreachable = true;

  await relaunchApp(device);

  expect(screen.getByText('We couldn’t load the events')).toBeOnTheScreen();
  expect(readStoredData(device, 'donations')).toEqual(history);
});

it('exports the history when only the reminders are unreadable', async () => {
  const device = createTestDevice({ history });
  device.storage.writeValue('dropby/reminders', 'unreadable');
  await launchOnDevice(device);

  await pressButton('Export my donations');

  expect(JSON.parse(device.files.shareJsonFile.mock.lastCall[1]).history).toEqual(history);
});

it('reports a failed "Delete all my data"', async () => {
  const device = await launchApp({ history });
  await openTab('Settings');
  jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('Cannot remove'));

  await pressButton('Delete all my data');

  expect(screen.getByText('We couldn’t delete everything')).toBeOnTheScreen();
});

it('deletes the history even when temporary files cannot be deleted', async () => {
  const device = await launchApp({ history });
  await openTab('Settings');
  device.files.deleteTemporaryFiles.mockRejectedValue(new Error('Cannot delete'));

  await pressButton('Delete all my data');

  expect(readStoredData(device, 'donations')).toBeUndefined();
  expect(screen.getByText('We couldn’t delete everything')).toBeOnTheScreen();
});
