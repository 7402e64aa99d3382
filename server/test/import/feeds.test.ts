import { describe, expect, it } from 'vitest';
import {
  createRss,
  createRssItem,
  readContent,
  readProblems,
  readRecords,
} from './support/sources';

const NEWS = { kind: 'news' };
const ITEM = createRssItem('Appeal');

describe('news', () => {
  it('reads an RSS item', async () => {
    const content = createRss(`
      <guid>7</guid><title>Donors &amp;amp; &lt;b&gt;staff&lt;/b&gt;</title><link>/news/7/</link>
      <pubDate>Mon, 05 Jul 2027 09:00:00 EST</pubDate>
      <description><![CDATA[<p>Stocks</p><p>are low.</p>]]></description>
      <content:encoded><![CDATA[<img src="a.jpg"><script>run()</script>]]></content:encoded>`);

    expect(await readRecords(content, NEWS)).toEqual([
      {
        id: 'test.7',
        title: 'Donors & staff',
        summary: 'Stocks are low.',
        bodyHtml: '<img src="https://blood.example/news/7/a.jpg" />',
        imageUrl: 'https://blood.example/news/7/a.jpg',
        publishedAt: '2027-07-05T14:00:00Z',
      },
    ]);
  });

  it('reads an Atom entry', async () => {
    const content = `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://blood.example/">
      <entry><id>7</id><title>The &lt;b&gt; tag</title><updated>2027-01-05T09:00:00+01:00</updated>
      <content type="html">&lt;a href="book"&gt;Book&lt;/a&gt;</content></entry></feed>`;

    expect(await readRecords(content, NEWS)).toEqual([
      {
        id: 'test.7',
        title: 'The <b> tag',
        summary: 'Book',
        bodyHtml: '<a href="https://blood.example/book">Book</a>',
        imageUrl: null,
        publishedAt: '2027-01-05T08:00:00Z',
      },
    ]);
  });

  it('reads a JSON Feed item that has plain text and no title', async () => {
    const content = JSON.stringify({
      version: 'https://jsonfeed.org/version/1.1',
      title: 'News',
      items: [{ id: '7', content_text: 'Hb < 12\n\nAsk us', date_published: '2027-01-05T09:00Z' }],
    });

    expect(await readRecords(content, NEWS)).toMatchObject([
      { title: 'Hb < 12 Ask us', bodyHtml: '<p>Hb &lt; 12</p><p>Ask us</p>' },
    ]);
  });

  it('uses the encoding that the XML declares', async () => {
    const xml = `<?xml version="1.0" encoding="ISO-8859-1"?>${createRss(createRssItem('Grüße'))}`;

    expect(await readRecords(Buffer.from(xml, 'latin1'), NEWS)).toMatchObject([{ title: 'Grüße' }]);
  });

  it('shortens a long summary at a word', async () => {
    const content = createRss(`${ITEM}<description>${'donors '.repeat(60)}</description>`);

    expect(await readRecords(content, NEWS)).toMatchObject([
      { summary: `${'donors '.repeat(41)}donors…` },
    ]);
  });

  it.each([
    '<media:content url="https://images.example/avatar/5f1c?s=96" medium="image"/>',
    '<media:thumbnail url="https://images.example/icon.png" width="30"/>',
  ])('does not take %s as the image', async (element) => {
    expect(await readRecords(createRss(ITEM + element), NEWS)).toMatchObject([{ imageUrl: null }]);
  });

  it('accepts a comment after the root element', async () => {
    expect(await readRecords(`${createRss(ITEM)}\n<!-- cached -->\n`, NEWS)).toHaveLength(1);
  });

  it('refuses a feed that is truncated between items', async () => {
    const content = createRss(ITEM).replace('</channel></rss>', '');

    await expect(readContent(content, NEWS)).rejects.toThrow('The feed is truncated');
  });
});

describe('info', () => {
  const content = createRss(
    `${createRssItem('Rest', 7)}<category>Tips</category><category>After donating</category>`,
    `${createRssItem('Drink', 6)}<category>Tips</category>`,
    createRssItem('Eat', 5),
  );

  it('takes the category from the item or the default, and orders by date', async () => {
    const options = { kind: 'info', defaultValues: { category: 'before' } };

    expect(await readRecords(content, options)).toMatchObject([
      { title: 'Eat', category: 'before' },
      { title: 'Drink', category: 'before' },
      { title: 'Rest', category: 'after' },
    ]);
  });

  it('reports an item without a known category', async () => {
    expect(await readProblems(content, { kind: 'info' })).toContain(
      'item 2: Invalid category: expected one of before, day, after, who, received "Tips"',
    );
  });
});
