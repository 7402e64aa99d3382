import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { CalendarDate } from '@/src/domain/calendarDate';
import { createTooEarlyPredicate } from '@/src/domain/eventDates';
import type { EventIndex, IndexedEvent } from '@/src/domain/eventIndex';
import { findOtherSiteEvents } from '@/src/domain/relatedEvents';
import type { Donation } from '@/src/types/donation.types';
import { formatEventDistance, getOriginName } from '@/src/utils/eventText.utils';
import { useEligibility } from './useEligibility';
import { useOrigin } from './useOrigin';
import { useRuntime } from './useRuntime';
import { useSaveSettings, useSettings } from './useSettings';
import { useNow } from './useTime';

interface EventDetailsState {
  now: number;
  distanceText: string | null;
  /** The donor's next eligible date, when the event is before it. */
  laterEligibleDate: CalendarDate | null;
  donation: Donation | undefined;
  otherEvents: IndexedEvent[];
  isFavourite: boolean;
  toggleFavourite(): void;
}

export function useEventDetails(index: EventIndex, indexedEvent: IndexedEvent): EventDetailsState {
  const { event, siteKey, endTime } = indexedEvent;
  const { donations } = useStore(useRuntime().donationsStore);
  const { deferralEndDate } = useEligibility();
  const { favouriteSiteKeys } = useSettings();
  const saveSettings = useSaveSettings();
  const origin = useOrigin();
  const now = useNow();
  const otherEvents = useMemo(
    () => findOtherSiteEvents(index, indexedEvent, now),
    [index, indexedEvent, now],
  );

  const donation = donations.find(({ eventId }) => eventId === event.id);
  const isTooEarly = createTooEarlyPredicate(deferralEndDate)(indexedEvent);
  const isFavourite = favouriteSiteKeys.includes(siteKey);

  function toggleFavourite(): void {
    const otherKeys = favouriteSiteKeys.filter((key) => key !== siteKey);
    saveSettings({ favouriteSiteKeys: isFavourite ? otherKeys : [...otherKeys, siteKey] });
  }

  return {
    now,
    distanceText: origin && `${formatEventDistance(event, origin)} from ${getOriginName(origin)}`,
    laterEligibleDate: isTooEarly && !donation && endTime > now ? deferralEndDate : null,
    donation,
    otherEvents,
    isFavourite,
    toggleFavourite,
  };
}
