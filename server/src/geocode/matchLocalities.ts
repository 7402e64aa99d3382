import type { Pool } from 'pg';
import { selectPostalCodes, selectTownsByName } from '../queries/localities';
import type { LocalityMatch } from './geocode.types';
import { parseLocationText } from './locationText';
import { matchNamedPostalCodes, matchPostalCodes } from './matchPostalCodes';
import { matchTowns } from './matchTowns';
import { listTownKeys } from './townCandidates';

interface MatchOptions {
  /** Ignores localities outside this country. */
  countryCode: string | null;
  /** Requires a separator or a postal code between the street and the town. */
  isStrict: boolean;
}

/** Returns the localities that each text names exactly, with two queries for all `texts`. */
export async function matchLocalities(
  pool: Pool,
  texts: string[],
  { countryCode, isStrict }: MatchOptions,
): Promise<LocalityMatch[][]> {
  const locations = texts.map(parseLocationText);
  const nameKeys = locations.flatMap((location) => listTownKeys(location, isStrict));
  const postalCodeKeys = locations.flatMap((location) =>
    location.postalCodeSpans.map((span) => span.key),
  );
  const townIndex = await selectTownsByName(pool, nameKeys, countryCode);
  const postalCodeIndex = await selectPostalCodes(pool, postalCodeKeys, countryCode);

  return locations.map((location) => {
    const towns = matchTowns(location, { townIndex, postalCodeIndex }, isStrict);
    const matchesByPrecedence = [
      towns.filter((town) => town.postalCode !== null),
      matchNamedPostalCodes(location, postalCodeIndex),
      towns,
      matchPostalCodes(location, postalCodeIndex),
    ];
    return matchesByPrecedence.find((matches) => matches.length > 0) ?? [];
  });
}
