import type { Coordinates } from '@dropby/feed-schema';
import type { Pool } from 'pg';
import { selectNearbyTowns } from '../queries/localities';
import { findNearest } from './distance';
import type { LocalityMatch, StreetMatch } from './geocode.types';
import type {
  EventLocationQuery,
  EventLocationResult,
  ImportGeocoder,
} from './importGeocoder.types';
import { matchLocalities } from './matchLocalities';
import { matchStreets } from './matchStreets';
import { createSearchKey } from './searchKeys';
import { selectImportMatch } from './selectImportMatch';

const MAX_NEAREST_TOWN_DISTANCE_KM = 50;

function createResult(locality: LocalityMatch, street?: StreetMatch): EventLocationResult {
  const position = street && !street.isAmbiguous ? street : locality;
  // An editor who wrote "München" does not expect the gazetteer's "Munich".
  const isSameName = createSearchKey(locality.matchedName) === createSearchKey(locality.name);
  return {
    status: 'resolved',
    town: isSameName ? locality.name : locality.matchedName,
    lat: position.lat,
    lng: position.lng,
    isApproximate: position === locality,
  };
}

export function createImportGeocoder(
  pool: Pool,
  defaultCountryCode: string | null,
): ImportGeocoder {
  function matchFields(fieldLists: (string | null)[][]): Promise<LocalityMatch[][]> {
    const texts = fieldLists.map((fields) => fields.filter(Boolean).join(', '));
    return matchLocalities(pool, texts, { countryCode: defaultCountryCode, isStrict: true });
  }

  async function locateEvents(queries: EventLocationQuery[]): Promise<EventLocationResult[]> {
    const townMatchLists = await matchFields(
      queries.map((query) => [query.postalCode, query.town]),
    );
    const addressMatchLists = await matchFields(
      queries.map((query) => [query.address, query.postalCode]),
    );
    const matches = queries.map((query, index) => {
      const townMatches = townMatchLists[index] ?? [];
      const addressMatches = addressMatchLists[index] ?? [];
      return selectImportMatch(query, { townMatches, addressMatches }, defaultCountryCode);
    });
    const localities = matches.flatMap((match) => match.locality ?? []);
    const streets = await matchStreets(pool, localities);
    return matches.map((match) =>
      match.locality
        ? createResult(match.locality, streets.get(match.locality))
        : { status: 'unresolved', reason: match.reason },
    );
  }

  async function findNearestTowns(positions: Coordinates[]): Promise<(string | null)[]> {
    const townLists = await selectNearbyTowns(pool, positions);
    return positions.map(
      (position, index) =>
        findNearest(position, townLists[index] ?? [], MAX_NEAREST_TOWN_DISTANCE_KM)?.name ?? null,
    );
  }

  return { locateEvents, findNearestTowns };
}
