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

export function readBuildConfig(): BuildConfig {
  const { expoConfig } = Constants;
  const extra = extraSchema.parse(expoConfig?.extra);
  // On a phone, localhost is the phone. In development the API runs on Metro's host.
  const metroHost = expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return {
    apiUrl: extra.apiUrl ?? `http://${metroHost}:${extra.developmentApiPort}`,
    appVersion: expoConfig?.version ?? '',
    appLink: extra.appLink ?? null,
    privacyPolicyUrl: extra.privacyPolicyUrl ?? null,
    hasMapsKey: extra.hasMapsKey[Platform.OS] ?? false,
  };
}
