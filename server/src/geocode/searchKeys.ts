// Stored keys depend on this module: after changing it, load the geocoder data again.

export const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

const DIACRITICS = /[\u0300-\u036f\u02b9-\u02bf]/g;

/** Latin letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  þ: 'th',
};

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sint', 'st'],
  ['sainte', 'ste'],
  ['santa', 'sta'],
  ['santo', 'sto'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Returns the words of `text` in lower case, without diacritics, and abbreviated. */
export function normalizeWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(/[ß-œ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return (foldedText.match(WORD_PATTERN) ?? []).map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** Returns one key for all spellings of a name: "St. John's" and "saint johns" give "stjohns". */
export function createSearchKey(text: string): string {
  return normalizeWords(text).join('');
}
