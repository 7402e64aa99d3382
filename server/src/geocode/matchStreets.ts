import type { Pool } from 'pg';
import {
  type Address,
  type AddressQuery,
  selectAddresses,
  selectEventSites,
} from '../queries/addresses';
import { selectTownsByName } from '../queries/localities';
import { findNearest, getDistanceKm } from './distance';
import type { LocalityMatch, StreetMatch } from './geocode.types';
import { createSearchKey } from './searchKeys';
import { parseStreetQueries, type StreetQuery } from './streets';

const MAX_STREET_LENGTH_KM = 2;

function createAddressQuery(locality: LocalityMatch, street: StreetQuery): AddressQuery {
  return {
    streetKey: street.streetKey,
    houseNumberKey: street.houseNumberKey,
    townId: locality.townId,
    townKey: createSearchKey(locality.name),
    postalCodeKey: locality.postalCode && createSearchKey(locality.postalCode),
    lat: locality.lat,
    lng: locality.lng,
  };
}

function createStreetMatch(
  locality: LocalityMatch,
  street: StreetQuery,
  addresses: Address[],
): StreetMatch | null {
  // A city may have several streets of one name. The one nearest its centre is taken.
  const nearestAddress = findNearest(locality, addresses) ?? locality;
  const streetAddresses = addresses.filter(
    (address) => getDistanceKm(nearestAddress, address) <= MAX_STREET_LENGTH_KM,
  );
  const medianAddress = streetAddresses[Math.floor(streetAddresses.length / 2)];
  if (!medianAddress) {
    return null;
  }
  const labelParts = [medianAddress.street, medianAddress.houseNumber].filter(Boolean);
  return {
    lat: medianAddress.lat,
    lng: medianAddress.lng,
    label: (street.isHouseNumberFirst ? labelParts.reverse() : labelParts).join(' '),
    isAmbiguous: streetAddresses.length < addresses.length,
  };
}

/** Finds the `streetText` of each locality among the imported addresses, with one query. */
export async function matchStreets(
  pool: Pool,
  localities: LocalityMatch[],
): Promise<Map<LocalityMatch, StreetMatch>> {
  const lookups = localities.flatMap((locality) =>
    parseStreetQueries(locality.streetText).map((street) => ({ locality, street })),
  );
  const addressLists = await selectAddresses(
    pool,
    lookups.map(({ locality, street }) => createAddressQuery(locality, street)),
  );
  const matches = new Map<LocalityMatch, StreetMatch>();
  for (const [index, { locality, street }] of lookups.entries()) {
    const match = createStreetMatch(locality, street, addressLists[index] ?? []);
    if (match && !matches.has(locality)) {
      matches.set(locality, match);
    }
  }
  return matches;
}

/** Finds the `streetText` of `locality` among the addresses of its town's events. */
export async function matchEventStreet(
  pool: Pool,
  locality: LocalityMatch,
): Promise<StreetMatch | null> {
  const [street] = parseStreetQueries(locality.streetText);
  const sites = (await selectEventSites(pool, locality)).flatMap((site) =>
    parseStreetQueries(site.address)
      .filter(({ streetKey }) => streetKey === street?.streetKey)
      .map(({ houseNumberKey }) => ({
        ...site,
        houseNumberKey,
        townKey: createSearchKey(site.town),
      })),
  );
  const townKeys = sites.map((site) => site.townKey);
  const townIndex = await selectTownsByName(pool, townKeys, locality.countryCode);
  const townSites = sites.filter((site) =>
    townIndex.get(site.townKey)?.some((town) => town.name === locality.name),
  );
  const site =
    townSites.find(({ houseNumberKey }) => houseNumberKey === street?.houseNumberKey) ??
    townSites[0];
  return site ? { lat: site.lat, lng: site.lng, label: site.address, isAmbiguous: false } : null;
}
