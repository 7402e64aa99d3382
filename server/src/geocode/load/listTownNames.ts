import { createSearchKey } from '../searchKeys';

interface GeoNamesTown {
  name: string;
  asciiName: string;
  /** Comma-separated. */
  alternateNames: string;
  population: number;
}

interface TownName {
  nameKey: string;
  isPrimary: boolean;
  allowsFuzzyMatch: boolean;
}

// Near spellings of every village's foreign names would match almost any short text.
const FUZZY_ALTERNATE_NAME_MIN_POPULATION = 20_000;
// "NYC" is a name, but most such short alternate names are airport codes.
const ACRONYM_MIN_POPULATION = 1_000_000;
const MAX_NAME_LENGTH = 200;

const ACRONYM = /^([A-Z]{1,4}|[A-Z][a-z])$/;
/** GeoNames' automatic transliterations, such as "zwrykh", and numeric codes. */
const GENERATED_NAME = /^[a-z\d' -]*$/;

function expandUmlauts(name: string): string {
  return name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}

/** Returns the distinct keys under which `town` can be found. */
export function listTownNames(town: GeoNamesTown): TownName[] {
  const primaryKeys = [town.name, town.asciiName, expandUmlauts(town.name)].map(createSearchKey);
  const alternateNames = town.alternateNames
    .split(',')
    .filter((name) => name.length <= MAX_NAME_LENGTH && !GENERATED_NAME.test(name))
    .filter((name) => !ACRONYM.test(name) || town.population >= ACRONYM_MIN_POPULATION);
  const nameKeys = new Set([...primaryKeys, ...alternateNames.map(createSearchKey)]);
  nameKeys.delete('');
  return [...nameKeys].map((nameKey) => {
    const isPrimary = primaryKeys.includes(nameKey);
    const allowsFuzzyMatch = isPrimary || town.population >= FUZZY_ALTERNATE_NAME_MIN_POPULATION;
    return { nameKey, isPrimary, allowsFuzzyMatch };
  });
}
