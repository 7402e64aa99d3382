import { screen } from '@testing-library/react-native';
import { launchApp, launchOnDevice } from '@/test/support/appLifecycle';
import { createTestDevice } from '@/test/support/createTestDevice';
import { createInfoArticle, createNewsItem } from '@/test/support/fixtures';
import { openTab, pressButton, pullToRefresh } from '@/test/support/userActions';

const getTexts = (pattern) => screen.getAllByText(pattern).map((element) => element.props.children);

describe('News', () => {
  it('lists the newest item first', async () => {
    await launchApp({
      news: [
        createNewsItem({ title: 'Item old', publishedAt: '2026-12-01T08:00:00Z' }),
        createNewsItem({ title: 'Item new', publishedAt: '2027-01-07T08:00:00Z' }),
      ],
    });

    await openTab('News');

    expect(getTexts(/^Item/)).toEqual(['Item new', 'Item old']);
  });

  it('opens an article', async () => {
    await launchApp({ news: [createNewsItem()] });
    await openTab('News');

    await pressButton('Winter appeal, 5 January 2027, Stocks are low.');

    expect(screen.getByText('Please come this week.')).toBeOnTheScreen();
  });

  it('replaces the empty state after pull to refresh', async () => {
    const device = await launchApp();
    await openTab('News');
    expect(screen.getByText('No news yet')).toBeOnTheScreen();
    device.server.news = [createNewsItem()];

    await pullToRefresh('news');

    expect(screen.getByText('Winter appeal')).toBeOnTheScreen();
  });

  it.each([
    ['https://example.org/cover.png', ['cover-placeholder', 'cover-image']],
    [null, ['cover-placeholder']],
  ])('for imageUrl %s draws %j', async (imageUrl, expectedLayers) => {
    await launchApp({ news: [createNewsItem({ imageUrl })] });

    await openTab('News');

    const layers = screen.getAllByTestId(/^cover-/, { includeHiddenElements: true });
    expect(layers.map((layer) => layer.props.testID)).toEqual(expectedLayers);
  });

  it('shows an error without a cache', async () => {
    const device = createTestDevice();
    device.server.status = 500;
    await launchOnDevice(device);

    await openTab('News');

    expect(screen.getByText('We couldn’t load the news')).toBeOnTheScreen();
  });
});

describe('Info', () => {
  it('orders articles by category and order', async () => {
    await launchApp({
      info: [
        createInfoArticle({ title: 'Article who', category: 'who' }),
        createInfoArticle({ title: 'Article after', category: 'after' }),
        createInfoArticle({ title: 'Article day', category: 'day' }),
        createInfoArticle({ title: 'Article before 10', order: 10 }),
        createInfoArticle({ title: 'Article before 2', order: 2 }),
      ],
    });

    await openTab('Info');

    expect(getTexts(/^Article/)).toEqual([
      'Article before 2',
      'Article before 10',
      'Article day',
      'Article after',
      'Article who',
    ]);
  });

  it('opens an article', async () => {
    await launchApp({ info: [createInfoArticle()] });
    await openTab('Info');

    await pressButton('What to bring');

    expect(screen.getByText('Bring photo ID.')).toBeOnTheScreen();
  });
});
