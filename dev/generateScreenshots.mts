import { chromium } from '@playwright/test';
import { addDays, getLocalDate } from '../src/domain/calendarDate';
import { getChromiumLaunchOptions } from './chromium.mts';
import { importSampleContent } from './developmentDatabase.mts';
import { exportPreview, startPreviewServer } from './exportedPreview.mts';
import { openPreviewPage } from './openPreviewPage.mts';

const ORIGIN = { lat: 53.4794, lng: -2.2453, label: 'Manchester' };
const HISTORY = {
  donations: [],
  enteredDate: addDays(getLocalDate(Date.now()), -54),
  earlierDonationCount: 7,
};

const SCREENSHOTS = [
  { name: 'map', theme: 'light', tab: 'Map', buttonName: /First: Lantern Yard/ },
  { name: 'event', theme: 'dark', tab: 'List', buttonName: /^Kingfisher/ },
  { name: 'news', theme: 'light', tab: 'News', buttonName: null },
  { name: 'questionnaire', theme: 'dark', tab: 'Info', buttonName: /^Can I donate/ },
  { name: 'settings', theme: 'light', tab: 'Settings', buttonName: null },
] as const;

await exportPreview();
const server = await startPreviewServer();
const browser = await chromium.launch(getChromiumLaunchOptions());
try {
  await importSampleContent(server.databaseUrl, `${server.url}/images`);
  for (const { name, theme, tab, buttonName } of SCREENSHOTS) {
    const page = await openPreviewPage(browser, server.url, HISTORY, { theme, origin: ORIGIN });
    await page.getByRole('tab', { name: tab }).click();
    if (buttonName) {
      await page.getByRole('button', { name: buttonName }).first().click();
    }
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
} finally {
  await browser.close();
  await server.stop();
}
