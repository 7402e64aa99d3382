import type { GeocodeResult } from '@dropby/feed-schema';
import type { Pool } from 'pg';
import { formatLocalityLabel, formatStreetLabel } from './formatLabel';
import type { FuzzyMatch, LocalityMatch } from './geocode.types';
import { parseLocationText } from './locationText';
import { matchFuzzyTowns } from './matchFuzzyTowns';
import { matchEventStreet, matchStreets } from './matchStreets';
import { matchExactName, matchLeadingCity, matchWithoutLastSegment } from './searchStages';

type Match = LocalityMatch | FuzzyMatch;

// Scores are powers of ten of the population: a bonus of 1 equals ten times the inhabitants.
const DEFAULT_COUNTRY_BONUS = 2.5;
const PRIMARY_NAME_BONUS = 1;
const DISTRICT_PENALTY = 0.5;
const EDIT_PENALTY = 2;

function getScore(locality: Match, defaultCountryCode: string | null): number {
  return (
    Math.log10(locality.population + 100) +
    (locality.countryCode === defaultCountryCode ? DEFAULT_COUNTRY_BONUS : 0) +
    (locality.isPrimaryName ? PRIMARY_NAME_BONUS : 0) -
    (locality.isDistrict ? DISTRICT_PENALTY : 0) -
    ('editDistance' in locality ? locality.editDistance * EDIT_PENALTY : 0)
  );
}

function selectBestMatch(matches: Match[], defaultCountryCode: string | null): Match | undefined {
  return matches.toSorted(
    (left, right) => getScore(right, defaultCountryCode) - getScore(left, defaultCountryCode),
  )[0];
}

async function findStreet(pool: Pool, locality: LocalityMatch): Promise<GeocodeResult | null> {
  if (!locality.streetText) {
    return null;
  }
  const importedStreets = await matchStreets(pool, [locality]);
  const street = importedStreets.get(locality) ?? (await matchEventStreet(pool, locality));
  return street && { lat: street.lat, lng: street.lng, label: formatStreetLabel(street, locality) };
}

/** Returns the position that a donor most likely means by `text`, or null when nothing matches. */
export async function searchLocation(
  pool: Pool,
  text: string,
  defaultCountryCode: string | null,
): Promise<GeocodeResult | null> {
  const stages = [
    () => matchExactName(pool, text),
    () => matchWithoutLastSegment(pool, text),
    () => matchFuzzyTowns(pool, parseLocationText(text)),
    () => matchLeadingCity(pool, text, defaultCountryCode),
  ];
  for (const runStage of stages) {
    const match = selectBestMatch(await runStage(), defaultCountryCode);
    if (match) {
      const street = 'streetText' in match ? await findStreet(pool, match) : null;
      return street ?? { lat: match.lat, lng: match.lng, label: formatLocalityLabel(match) };
    }
  }
  return null;
}
