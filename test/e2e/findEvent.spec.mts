import { expect } from '@playwright/test';
import { importSampleRecords, runCli } from '../../dev/runCli.mts';
import { clickButton, completeOnboarding, openTab, test } from './previewTest.mts';

const DAY_MS = 86_400_000;
const NOON_TODAY = new Date().setUTCHours(12, 0, 0, 0);
const MANCHESTER = { lat: 53.48095, lng: -2.23743 };
const KM_PER_LATITUDE_DEGREE = 111.195;

function createEventNorthOfManchester([distanceKm, dayCount]) {
  const startTime = NOON_TODAY + dayCount * DAY_MS;
  return {
    id: `${distanceKm}-${dayCount}`,
    siteName: `${distanceKm} km, day ${dayCount}`,
    address: '1 Main St',
    town: 'Northtown',
    lat: MANCHESTER.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
    lng: MANCHESTER.lng,
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(startTime + DAY_MS / 8).toISOString(),
  };
}

test.beforeEach(async ({ page, previewServer }) => {
  const events = [
    [24, 7],
    [26, 1],
    [3, 8],
    [10, 0],
    [1, -1],
    [20, 2],
  ].map(createEventNorthOfManchester);
  await importSampleRecords(previewServer.databaseUrl, 'events', events);
  await page.clock.setSystemTime(NOON_TODAY);
  await completeOnboarding(page, previewServer);
  await openTab(page, 'List');
});

test('lists the events within 25 km and 7 days of a searched town', async ({
  page,
  previewServer,
}) => {
  await runCli(previewServer.databaseUrl, ['import-gazetteer', '--country', 'GB']);

  await page.getByRole('textbox').fill('Manchester');
  await clickButton(page, 'Search');
  await clickButton(page, 'Filters');
  await page.getByRole('radio', { name: '25 km' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await clickButton(page, 'Apply');

  await expect(page.getByTestId('event-name')).toHaveText([
    '10 km, day 0',
    '20 km, day 2',
    '24 km, day 7',
  ]);
});

test('lists the cached events while the API is unreachable', async ({ page }) => {
  await expect(page.getByTestId('event-name')).toHaveCount(5);
  await page.route('**/events', (route) => route.abort());

  await page.reload();
  await openTab(page, 'List');

  await expect(page.getByTestId('events-list')).toContainText('Offline – updated at');
  await expect(page.getByTestId('event-name')).toHaveCount(5);
});
