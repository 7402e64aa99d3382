import { useMemo } from 'react';
import type { EventFilters } from '@/src/types/settings.types';
import { useSettings } from './useSettings';

/** The result keeps its identity when other settings change. */
export function useStoredFilters(): EventFilters {
  const { filterDistanceKm, filterDays, filterEligibleOnly, filterFavouritesOnly } = useSettings();
  return useMemo(
    () => ({ filterDistanceKm, filterDays, filterEligibleOnly, filterFavouritesOnly }),
    [filterDistanceKm, filterDays, filterEligibleOnly, filterFavouritesOnly],
  );
}
