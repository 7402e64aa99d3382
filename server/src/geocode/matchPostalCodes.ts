import { findCountryCode, isCountryCode } from './countries';
import type { Locality, LocalityIndex, LocalityMatch } from './geocode.types';
import { getStreetText, hasDigit, type LocationText, type Span } from './locationText';
import { areQualifiers } from './qualifiers';
import { createSearchKey } from './searchKeys';
import { isStreetType } from './streets';

function createMatch(location: LocationText, area: Locality, startIndex: number): LocalityMatch {
  const streetText = getStreetText(location, startIndex);
  return { ...area, matchedName: area.name, streetText, conflictingPostalCode: null };
}

/** Returns the postal codes that stand beside their own place name, as in "74235 Erlenbach". */
export function matchNamedPostalCodes(
  location: LocationText,
  index: LocalityIndex,
): LocalityMatch[] {
  return location.postalCodeSpans.flatMap((codeSpan) =>
    (index.get(codeSpan.key) ?? []).flatMap((area) => {
      const nameKey = createSearchKey(area.name);
      const nameSpan = location.nameSpans.find(
        (span) =>
          span.key === nameKey &&
          span.startIndex <= codeSpan.endIndex &&
          areQualifiers(location.words.slice(span.endIndex), area),
      );
      return nameSpan
        ? [createMatch(location, area, Math.min(nameSpan.startIndex, codeSpan.startIndex))]
        : [];
    }),
  );
}

/** Rejects a house number, as in "Hauptstrasse 1200" or "8001 Main St", and a foreign code. */
function isPostalCodePosition(location: LocationText, span: Span, area: Locality): boolean {
  const precedingWords = location.words.slice(0, span.startIndex);
  const followingWords = location.words.slice(span.endIndex);
  if (precedingWords.some(hasDigit)) {
    // After a house number, an unknown word beside the code is taken to be a village.
    return followingWords.every(
      ({ key }) =>
        !isStreetType(key) && (findCountryCode(key) ?? area.countryCode) === area.countryCode,
    );
  }
  const prefix = precedingWords.at(-1)?.key.toUpperCase() ?? '';
  const isForeign =
    precedingWords.length === 1 && isCountryCode(prefix) && prefix !== area.countryCode;
  const isHouseNumber =
    prefix.length > 2 &&
    /^\d{1,4}$/.test(span.key) &&
    !location.words[span.startIndex]?.isSegmentStart;
  return !isForeign && !isHouseNumber && areQualifiers(followingWords, area);
}

/** Returns the places of the longest loaded postal code in a text that names no known town. */
export function matchPostalCodes(location: LocationText, index: LocalityIndex): LocalityMatch[] {
  for (const span of location.postalCodeSpans) {
    const areas = index.get(span.key)?.filter((area) => isPostalCodePosition(location, span, area));
    if (areas?.length) {
      return areas.map((area) => createMatch(location, area, span.startIndex));
    }
  }
  return [];
}
