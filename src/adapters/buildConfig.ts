import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

/** The `extra` object of app.config.ts. */
const extraSchema = z.object({
  apiUrl: z.string().optional(),
  developmentApiPort: z.number(),
  appLink: z.string().optional(),
  privacyPolicyUrl: z.string().optional(),
  hasMapsKey: z.record(z.string(), z.boolean()),
});

export interface BuildConfig {
  apiUrl: string;
  appVersion: string;
  appLink: string | null;
  privacyPolicyUrl: string | null;
  hasMapsKey: boolean;
}

/** On a phone, localhost is the phone. In development the API runs on Metro's host. */
function getDevelopmentApiUrl(port: number): string {
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) {
    throw new Error('Missing API_URL: a build that runs without Metro needs it at build time');
  }
  return `http://${metroHost}:${port}`;
}

export function readBuildConfig(): BuildConfig {
  const { expoConfig } = Constants;
  const extra = extraSchema.parse(expoConfig?.extra);
  return {
    apiUrl: extra.apiUrl ?? getDevelopmentApiUrl(extra.developmentApiPort),
    appVersion: expoConfig?.version ?? '',
    appLink: extra.appLink ?? null,
    privacyPolicyUrl: extra.privacyPolicyUrl ?? null,
    hasMapsKey: extra.hasMapsKey[Platform.OS] ?? false,
  };
}
