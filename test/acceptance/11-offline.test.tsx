import { screen } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '@/test/support/appLifecycle';
import { createEvent, createInfoArticle, createNewsItem } from '@/test/support/fixtures';
import { openTab } from '@/test/support/userActions';

it.each([
  ['Map', /^City Hall/],
  ['List', /^City Hall/],
  ['News', /^Winter appeal/],
  ['Info', /^What to bring/],
])(
  'shows cached content and the offline banner on %s after an offline relaunch',
  async (tab, name) => {
    const device = await launchApp({
      events: [createEvent()],
      news: [createNewsItem()],
      info: [createInfoArticle()],
    });
    device.server.isUnreachable = true;

    await relaunchApp(device);
    await openTab(tab);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.getByText('Offline – updated at 10:00')).toBeOnTheScreen();
  },
);
