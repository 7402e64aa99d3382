import type { Pool } from 'pg';
import { createImportGeocoder } from '../../geocode/createImportGeocoder';
import type { ImportGeocoder } from '../../geocode/importGeocoder.types';
import type { EventDraft, InvalidEventRow, LocatedDraft } from './event.types';
import { findSwappedCoordinates } from './findSwappedCoordinates';

export function isLocated(draft: EventDraft): draft is LocatedDraft {
  return draft.town !== undefined && draft.coordinates !== undefined;
}

async function addCoordinates(
  drafts: EventDraft[],
  geocoder: ImportGeocoder,
): Promise<(LocatedDraft | InvalidEventRow)[]> {
  const results = await geocoder.locateEvents(
    drafts.map(({ row: { values } }) => ({
      address: values.address ?? null,
      postalCode: values.postalCode ?? null,
      town: values.town ?? null,
    })),
  );
  return drafts.map((draft, index) => {
    const result = results[index];
    if (result?.status !== 'resolved') {
      return { ...draft, problem: `Invalid town or address: ${result?.reason}` };
    }
    return {
      ...draft,
      town: draft.town ?? result.town,
      coordinates: { lat: result.lat, lng: result.lng },
      isLocationApproximate: draft.isLocationApproximate || result.isApproximate,
    };
  });
}

async function addNearestTowns(
  drafts: Omit<LocatedDraft, 'town'>[],
  geocoder: ImportGeocoder,
): Promise<(LocatedDraft | InvalidEventRow)[]> {
  const towns = await geocoder.findNearestTowns(drafts.map((draft) => draft.coordinates));
  return drafts.map((draft, index) => {
    const town = towns[index];
    if (!town) {
      const { lat, lng } = draft.coordinates;
      const problem = `Invalid town: it is empty, and no loaded town is near ${lat}, ${lng}; see import-gazetteer`;
      return { ...draft, problem };
    }
    return { ...draft, town };
  });
}

/** Checks the coordinates of `drafts`, and completes those that lack coordinates or a town. */
export async function locateDrafts(
  drafts: EventDraft[],
  pool: Pool,
  defaultCountryCode: string | null,
): Promise<(LocatedDraft | InvalidEventRow)[]> {
  const swappedDrafts = await findSwappedCoordinates(drafts, pool);
  const swappedRows = new Set(swappedDrafts.map(({ row }) => row));
  const validDrafts = drafts.filter(({ row }) => !swappedRows.has(row));

  const geocoder = createImportGeocoder(pool, defaultCountryCode);
  const draftsWithoutCoordinates = validDrafts.filter((draft) => !draft.coordinates);
  const draftsWithoutTown = validDrafts
    .filter((draft) => !draft.town)
    .flatMap(({ coordinates, ...draft }) => (coordinates ? [{ ...draft, coordinates }] : []));
  return [
    ...swappedDrafts,
    ...validDrafts.filter(isLocated),
    ...(await addCoordinates(draftsWithoutCoordinates, geocoder)),
    ...(await addNearestTowns(draftsWithoutTown, geocoder)),
  ];
}
