import { getCountryName } from './countries';
import type { Locality, StreetMatch } from './geocode.types';
import { createSearchKey } from './searchKeys';

/** Returns a label such as "Springfield, Illinois, United States" or "8001 Zürich, Switzerland". */
export function formatLocalityLabel(locality: Locality): string {
  const { name, postalCode, regionName, countryCode } = locality;
  const isRegionRedundant = createSearchKey(regionName).includes(createSearchKey(name));
  const parts = [
    postalCode ? `${postalCode} ${name}` : name,
    isRegionRedundant ? '' : regionName,
    getCountryName(countryCode),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Returns a label such as "Marktgasse 5, Bern". An event's address may already end in the town. */
export function formatStreetLabel(street: StreetMatch, locality: Locality): string {
  const lastSegment = street.label.split(',').slice(1).at(-1) ?? '';
  const hasTown = createSearchKey(lastSegment).endsWith(createSearchKey(locality.name));
  return hasTown ? street.label : `${street.label}, ${locality.name}`;
}
