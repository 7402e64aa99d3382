import { type AnyFeed, parseFeed } from 'feedsmith';
import type { ImportOptions } from '../importOptions.schema';
import { assertRecordCount } from '../limits';
import { removeWeekday } from '../values/dates';
import { convertHtmlToLine, convertTextToHtml } from '../values/html';
import { isHttpUrl, resolveUrl } from '../values/scalars';
import type { ArticleRow } from './article.types';
import { findInfoCategory } from './infoCategories';
import { type FeedImage, type FeedItem, readFeedItems } from './readFeedItems';
import { findImages } from './sanitizeBody';

const MAX_SUMMARY_LENGTH = 300;
const MAX_DERIVED_TITLE_LENGTH = 80;
const MIN_IMAGE_WIDTH = 100;
const AVATAR_OR_EMOJI_URL = /\b(gr)?avatars?\d*[./]|\/emoji\//i;
// Caching plugins append comments after the root element.
const FEED_END = /<\/(\w+:)?(rss|feed|rdf)\s*>\s*(<!--.*-->\s*)?$/is;
// Unlike other abbreviations, these are fixed offsets in RFC 822, the date format of RSS.
const RFC_822_OFFSETS: Record<string, string> = {
  UT: '+0000',
  GMT: '+0000',
  EDT: '-0400',
  EST: '-0500',
  CDT: '-0500',
  CST: '-0600',
  MDT: '-0600',
  MST: '-0700',
  PDT: '-0700',
  PST: '-0800',
};

function parseCompleteFeed(document: unknown): AnyFeed {
  // feedsmith accepts truncated XML and returns the items before the cut.
  if (typeof document === 'string' && !FEED_END.test(document)) {
    throw new Error('The feed is truncated: the XML does not end with its closing root tag');
  }
  try {
    return parseFeed(document);
  } catch (error) {
    throw new Error(
      `The source is neither a JSON array nor a valid feed: ${(error as Error).message}`,
    );
  }
}

/** Removes the weekday, because a wrong one is no reason to withhold an article. */
function normalizeFeedDate(date: string): string {
  return removeWeekday(date).replace(/\b[A-Z]{2,3}$/, (zone) => RFC_822_OFFSETS[zone] ?? zone);
}

/** Returns the first `maxLength` characters of the text of `html`, as HTML. */
function createExcerpt(html: string, maxLength: number): string {
  const text = convertHtmlToLine(html);
  const isTooLong = text.length > maxLength;
  return convertTextToHtml(isTooLong ? `${text.slice(0, maxLength).replace(/ \S*$/, '')}…` : text);
}

function selectImageUrl(images: FeedImage[], baseUrl: string | undefined): string | undefined {
  return images
    .filter(({ width }) => !width || width >= MIN_IMAGE_WIDTH)
    .map(({ url }) => resolveUrl(url, baseUrl))
    .find((url) => isHttpUrl(url) && !AVATAR_OR_EMOJI_URL.test(url));
}

/** Without a match or a default, returns the item's categories for the error message. */
function selectCategory(item: FeedItem, defaultCategory: string | undefined): string {
  const names = item.categories.filter((name) => name !== undefined);
  return findInfoCategory(names) ?? defaultCategory ?? names.join(', ');
}

/** Parses `document`, which is the text of an RSS or Atom feed, or a parsed JSON Feed. */
export function parseArticleFeed(
  document: unknown,
  origin: string | undefined,
  options: ImportOptions,
): ArticleRow[] {
  if (Object.keys(options.columns).length > 0) {
    throw new Error('Invalid --column: an RSS, Atom or JSON Feed source has no columns');
  }
  const items = readFeedItems(parseCompleteFeed(document));
  assertRecordCount(items.length);
  return items.map((item, index) => {
    const baseUrl = item.baseUrls.reduce((base, url) => resolveUrl(url, base) ?? base, origin);
    const bodyHtml = item.body ?? item.summary ?? '';
    const bodyImages = findImages(bodyHtml).map(({ src, width }) => ({
      url: src,
      width: Number(width),
    }));
    return {
      label: `item ${index + 1}`,
      baseUrl,
      values: {
        id: item.id,
        title: item.title ?? createExcerpt(bodyHtml, MAX_DERIVED_TITLE_LENGTH),
        summary: createExcerpt(item.summary ?? bodyHtml, MAX_SUMMARY_LENGTH),
        bodyHtml,
        imageUrl: selectImageUrl([...item.images, ...bodyImages], baseUrl),
        publishedAt: item.date && normalizeFeedDate(item.date),
        category: selectCategory(item, options.defaultValues.category),
      },
    };
  });
}
