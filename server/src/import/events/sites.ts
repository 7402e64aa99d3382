import type { ImportRecord, SiteReference } from '../import.types';
import { normalizeName } from '../values/text';
import { getIanaZone, getLocalDate, UTC_ZONE, type WallTime } from '../values/timeZones';
import { removeCancellationMarker } from './cancellationMarkers';
import type { EventRow } from './event.types';

type DatedRecord = Omit<ImportRecord, 'startsAt'> & { startsAt?: string | Date };

/** Returns the name under which the event of the row is published, or was until its cancellation. */
export function getSiteName({ values }: EventRow): string | undefined {
  return removeCancellationMarker(values.siteName ?? '') || (values.address ?? values.town);
}

export function getSiteKey({ siteName, town = '' }: SiteReference): string {
  return `${normalizeName(siteName)}|${normalizeName(town)}`;
}

export function getSiteDayKey(site: SiteReference, localDate: WallTime): string {
  return `${getSiteKey(site)}|${localDate}`;
}

/** Returns the site and day of an incoming or published event, whichever id it has. */
export function getRecordSiteDayKey(record: DatedRecord): string {
  const { siteName = '', town, startsAt = 0, timeZone } = record;
  const zone = timeZone ? getIanaZone(timeZone) : UTC_ZONE;
  return getSiteDayKey({ siteName, town }, getLocalDate(new Date(startsAt).getTime(), zone));
}
