import { createSearchKey, WORD_PATTERN } from './searchKeys';

export interface Word {
  key: string;
  /** Character offsets in the text. */
  startOffset: number;
  endOffset: number;
  /** True for the first word of the text and for a word after a separator, such as a comma. */
  isSegmentStart: boolean;
}

/** Consecutive words, from `startIndex` up to but excluding `endIndex`. */
export interface Span {
  key: string;
  startIndex: number;
  endIndex: number;
}

export interface LocationText {
  text: string;
  words: Word[];
  /** Every span that could be a town name. */
  nameSpans: Span[];
  /** Every span that could be a postal code, longest first. */
  postalCodeSpans: Span[];
}

export const ARTICLES = ['the', 'el', 'els', 'la', 'las', 'le', 'les', 'los', 'l'];

const SEGMENT_SEPARATOR = /[,;|\n]| [-–] /;
const MAX_NAME_WORD_COUNT = 8;
// An address ends in town, region, postal code and country, so only its end is searched.
const MAX_SEARCHED_WORD_COUNT = 16;
const POSTAL_CODE_FORMATS = [
  /^\d{4,8}$/,
  /^(\d{3} \d{2}|\d{2} \d{3}|\d{4,5} \d{3})$/, // Sweden, Poland, Portugal, Brazil
  /^\d{4} ?[a-z]{2}$/, // Netherlands
  /^[a-z]{1,2}\d[a-z\d]?( ?\d[a-z][a-z\d])?$/, // United Kingdom, Canada
  /^[a-z]\d{2} (?=.*\d)[a-z\d]{4}$/, // Ireland
];
/** The area part of a British, Canadian or Dutch code, which is all that GeoNames lists. */
const POSTAL_AREA = /^(?:[a-z]{1,2}\d[a-z\d]?(?=\d[a-z][a-z\d]$)|\d{4}(?=[a-z]{2}$))/;

export function joinKeys(words: Word[], separator = ''): string {
  return words.map((word) => word.key).join(separator);
}

export function hasDigit(word: Word): boolean {
  return /\d/.test(word.key);
}

/** Checks the format only, so it also holds for postal codes that are not loaded. */
export function isPostalCode(words: Word[]): boolean {
  const text = joinKeys(words, ' ');
  return POSTAL_CODE_FORMATS.some((format) => format.test(text));
}

function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const previousWord = words.at(-1);
    words.push({
      key: createSearchKey(word),
      startOffset: index,
      endOffset: index + word.length,
      isSegmentStart:
        !previousWord || SEGMENT_SEPARATOR.test(text.slice(previousWord.endOffset, index)),
    });
  }
  return words;
}

function listSpans(words: Word[], maxWordCount: number): Span[] {
  const spans: Span[] = [];
  const firstIndex = Math.max(0, words.length - MAX_SEARCHED_WORD_COUNT);
  for (let startIndex = firstIndex; startIndex < words.length; startIndex += 1) {
    let key = '';
    for (const [offset, word] of words.slice(startIndex, startIndex + maxWordCount).entries()) {
      if (offset > 0 && word.isSegmentStart) {
        break;
      }
      key += word.key;
      spans.push({ key, startIndex, endIndex: startIndex + offset + 1 });
    }
  }
  return spans;
}

function listNameSpans(words: Word[]): Span[] {
  const spans = listSpans(words, MAX_NAME_WORD_COUNT);
  // Official lists put the article last, as in "Pobla Llarga, La" and "Havre (Le)".
  const lastKey = words.at(-1)?.key ?? '';
  const key = lastKey + joinKeys(words.slice(0, -1));
  const isInverted = words.length > 1 && ARTICLES.includes(lastKey);
  return isInverted ? [...spans, { key, startIndex: 0, endIndex: words.length }] : spans;
}

function listPostalCodeSpans(words: Word[]): Span[] {
  return listSpans(words, 2)
    .filter((span) => {
      const spanWords = words.slice(span.startIndex, span.endIndex);
      // A number that is the whole text cannot be a house number, whatever its format.
      return isPostalCode(spanWords) || (spanWords.length === words.length && words.some(hasDigit));
    })
    .flatMap((span) => {
      const areaKey = POSTAL_AREA.exec(span.key)?.[0];
      return areaKey ? [span, { ...span, key: areaKey }] : [span];
    })
    .sort((left, right) => right.key.length - left.key.length);
}

export function parseLocationText(text: string): LocationText {
  const words = splitWords(text);
  return {
    text,
    words,
    nameSpans: listNameSpans(words),
    postalCodeSpans: listPostalCodeSpans(words),
  };
}

/** Returns the original text of the words from `startIndex` up to but excluding `endIndex`. */
export function sliceText(location: LocationText, startIndex: number, endIndex: number): string {
  const words = location.words.slice(startIndex, endIndex);
  return location.text.slice(words[0]?.startOffset ?? 0, words.at(-1)?.endOffset ?? 0);
}

/** Returns the postal code that ends directly before the word at `wordIndex`. */
export function findPostalCodeBefore(location: LocationText, wordIndex: number): Span | undefined {
  return location.postalCodeSpans.find((span) => span.endIndex === wordIndex);
}

/** Returns the text before the word at `wordIndex`, without the country prefix of "CH-8001". */
export function getStreetText(location: LocationText, wordIndex: number): string {
  return sliceText(location, 0, wordIndex).replace(/(^|,\s*)[a-z]{1,2}$/i, '');
}
