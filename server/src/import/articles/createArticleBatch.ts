import { INFO_CATEGORIES, type InfoArticle, type NewsItem } from '@dropby/feed-schema';
import { ARTICLE_HEADERS } from '../fields';
import type { ImportBatch, ParsedSource, SkippedRow } from '../import.types';
import type { ImportOptions } from '../importOptions.schema';
import { createBaseId } from '../recordIds';
import { cleanRows } from '../rows/cleanRows';
import { parseJson, parseJsonRows } from '../rows/parseJsonRows';
import { removeDuplicateIds, type RowRecord } from '../rows/removeDuplicateIds';
import type { SourceContent } from '../source/readSource';
import { inferDateOrder } from '../values/dates';
import { getRowProblem, InvalidRowError } from '../values/invalidRowError';
import { compareText } from '../values/text';
import { getIanaZone } from '../values/timeZones';
import type { ArticleRow } from './article.types';
import { parseArticleFeed } from './parseArticleFeed';
import { type DateSettings, validateInfoRow, validateNewsRow } from './validateArticleRow';

function parseArticleSource(
  content: SourceContent,
  options: ImportOptions,
): ParsedSource<ArticleRow> {
  if (content.format !== 'JSON' && content.format !== 'XML') {
    const received = content.format === 'CSV' ? 'plain text' : content.format;
    throw new Error(
      `Invalid ${options.kind} source: expected JSON, RSS, Atom or JSON Feed, received ${received}`,
    );
  }
  const document = content.format === 'JSON' ? parseJson(content.text) : content.text;
  if (!Array.isArray(document)) {
    return { rows: parseArticleFeed(document, content.origin, options), notices: [] };
  }
  const { rows, notices } = parseJsonRows(document, ARTICLE_HEADERS, options.columns);
  return { rows: rows.map((row) => ({ ...row, baseUrl: content.origin })), notices };
}

function createArticleBatch<Article extends { id: string }>(
  content: SourceContent,
  options: ImportOptions,
  validateRow: (row: ArticleRow, id: string, dateSettings: DateSettings) => Article,
): ImportBatch<Article> {
  const { rows: parsedRows, notices } = parseArticleSource(content, options);
  const rows = cleanRows(parsedRows, options.defaultValues);
  const dateSettings: DateSettings = {
    dateOrder: options.dateOrder ?? inferDateOrder(rows, ['publishedAt']),
    zone: options.timeZone ? getIanaZone(options.timeZone) : undefined,
  };
  const rowRecords: RowRecord<Article>[] = [];
  const invalidRows: SkippedRow[] = [];
  for (const row of rows) {
    const { title = '', publishedAt = '' } = row.values;
    const id = createBaseId(options.source, row.values.id ?? `${title}|${publishedAt}`);
    try {
      if (row.problem) {
        throw new InvalidRowError(row.problem);
      }
      rowRecords.push({ row, record: validateRow(row, id, dateSettings) });
    } catch (error) {
      invalidRows.push({ label: row.label, problem: getRowProblem(error), id });
    }
  }
  const { records, skippedRows } = removeDuplicateIds(rowRecords);
  return { records, skippedRows: [...invalidRows, ...skippedRows], notices };
}

export function createNewsBatch(
  content: SourceContent,
  options: ImportOptions,
): ImportBatch<NewsItem> {
  const batch = createArticleBatch(content, options, validateNewsRow);
  batch.records.sort(
    (left, right) =>
      Date.parse(right.publishedAt) - Date.parse(left.publishedAt) ||
      compareText(left.id, right.id),
  );
  const oldestItem = batch.records.at(-1);
  return { ...batch, retainBefore: oldestItem && Date.parse(oldestItem.publishedAt) };
}

export function createInfoBatch(
  content: SourceContent,
  options: ImportOptions,
): ImportBatch<InfoArticle> {
  const batch = createArticleBatch(content, options, validateInfoRow);
  batch.records.sort(
    (left, right) =>
      INFO_CATEGORIES.indexOf(left.category) - INFO_CATEGORIES.indexOf(right.category) ||
      left.order - right.order ||
      compareText(left.id, right.id),
  );
  return batch;
}
