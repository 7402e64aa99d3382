import { normalizeWords } from './searchKeys';

export interface StreetQuery {
  streetKey: string;
  /** Empty when the text has no house number. */
  houseNumberKey: string;
  /** True for "1 Main St", false for "Marktgasse 5". */
  isHouseNumberFirst: boolean;
}

/** Each group lists the spellings of one street type, starting with the one used in keys. */
const STREET_TYPE_SPELLINGS: [string, ...string[]][] = [
  ['st', 'street'],
  ['str', 'strasse'],
  ['rd', 'road'],
  ['av', 'ave', 'avda', 'avenue', 'avenida', 'avinguda'],
  ['blvd', 'bd', 'boulevard'],
  ['dr', 'drive'],
  ['ln', 'lane'],
  ['sq', 'square'],
  ['pl', 'pza', 'place', 'placa', 'platz', 'plaza', 'piazza'],
  ['c', 'calle', 'carrer'],
  ['po', 'paseo'],
  ['rue'],
  ['rua'],
  ['via'],
];

const STREET_TYPES = new Map(
  STREET_TYPE_SPELLINGS.flatMap((group) => group.map((spelling) => [spelling, group[0]] as const)),
);

const COMPOUND_STREET_NAME = /^(.+?)(strasse|str|platz|gasse|weg|allee|straat|laan|gatan|gade)$/;

const ADDRESS_SEGMENT =
  /^(?:(?<leadingNumber>\d+[a-z]?)(?: \d+)* )?(?<street>.+?)(?: (?:n[or] )?(?<trailingNumber>\d+ ?[a-z]?)(?: \d+)*)?$/;

export function isStreetType(word: string): boolean {
  return STREET_TYPES.has(word);
}

/** True for a street name that includes its type, such as "bahnhofstrasse". */
export function isCompoundStreetName(word: string): boolean {
  return COMPOUND_STREET_NAME.test(word);
}

/** "Münchner Straße", "Muenchner Str." and "Münchnerstrasse" give the same key. */
export function createStreetKey(street: string): string {
  return normalizeWords(street)
    .flatMap((word) => COMPOUND_STREET_NAME.exec(word)?.slice(1) ?? word)
    .map((word) => STREET_TYPES.get(word) ?? word)
    .join('')
    .replace(/([aou])e/g, '$1');
}

/** Returns `text` and each ending that starts with a street type: "van at calle mayor". */
function listStreetNames(text: string): string[] {
  const words = text.split(' ');
  return words.flatMap((word, index) =>
    index === 0 || (isStreetType(word) && index < words.length - 1)
      ? [words.slice(index).join(' ')]
      : [],
  );
}

/** Reads each segment of `address` as a street. Those with a house number come first. */
export function parseStreetQueries(address: string): StreetQuery[] {
  const segments = address.split(/[,;()\n]/).map((segment) => normalizeWords(segment).join(' '));
  const queries = segments.flatMap((segment, index) => {
    const { leadingNumber, street, trailingNumber } = ADDRESS_SEGMENT.exec(segment)?.groups ?? {};
    if (!street || !/\p{L}{2}/u.test(street)) {
      return [];
    }
    // As in "Calle Mayor, 12".
    const nextSegmentNumber = /^\d+[a-z]?\b/.exec(segments[index + 1] ?? '')?.[0];
    return listStreetNames(street).map((streetName) => ({
      streetKey: createStreetKey(streetName),
      houseNumberKey: (leadingNumber ?? trailingNumber ?? nextSegmentNumber ?? '').replace(' ', ''),
      isHouseNumberFirst: leadingNumber !== undefined,
    }));
  });
  return queries.sort(
    (left, right) => Number(!left.houseNumberKey) - Number(!right.houseNumberKey),
  );
}
