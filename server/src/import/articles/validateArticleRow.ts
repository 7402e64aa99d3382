import {
  INFO_CATEGORIES,
  type InfoArticle,
  infoArticleSchema,
  type NewsItem,
} from '@dropby/feed-schema';
import { parseDecimal } from '../../numberText';
import { MINUTE_MS } from '../../durations';
import type { DateOrder } from '../values/dates';
import { describeMissingZone, getTimestamp, parseDateTime } from '../values/dateTimes';
import { convertHtmlToLine } from '../values/html';
import { InvalidRowError, rejectField } from '../values/invalidRowError';
import { isHttpUrl, resolveUrl } from '../values/scalars';
import { cleanText } from '../values/text';
import type { ClockTime } from '../values/times';
import { formatInstant, type TimeZone } from '../values/timeZones';
import type { ArticleRow } from './article.types';
import { findInfoCategory } from './infoCategories';
import { sanitizeBody } from './sanitizeBody';

export interface DateSettings {
  dateOrder: DateOrder;
  zone?: TimeZone;
}

const MIDNIGHT: ClockTime = { timeOfDay: 0, notation: '24-hour' };

function parseTitle({ values }: ArticleRow): string {
  return convertHtmlToLine(values.title ?? '') || rejectField('title', 'text', values.title);
}

function parseBody({ values, baseUrl }: ArticleRow): string {
  return cleanText(sanitizeBody(values.bodyHtml ?? '', baseUrl));
}

function parseImageUrl({ values, baseUrl }: ArticleRow): string | null {
  if (values.imageUrl === undefined) {
    return null;
  }
  const url = resolveUrl(values.imageUrl, baseUrl);
  return isHttpUrl(url) ? url : rejectField('imageUrl', 'an http or https URL', values.imageUrl);
}

function parsePublishedAt({ values }: ArticleRow, { dateOrder, zone }: DateSettings): number {
  const { date, time = MIDNIGHT } = parseDateTime(values.publishedAt, dateOrder);
  if (date === undefined) {
    rejectField('publishedAt', 'a time such as 2027-03-31T14:30:00Z', values.publishedAt);
  }
  const timestamp = getTimestamp(date, time, zone);
  if (timestamp === undefined) {
    throw new InvalidRowError(describeMissingZone('publishedAt', values.publishedAt));
  }
  return timestamp;
}

/** Without an order, the minute of publication lists the oldest article first. */
function parseOrder(row: ArticleRow, dateSettings: DateSettings): number {
  const { order, publishedAt } = row.values;
  if (order === undefined) {
    return publishedAt ? Math.floor(parsePublishedAt(row, dateSettings) / MINUTE_MS) : 0;
  }
  const { data } = infoArticleSchema.shape.order.safeParse(parseDecimal(order));
  return data ?? rejectField('order', 'a 32-bit integer', order);
}

export function validateNewsRow(row: ArticleRow, id: string, dateSettings: DateSettings): NewsItem {
  return {
    id,
    title: parseTitle(row),
    summary: convertHtmlToLine(row.values.summary ?? ''),
    bodyHtml: parseBody(row),
    imageUrl: parseImageUrl(row),
    publishedAt: formatInstant(parsePublishedAt(row, dateSettings)),
  };
}

export function validateInfoRow(
  row: ArticleRow,
  id: string,
  dateSettings: DateSettings,
): InfoArticle {
  const { category } = row.values;
  return {
    id,
    category:
      findInfoCategory([category ?? '']) ??
      rejectField('category', `one of ${INFO_CATEGORIES.join(', ')}`, category),
    title: parseTitle(row),
    bodyHtml: parseBody(row),
    order: parseOrder(row, dateSettings),
  };
}
