import type { Pool } from 'pg';
import { selectTownsByName } from '../queries/localities';
import { findCountryCode } from './countries';
import type { LocalityMatch } from './geocode.types';
import { joinKeys, parseLocationText, sliceText } from './locationText';
import { matchLocalities } from './matchLocalities';
import { createSearchKey } from './searchKeys';
import { isStreetType } from './streets';

const MIN_CITY_POPULATION = 50_000;

export async function matchExactName(pool: Pool, text: string): Promise<LocalityMatch[]> {
  const [matches = []] = await matchLocalities(pool, [text], {
    countryCode: null,
    isStrict: false,
  });
  return matches;
}

/**
 * Ignores the last segment before the country. It may be a street, as in "Bern, Marktgasse 5", or
 * a region's local name, as in "München, Bayern": the gazetteer has the English name only.
 */
export async function matchWithoutLastSegment(pool: Pool, text: string): Promise<LocalityMatch[]> {
  const segments = text.split(',');
  const hasCountry = findCountryCode(createSearchKey(segments.at(-1) ?? '')) !== undefined;
  const ignoredIndex = segments.length - (hasCountry ? 2 : 1);
  if (ignoredIndex < 1) {
    return [];
  }
  const [ignoredSegment = ''] = segments.splice(ignoredIndex, 1);
  const matches = await matchExactName(pool, segments.join(','));
  return matches
    .filter((match) => !match.isDistrict)
    .map((match) => ({ ...match, streetText: match.streetText || ignoredSegment }));
}

/** Finds a city of the default country that a district or street follows: "Zürich Oerlikon". */
export async function matchLeadingCity(
  pool: Pool,
  text: string,
  defaultCountryCode: string | null,
): Promise<LocalityMatch[]> {
  if (!defaultCountryCode || text.includes(',')) {
    return [];
  }
  const location = parseLocationText(text);
  const spans = location.nameSpans.filter(({ startIndex, endIndex }) => {
    const followingWords = location.words.slice(endIndex);
    // Neither "Oxford Street" nor "Paris Germany" is in that city.
    const isElsewhere =
      isStreetType(followingWords[0]?.key ?? '') || findCountryCode(joinKeys(followingWords));
    return startIndex === 0 && !isElsewhere;
  });
  const nameKeys = spans.map((span) => span.key);
  const townIndex = await selectTownsByName(pool, nameKeys, defaultCountryCode);
  return spans.flatMap((span) =>
    (townIndex.get(span.key) ?? [])
      .filter((town) => town.population >= MIN_CITY_POPULATION)
      .map((town) => ({
        ...town,
        matchedName: sliceText(location, 0, span.endIndex),
        streetText: sliceText(location, span.endIndex, location.words.length),
        conflictingPostalCode: null,
      })),
  );
}
