import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { readBuildConfig } from '@/src/adapters/buildConfig';
import { createDeviceDependencies } from '@/src/adapters/createDeviceDependencies';
import { GoogleMapCanvas } from '@/src/adapters/GoogleMapCanvas';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

function setExpoConfig(extra) {
  Constants.expoConfig = {
    hostUri: 'workstation.test:8081',
    extra: { developmentApiPort: 3000, hasMapsKey: {}, ...extra },
  };
}

it('uses the API on the host of Metro in development', () => {
  setExpoConfig({});

  expect(readBuildConfig().apiUrl).toBe('http://workstation.test:3000');
});

it('prefers a configured API URL', () => {
  setExpoConfig({ apiUrl: 'https://api.example.org' });

  expect(readBuildConfig().apiUrl).toBe('https://api.example.org');
});

it('names API_URL when a build has neither it nor Metro', () => {
  setExpoConfig({});
  delete Constants.expoConfig.hostUri;

  expect(readBuildConfig).toThrow('Missing API_URL');
});

it('provides no map without a Maps key for the platform', () => {
  setExpoConfig({ hasMapsKey: { ios: true, android: true, [Platform.OS]: false } });

  expect(createDeviceDependencies().MapCanvas).toBeNull();
});

it('provides the Google map with a Maps key', () => {
  setExpoConfig({ hasMapsKey: { [Platform.OS]: true } });

  expect(createDeviceDependencies().MapCanvas).toBe(GoogleMapCanvas);
});
