import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/support/appLifecycle';
import { createNewsItem } from '@/test/support/fixtures';
import { openTab, pressButton, pressElement } from '@/test/support/userActions';

async function launchArticle(bodyHtml, settings) {
  const device = await launchApp({ news: [createNewsItem({ bodyHtml })], settings });
  await openTab('News');
  await pressButton(/^Winter appeal/);
  return device;
}

it('resolves the entry point of the renderer that Metro gives to phones', () => {
  expect(jest.requireActual('react-native-render-html/package.json')['react-native']).toBe('src/');
  expect(require.resolve('react-native-render-html')).toMatch(/src\/index\.ts$/);
});

it('styles bold text', async () => {
  await launchArticle('<p>Plain <strong>important</strong></p>');

  expect(screen.getByText('important')).toHaveStyle({ fontFamily: 'Inter_700Bold' });
});

it('styles headings', async () => {
  await launchArticle('<h2>Section</h2><p>Text</p>');

  expect(screen.getByText('Section')).toHaveStyle({
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 20,
  });
});

it('applies the user agent styles of the renderer', async () => {
  await launchArticle('<p>Now <s>cancelled</s></p>');

  expect(screen.getByText('cancelled')).toHaveStyle({ textDecorationLine: 'line-through' });
});

it('numbers an ordered list', async () => {
  await launchArticle('<ol><li>Eat</li><li>Drink</li></ol>');

  expect(screen.getByText('2.')).toBeOnTheScreen();
});

it('ignores the colours of the publisher', async () => {
  await launchArticle('<p>A <span style="color: #000; background-color: #ff0">word</span></p>', {
    theme: 'dark',
  });

  expect(screen.getByText('word')).toHaveStyle({ color: '#FFFFFF' });
  expect(screen.getByText('word')).not.toHaveStyle({ backgroundColor: '#ff0' });
});

it('renders nothing for scripts, styles and frames', async () => {
  await launchArticle(
    '<script>hidden()</script><style>.hidden{}</style><iframe src="https://example.org">hidden</iframe><p>Shown</p>',
  );

  expect(screen.getByText('Shown')).toBeOnTheScreen();
  expect(screen.queryByText(/hidden/)).toBeNull();
});

it('renders only http and https images', async () => {
  await launchArticle(
    '<img src="https://example.org/a.png" alt="Photo remote"><img src="file:///a.png" alt="Photo local">',
  );

  expect(screen.getByLabelText(/^Photo/)).toHaveAccessibleName('Photo remote');
});

it.each([
  'http://example.org/',
  'https://example.org/a?b=c',
  'mailto:team@example.org',
  'tel:+15550100',
])('opens a link to %s', async (url) => {
  const device = await launchArticle(`<p>See <a href="${url}">this</a></p>`);

  await pressElement(screen.getByText('this'));

  expect(device.links.openUrl).toHaveBeenCalledWith(url);
});

it.each(['javascript:alert(1)', 'file:///notes.txt', 'intent://scan', '/relative'])(
  'ignores a link to %s',
  async (url) => {
    const device = await launchArticle(`<p>See <a href="${url}">this</a></p>`);

    await pressElement(screen.getByText('this'));

    expect(device.links.openUrl).not.toHaveBeenCalled();
  },
);
