import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './dev/chromium.mts';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/globalSetup.mts',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: getChromiumLaunchOptions() },
});
