import { compile, type SelectorDefinition } from 'html-to-text';
import { cleanText, collapseWhitespace } from './text';

const BLOCK_TAGS = 'h1 h2 h3 h4 h5 h6 blockquote table tr th td dt dd figure figcaption'.split(' ');
const COMMON_SELECTORS: SelectorDefinition[] = [
  ...BLOCK_TAGS.map((selector) => ({ selector, format: 'block' })),
  ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
];
// In a title such as "Hb<limit", the parser would discard the rest as an unfinished tag.
const LITERAL_LESS_THAN = /<(?![^<>]*>)/g;
// Bounds the converter's recursion.
const LIMITS = { maxDepth: 200 };

const convertWithLinks = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: LIMITS,
  selectors: [
    ...COMMON_SELECTORS,
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
  ],
});

const convertWithoutDecoration = compile({
  wordwrap: false,
  limits: LIMITS,
  selectors: [
    ...COMMON_SELECTORS,
    ...['ul', 'ol', 'li', 'hr'].map((selector) => ({ selector, format: 'block' })),
    { selector: 'a', format: 'inline' },
  ],
});

/** Returns the text of `html` with its line breaks and link targets. */
export function convertHtmlToText(html: string): string {
  return convertWithLinks(html);
}

/** Returns the words of `html` on one line. */
export function convertHtmlToLine(html: string): string {
  return collapseWhitespace(
    cleanText(convertWithoutDecoration(html.replace(LITERAL_LESS_THAN, '&lt;'))),
  );
}

export function convertTextToHtml(text: string): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return escapedText
    .split(/\n{2,}/)
    .map((paragraph) => `<p>${paragraph.replaceAll('\n', '<br />')}</p>`)
    .join('');
}
