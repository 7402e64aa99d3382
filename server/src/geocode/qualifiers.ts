import { findCountryCode } from './countries';
import type { Locality } from './geocode.types';
import { isPostalCode, joinKeys, type Word } from './locationText';
import { createSearchKey } from './searchKeys';
import { isStreetType } from './streets';

const FRENCH_DELIVERY_OFFICE = /^cedex\d*$/;
// An address has "Alicante" or "Durham" for GeoNames' "Provincia de Alicante" or "County Durham".
const SUBREGION_TYPE = /^(County|Provincie|Gemeente|.*Bezirk|.+? (of|d[aei])) /;

function isQualifier(words: Word[], locality: Locality): boolean {
  const key = joinKeys(words);
  const { countryCode, regionCode, regionName, subregionName } = locality;
  const names = [
    countryCode,
    regionCode.replace(/^\d+$/, ''),
    regionName,
    subregionName,
    subregionName.replace(SUBREGION_TYPE, ''),
  ];
  return (
    isPostalCode(words) ||
    FRENCH_DELIVERY_OFFICE.test(key) ||
    findCountryCode(key) === countryCode ||
    names.some((name) => createSearchKey(name) === key)
  );
}

/** True when `words` consist only of a postal code and the region and country of `locality`. */
export function areQualifiers(words: Word[], locality: Locality): boolean {
  return (
    words.length === 0 ||
    words.some(
      (_, index) =>
        isQualifier(words.slice(0, index + 1), locality) &&
        areQualifiers(words.slice(index + 1), locality),
    )
  );
}

/**
 * True for "ON M5H 2N2, Canada" after Toronto. GeoNames numbers the regions of most countries, so
 * their postal abbreviations cannot be checked, and are accepted only before another qualifier.
 */
export function areAbbreviatedQualifiers(words: Word[], locality: Locality): boolean {
  const abbreviation = words[0]?.key ?? '';
  return (
    /^\d+$/.test(locality.regionCode) &&
    /^[a-z]{2,3}$/.test(abbreviation) &&
    !isStreetType(abbreviation) &&
    words.length > 1 &&
    areQualifiers(words.slice(1), locality)
  );
}
