import { findNearest, getDistanceKm } from './distance';
import type { LocalityMatch } from './geocode.types';
import type { EventLocationQuery } from './importGeocoder.types';
import { MAX_POSTAL_CODE_DISTANCE_KM } from './matchTowns';

interface ImportMatches {
  /** Matches of the postal code and town fields. */
  townMatches: LocalityMatch[];
  /** Matches of the address and postal code fields. */
  addressMatches: LocalityMatch[];
}

type ImportMatch = { locality: LocalityMatch } | { locality?: undefined; reason: string };

const SAME_TOWN_DISTANCE_KM = 5;
const MAX_LISTED_CANDIDATES = 5;

function listCandidates(
  query: EventLocationQuery,
  { townMatches, addressMatches }: ImportMatches,
): LocalityMatch[] {
  if (!query.town) {
    // Districts have names such as "Rathaus" or "City", which alone are more likely a venue.
    return addressMatches.filter(
      (match) => !match.isDistrict || match.matchedName !== query.address,
    );
  }
  // In "Unknown village, Madrid" the second name is the region, not the town.
  const towns = townMatches.filter((match) => !match.streetText);
  const postalAreas = addressMatches.filter(
    (match) =>
      match.postalCode &&
      (towns.length === 0 || findNearest(match, towns, MAX_POSTAL_CODE_DISTANCE_KM)),
  );
  if (postalAreas.length > 0 && (towns.length === 0 || !query.postalCode)) {
    return postalAreas;
  }
  return towns.map((town) => ({ ...town, streetText: query.address ?? '' }));
}

function isMainName(match: LocalityMatch): boolean {
  return match.isPrimaryName && !match.isDistrict;
}

/** Drops second entries of one town, and smaller districts and alternate names beside a town. */
function removeSecondaryMatches(matches: LocalityMatch[]): LocalityMatch[] {
  return matches
    .filter(
      (match) =>
        isMainName(match) ||
        !matches.some((other) => isMainName(other) && other.population >= match.population),
    )
    .filter((match, index, remaining) =>
      remaining
        .slice(0, index)
        .every(
          (other) =>
            other.matchedName !== match.matchedName ||
            getDistanceKm(other, match) > SAME_TOWN_DISTANCE_KM,
        ),
    );
}

/** Returns a text that an editor can copy into the town field to select `match`. */
function formatCandidate(match: LocalityMatch): string {
  const { name, subregionName, regionName, countryCode } = match;
  return [name, subregionName, regionName, countryCode].filter(Boolean).join(', ');
}

function formatCandidates(matches: LocalityMatch[]): string {
  const labels = matches.slice(0, MAX_LISTED_CANDIDATES).map(formatCandidate);
  return [...labels, ...(matches.length > labels.length ? ['...'] : [])].join('; ');
}

/** Returns the one locality that `query` names, or the reason why there is not exactly one. */
export function selectImportMatch(
  query: EventLocationQuery,
  matches: ImportMatches,
  countryCode: string | null,
): ImportMatch {
  const fields = query.town ? [query.postalCode, query.town] : [query.address, query.postalCode];
  const value = JSON.stringify(fields.filter(Boolean).join(' '));
  if (!fields.some(Boolean)) {
    return { reason: 'address, postal code and town are empty' };
  }
  const candidates = removeSecondaryMatches(listCandidates(query, matches));
  const [locality] = candidates;
  if (!locality) {
    const scope = countryCode ? ` in ${countryCode}` : '';
    return {
      reason: `${value} matches no loaded town or postal code${scope}; correct it, add lat and lng, or run import-gazetteer`,
    };
  }
  if (candidates.length > 1) {
    return {
      reason: `${value} is ambiguous (${formatCandidates(candidates)}); add the region, the postal code, or lat and lng`,
    };
  }
  if (locality.conflictingPostalCode) {
    return {
      reason: `postal code "${locality.conflictingPostalCode}" is not in or near ${formatCandidate(locality)}`,
    };
  }
  return { locality };
}
