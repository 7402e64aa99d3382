import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { createFeedClient } from '@/src/api/feed.api';
import type { AppDependencies } from '@/src/types/dependencies.types';
import { readBuildConfig } from './buildConfig';
import { calendar } from './calendar';
import { dialog } from './dialog';
import { files } from './files';
import { GoogleMapCanvas } from './GoogleMapCanvas';
import { links } from './links';
import { locationProvider } from './locationProvider';
import { NativeDatePicker } from './NativeDatePicker';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifier } from './notifier';
import { shareSheet } from './shareSheet';
import { systemPreferences } from './systemPreferences';

export function createDeviceDependencies(): AppDependencies {
  const { apiUrl, appVersion, appLink, privacyPolicyUrl, hasMapsKey } = readBuildConfig();
  return {
    appVersion,
    appLink,
    privacyPolicyUrl,
    createId: randomUUID,
    clock: { getTime: () => Date.now() },
    storage: AsyncStorage,
    feedClient: createFeedClient(axios.create({ baseURL: apiUrl })),
    networkMonitor: createNetworkMonitor(),
    locationProvider,
    notifier: createNotifier(),
    systemPreferences,
    dialog,
    links,
    shareSheet,
    files,
    calendar,
    DatePicker: NativeDatePicker,
    // Mounting a Google map without a key crashes the Android app.
    MapCanvas: hasMapsKey ? GoogleMapCanvas : null,
  };
}
