import axios from 'axios';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { browserFiles } from '@/dev/fakes/browserFiles';
import { browserLocationProvider } from '@/dev/fakes/browserLocationProvider';
import { createFakeNotifier } from '@/dev/fakes/createFakeNotifier';
import { FakeDatePicker } from '@/dev/fakes/FakeDatePicker';
import { FakeMapCanvas } from '@/dev/fakes/FakeMapCanvas';
import { version } from '@/package.json';
import { createFeedClient } from '@/src/api/feed.api';
import type { AppDependencies } from '@/src/types/dependencies.types';

// The exported preview is served from the API's own port.
const apiUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? location.port}`;

// crypto.randomUUID is unavailable when the preview is opened over http from another machine.
const createId = (): string => crypto.getRandomValues(new Uint32Array(4)).join('-');

const notifier = createFakeNotifier(createId);
// A phone remembers the permission across launches.
notifier.permission = 'granted';

const dependencies: AppDependencies = {
  appVersion: version,
  appLink: null,
  privacyPolicyUrl: null,
  createId,
  clock: { getTime: () => Date.now() },
  feedClient: createFeedClient(axios.create({ baseURL: apiUrl })),
  storage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
  },
  // In a browser, react-query already listens for the `online` event.
  networkMonitor: { subscribeToConnectivity: () => () => undefined },
  locationProvider: browserLocationProvider,
  notifier,
  systemPreferences: {
    getRegionalSettings: () => ({
      languageTag: navigator.language,
      uses24HourClock: null,
      timeZone: null,
    }),
    applyTheme: () => undefined,
  },
  dialog: {
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  },
  links: {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openSystemSettings: async () => window.alert('A phone opens its settings here.'),
    openExactAlarmSettings: async () => window.alert('A phone opens its alarm settings here.'),
    subscribeToUrls: () => () => undefined,
  },
  shareSheet: { shareText: async (message) => window.alert(message) },
  files: browserFiles,
  calendar: {
    async openEntryDialog({ title }) {
      window.alert(`A phone offers to add "${title}" to its calendar here.`);
      return 'opened';
    },
  },
  DatePicker: FakeDatePicker,
  MapCanvas: FakeMapCanvas,
};

registerRootComponent(() => <App dependencies={dependencies} />);
