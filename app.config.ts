import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import packageJson from './package.json';

const APP_NAME = 'DropBy';
const BRAND_RED = '#DC1E1E';
/** Exceeds a contrast of 4.5:1 on #424242, the background of Android's dark dialogs. */
const DARK_DIALOG_RED = '#FF9A9A';

const developmentEnvironmentSchema = z.object({
  APP_VARIANT: z.enum(['development', 'production']).default('development'),
  APP_ID: z.string().default('org.dropby.app'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  API_URL: z.url({ protocol: /^https?$/ }).optional(),
  API_PORT: z.coerce.number().int().positive().default(3000),
  APP_LINK: z.url({ protocol: /^https$/ }).optional(),
  PRIVACY_POLICY_URL: z.url({ protocol: /^https$/ }).optional(),
  GOOGLE_MAPS_ANDROID_KEY: z.string().optional(),
  GOOGLE_MAPS_IOS_KEY: z.string().optional(),
});

const productionEnvironmentSchema = developmentEnvironmentSchema.extend({
  API_URL: z.url({ protocol: /^https$/, error: 'expected an https URL' }),
  GOOGLE_MAPS_ANDROID_KEY: z.string('expected a Google Maps key'),
  GOOGLE_MAPS_IOS_KEY: z.string('expected a Google Maps key'),
});

function readEnvironment(): z.infer<typeof developmentEnvironmentSchema> {
  const isProduction = process.env.APP_VARIANT === 'production';
  const schema = isProduction ? productionEnvironmentSchema : developmentEnvironmentSchema;
  const nonEmptyEntries = Object.entries(process.env).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `Invalid ${path.join('.')}: ${message}`,
    );
    throw new Error(problems.join('\n'));
  }
  return result.data;
}

export default function createConfig(): ExpoConfig {
  const environment = readEnvironment();
  const isProduction = environment.APP_VARIANT === 'production';
  const appId = isProduction ? environment.APP_ID : `${environment.APP_ID}.dev`;
  return {
    name: APP_NAME,
    slug: 'dropby',
    scheme: 'dropby',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(environment.BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The share sheet's "Save Image" action writes to the photo library in the app's name.
        NSPhotoLibraryAddUsageDescription: `${APP_NAME} saves your “I gave blood” picture to Photos when you ask it to.`,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isProduction,
        },
      },
    },
    android: {
      package: appId,
      versionCode: environment.BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_RED,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The template and library manifests declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      // Plugins modify the native project in reverse order, so this one runs last.
      './plugins/withoutPushEntitlement',
      './plugins/withAsyncStorageSize',
      ['./plugins/withAndroidAccentColor', { light: BRAND_RED, dark: DARK_DIALOG_RED }],
      ['expo-dev-client', { addGeneratedScheme: !isProduction }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#F3F4F6',
          dark: { backgroundColor: '#080808' },
        },
      ],
      // The app's text is English, so its layout is never mirrored.
      ['expo-localization', { supportsRTL: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_RED }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: `${APP_NAME} uses your location to show how far away each blood drive is. It stays on your phone.`,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links the motion API, and the App Store rejects a build without this text.
          motionUsagePermission: `${APP_NAME} does not use motion data and never asks for it.`,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: `${APP_NAME} adds a blood drive to your calendar when you ask it to.`,
          remindersPermission: false,
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    extra: {
      apiUrl: environment.API_URL,
      developmentApiPort: environment.API_PORT,
      appLink: environment.APP_LINK,
      privacyPolicyUrl: environment.PRIVACY_POLICY_URL,
      hasMapsKey: {
        android: Boolean(environment.GOOGLE_MAPS_ANDROID_KEY),
        ios: Boolean(environment.GOOGLE_MAPS_IOS_KEY),
      },
    },
  };
}
