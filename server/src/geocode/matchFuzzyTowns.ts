import type { Pool } from 'pg';
import { type FuzzyNameQuery, selectTownsByFuzzyName } from '../queries/localities';
import { findCountryCode } from './countries';
import type { FuzzyMatch } from './geocode.types';
import { hasDigit, joinKeys, type LocationText, type Word } from './locationText';
import { areQualifiers } from './qualifiers';
import { isCompoundStreetName, isStreetType } from './streets';
import { POSTAL_CODE_LAST_COUNTRIES } from './townCandidates';

const MIN_PREFIX_LENGTH = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 10;
const MAX_SHORT_NAME_LENGTH = 6;
const MAX_NAME_LENGTH = 60;
const MAX_AFFIX_LENGTH = 4;
const MAX_SEGMENT_COUNT = 3;

function getMaxEditDistance(length: number): number {
  if (length < MIN_LENGTH_FOR_ONE_EDIT) {
    return 0;
  }
  return length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

function listTranspositions(letters: string[]): string[] {
  return letters.slice(1).map((letter, index) =>
    letters
      .toSpliced(index + 1, 1)
      .toSpliced(index, 0, letter)
      .join(''),
  );
}

function createFuzzyNameQuery(nameKey: string): FuzzyNameQuery {
  const letters = [...nameKey];
  const maxEditDistance = getMaxEditDistance(letters.length);
  // One edit leaves the first or the second half of a name intact.
  const affixLength = Math.min(MAX_AFFIX_LENGTH, letters.length / 2);
  return {
    nameKey,
    maxEditDistance,
    lengths: Array.from(
      { length: 2 * maxEditDistance + 1 },
      (_, offset) => letters.length - maxEditDistance + offset,
    ),
    prefix: letters.slice(0, Math.floor(affixLength)).join(''),
    suffix: letters.slice(-Math.ceil(affixLength)).join(''),
    transpositions: maxEditDistance > 0 ? listTranspositions(letters) : [],
  };
}

function isPossibleTownName(words: Word[]): boolean {
  const nameKey = joinKeys(words);
  const lastKey = words.at(-1)?.key ?? '';
  return (
    nameKey.length >= MIN_PREFIX_LENGTH &&
    nameKey.length <= MAX_NAME_LENGTH &&
    !findCountryCode(nameKey) &&
    !isStreetType(lastKey) &&
    !isCompoundStreetName(lastKey)
  );
}

/** Most short words are one edit away from some village, such as "donate" from Donat. */
function isPlausibleMatch(nameKey: string, match: FuzzyMatch): boolean {
  const minPopulation = match.isPrimaryName ? 10_000 : 100_000;
  return (
    nameKey.length > MAX_SHORT_NAME_LENGTH ||
    (match.key[0] === nameKey[0] && match.population >= minPopulation)
  );
}

/** Returns the word index ranges of the last segments, and of the last one without its last word. */
function listNameRanges(words: Word[]): [number, number][] {
  const startIndexes = words
    .flatMap((word, index) => (word.isSegmentStart ? [index] : []))
    .slice(-MAX_SEGMENT_COUNT);
  const ranges = startIndexes.map((startIndex, index): [number, number] => [
    startIndex,
    startIndexes[index + 1] ?? words.length,
  ]);
  return [...ranges, [startIndexes.at(-1) ?? 0, words.length - 1]];
}

/**
 * Returns the towns whose name starts with, or is a near spelling of, a comma-separated segment
 * of the text. The words after it must be the town's region or country.
 */
export async function matchFuzzyTowns(pool: Pool, { words }: LocationText): Promise<FuzzyMatch[]> {
  for (const [startIndex, endIndex] of listNameRanges(words)) {
    const nameWords = words.slice(startIndex, endIndex).filter((word) => !hasDigit(word));
    if (isPossibleTownName(nameWords)) {
      const nameKey = joinKeys(nameWords);
      const isAfterNumber = nameWords[0] !== words[startIndex];
      const matches = (await selectTownsByFuzzyName(pool, createFuzzyNameQuery(nameKey)))
        .filter((town) => isPlausibleMatch(nameKey, town))
        .filter((town) => !isAfterNumber || !POSTAL_CODE_LAST_COUNTRIES.has(town.countryCode))
        .filter((town) => areQualifiers(words.slice(endIndex), town));
      if (matches.length > 0) {
        return matches;
      }
    }
  }
  return [];
}
