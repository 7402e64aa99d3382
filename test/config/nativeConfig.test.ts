import { spawnSync } from 'node:child_process';
import { APP_NAME, URL_SCHEME } from '@/src/constants/brand';

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: 'production',
  API_URL: 'https://api.example.org',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
};

function introspectConfig(overrides) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      ...PRODUCTION_ENVIRONMENT,
      ...overrides,
    },
  });
}

it.each([
  ['API_URL', ''],
  ['API_URL', 'http://api.example.org'],
  ['GOOGLE_MAPS_ANDROID_KEY', ''],
  ['GOOGLE_MAPS_IOS_KEY', ''],
  ['APP_VARIANT', 'prod'],
])('fails and names %s when it is "%s"', (name, value) => {
  const { status, stderr } = introspectConfig({ [name]: value });

  expect(status).toBe(1);
  expect(stderr).toContain(`Invalid ${name}`);
});

describe('the production configuration', () => {
  let config;
  let android;
  let ios;

  beforeAll(() => {
    config = JSON.parse(introspectConfig().stdout);
    ({ android, ios } = config._internal.modResults);
  });

  it('has the name and bundle ids', () => {
    expect(config).toMatchObject({
      name: APP_NAME,
      ios: { bundleIdentifier: 'org.dropby.app' },
      android: { package: 'org.dropby.app' },
    });
  });

  it('registers the URL scheme on both platforms', () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(URL_SCHEME);
    expect(JSON.stringify(android.manifest)).toContain(`"android:scheme":"${URL_SCHEME}"`);
  });

  it('passes both Maps keys', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });

  it('declares only the Android permissions that the app uses', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('has only the necessary iOS permission texts', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^DropBy adds/),
      NSCalendarsUsageDescription: expect.stringMatching(/^DropBy adds/),
      // expo-dev-launcher adds a build phase that removes this text from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^DropBy uses/),
      NSMotionUsageDescription: expect.stringMatching(/^DropBy does not/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^DropBy saves/),
    });
  });

  it('sets the accent of the Android theme', () => {
    const appTheme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');

    expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });

  it.each([
    ['colors', '#DC1E1E'],
    ['colorsNight', '#FF9A9A'],
  ])('defines the Android accent in %s as %s', (resourceName, expectedColor) => {
    expect(android[resourceName].resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: expectedColor,
    });
  });

  it('disables the Android cloud backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('raises the AsyncStorage limit on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});
