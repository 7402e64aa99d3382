import { findCountryCode } from './countries';
import type { Locality, LocalityIndex } from './geocode.types';
import {
  ARTICLES,
  findPostalCodeBefore,
  hasDigit,
  joinKeys,
  type LocationText,
  type Span,
  type Word,
} from './locationText';
import { isCompoundStreetName, isStreetType } from './streets';

export interface TownCandidate {
  town: Locality;
  span: Span;
}

/** The postal code follows the town in these countries, so "1500 Broadway" is a street. */
export const POSTAL_CODE_LAST_COUNTRIES = new Set(['AU', 'CA', 'GB', 'IE', 'NZ', 'US', 'ZA']);

/** GeoNames lists some towns without their article, such as El Boalo under "Boalo". */
function removeArticle(location: LocationText, span: Span): string {
  const words = location.words.slice(span.startIndex, span.endIndex);
  return ARTICLES.includes(words[0]?.key ?? '') ? joinKeys(words.slice(1)) : span.key;
}

/** True for "Marktgasse 5" and "1 Main St"; false for "12 Rue de", which lacks its name. */
function isCompleteStreet(words: Word[]): boolean {
  const keys = words.map((word) => word.key);
  const hasStreetMarker =
    words.some(hasDigit) || keys.some((key) => isStreetType(key) || isCompoundStreetName(key));
  const hasName = keys.some(
    (key, index) =>
      /^\D+$/.test(key) &&
      !isStreetType(key) &&
      (key.length > 3 || isStreetType(keys[index + 1] ?? '')),
  );
  return hasStreetMarker && hasName;
}

/** Rejects a name that is part of the street, as in "Calle Toledo". */
function isTownPosition(location: LocationText, span: Span, isStrict: boolean): boolean {
  const precedingWords = location.words.slice(0, span.startIndex);
  return (
    location.words[span.startIndex]?.isSegmentStart ||
    findPostalCodeBefore(location, span.startIndex) !== undefined ||
    (!isStrict && !isStreetType(span.key) && isCompleteStreet(precedingWords))
  );
}

/** Returns the population of the largest town that the segment before `span` names, or 0. */
function getPrecedingPopulation(location: LocationText, span: Span, index: LocalityIndex): number {
  const populations = location.nameSpans
    .filter(({ startIndex }) => location.words[startIndex]?.isSegmentStart)
    .filter(({ endIndex }) => endIndex === span.startIndex)
    .flatMap(({ key }) => index.get(key) ?? [])
    .filter((town) => town.isPrimaryName && !town.isDistrict)
    .map((town) => town.population);
  return Math.max(0, ...populations);
}

function listSpanCandidates(
  location: LocationText,
  span: Span,
  index: LocalityIndex,
): TownCandidate[] {
  const towns = index.get(span.key) ?? index.get(removeArticle(location, span)) ?? [];
  // At the end of an address, "USA" is the country and not the town in Japan.
  const isAddressEnd = span.startIndex > 0 && span.endIndex === location.words.length;
  const countryCode = isAddressEnd ? findCountryCode(span.key) : undefined;
  const isAfterNumber =
    !location.words[span.startIndex]?.isSegmentStart &&
    findPostalCodeBefore(location, span.startIndex) !== undefined;
  // In "Toronto, ON" the second name is the region and not the village of On.
  const minPopulation = getPrecedingPopulation(location, span, index);
  return towns
    .filter((town) => town.population >= minPopulation)
    .filter((town) => !countryCode || town.countryCode === countryCode)
    .filter((town) => !isAfterNumber || !POSTAL_CODE_LAST_COUNTRIES.has(town.countryCode))
    .map((town) => ({ town, span }));
}

/** Returns the name keys that `listTownCandidates` looks up in its index. */
export function listTownKeys(location: LocationText, isStrict: boolean): string[] {
  return location.nameSpans
    .filter((span) => isTownPosition(location, span, isStrict))
    .flatMap((span) => [span.key, removeArticle(location, span)]);
}

/** Returns the towns whose name occurs where an address can have its town. */
export function listTownCandidates(
  location: LocationText,
  index: LocalityIndex,
  isStrict: boolean,
): TownCandidate[] {
  return location.nameSpans
    .filter((span) => isTownPosition(location, span, isStrict))
    .flatMap((span) => listSpanCandidates(location, span, index));
}
