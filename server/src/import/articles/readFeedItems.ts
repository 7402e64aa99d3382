import type { AnyFeed, AtomFeed, JsonFeed, MediaNs, RssFeed } from 'feedsmith';
import { convertTextToHtml } from '../values/html';

export interface FeedImage {
  url?: string;
  width?: number;
}

/** An item of any feed format. `title`, `summary` and `body` are HTML. */
export interface FeedItem {
  id?: string;
  title?: string;
  summary?: string;
  body?: string;
  date?: string;
  categories: (string | undefined)[];
  /** In order of preference. */
  images: FeedImage[];
  /** Each is relative to the one before it. The result is the base of the item's URLs. */
  baseUrls: (string | undefined)[];
}

function getMediaImages(media: MediaNs.ItemOrFeed | undefined): FeedImage[] {
  return [media, ...(media?.groups ?? [])].flatMap((group) => [
    ...(group?.thumbnails ?? []),
    ...(group?.contents ?? []).filter(({ medium, type }) => /^image/.test(medium ?? type ?? '')),
  ]);
}

function readRssItem(item: RssFeed.Item<string>, siteUrl: string | undefined): FeedItem {
  const enclosures = item.enclosures?.filter(({ type }) => type?.startsWith('image/')) ?? [];
  return {
    id: item.guid?.value ?? item.link,
    title: item.title,
    summary: item.description,
    body: item.content?.encoded,
    date: item.pubDate ?? item.dc?.dates?.[0] ?? item.atom?.updated,
    categories: item.categories?.map(({ name }) => name) ?? item.dc?.subjects ?? [],
    images: [...enclosures, ...getMediaImages(item.media)],
    baseUrls: [siteUrl, item.link],
  };
}

function readAtomText(text: AtomFeed.Content | undefined): string | undefined {
  return text?.value && (text.type?.includes('html') ? text.value : convertTextToHtml(text.value));
}

function getAlternateUrl(links: AtomFeed.Link<string>[] | undefined): string | undefined {
  return links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href;
}

function readAtomEntry(entry: AtomFeed.Entry<string>, feed: AtomFeed.Feed<string>): FeedItem {
  const enclosures = (entry.links ?? [])
    .filter(({ rel, type }) => rel === 'enclosure' && type?.startsWith('image/'))
    .map(({ href }) => ({ url: href }));
  const declaredBaseUrls = [feed.xml?.base, entry.xml?.base, entry.content?.xml?.base];
  return {
    id: entry.id ?? getAlternateUrl(entry.links),
    title: readAtomText(entry.title),
    summary: readAtomText(entry.summary),
    body: readAtomText(entry.content),
    date: entry.published ?? entry.updated,
    categories: entry.categories?.flatMap(({ term, label }) => [term, label]) ?? [],
    images: [...enclosures, ...getMediaImages(entry.media)],
    baseUrls: declaredBaseUrls.some(Boolean)
      ? declaredBaseUrls
      : [getAlternateUrl(feed.links), getAlternateUrl(entry.links)],
  };
}

function readJsonFeedItem(item: JsonFeed.Item<string>, siteUrl: string | undefined): FeedItem {
  return {
    id: item.id ?? item.url,
    title: item.title && convertTextToHtml(item.title),
    summary: item.summary && convertTextToHtml(item.summary),
    body: item.content_html ?? (item.content_text && convertTextToHtml(item.content_text)),
    date: item.date_published ?? item.date_modified,
    categories: item.tags ?? [],
    images: [{ url: item.image }, { url: item.banner_image }],
    baseUrls: [siteUrl, item.url],
  };
}

export function readFeedItems({ format, feed }: AnyFeed): FeedItem[] {
  switch (format) {
    case 'rss':
    case 'rdf':
      return feed.items?.map((item) => readRssItem(item, feed.link)) ?? [];
    case 'atom':
      return feed.entries?.map((entry) => readAtomEntry(entry, feed)) ?? [];
    case 'json':
      return feed.items?.map((item) => readJsonFeedItem(item, feed.home_page_url)) ?? [];
  }
}
