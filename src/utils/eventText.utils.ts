import type { DonationEvent } from '@dropby/feed-schema';
import { DATE_RANGE_OPTIONS } from '@/src/constants/options';
import { getDistanceKm, type Origin } from '@/src/domain/distance';
import type { EventFilters } from '@/src/types/settings.types';

export const TOO_EARLY_LABEL = 'Before your next eligible date';

export function formatEventDistance(event: DonationEvent, origin: Origin): string {
  const distanceKm = getDistanceKm(origin, event);
  if (event.isLocationApproximate || origin.isApproximate) {
    return `about ${Math.max(1, Math.round(distanceKm))} km`;
  }
  return `${distanceKm < 9.95 ? distanceKm.toFixed(1) : Math.round(distanceKm)} km`;
}

export function formatRelativeDay(dayCount: number): string {
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export function getOriginName(origin: Origin): string {
  return origin.label ?? 'your location';
}

/** Returns one label for each filter that restricts the list. */
export function getActiveFilterLabels(filters: EventFilters, hasOrigin: boolean): string[] {
  const { filterDays, filterDistanceKm } = filters;
  const labels = [
    hasOrigin && filterDistanceKm !== null && `${filterDistanceKm} km`,
    filterDays !== null && DATE_RANGE_OPTIONS.find(({ value }) => value === filterDays)?.label,
    filters.filterEligibleOnly && 'When I can donate',
    filters.filterFavouritesOnly && 'Favourites',
  ];
  return labels.filter((label) => typeof label === 'string');
}
