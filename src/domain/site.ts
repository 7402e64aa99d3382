import type { DonationEvent } from '@dropby/feed-schema';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s.,;:'’"()/–-]+/g;

function normalizeName(name: string): string {
  const unaccentedName = name.normalize('NFD').replace(COMBINING_MARKS, '');
  return unaccentedName.toLowerCase().replace(SEPARATORS, ' ').trim();
}

/**
 * Identifies a site regardless of case, accents, punctuation and spacing. Favourites store this
 * value, so a change to it needs a migration.
 */
export function getSiteKey({ siteName, town }: Pick<DonationEvent, 'siteName' | 'town'>): string {
  return `${normalizeName(siteName)}|${normalizeName(town)}`;
}

/** Appends `town`, unless a comma-separated part of `address` is the town or postcode and town. */
export function getFullAddress({ address, town }: Pick<DonationEvent, 'address' | 'town'>): string {
  const normalizedTown = normalizeName(town);
  const includesTown = address
    .split(',')
    .some((part) => normalizeName(part).replace(/^\d{4,} /, '') === normalizedTown);
  return includesTown ? address : `${address}, ${town}`;
}
