import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Origin } from '@/src/domain/distance';
import { getLatestEndTime } from '@/src/domain/eventIndex';
import { getPositionDistances, type SelectionContext } from '@/src/domain/eventSelection';
import type { FeedState } from '@/src/types/feed.types';
import type { EventFilters } from '@/src/types/settings.types';
import { useEligibility } from './useEligibility';
import { useEventIndex } from './useEventIndex';
import { useOrigin } from './useOrigin';
import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';
import { useStoredFilters } from './useStoredFilters';

interface EventSelection {
  feed: FeedState;
  origin: Origin | null;
  filters: EventFilters;
  context: SelectionContext;
}

/** Returns the inputs of `selectEvents`. A clock tick changes them only at midnight or when an event ends. */
export function useEventSelection(): EventSelection {
  const { feed, index } = useEventIndex();
  const origin = useOrigin();
  const filters = useStoredFilters();
  const { favouriteSiteKeys } = useSettings();
  const { today, deferralEndDate } = useEligibility();
  const latestEndTime = useStore(useRuntime().deviceStore, ({ now }) =>
    getLatestEndTime(index, now),
  );
  const distancesKm = useMemo(() => getPositionDistances(index, origin), [index, origin]);
  const context = useMemo(
    () => ({ index, distancesKm, today, latestEndTime, deferralEndDate, favouriteSiteKeys }),
    [index, distancesKm, today, latestEndTime, deferralEndDate, favouriteSiteKeys],
  );
  return { feed, origin, filters, context };
}
