import { createSearchKey } from './searchKeys';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const COUNTRY_NAME_LANGUAGES = ['en', 'de', 'es', 'fr', 'it'];
const INFORMAL_COUNTRY_NAMES = { usa: 'US', uk: 'GB', greatbritain: 'GB' };

let countryCodesByNameKey: Map<string, string> | undefined;

function getDisplayName(countryCode: string, language: string): string | undefined {
  const displayNames = new Intl.DisplayNames([language, 'en'], {
    type: 'region',
    fallback: 'none',
  });
  return displayNames.of(countryCode);
}

/** True for a current, upper-case ISO 3166-1 alpha-2 code; false for an alias such as UK. */
export function isCountryCode(value: string): boolean {
  return (
    /^[A-Z]{2}$/.test(value) &&
    new Intl.Locale(`und-${value}`).maximize().region === value &&
    getDisplayName(value, 'en') !== undefined
  );
}

export function getCountryName(countryCode: string, language = 'en'): string {
  return getDisplayName(countryCode, language) ?? countryCode;
}

function indexCountryNames(): Map<string, string> {
  const index = new Map(Object.entries(INFORMAL_COUNTRY_NAMES));
  const letterPairs = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  for (const countryCode of letterPairs.filter(isCountryCode)) {
    const localLanguage = new Intl.Locale(`und-${countryCode}`).maximize().language;
    for (const language of [...COUNTRY_NAME_LANGUAGES, localLanguage]) {
      index.set(createSearchKey(getCountryName(countryCode, language)), countryCode);
    }
  }
  return index;
}

/** Returns the code of the country whose name has the search key `nameKey`. */
export function findCountryCode(nameKey: string): string | undefined {
  countryCodesByNameKey ??= indexCountryNames();
  return countryCodesByNameKey.get(nameKey);
}
