import { advanceTime, launchApp } from '@/test/support/appLifecycle';
import { createEvent } from '@/test/support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  pullToRefresh,
  selectOption,
  toggleSwitch,
} from '@/test/support/userActions';
import {
  addDonation,
  answerQuestions,
  exportBackup,
  openEventDetails,
  openQuestionnaire,
  openSettingsRow,
  pickDate,
  searchTown,
  setReminder,
  setReminderForEvent,
} from '@/test/support/userFlows';

async function getPersonalKeys(device) {
  return (await device.storage.getAllKeys()).filter((key) => !key.startsWith('dropby/cache/'));
}

describe('after a journey through every feature', () => {
  let device;

  beforeEach(async () => {
    device = await launchApp({
      isFreshInstall: true,
      events: [createEvent()],
      position: { lat: 47.123456, lng: 8.654321 },
    });
    await pressButton('Get started');
    await pressButton('Continue');
    await pickDate('Set last donation date', '2026-09-01');
    await searchTown('Bern');
    await pressButton('My location');
    await openEventDetails();
    await pressButton('Favourite site');
    await setReminder();
    await pressButton('Go back');
    await openQuestionnaire();
    await answerQuestions({ weight: '71.25' });
    await pressButton('Find an event');
    await addDonation('2027-01-07');
    await pressButton('Share as image');
    await pressButton(/^Your impact/);
    await enterText('Earlier donations', '12');
    await pressButton('Save');
    await pressButton('Go back');
    await pressButton('Close');
    await selectOption('Female');
    await toggleSwitch(/^Tell me when/);
    await pressButton('Backup and restore');
    await exportBackup(device);
    await pressButton('Go back');
    await openTab('List');
    await pullToRefresh('events');
  });

  it('has sent nothing but plain feed requests and the typed town', () => {
    const createRequest = (url, params) => ({
      method: 'get',
      url,
      params,
      headers: { Accept: 'application/json, text/plain, */*' },
    });

    expect(device.server.requests).toEqual([
      createRequest('/events'),
      createRequest('/news'),
      createRequest('/info'),
      createRequest('/geocode', { q: 'Bern' }),
      createRequest('/events'),
    ]);
  });

  it('has stored neither the device position nor a questionnaire answer', async () => {
    const storedText = (await device.storage.getAllKeys()).map(device.storage.readValue).join();

    expect(storedText).not.toMatch(/47\.123|8\.654|71\.25/);
  });

  it('leaves no stored value, notification or temporary file after "Delete all my data"', async () => {
    expect(device.notifier.pendingNotifications).toHaveLength(2);

    await openSettingsRow('Delete all my data');

    expect(await getPersonalKeys(device)).toEqual([]);
    expect(device.notifier.pendingNotifications).toEqual([]);
    expect(device.files.deleteTemporaryFiles).toHaveBeenCalled();
  });
});

it('restores nothing when a sync finishes after "Delete all my data"', async () => {
  const device = await launchApp({ events: [createEvent()] });
  await setReminderForEvent();
  Object.assign(device.server, {
    delayMs: 5000,
    events: [createEvent({ startsAt: '2027-01-20T08:00:00Z' })],
  });
  await pullToRefresh('events');

  await openSettingsRow('Delete all my data');
  await advanceTime(6000);

  expect(await getPersonalKeys(device)).toEqual([]);
  expect(device.notifier.pendingNotifications).toEqual([]);
});

it('stores nothing when a town search finishes after "Delete all my data"', async () => {
  const device = await launchApp();
  device.server.delayMs = 5000;
  await searchTown('Bern');

  await openSettingsRow('Delete all my data');
  await advanceTime(6000);

  expect(await getPersonalKeys(device)).toEqual([]);
});
