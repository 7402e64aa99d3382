import type { SiteReference } from '../import.types';
import { normalizeName } from '../values/text';
import type { EventRow } from './event.types';

export function getSiteName({ values }: EventRow): string | undefined {
  return values.siteName ?? values.address ?? values.town;
}

export function getSiteKey({ siteName, town = '' }: SiteReference): string {
  return `${normalizeName(siteName)}|${normalizeName(town)}`;
}
