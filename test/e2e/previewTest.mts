import { test as baseTest } from '@playwright/test';
import { startPreviewServer } from '../../dev/exportedPreview.mts';

export const test = baseTest.extend({
  previewServer: async ({ page }, provideFixture) => {
    const previewServer = await startPreviewServer();
    await provideFixture(previewServer);
    await page.close();
    await previewServer.stop();
  },
});

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Playwright dismisses dialogs by default, which denies the location permission. */
export async function completeOnboarding(page, previewServer) {
  await page.goto(previewServer.url);
  await clickButton(page, 'Get started');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Skip');
}
