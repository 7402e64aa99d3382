import sanitizeHtml, { type Attributes, type Tag } from 'sanitize-html';
import { isHttpUrl, resolveUrl } from '../values/scalars';

const BLOCK_TAGS = 'p br h1 h2 h3 h4 h5 h6 ul ol li blockquote hr figure figcaption pre'.split(' ');
const INLINE_TAGS = 'a img strong b em i u s sub sup code'.split(' ');
// The app does not render these. Their text is kept, and their boundaries become line breaks.
const LAYOUT_TAGS =
  'div section article header footer main aside nav address center details summary dl dt dd table caption tr form fieldset legend button'.split(
    ' ',
  );
const CELL_TAGS = ['td', 'th'];
// WordPress replaces each emoji in a feed with an image that only its style keeps small.
const EMOJI_IMAGE = /<img src="[^"]*" alt="([^"]*)" class="wp-smiley"[^<>]*>/g;

// These run on sanitized HTML, in which "<" always starts a tag and these tags have no attributes.
const BLOCK_BOUNDARY = `</?(?:${BLOCK_TAGS.join('|')})(?: /)?>`;
const LAYOUT_BOUNDARIES = new RegExp(`(?:</?(?:${LAYOUT_TAGS.join('|')})>\\s*)+`, 'g');
const REDUNDANT_BOUNDARY = new RegExp(
  `((?:^|${BLOCK_BOUNDARY})\\s*)<div>|<div>(?=${BLOCK_BOUNDARY}|$)`,
  'g',
);

function replaceLayoutTags(html: string): string {
  return html
    .replace(/<\/t[dh]>\s*<t[dh]>/g, ' ')
    .replace(/<\/?t[dh]>/g, '<div>')
    .replace(LAYOUT_BOUNDARIES, '<div>')
    .replace(REDUNDANT_BOUNDARY, '$1')
    .replaceAll('<div>', '<br />');
}

function transformLink({ href }: Attributes, baseUrl?: string): Tag {
  const url = resolveUrl(href, baseUrl);
  return url && /^(https?|mailto|tel):/.test(url)
    ? { tagName: 'a', attribs: { href: url } }
    : { tagName: 'span', attribs: {} };
}

function transformImage(attributes: Attributes, baseUrl?: string): Tag {
  const src = resolveUrl(attributes.src, baseUrl);
  const isTrackingPixel = attributes.width === '1' && attributes.height === '1';
  return isHttpUrl(src) && !isTrackingPixel
    ? { tagName: 'img', attribs: { ...attributes, src } }
    : { tagName: 'img', attribs: {} };
}

/** Reduces `html` to the tags that the app renders, with absolute URLs. */
export function sanitizeBody(html: string, baseUrl?: string): string {
  const sanitizedHtml = sanitizeHtml(html.replace(EMOJI_IMAGE, '$1'), {
    allowedTags: [...BLOCK_TAGS, ...INLINE_TAGS, ...LAYOUT_TAGS, ...CELL_TAGS, 'span'],
    allowedAttributes: { a: ['href'], img: ['src', 'alt', 'width', 'height'] },
    allowedSchemes: ['http', 'https', 'mailto', 'tel'],
    nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'svg', 'xmp'],
    transformTags: {
      a: (_, attributes) => transformLink(attributes, baseUrl),
      img: (_, attributes) => transformImage(attributes, baseUrl),
      del: 's',
      strike: 's',
    },
    exclusiveFilter: ({ tag, attribs }) => tag === 'img' && !attribs.src,
  });
  return replaceLayoutTags(sanitizedHtml.replace(/<\/?span>/g, '')).trim();
}

/** Returns the attributes of the images in `html`, in document order. */
export function findImages(html: string): Attributes[] {
  const images: Attributes[] = [];
  sanitizeHtml(html, {
    onOpenTag: (tagName, attributes) => {
      if (tagName === 'img') {
        images.push({ ...attributes });
      }
    },
  });
  return images;
}
