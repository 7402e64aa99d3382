import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { runCli } from '../../dev/runCli.mts';
import { clickButton, completeOnboarding, openTab, test } from './previewTest.mts';

const EVENT_DATE = new Date(Date.now() + 5 * 86_400_000)
  .toISOString()
  .slice(0, 10)
  .replaceAll('-', '');

function formatCalendar(events) {
  const eventLines = events.flatMap(({ name, startHour, status = 'CONFIRMED' }) => [
    'BEGIN:VEVENT',
    `UID:${name}@example.org`,
    `SUMMARY:${name}`,
    'LOCATION:4 Lantern Yard\\, Manchester',
    `DTSTART;TZID=Europe/London:${EVENT_DATE}T${startHour}0000`,
    `DTEND;TZID=Europe/London:${EVENT_DATE}T190000`,
    `STATUS:${status}`,
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}

let calendarEvents;
const calendarServer = createServer((_request, response) =>
  response.end(formatCalendar(calendarEvents)),
);

test.beforeAll(() => once(calendarServer.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => calendarServer.close());

async function publishCalendar(previewServer, events) {
  calendarEvents = events;
  const sourcesPath = test.info().outputPath('sources.json');
  const location = `http://127.0.0.1:${calendarServer.address().port}/drives.ics`;
  await writeFile(sourcesPath, JSON.stringify([{ kind: 'events', source: 'calendar', location }]));
  await runCli(previewServer.databaseUrl, ['sync', sourcesPath]);
}

test('moves one reminder and cancels another after the calendar changes', async ({
  page,
  previewServer,
}) => {
  await runCli(previewServer.databaseUrl, ['import-gazetteer', '--country', 'GB']);
  await publishCalendar(previewServer, [
    { name: 'Library', startHour: 10 },
    { name: 'School', startHour: 11 },
  ]);
  await completeOnboarding(page, previewServer);
  await openTab(page, 'List');
  for (const rowName of [/^Library,/, /^School,/]) {
    await clickButton(page, rowName);
    await clickButton(page, 'Reminder');
    await page.getByRole('radio', { name: '1 hour before' }).click();
    await clickButton(page, 'Go back');
  }

  await publishCalendar(previewServer, [
    { name: 'Library', startHour: 15 },
    { name: 'School', startHour: 11, status: 'CANCELLED' },
  ]);
  await expect
    .poll(async () => (await fetch(`${previewServer.url}/events`)).json())
    .toHaveLength(1);
  await page.reload();

  await expect(page.getByText(/^Library starts .*15:00.* We updated your reminder/)).toBeVisible();
  await expect(page.getByText(/^School was planned .* We cancelled your reminder/)).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: /:00, (Library|School)$/ })).toHaveText([
    /14:00Library/,
  ]);
});
