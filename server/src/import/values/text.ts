import { stripVTControlCharacters } from 'node:util';
import { memoize } from '../memoize';

// Control characters other than white space, lone surrogates and zero-width spaces.
const UNPRINTABLE_CHARACTERS = /(?!\s)\p{Cc}|[\p{Cs}\u200b\ufeff]/gu;
const PRINTABLE_LATIN_TEXT = /^[ -~\u00a1-\u024f]*$/;

/** Removes what PostgreSQL cannot store or a phone cannot display. Keeps line breaks. */
export function cleanText(text: string): string {
  if (PRINTABLE_LATIN_TEXT.test(text)) {
    return text.trim();
  }
  return stripVTControlCharacters(text)
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** Returns a comparison key that ignores letter case, accents, spacing and punctuation. */
export const normalizeName = memoize((name: string): string =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, ''),
);

/** Orders by code unit, which unlike `localeCompare` does not depend on the host. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
