import type { Coordinates } from '@dropby/feed-schema';
import type { Pool } from 'pg';
import { findNearest } from '../../geocode/distance';
import { matchLocalities } from '../../geocode/matchLocalities';
import { groupBy } from '../../groupBy';
import { quoteValue } from '../values/invalidRowError';
import type { EventDraft, InvalidEventRow } from './event.types';

// At these distances, no town of the packaged gazetteer is mistaken for another of the same name.
const MAX_PLAUSIBLE_DISTANCE_KM = 100;
const MAX_SWAPPED_DISTANCE_KM = 25;

function getLocalityText({ row: { values } }: EventDraft): string {
  return values.town ?? values.postalCode ?? values.address ?? '';
}

/** Distance alone proves nothing, because the gazetteer may lack a village of the same name. */
function isSwapped({ lat, lng }: Coordinates, localities: Coordinates[]): boolean {
  return (
    findNearest({ lat: lng, lng: lat }, localities, MAX_SWAPPED_DISTANCE_KM) !== undefined &&
    findNearest({ lat, lng }, localities, MAX_PLAUSIBLE_DISTANCE_KM) === undefined
  );
}

function describeSwap({ lat, lng }: Coordinates, localityText: string): string {
  return `Invalid lat and lng: ${lat}, ${lng} is far from ${quoteValue(localityText)}, but ${lng}, ${lat} is near it; swap them`;
}

/** Returns the `drafts` that are at their town only when their lat and lng are swapped. */
export async function findSwappedCoordinates(
  drafts: EventDraft[],
  pool: Pool,
): Promise<InvalidEventRow[]> {
  const draftsByText = groupBy(
    drafts.filter((draft) => draft.coordinates),
    getLocalityText,
  );
  const localityLists = await matchLocalities(pool, [...draftsByText.keys()], {
    // A row with coordinates may be outside DEFAULT_COUNTRY_CODE.
    countryCode: null,
    isStrict: true,
  });
  return [...draftsByText].flatMap(([text, localityDrafts], index) =>
    localityDrafts.flatMap(({ row, isCancelled, coordinates }) =>
      coordinates && isSwapped(coordinates, localityLists[index] ?? [])
        ? [{ row, isCancelled, problem: describeSwap(coordinates, text) }]
        : [],
    ),
  );
}
