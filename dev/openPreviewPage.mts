import type { Browser, Page } from '@playwright/test';
import { PERSONAL_DATA_FORMAT_VERSION, STORAGE_KEYS } from '../src/constants/storage';
import type { DonationHistory } from '../src/types/donation.types';
import type { StoredSettings } from '../src/types/settings.types';
import { PHONE_CONTEXT_OPTIONS } from './chromium.mts';

/** Opens the preview after onboarding, with `history` and `settings` stored, and waits for the map. */
export async function openPreviewPage(
  browser: Browser,
  url: string,
  history: DonationHistory,
  settings: StoredSettings,
): Promise<Page> {
  const localStorage = [
    { name: STORAGE_KEYS.donations, data: history },
    { name: STORAGE_KEYS.settings, data: { ...settings, isOnboardingComplete: true } },
  ].map(({ name, data }) => ({
    name,
    value: JSON.stringify({ version: PERSONAL_DATA_FORMAT_VERSION, data }),
  }));
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  await page.goto(url);
  await page.getByRole('button', { name: 'Legend' }).waitFor();
  return page;
}
