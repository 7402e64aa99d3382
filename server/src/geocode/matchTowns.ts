import { findNearest } from './distance';
import type { LocalityIndex, LocalityMatch } from './geocode.types';
import { findPostalCodeBefore, getStreetText, type LocationText, sliceText } from './locationText';
import { areAbbreviatedQualifiers, areQualifiers } from './qualifiers';
import { createSearchKey } from './searchKeys';
import { listTownCandidates, type TownCandidate } from './townCandidates';

export const MAX_POSTAL_CODE_DISTANCE_KM = 25;

function createMatch(
  location: LocationText,
  { town, span }: TownCandidate,
  postalCodeIndex: LocalityIndex,
): LocalityMatch {
  const adjacentSpans = location.postalCodeSpans.filter(
    ({ startIndex, endIndex }) => endIndex === span.startIndex || startIndex >= span.endIndex,
  );
  const postalAreas = adjacentSpans
    .flatMap(({ key }) => postalCodeIndex.get(key) ?? [])
    .filter((area) => area.countryCode === town.countryCode);
  const namedAreas = postalAreas.filter((area) => createSearchKey(area.name) === span.key);
  const preferredAreas = namedAreas.length > 0 ? namedAreas : postalAreas;
  const postalArea = findNearest(town, preferredAreas, MAX_POSTAL_CODE_DISTANCE_KM);
  const firstSpan = findPostalCodeBefore(location, span.startIndex) ?? span;
  const { lat, lng, postalCode } = postalArea ?? town;
  return {
    ...town,
    lat,
    lng,
    postalCode,
    conflictingPostalCode: postalArea ? null : (postalAreas[0]?.postalCode ?? null),
    matchedName: sliceText(location, span.startIndex, span.endIndex),
    streetText: getStreetText(location, firstSpan.startIndex),
  };
}

/** Returns the towns for which the text reads as [street] [postal code] town [qualifiers]. */
export function matchTowns(
  location: LocationText,
  indexes: { townIndex: LocalityIndex; postalCodeIndex: LocalityIndex },
  isStrict: boolean,
): LocalityMatch[] {
  const candidates = listTownCandidates(location, indexes.townIndex, isStrict);

  // The earliest start explains most of the text: "London, Ontario" is not the town of Ontario.
  for (const startIndex of location.words.keys()) {
    for (const isQualifiedBy of [areQualifiers, areAbbreviatedQualifiers]) {
      const matches = candidates.filter(
        ({ town, span }) =>
          span.startIndex === startIndex &&
          isQualifiedBy(location.words.slice(span.endIndex), town),
      );
      if (matches.length > 0) {
        return matches.map((match) => createMatch(location, match, indexes.postalCodeIndex));
      }
    }
  }
  return [];
}
