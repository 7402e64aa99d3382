import { chromium } from '@playwright/test';
import { LIGHT_PALETTE } from '../src/theme/palette';
import { DROP_PATH, DROP_VIEW_BOX, HEART_PATH } from '../src/theme/shapes';
import { getChromiumLaunchOptions } from './chromium.mts';

const { accent, textOnAccent } = LIGHT_PALETTE;

// Android masks the adaptive and splash icons to their middle two thirds.
const ICONS = [
  { name: 'icon', size: 1024, dropPercent: 66, fill: textOnAccent, background: accent },
  { name: 'adaptive-icon', size: 1024, dropPercent: 46, fill: textOnAccent, background: 'none' },
  { name: 'splash-icon', size: 1024, dropPercent: 70, fill: accent, background: 'none' },
  { name: 'notification-icon', size: 96, dropPercent: 96, fill: textOnAccent, background: 'none' },
];

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { name, size, dropPercent, fill, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg viewBox="${DROP_VIEW_BOX}" style="height: ${dropPercent}vh">
        <path d="${DROP_PATH}${HEART_PATH}" fill="${fill}" fill-rule="evenodd" />
      </svg>
    </body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
}
await browser.close();
