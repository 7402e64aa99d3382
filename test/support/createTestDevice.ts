import { randomUUID } from 'node:crypto';
import { createFakeNotifier } from '@/dev/fakes/createFakeNotifier';
import { FakeDatePicker } from '@/dev/fakes/FakeDatePicker';
import { FakeMapCanvas } from '@/dev/fakes/FakeMapCanvas';
import { createFeedClient } from '@/src/api/feed.api';
import { createFakeFeedServer } from '@/test/fakes/createFakeFeedServer';
import { createFakeLocationProvider } from '@/test/fakes/createFakeLocationProvider';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { ZURICH } from './fixtures';

const createAsyncMock = (result) => jest.fn(async () => result);

/**
 * Returns fake AppDependencies, plus the fake `server`. By default onboarding is complete, the
 * device is in Zurich, and the user confirms every dialog.
 */
export function createTestDevice(options = {}) {
  const { history, settings, isFreshInstall = false, position = ZURICH } = options;
  const server = createFakeFeedServer(options);
  const storage = createFakeStorage();
  const writeData = (name, data) =>
    storage.writeValue(`dropby/${name}`, JSON.stringify({ version: 1, data }));
  if (!isFreshInstall) {
    writeData('settings', { isOnboardingComplete: true, ...settings });
  }
  if (history) {
    writeData('donations', history);
  }

  return {
    server,
    storage,
    appVersion: '1.2.3',
    appLink: 'https://example.org/app',
    privacyPolicyUrl: 'https://example.org/privacy',
    createId: randomUUID,
    clock: { getTime: () => Date.now() },
    feedClient: createFeedClient(server.httpClient),
    networkMonitor: { subscribeToConnectivity: jest.fn(() => jest.fn()) },
    locationProvider: createFakeLocationProvider(position),
    notifier: createFakeNotifier(randomUUID),
    systemPreferences: {
      getRegionalSettings: jest.fn(() => ({
        languageTag: 'en-GB',
        uses24HourClock: true,
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      })),
      applyTheme: jest.fn(),
    },
    dialog: { requestConfirmation: createAsyncMock(true) },
    links: {
      openUrl: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
      openExactAlarmSettings: createAsyncMock(),
      subscribeToUrls: jest.fn(() => jest.fn()),
    },
    shareSheet: { shareText: createAsyncMock() },
    files: {
      shareJsonFile: createAsyncMock(),
      shareViewAsImage: createAsyncMock(),
      pickFile: createAsyncMock(null),
      deleteTemporaryFiles: createAsyncMock(),
    },
    calendar: { openEntryDialog: createAsyncMock('opened') },
    DatePicker: FakeDatePicker,
    MapCanvas: FakeMapCanvas,
  };
}

/** `name` is donations, reminders or settings. Returns undefined when nothing is stored. */
export function readStoredData(device, name) {
  return JSON.parse(device.storage.readValue(`dropby/${name}`))?.data;
}

export function getPendingFireTimes(device) {
  return device.notifier.pendingNotifications.map(({ fireAt }) => fireAt.toISOString());
}
