import type { ArticleField } from '../fields';
import type { SourceRow } from '../import.types';

/** `title`, `summary` and `bodyHtml` are unsanitized HTML. */
export interface ArticleRow extends SourceRow<ArticleField> {
  /** The base of the item's relative URLs. */
  baseUrl?: string;
}
