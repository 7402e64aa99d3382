import { URL_SCHEME } from '@/src/constants/brand';

const ALLOWED_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
const HTTP_URL_PATTERN = /^https?:\/\//i;
const EVENT_LINK_PATTERN = new RegExp(`^${URL_SCHEME}:///?events/([^?#]+?)/?(?:[?#]|$)`, 'i');

export function isAllowedLink(url: string): boolean {
  return ALLOWED_LINK_PATTERN.test(url);
}

export function isHttpUrl(url: string): boolean {
  return HTTP_URL_PATTERN.test(url);
}

/** Returns the id in `dropby://events/<percent-encoded id>`, or null for any other URL. */
export function parseEventLink(url: string): string | null {
  const encodedId = EVENT_LINK_PATTERN.exec(url)?.[1];
  try {
    return encodedId ? decodeURIComponent(encodedId) : null;
  } catch {
    return null;
  }
}
