import type { Coordinates } from '@dropby/feed-schema';

/** A town from the gazetteer, or a place name from a postal code file. */
export interface Locality extends Coordinates {
  /** Null when the locality comes from a postal code file. */
  townId: number | null;
  name: string;
  /** Set when the position is that of a postal code. */
  postalCode: string | null;
  countryCode: string;
  regionCode: string;
  regionName: string;
  subregionName: string;
  population: number;
  isDistrict: boolean;
  /** False when the locality was found by an alternate name. */
  isPrimaryName: boolean;
}

export interface LocalityMatch extends Locality {
  /** The town as the text spells it. */
  matchedName: string;
  /** The text before the town and its postal code. */
  streetText: string;
  /** A postal code beside the town in the text that belongs elsewhere in its country. */
  conflictingPostalCode: string | null;
}

export interface FuzzyMatch extends Locality {
  /** Search key of the stored name that matched. */
  key: string;
  /** Completing a prefix counts as one edit. */
  editDistance: number;
}

/** Localities by search key. */
export type LocalityIndex = Map<string, Locality[]>;

export interface StreetMatch extends Coordinates {
  label: string;
  /** True when the matching addresses are too far apart to stand for one position. */
  isAmbiguous: boolean;
}
